import type { PropsWithChildren, ReactNode } from 'react';
import { Image, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { CameraSession } from '../../hooks/scanning/useCameraSession';
import { useServices } from '../../hooks/shared/contexts';
import type { CameraViewProps } from '../../services/camera';
import { createStyleHook, FontScaleLimitProvider } from '../../theme/appTheme';
import { space } from '../../theme/tokens';
import { CameraErrorView } from './CameraErrorView';
import { FramingOverlay } from './FramingOverlay';
import { ScannerTopBar } from './ScannerTopBar';

interface ScannerLayoutProps
  extends PropsWithChildren, Pick<CameraViewProps, 'onCodeScanned'> {
  session: CameraSession;
  /** Replaces the active trip's total in the top bar. */
  title?: string;
  /** Keeps the panel, and what was typed in it, when the camera is lost. */
  hasResult?: boolean;
  /** A still image that covers the live picture. */
  frozenImageUri?: string;
  /** Drawn over the picture, in view coordinates. */
  annotations?: ReactNode;
  /** Defaults to "Type price". */
  typePriceLabel?: string;
  onTypePrice(): void;
}

/** The camera with the running total above it. `children` is a `ScannerPanel`. */
export function ScannerLayout({
  session,
  title,
  hasResult = false,
  frozenImageUri,
  annotations,
  typePriceLabel,
  onTypePrice,
  onCodeScanned,
  children,
}: ScannerLayoutProps) {
  const styles = useStyles();
  const { camera } = useServices();
  const paddingTop = useSafeAreaInsets().top + space.lg;
  const { status, geometry } = session;
  const topBar = <ScannerTopBar session={session} title={title} />;

  if ((status === 'denied' || status === 'unavailable') && !hasResult) {
    return (
      <CameraErrorView
        session={session}
        header={topBar}
        typePriceLabel={typePriceLabel}
        onTypePrice={onTypePrice}
      />
    );
  }
  return (
    <View onLayout={session.handleLayout} style={styles.screen}>
      <View style={StyleSheet.absoluteFill}>
        {session.hasCamera && (
          <camera.View {...session.viewProps} onCodeScanned={onCodeScanned} />
        )}
        {frozenImageUri !== undefined && (
          <Image
            aria-hidden
            source={{ uri: frozenImageUri }}
            fadeDuration={0}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <FramingOverlay box={geometry.framingBox} onFocus={session.focusAt} />
      {annotations}
      <KeyboardAvoidingView behavior="padding" style={styles.controls}>
        <View style={[styles.topBar, { paddingTop }]}>{topBar}</View>
        <FontScaleLimitProvider>{children}</FontScaleLimitProvider>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyleHook(({ palette, contentWidth }) => ({
  screen: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: palette.cameraBackground,
  },
  controls: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.lg,
    pointerEvents: 'box-none',
  },
  topBar: { width: contentWidth },
}));
