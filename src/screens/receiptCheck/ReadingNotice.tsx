import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, rowItem } from '../../components/ui/layout/Row';
import { BottomSheet } from '../../components/ui/overlays/BottomSheet';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { AppText } from '../../components/ui/primitives/AppText';
import { Card } from '../../components/ui/primitives/Card';
import { MenuRow } from '../../components/ui/primitives/MenuRow';
import type { ReceiptScanner } from '../../hooks/receipts/useReceiptScanner';
import { useAmountFormatter } from '../../hooks/shared/usePreferences';
import { useSheet } from '../../hooks/shared/useSheet';
import { sumAmounts } from '../../modules/receipts/reconciliation/pairingState';
import type { ReceiptReading } from '../../modules/receipts/types';
import type { ReceiptScan } from '../../scanning/receipts/scanReceiptSection';

interface SourceSheetProps {
  title: string;
  onOpenCamera(): void;
  onChoosePhoto(): void;
  onClosed(): void;
}

function SourceSheet({
  title,
  onOpenCamera,
  onChoosePhoto,
  onClosed,
}: SourceSheetProps) {
  const { t } = useTranslation();
  const sheet = useSheet(onClosed);
  return (
    <BottomSheet controller={sheet} title={title}>
      <MenuRow
        icon="camera-outline"
        label={t('receipt.photograph')}
        onPress={() => sheet.closeSheet(onOpenCamera)}
      />
      <MenuRow
        icon="image-outline"
        label={t('receipt.choosePhoto')}
        onPress={() => sheet.closeSheet(onChoosePhoto)}
      />
    </BottomSheet>
  );
}

function getNoticeKind({ lines, totalMinor }: ReceiptReading) {
  if (lines.length === 0) {
    return 'totalOnly';
  }
  return totalMinor === null ? 'noTotal' : 'unbalanced';
}

interface ReadingNoticeProps {
  reading: ReceiptReading;
  scan: ReceiptScan | undefined;
  scanner: ReceiptScanner;
  /** With `earlierScan`, the photo is its next section. */
  onOpenCamera(earlierScan?: ReceiptScan): void;
}

/** Says why no line is marked, and offers another photo. A balanced reading renders nothing. */
export function ReadingNotice({
  reading,
  scan,
  scanner,
  onOpenCamera,
}: ReadingNoticeProps) {
  const { t } = useTranslation();
  const formatAmount = useAmountFormatter();
  const [openAction, setOpenAction] = useState<
    'addPhoto' | 'retake' | 'addSection'
  >();
  if (reading.isBalanced) {
    return null;
  }
  const kind = getNoticeKind(reading);
  const actions =
    kind === 'totalOnly'
      ? (['addPhoto'] as const)
      : (['retake', 'addSection'] as const);
  const earlierScan = openAction === 'addSection' ? scan : undefined;
  return (
    <Card>
      <AppText role="heading" variant="strong">
        {t(`receipt.noticeTitles.${kind}`)}
      </AppText>
      <AppText variant="detail" color="secondaryText">
        {t(`receipt.noticeBodies.${kind}`, {
          sum: formatAmount(sumAmounts(reading.lines)),
        })}
      </AppText>
      {scanner.failure && (
        <AppText role="alert" variant="label" color="warningText">
          {t(`receipt.failureTitles.${scanner.failure}`)}
        </AppText>
      )}
      <Row>
        {actions.map(action => (
          <ActionButton
            key={action}
            isCompact
            variant="accent"
            label={t(`receipt.photoActions.${action}`)}
            onPress={() => setOpenAction(action)}
            style={rowItem.grow}
          />
        ))}
      </Row>
      {openAction && (
        <SourceSheet
          title={t(`receipt.photoActions.${openAction}`)}
          onOpenCamera={() => onOpenCamera(earlierScan)}
          onChoosePhoto={() => scanner.choosePhoto(earlierScan)}
          onClosed={() => setOpenAction(undefined)}
        />
      )}
    </Card>
  );
}
