import { useEffect, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { Frame, Point } from '../../modules/geometry/types';
import { createStyleHook } from '../../theme/appTheme';
import { radius } from '../../theme/tokens';

/** Wider than any margin between the framing box and the edge of a display. */
const SCRIM_WIDTH = 900;
const FOCUS_RING_SIZE = 64;
const FOCUS_RING_TIMEOUT_MS = 800;

interface FramingOverlayProps {
  box: Frame;
  onFocus(point: Point): void;
}

/** Dims the picture around `box`, and focuses where it is tapped. */
export function FramingOverlay({ box, onFocus }: FramingOverlayProps) {
  const styles = useStyles();
  const [focusPoint, setFocusPoint] = useState<Point | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setFocusPoint(null), FOCUS_RING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [focusPoint]);

  function handleTap({ nativeEvent }: GestureResponderEvent) {
    const point = { x: nativeEvent.locationX, y: nativeEvent.locationY };
    setFocusPoint(point);
    onFocus(point);
  }

  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={handleTap}
      style={styles.overlay}
    >
      <View style={[styles.box, box]}>
        <View style={styles.scrim} />
        <View style={styles.outline} />
      </View>
      {focusPoint && (
        <View
          testID="focus-ring"
          style={[styles.focusRing, { left: focusPoint.x, top: focusPoint.y }]}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    pointerEvents: 'box-only',
  },
  box: { position: 'absolute' },
  scrim: {
    position: 'absolute',
    inset: -SCRIM_WIDTH,
    // Without clipping, iOS draws the border into a bitmap of the view's full size.
    overflow: 'hidden',
    borderWidth: SCRIM_WIDTH,
    borderRadius: SCRIM_WIDTH + radius.card,
    borderColor: palette.cameraScrim,
  },
  outline: {
    flex: 1,
    borderWidth: 3,
    borderRadius: radius.card,
    borderColor: palette.cameraOutline,
  },
  focusRing: {
    position: 'absolute',
    width: FOCUS_RING_SIZE,
    height: FOCUS_RING_SIZE,
    margin: -FOCUS_RING_SIZE / 2,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: palette.gradientMiddle,
  },
}));
