import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { AppText } from '../../components/ui/primitives/AppText';
import {
  useDateFormatter,
  usePreferences,
} from '../../hooks/shared/usePreferences';
import { selectAmountTicks } from '../../modules/charts/axisTicks';
import { layOutPriceChart } from '../../modules/charts/priceChart';
import { getMonthKey } from '../../modules/history/months';
import { formatAmount } from '../../modules/money/formatNumber';
import type { PricePoint } from '../../modules/products/types';
import { useAppTheme } from '../../theme/appTheme';
import { radius, space } from '../../theme/tokens';
import { estimateTextWidth } from '../../theme/useTextStyle';

const HEIGHT = 124;
const TICK_HEIGHT = 20;
const MAX_LABEL_SCALE = 1.2;
const MIN_WIDTH_FOR_THREE_DATES = 230;
/** A shorter axis is labelled with days. */
const MONTH_LABEL_SPAN_MS = 100 * 24 * 3600 * 1000;

interface PriceChartProps {
  /** Oldest first, over more than one instant. */
  points: PricePoint[];
  lastPurchase: PricePoint;
}

function AxisLabel({ children }: { children: string }) {
  return (
    <AppText variant="small" color="mutedText" maxScale={MAX_LABEL_SCALE}>
      {children}
    </AppText>
  );
}

/** One line for each store, since prices compare only within one. The last store's stands out. */
export function PriceChart({ points, lastPurchase }: PriceChartProps) {
  const { t } = useTranslation();
  const { palette, cardContentWidth, fontScale } = useAppTheme();
  const format = usePreferences();
  const { formatDate, formatShortMonth } = useDateFormatter();
  const prices = points.map(point => point.unitPriceMinor);
  const ticks = selectAmountTicks(prices, format.fractionDigits ? 1 : 100);
  const hasCents = ticks.some(tick => tick % 100 !== 0);
  const formatTick = (tick: number) =>
    formatAmount(tick, { ...format, fractionDigits: hasCents ? 2 : 0 });
  const width =
    cardContentWidth -
    space.sm -
    estimateTextWidth(formatTick(Math.max(...ticks)), 'small') *
      Math.min(fontScale, MAX_LABEL_SCALE);
  const { startTime, endTime, getX, getY, createPath } = layOutPriceChart(
    points,
    ticks,
    { width, height: HEIGHT },
  );
  const lastStorePoints = points.filter(
    point => point.storeName === lastPurchase.storeName,
  );
  const otherPoints = points.filter(
    point => point.storeName !== lastPurchase.storeName,
  );

  function formatAxisDate(ratio: number) {
    const time = new Date(startTime + ratio * (endTime - startTime));
    return endTime - startTime < MONTH_LABEL_SPAN_MS
      ? formatDate(time.toISOString())
      : formatShortMonth(getMonthKey(time));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('product.chartSummary', {
        start: formatAxisDate(0),
        end: formatAxisDate(1),
        lowest: formatAmount(Math.min(...prices), format),
        highest: formatAmount(Math.max(...prices), format),
      })}
      testID="price-chart"
      style={styles.chart}
    >
      {ticks.map(tick => (
        <View
          key={tick}
          style={[styles.tick, { top: getY(tick) - TICK_HEIGHT / 2 }]}
        >
          <AxisLabel>{formatTick(tick)}</AxisLabel>
        </View>
      ))}
      <Svg
        width={width}
        height={HEIGHT}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path
          d={ticks.map(tick => `M0 ${getY(tick)}H${width}`).join('')}
          stroke={palette.border}
        />
        <Path
          d={createPath(otherPoints)}
          stroke={palette.mutedText}
          strokeOpacity={0.6}
          strokeWidth={1.5}
        />
        <Path
          d={createPath(lastStorePoints)}
          stroke={palette.brandText}
          strokeWidth={3}
        />
        <Circle
          cx={getX(lastPurchase)}
          cy={getY(lastPurchase.unitPriceMinor)}
          r={5}
          fill={palette.brandText}
        />
      </Svg>
      <View style={[styles.dates, { width }]}>
        {(width < MIN_WIDTH_FOR_THREE_DATES ? [0, 1] : [0, 0.5, 1]).map(
          ratio => (
            <AxisLabel key={ratio}>{formatAxisDate(ratio)}</AxisLabel>
          ),
        )}
      </View>
    </View>
  );
}

/** Empty when every price is from one store. */
export function ChartLegend({ points, lastPurchase }: PriceChartProps) {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const entries = [
    {
      label: lastPurchase.storeName ?? t('trip.unknownStore'),
      lineStyle: { height: 3, backgroundColor: palette.brandText },
    },
    {
      label: t('product.otherStores'),
      lineStyle: { height: 1.5, backgroundColor: palette.mutedText },
    },
  ];
  return (
    <View style={styles.legend}>
      {points.some(point => point.storeName !== lastPurchase.storeName) &&
        entries.map(({ label, lineStyle }, index) => (
          <View key={index} style={styles.legendEntry}>
            <View style={[styles.legendLine, lineStyle]} />
            <View style={styles.legendLabel}>
              <AxisLabel>{label}</AxisLabel>
            </View>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-end' },
  tick: {
    position: 'absolute',
    left: 0,
    height: TICK_HEIGHT,
    justifyContent: 'center',
  },
  dates: { flexDirection: 'row', justifyContent: 'space-between' },
  legend: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
  },
  legendEntry: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  legendLine: { width: space.md, borderRadius: radius.full },
  legendLabel: { flexShrink: 1 },
});
