import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EstimateWarning } from '../../components/shoppingList/EstimateWarning';
import { useOpenNewTrip } from '../../components/trips/NewTripProvider';
import { Row, rowItem } from '../../components/ui/layout/Row';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import {
  AmountText,
  AppText,
  Caption,
} from '../../components/ui/primitives/AppText';
import { replaceScreens, useStackNavigation } from '../../hooks/shared/routes';
import { useAmountFormatter } from '../../hooks/shared/usePreferences';
import type { ShoppingList } from '../../hooks/shoppingList/useShoppingList';
import { space } from '../../theme/tokens';

export function EstimateBar({ estimate, activeTrip }: ShoppingList) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const formatAmount = useAmountFormatter();
  const openNewTrip = useOpenNewTrip();
  const { totalMinor, unpricedCount } = estimate;
  return (
    <View style={styles.bar}>
      <EstimateWarning estimate={estimate} />
      <Row>
        <View accessible style={styles.summary}>
          <Caption>{t('shoppingList.estimate')}</Caption>
          <AmountText testID="list-estimate" variant="title">
            {totalMinor === null ? '–' : `≈\u00a0${formatAmount(totalMinor)}`}
          </AmountText>
          {unpricedCount > 0 && (
            <AppText variant="detail" color="mutedText">
              {t('shoppingList.unpriced', { count: unpricedCount })}
            </AppText>
          )}
        </View>
        <ActionButton
          label={t(activeTrip ? 'home.continueTrip' : 'home.startTrip')}
          onPress={() =>
            activeTrip
              ? navigation.dispatch(replaceScreens({ name: 'ActiveTrip' }))
              : openNewTrip()
          }
          style={rowItem.growLeast}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.sm },
  summary: { flexGrow: 1, maxWidth: '100%' },
});
