import { useTranslation } from 'react-i18next';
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
import type { MonthSummary } from '../../modules/history/types';
import { space } from '../../theme/tokens';

export function MonthCard({ summary }: { summary: MonthSummary }) {
  const { t } = useTranslation();
  const { month, totalMinor, savedMinor: discountMinor, tripCount } = summary;
  const formatAmount = useAmountFormatter();
  const { formatMonthName } = useDateFormatter();
  const openNewTrip = useOpenNewTrip();
  const savings =
    discountMinor > 0
      ? ` · ${t('home.savedWithDiscounts', { amount: formatAmount(discountMinor) })}`
      : '';
  return (
    <Card>
      <View accessible style={styles.summary}>
        <Caption>
          {t('home.spentIn', { month: formatMonthName(month) })}
        </Caption>
        <AmountText testID="month-total" variant="total">
          {formatAmount(totalMinor)}
        </AmountText>
        <AppText variant="detail" color="mutedText">
          {tripCount > 0
            ? t('common.trips', { count: tripCount }) + savings
            : t('home.noTripsThisMonth')}
        </AppText>
      </View>
      <ActionButton
        label={t('home.startTrip')}
        icon="cart-plus"
        onPress={openNewTrip}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.xs, paddingBottom: space.xs },
});
