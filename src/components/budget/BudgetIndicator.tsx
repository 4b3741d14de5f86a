import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolateColor } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { BudgetStatus } from '../../modules/budget/budgetStatus';
import type { IndicatorStyle } from '../../modules/trips/types';
import { createStyleHook, useAppTheme } from '../../theme/appTheme';
import { radius } from '../../theme/tokens';
import {
  PROGRESS_BAR_HEIGHT,
  ProgressBar,
  useAnimatedWidth,
} from '../ui/primitives/ProgressBar';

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
const MARKER_WIDTH = 4;
const MARKER_HEIGHT = 18;

function GradientScale({ ratio }: { ratio: number }) {
  const styles = useStyles();
  const { palette } = useAppTheme();
  const gradientId = useId();
  const widthStyle = useAnimatedWidth(ratio);
  const backgroundColor = interpolateColor(
    ratio,
    GRADIENT_STOPS.map(stop => stop.ratio),
    GRADIENT_STOPS.map(stop => palette[stop.color]),
  );
  return (
    <>
      <Svg width="100%" height={PROGRESS_BAR_HEIGHT}>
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
          rx={PROGRESS_BAR_HEIGHT / 2}
          fill={`url(#${gradientId})`}
        />
      </Svg>
      <View style={styles.markerTrack}>
        <Animated.View style={[styles.spent, widthStyle]} />
        <View
          testID="gradient-marker"
          style={[styles.marker, { backgroundColor }]}
        />
        <View style={styles.unspent} />
      </View>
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
  const styles = useStyles();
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

const useStyles = createStyleHook(({ palette }) => ({
  indicator: {
    height: MARKER_HEIGHT,
    alignSelf: 'stretch',
    justifyContent: 'center',
  },
  markerTrack: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
  },
  marker: { width: MARKER_WIDTH, borderRadius: 1 },
  spent: { flexShrink: 1 },
  unspent: {
    flex: 1,
    height: PROGRESS_BAR_HEIGHT,
    alignSelf: 'center',
    opacity: 0.8,
    borderTopRightRadius: radius.full,
    borderBottomRightRadius: radius.full,
    backgroundColor: palette.track,
  },
}));
