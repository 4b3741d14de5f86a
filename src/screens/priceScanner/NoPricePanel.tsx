import { useTranslation } from 'react-i18next';
import { ScannerPanel } from '../../components/camera/ScannerPanel';
import { rowItem } from '../../components/ui/layout/Row';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { AppText } from '../../components/ui/primitives/AppText';
import type { PriceScanner } from '../../hooks/scanning/usePriceScanner';

export function NoPricePanel({ scanner }: { scanner: PriceScanner }) {
  const { t } = useTranslation();
  const failure = scanner.capture?.failure;
  const actions = (
    <>
      <ActionButton
        variant="secondary"
        label={t('scanner.typePrice')}
        onPress={scanner.typePrice}
        style={rowItem.growLeast}
      />
      <ActionButton
        icon="camera-retake-outline"
        label={t('priceScanner.retake')}
        onPress={scanner.resumeCamera}
        style={rowItem.grow}
      />
    </>
  );
  return (
    <ScannerPanel announcement={t('priceScanner.noPrice')} actions={actions}>
      <AppText role="heading" variant="strong">
        {t('priceScanner.noPrice')}
      </AppText>
      <AppText variant="detail" color="secondaryText">
        {failure
          ? t(`priceScanner.failures.${failure}`)
          : t('priceScanner.noPriceHint')}
      </AppText>
    </ScannerPanel>
  );
}
