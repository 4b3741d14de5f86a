import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { createStyleHook, useAppTheme } from '../../../theme/appTheme';
import { radius } from '../../../theme/tokens';

const GLOW_RADIUS = 200;

/** The violet circle fades out, because it lies behind fields and labels. */
export const PageBackground = memo(() => {
  const styles = useStyles();
  const { palette, isDark } = useAppTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.background}>
      <View style={styles.greenCircle} />
      <Svg
        width={2 * GLOW_RADIUS}
        height={2 * GLOW_RADIUS}
        style={styles.violetCircle}
      >
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop
              offset={0.2}
              stopColor={palette.brandFill}
              stopOpacity={isDark ? 0.2 : 0.09}
            />
            <Stop offset={1} stopColor={palette.brandFill} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle
          cx={GLOW_RADIUS}
          cy={GLOW_RADIUS}
          r={GLOW_RADIUS}
          fill={`url(#${gradientId})`}
        />
      </Svg>
    </View>
  );
});

const useStyles = createStyleHook(({ palette }) => ({
  background: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  greenCircle: {
    position: 'absolute',
    width: 272,
    height: 272,
    top: -136,
    right: -72,
    borderRadius: radius.full,
    backgroundColor: palette.greenGlow,
  },
  violetCircle: { position: 'absolute', bottom: 28, left: -GLOW_RADIUS },
}));
