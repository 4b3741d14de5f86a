import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { interpolateColor } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { BudgetStatus } from '../../modules/budget/budgetStatus';
import type { IndicatorStyle } from '../../modules/trips/types';
import { useAppTheme } from '../../theme/appTheme';
import { ProgressBar } from '../ui/primitives/ProgressBar';

const GRADIENT_STOPS = [
  { ratio: 0, color: 'gradientStart' },
  { ratio: 0.75, color: 'gradientMiddle' },
  { ratio: 1, color: 'gradientEnd' },
] as const;

const LEVEL_FILLS = {
  within: 'withinFill',
  nearLimit: 'warningFill',
  overLimit: 'dangerFill',
} as const;
const SCALE_HEIGHT = 4;

/** A bar in the colour that `ratio` has on the scale below it. */
function GradientScale({ ratio }: { ratio: number }) {
  const { palette } = useAppTheme();
  const gradientId = useId();
  const fillColor = interpolateColor(
    ratio,
    GRADIENT_STOPS.map(stop => stop.ratio),
    GRADIENT_STOPS.map(stop => palette[stop.color]),
  );
  return (
    <>
      <ProgressBar
        ratio={ratio}
        fillColor={fillColor}
        fillTestID="gradient-marker"
      />
      <Svg width="100%" height={SCALE_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId}>
            {GRADIENT_STOPS.map(stop => (
              <Stop
                key={stop.ratio}
                offset={stop.ratio}
                stopColor={palette[stop.color]}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect
          width="100%"
          height="100%"
          rx={SCALE_HEIGHT / 2}
          fill={`url(#${gradientId})`}
        />
      </Svg>
    </>
  );
}

interface BudgetIndicatorProps {
  status: BudgetStatus;
  indicatorStyle: IndicatorStyle;
}

export function BudgetIndicator({
  status,
  indicatorStyle,
}: BudgetIndicatorProps) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('budget.indicator')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.min(status.percent, 100)}
      aria-valuetext={t('budget.percent', { percent: status.percent })}
      style={styles.indicator}
    >
      {indicatorStyle === 'bar' ? (
        <ProgressBar
          ratio={status.fillRatio}
          color={LEVEL_FILLS[status.level]}
        />
      ) : (
        <GradientScale ratio={status.fillRatio} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    height: 18,
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: 3,
  },
});
