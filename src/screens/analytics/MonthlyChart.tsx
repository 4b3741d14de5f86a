import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { clamp } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';
import { AppText } from '../../components/ui/primitives/AppText';
import {
  useDateFormatter,
  usePreferences,
} from '../../hooks/shared/usePreferences';
import { selectAxisTicks } from '../../modules/charts/axisTicks';
import type { MonthSummary } from '../../modules/history/types';
import {
  abbreviateAmount,
  formatAmount,
} from '../../modules/money/formatNumber';
import { useAppTheme } from '../../theme/appTheme';
import { space } from '../../theme/tokens';

const PLOT_HEIGHT = 112;
const LABEL_HEIGHT = 22;
const LABEL_WIDTH = 56;
const MAX_LABEL_SCALE = 1.25;
const MAX_BAR_WIDTH = 28;
/** The narrowest column that can carry its own label. */
const MIN_LABEL_SPACING = 42;

interface ChartLabelProps {
  text: string;
  centerX: number;
  top: number;
  isSelected: boolean;
  averageTop: number;
}

function ChartLabel({
  text,
  centerX,
  top,
  isSelected,
  averageTop,
}: ChartLabelProps) {
  const { palette } = useAppTheme();
  const isOnAverageLine = averageTop >= top && averageTop < top + LABEL_HEIGHT;
  return (
    <View style={[styles.label, { top, left: centerX - LABEL_WIDTH / 2 }]}>
      <AppText
        variant="small"
        color={isSelected ? 'text' : 'mutedText'}
        maxScale={MAX_LABEL_SCALE}
        isCentered
        selectable={false}
        style={isOnAverageLine && { backgroundColor: palette.card }}
      >
        {text}
      </AppText>
    </View>
  );
}

/** The dashed line that marks the average month, in the chart and in its legend. */
export function AverageLine({ width }: { width: number }) {
  return (
    <Svg width={width} height={2}>
      <Line
        x2={width}
        y1={1}
        y2={1}
        stroke={useAppTheme().palette.mutedText}
        strokeWidth={1.5}
        strokeDasharray="5 4"
      />
    </Svg>
  );
}

interface MonthlyChartProps {
  months: MonthSummary[];
  averageMinor: number;
  selectedIndex: number;
  onSelect(index: number): void;
}

/** Fits every month into the card. The whole chart is one touch target that selects the nearest bar. */
export function MonthlyChart({
  months,
  averageMinor,
  selectedIndex,
  onSelect,
}: MonthlyChartProps) {
  const { palette, cardContentWidth: width } = useAppTheme();
  const format = usePreferences();
  const { formatMonth, formatShortMonthName } = useDateFormatter();
  const columnWidth = width / months.length;
  const barWidth = Math.min(columnWidth * 0.66, MAX_BAR_WIDTH);
  const highestMinor = Math.max(
    1,
    ...months.map(summary => summary.totalMinor),
  );
  const highestIndex = months.findIndex(
    summary => summary.totalMinor === highestMinor,
  );
  const ticks = selectAxisTicks(
    months.map(summary => summary.month),
    Math.floor(width / MIN_LABEL_SPACING),
  );
  const hasSecondLine = ticks.some(tick => tick.showsMonthName && tick.year);
  const getTop = (amountMinor: number) =>
    PLOT_HEIGHT * (1 - amountMinor / highestMinor);
  const averageTop = LABEL_HEIGHT + getTop(averageMinor) - 1;
  const getLabelProps = (index: number) => ({
    averageTop,
    centerX: clamp((index + 0.5) * columnWidth, space.md, width - space.md),
    isSelected: index === selectedIndex,
  });

  function selectTouchedBar({ nativeEvent }: GestureResponderEvent) {
    const index = Math.floor(nativeEvent.locationX / columnWidth);
    onSelect(clamp(index, 0, months.length - 1));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={months
        .map(
          ({ month, totalMinor }) =>
            `${formatMonth(month)}: ${formatAmount(totalMinor, format)}`,
        )
        .join('; ')}
      testID="monthly-chart"
      onStartShouldSetResponder={() => true}
      onResponderRelease={selectTouchedBar}
      style={[styles.chart, hasSecondLine && styles.withSecondLine]}
    >
      <View
        aria-hidden
        style={[styles.plot, { marginLeft: (columnWidth - barWidth) / 2 }]}
      >
        <BarChart
          data={months.map(({ totalMinor }, index) => ({
            value: totalMinor / highestMinor,
            frontColor:
              index === selectedIndex ? palette.selectedBar : palette.bar,
          }))}
          maxValue={1}
          noOfSections={1}
          width={width}
          height={PLOT_HEIGHT}
          barWidth={barWidth}
          spacing={columnWidth - barWidth}
          initialSpacing={0}
          endSpacing={0}
          barBorderRadius={Math.min(barWidth / 2, space.sm)}
          yAxisLabelWidth={0}
          yAxisExtraHeight={0}
          yAxisThickness={0}
          xAxisThickness={0}
          hideAxesAndRules
          disableScroll
          disablePress
        />
      </View>
      <View testID="average-line" style={[styles.overlay, { top: averageTop }]}>
        <AverageLine width={width} />
      </View>
      {months.map(
        ({ month, totalMinor }, index) =>
          (columnWidth >= MIN_LABEL_SPACING || index === highestIndex) && (
            <ChartLabel
              key={month}
              text={abbreviateAmount(totalMinor, format)}
              top={getTop(totalMinor)}
              {...getLabelProps(index)}
            />
          ),
      )}
      {ticks.map(({ index, month, showsMonthName, year }) => (
        <ChartLabel
          key={month}
          text={[showsMonthName && formatShortMonthName(month), year]
            .filter(Boolean)
            .join('\n')}
          top={LABEL_HEIGHT + PLOT_HEIGHT + space.xs}
          {...getLabelProps(index)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingVertical: LABEL_HEIGHT, pointerEvents: 'box-only' },
  plot: { height: PLOT_HEIGHT, overflow: 'hidden' },
  withSecondLine: { paddingBottom: 2 * LABEL_HEIGHT - space.xs },
  overlay: { position: 'absolute' },
  label: { position: 'absolute', width: LABEL_WIDTH, alignItems: 'center' },
});
