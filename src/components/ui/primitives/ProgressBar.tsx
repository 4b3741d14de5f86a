import { View, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { createStyleHook, useAppTheme } from '../../../theme/appTheme';
import type { ColorName } from '../../../theme/palettes';
import { ANIMATION_DURATION_MS, radius } from '../../../theme/tokens';

const PROGRESS_BAR_HEIGHT = 10;

/** A style whose width animates to `ratio` of the parent's. */
function useAnimatedWidth(ratio: number) {
  return useAnimatedStyle(() => ({
    width: withTiming(`${ratio * 100}%` as const, {
      duration: ANIMATION_DURATION_MS,
    }),
  }));
}

interface ProgressBarProps extends Omit<ViewProps, 'style'> {
  /** From 0 to 1. */
  ratio: number;
  color?: ColorName;
  /** A calculated colour, which replaces `color`. */
  fillColor?: string;
  fillTestID?: string;
}

export function ProgressBar({
  ratio,
  color = 'brandFill',
  fillColor,
  fillTestID,
  ...props
}: ProgressBarProps) {
  const styles = useStyles();
  const { palette } = useAppTheme();
  const widthStyle = useAnimatedWidth(ratio);
  return (
    <View style={styles.track} {...props}>
      <Animated.View
        testID={fillTestID}
        style={[
          styles.fill,
          { backgroundColor: fillColor ?? palette[color] },
          widthStyle,
        ]}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  track: {
    height: PROGRESS_BAR_HEIGHT,
    borderRadius: radius.full,
    backgroundColor: palette.track,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radius.full },
}));
