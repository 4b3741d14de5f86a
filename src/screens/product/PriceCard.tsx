import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createChangeBadge } from '../../components/products/changeBadge';
import { Row } from '../../components/ui/layout/Row';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import {
  AmountText,
  AppText,
  Caption,
} from '../../components/ui/primitives/AppText';
import { Badge } from '../../components/ui/primitives/Badge';
import { Card } from '../../components/ui/primitives/Card';
import { usePricingText } from '../../hooks/items/usePricingText';
import { useAllPricePoints } from '../../hooks/products/useProductQueries';
import {
  useDateFormatter,
  usePreferences,
} from '../../hooks/shared/usePreferences';
import {
  calculateComparisonPrice,
  getMassUnit,
} from '../../modules/checkout/units';
import { getMonthKey } from '../../modules/history/months';
import { findPackageSize } from '../../modules/measures/findPackageSize';
import type { ProductDetail, Purchase } from '../../modules/products/types';
import { ChartLegend, PriceChart } from './PriceChart';

interface PriceProps {
  product: ProductDetail;
  purchase: Purchase;
}

function LastPrice({ product, purchase }: PriceProps) {
  const { t } = useTranslation();
  const { region, fractionDigits } = usePreferences();
  const { formatShortMonth } = useDateFormatter();
  const { formatUnitPrice, describeUnitPrice } = usePricingText();
  const packageSize =
    purchase.packageSize ?? findPackageSize(product.name ?? '');
  const comparisonPrice = calculateComparisonPrice(
    { ...purchase, packageSize },
    getMassUnit(region),
    fractionDigits,
  );
  const badge = createChangeBadge(t, product.changeRatio);
  return (
    <Row>
      <View accessible testID="last-price" style={styles.price}>
        <Caption>{t('product.lastPrice')}</Caption>
        <AmountText variant="total">{formatUnitPrice(purchase)}</AmountText>
        {comparisonPrice &&
          describeUnitPrice(comparisonPrice) !==
            describeUnitPrice(purchase) && (
            <AppText variant="detail" color="mutedText">
              {describeUnitPrice(comparisonPrice)}
            </AppText>
          )}
      </View>
      {badge && product.changeStartedAt && (
        <Badge
          tone={badge.tone}
          label={t('product.changeSince', {
            change: badge.label,
            month: formatShortMonth(getMonthKey(product.changeStartedAt)),
          })}
        />
      )}
    </Row>
  );
}

function PriceHistory({ product, purchase }: PriceProps) {
  const { t } = useTranslation();
  const [showsAllYears, setShowsAllYears] = useState(false);
  const points =
    useAllPricePoints(showsAllYears ? product : null) ?? product.pricePoints;
  const hasChart =
    points[0]?.purchasedAt !== points[points.length - 1]?.purchasedAt;
  return (
    <>
      {hasChart && <PriceChart points={points} lastPurchase={purchase} />}
      <Row style={styles.legend}>
        {hasChart ? (
          <ChartLegend points={points} lastPurchase={purchase} />
        ) : (
          <AppText variant="detail" color="mutedText">
            {t('product.noChartHint')}
          </AppText>
        )}
        {product.hasEarlierPurchases && (
          <ActionButton
            isCompact
            variant="link"
            label={t(
              showsAllYears ? 'product.showOneYear' : 'product.showAllYears',
            )}
            onPress={() => setShowsAllYears(!showsAllYears)}
          />
        )}
      </Row>
    </>
  );
}

export function PriceCard({ product }: { product: ProductDetail }) {
  const { t } = useTranslation();
  const purchase = product.lastPurchase;
  return (
    <Card>
      {purchase ? (
        <>
          <LastPrice product={product} purchase={purchase} />
          <PriceHistory product={product} purchase={purchase} />
        </>
      ) : (
        <AppText color="mutedText">{t('product.noPrice')}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  price: { maxWidth: '100%' },
  legend: { rowGap: 0 },
});
