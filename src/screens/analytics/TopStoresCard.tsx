import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/ui/layout/Row';
import {
  AmountText,
  AppText,
  Caption,
} from '../../components/ui/primitives/AppText';
import { Card } from '../../components/ui/primitives/Card';
import { ProgressBar } from '../../components/ui/primitives/ProgressBar';
import { useAmountFormatter } from '../../hooks/shared/usePreferences';
import type { StoreSpending } from '../../modules/analytics/types';

export function TopStoresCard({ stores }: { stores: StoreSpending[] }) {
  const { t } = useTranslation();
  const formatAmount = useAmountFormatter();
  const highestMinor = Math.max(1, ...stores.map(store => store.totalMinor));
  return (
    <Card>
      <Caption role="heading">{t('analytics.topStores')}</Caption>
      {stores.map(({ storeName, totalMinor }) => (
        <View
          key={storeName ?? ''}
          accessible
          testID="top-store"
          style={styles.store}
        >
          <Row>
            <AppText variant="detail" style={styles.name}>
              {storeName ?? t('trip.unknownStore')}
            </AppText>
            <AmountText variant="label">{formatAmount(totalMinor)}</AmountText>
          </Row>
          <ProgressBar ratio={totalMinor / highestMinor} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  store: { gap: 6 },
  name: { flexGrow: 1, flexBasis: '50%' },
});
