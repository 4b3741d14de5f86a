import { useTranslation } from 'react-i18next';
import { ScannerLayout } from '../../components/camera/ScannerLayout';
import { ScannerPanel } from '../../components/camera/ScannerPanel';
import { rowItem } from '../../components/ui/layout/Row';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { AppText } from '../../components/ui/primitives/AppText';
import { useCameraSession } from '../../hooks/scanning/useCameraSession';
import { useCodeScanning } from '../../hooks/scanning/useCodeScanning';
import type { RejectedCode } from '../../modules/codes/types';
import { MAX_CODE_LENGTH } from '../../modules/trips/limits';
import { ProductPanel } from './ProductPanel';

interface HintPanelProps {
  rejection: RejectedCode['reason'] | undefined;
  onTypePrice(): void;
  onRestore?(): void;
}

/** Never displays a rejected payload, which can hold a password. */
function HintPanel({ rejection, onTypePrice, onRestore }: HintPanelProps) {
  const { t } = useTranslation();
  const title = rejection
    ? t(`codeScanner.rejections.${rejection}`)
    : t('codeScanner.hint');
  const rejectionHint =
    rejection === 'tooLong'
      ? t('codeScanner.lengthLimit', { maximum: MAX_CODE_LENGTH })
      : t('codeScanner.rejectedHint');
  return (
    <ScannerPanel
      announcement={title}
      actions={
        <>
          <ActionButton
            variant="secondary"
            label={t('scanner.typePrice')}
            onPress={onTypePrice}
            style={rowItem.grow}
          />
          {onRestore && (
            <ActionButton
              variant="secondary"
              icon="history"
              label={t('codeScanner.lastScan')}
              onPress={onRestore}
              style={rowItem.grow}
            />
          )}
        </>
      }
    >
      <AppText
        role="heading"
        variant="strong"
        color={rejection ? 'warningText' : 'text'}
        isCentered
      >
        {title}
      </AppText>
      <AppText variant="detail" color="secondaryText" isCentered>
        {rejection ? rejectionHint : t('codeScanner.hintDetail')}
      </AppText>
    </ScannerPanel>
  );
}

export function CodeScannerScreen() {
  const session = useCameraSession();
  const scanning = useCodeScanning();
  const { proposal, typePrice } = scanning;
  return (
    <ScannerLayout
      session={session}
      onCodeScanned={scanning.handleCode}
      onTypePrice={typePrice}
    >
      {proposal ? (
        <ProductPanel
          proposal={proposal}
          isLocked={scanning.isLocked}
          onAdd={() => scanning.addProduct(proposal)}
          onEdit={() => scanning.editProduct(proposal)}
        />
      ) : (
        <HintPanel
          rejection={scanning.rejection}
          onTypePrice={typePrice}
          onRestore={scanning.restoreDetection}
        />
      )}
    </ScannerLayout>
  );
}
