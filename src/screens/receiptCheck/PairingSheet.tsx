import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/ui/overlays/BottomSheet';
import { MenuRow } from '../../components/ui/primitives/MenuRow';
import {
  getChargeTitle,
  getLineTitle,
} from '../../hooks/receipts/describeComparison';
import type { ReceiptCheck } from '../../hooks/receipts/useReceiptCheck';
import { useAmountFormatter } from '../../hooks/shared/usePreferences';
import { useSheet } from '../../hooks/shared/useSheet';
import { sortBy } from '../../modules/collections';
import type {
  Comparison,
  IndexedLine,
} from '../../modules/receipts/reconciliation/types';

interface PairingSheetProps {
  check: ReceiptCheck;
  comparison: Comparison;
  onClosed(): void;
}

/** Offers the trip's charges for a comparison with lines, and the receipt's lines for one without. */
export function PairingSheet({
  check,
  comparison,
  onClosed,
}: PairingSheetProps) {
  const { t } = useTranslation();
  const formatAmount = useAmountFormatter();
  const sheet = useSheet(onClosed);
  const {
    charges: [ownCharge],
    lines: ownLines,
  } = comparison;
  const hasLines = ownLines.length > 0;
  const others = sortBy(check.comparisons, ({ status }) =>
    status === 'matching' ? 1 : 0,
  );
  const pairLines = (lines: IndexedLine[], chargeId: string | null) =>
    sheet.closeSheet(() =>
      check.correctReading({
        type: 'pairing',
        lineIndexes: lines.map(line => line.index),
        chargeId,
      }),
    );

  const renderCharges = () =>
    others
      .flatMap(other => other.charges)
      .filter(
        charge => charge.id !== ownCharge?.id && charge.kind !== 'deposit',
      )
      .map(charge => (
        <MenuRow
          key={charge.id}
          icon="tag-outline"
          label={getChargeTitle(t, check, charge)}
          detail={formatAmount(charge.amountMinor ?? 0)}
          onPress={() => pairLines(ownLines, charge.id)}
        />
      ));
  const renderLines = () =>
    others
      .filter(other => other.lines.length > 0)
      .map(({ lines, chargedMinor }) => (
        <MenuRow
          key={lines[0]?.index}
          icon="receipt-text-outline"
          label={getLineTitle(t, lines[0])}
          detail={formatAmount(chargedMinor)}
          onPress={() => pairLines(lines, ownCharge?.id ?? null)}
        />
      ));

  return (
    <BottomSheet
      controller={sheet}
      title={t(hasLines ? 'receipt.pairWithItem' : 'receipt.pairWithLine')}
    >
      {hasLines && ownCharge && (
        <MenuRow
          icon="link-off"
          label={t('receipt.notInTrip')}
          onPress={() => pairLines(ownLines, null)}
        />
      )}
      {hasLines ? renderCharges() : renderLines()}
    </BottomSheet>
  );
}
