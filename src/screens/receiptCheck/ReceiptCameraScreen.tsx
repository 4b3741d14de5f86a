import { useTranslation } from 'react-i18next';
import { ScannerLayout } from '../../components/camera/ScannerLayout';
import { ScannerPanel } from '../../components/camera/ScannerPanel';
import { rowItem } from '../../components/ui/layout/Row';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { AppText } from '../../components/ui/primitives/AppText';
import { Spinner } from '../../components/ui/primitives/Spinner';
import { useReceiptScanner } from '../../hooks/receipts/useReceiptScanner';
import { useCameraSession } from '../../hooks/scanning/useCameraSession';
import type { ScreenProps, StackRoutes } from '../../hooks/shared/routes';
import { calculateReceiptBox } from '../../modules/receipts/receiptBox';

/** Takes sections until one of them shows the total. */
export function ReceiptCameraScreen({
  navigation,
  route,
}: ScreenProps<'ReceiptCamera'>) {
  const { t } = useTranslation();
  const { tripId, scan } = route.params;
  const session = useCameraSession(calculateReceiptBox);
  const returnToCheck = (params: Omit<StackRoutes['ReceiptCheck'], 'tripId'>) =>
    navigation.popTo('ReceiptCheck', { tripId, ...params }, { merge: true });
  const { isReading, failure, readPhoto, stopReading } = useReceiptScanner(
    nextScan =>
      nextScan.reading.totalMinor === null
        ? navigation.setParams({ scan: nextScan })
        : returnToCheck({ scan: nextScan }),
  );
  const typeTotal = () =>
    returnToCheck({ isTypingTotal: true, ...(scan && { scan }) });

  function getPanel() {
    const exitAction = scan
      ? { label: t('common.done'), onPress: () => returnToCheck({ scan }) }
      : { label: t('receipt.typeTotal'), onPress: typeTotal };
    if (isReading) {
      return {
        title: t('receipt.reading'),
        action: { label: t('common.cancel'), onPress: stopReading },
      };
    }
    if (failure) {
      const title = t(`receipt.failureTitles.${failure}`);
      return {
        title,
        hint: t(`receipt.failureHints.${failure}`),
        action: exitAction,
      };
    }
    return scan
      ? {
          title: t('receipt.linesSoFar', { count: scan.reading.lines.length }),
          hint: t('receipt.nextSectionHint'),
          action: exitAction,
        }
      : {
          title: t('receipt.frameTitle'),
          hint: t('receipt.frameHint'),
          action: exitAction,
        };
  }

  const { title, hint, action } = getPanel();
  const actions = (
    <>
      <ActionButton variant="secondary" {...action} style={rowItem.growLeast} />
      <ActionButton
        icon="camera"
        label={t('priceScanner.capture')}
        disabled={isReading || session.status !== 'ready'}
        onPress={() => readPhoto(session.capturePhoto, scan)}
        style={rowItem.grow}
      />
    </>
  );
  return (
    <ScannerLayout
      session={session}
      title={
        scan
          ? t('receipt.section', { number: scan.sections.length + 1 })
          : t('receipt.receipt')
      }
      typePriceLabel={t('receipt.typeTotal')}
      onTypePrice={typeTotal}
    >
      <ScannerPanel announcement={title} actions={actions}>
        <AppText
          role="heading"
          variant="strong"
          color={failure ? 'warningText' : 'text'}
          isCentered
        >
          {title}
        </AppText>
        {isReading ? (
          <Spinner />
        ) : (
          <AppText variant="detail" color="secondaryText" isCentered>
            {hint}
          </AppText>
        )}
      </ScannerPanel>
    </ScannerLayout>
  );
}
