import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScannerPanel } from '../../components/camera/ScannerPanel';
import { rowItem } from '../../components/ui/layout/Row';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { AppText } from '../../components/ui/primitives/AppText';
import { Spinner } from '../../components/ui/primitives/Spinner';
import type { PriceScanner } from '../../hooks/scanning/usePriceScanner';
import { space } from '../../theme/tokens';

/** The panel of the live camera, and of a capture that is being read. */
export function CapturePanel({ scanner }: { scanner: PriceScanner }) {
  const { t } = useTranslation();
  const isReading = scanner.capture !== null;
  const isPaused = scanner.live.isPaused && !isReading;
  const hint = t(isPaused ? 'priceScanner.paused' : 'priceScanner.hint');
  const actions = (
    <>
      <ActionButton
        variant="secondary"
        label={isReading ? t('common.cancel') : t('scanner.typePrice')}
        onPress={isReading ? scanner.resumeCamera : scanner.typePrice}
        style={[rowItem.growLeast, styles.secondaryButton]}
      />
      <ActionButton
        icon="camera"
        label={t('priceScanner.capture')}
        disabled={isReading || scanner.session.status !== 'ready'}
        onPress={scanner.startCapture}
        style={rowItem.grow}
      />
    </>
  );
  return (
    <ScannerPanel
      announcement={isReading ? t('priceScanner.reading') : undefined}
      actions={actions}
      onTouchChange={scanner.live.setIsTouched}
    >
      <View style={styles.status}>
        {isReading && <Spinner />}
        <AppText color="secondaryText" isCentered style={styles.text}>
          {isReading ? t('priceScanner.reading') : hint}
        </AppText>
        {isPaused && (
          <ActionButton
            isCompact
            variant="link"
            label={t('priceScanner.resume')}
            onPress={scanner.resumeCamera}
          />
        )}
      </View>
    </ScannerPanel>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  text: { flexShrink: 1 },
  secondaryButton: { minWidth: 120 },
});
