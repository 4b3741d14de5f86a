import { StyleSheet, View } from 'react-native';
import { useOpenNewTrip } from '../../components/trips/NewTripProvider';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import {
  AmountText,
  AppText,
  Caption,
} from '../../components/ui/primitives/AppText';
import { Card } from '../../components/ui/primitives/Card';
import {
  useAmountFormatter,
  useDateFormatter,
} from '../../hooks/shared/usePreferences';
import { messages } from '../../i18n/messages';
import type { MonthSummary } from '../../modules/history/types';
import { space } from '../../theme/tokens';

const text = messages.home;

export function MonthCard({ summary }: { summary: MonthSummary }) {
  const { month, totalMinor, discountMinor, tripCount } = summary;
  const formatAmount = useAmountFormatter();
  const { formatMonthName } = useDateFormatter();
  const openNewTrip = useOpenNewTrip();
  const savings =
    discountMinor > 0
      ? ` · ${text.savedWithDiscounts(formatAmount(discountMinor))}`
      : '';
  return (
    <Card>
      <View accessible style={styles.summary}>
        <Caption>{text.spentIn(formatMonthName(month))}</Caption>
        <AmountText testID="month-total" variant="total">
          {formatAmount(totalMinor)}
        </AmountText>
        <AppText variant="detail" color="mutedText">
          {tripCount > 0
            ? messages.common.trips(tripCount) + savings
            : text.noTripsThisMonth}
        </AppText>
      </View>
      <ActionButton
        label={text.startTrip}
        icon="cart-plus"
        onPress={openNewTrip}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.xs, paddingBottom: space.xs },
});
