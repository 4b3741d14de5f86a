import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getChargeTitle,
  getLineTitle,
} from '../../hooks/receipts/describeComparison';
import type { ReceiptCheck } from '../../hooks/receipts/useReceiptCheck';
import type { Comparison } from '../../modules/receipts/reconciliation/types';
import { AmountSheet } from './AmountSheet';
import { ComparisonSheet, type CorrectionRequest } from './ComparisonSheet';
import { PairingSheet } from './PairingSheet';

interface CorrectionSheetsProps {
  check: ReceiptCheck;
  comparison: Comparison | undefined;
  onClosed(): void;
}

/** The sheet of `comparison`, and after it the sheet of the correction chosen there. */
export function CorrectionSheets({
  check,
  comparison,
  onClosed,
}: CorrectionSheetsProps) {
  const { t } = useTranslation();
  const [request, setRequest] = useState<CorrectionRequest>();
  const clearRequest = () => setRequest(undefined);
  const amountProps = {
    label: t('receipt.lineAmount'),
    canBeNegative: true,
    onClosed: clearRequest,
  };

  switch (request?.type) {
    case 'pairing':
      return (
        <PairingSheet
          check={check}
          comparison={request.comparison}
          onClosed={clearRequest}
        />
      );
    case 'lineAmount': {
      const { line } = request;
      const setAmount = (amountMinor: number) =>
        check.correctReading({
          type: 'lineAmount',
          lineIndex: line.index,
          amountMinor,
        });
      return (
        <AmountSheet
          {...amountProps}
          title={getLineTitle(t, line)}
          amountMinor={line.amountMinor}
          onSubmit={setAmount}
          onRemove={() => setAmount(0)}
        />
      );
    }
    case 'unreadLine': {
      const { charge, expectedMinor } = request;
      const text = getChargeTitle(t, check, charge);
      return (
        <AmountSheet
          {...amountProps}
          title={text}
          amountMinor={expectedMinor}
          onSubmit={amountMinor =>
            check.correctReading({
              type: 'unreadLine',
              charge,
              text,
              amountMinor,
            })
          }
        />
      );
    }
    default:
      return (
        comparison && (
          <ComparisonSheet
            check={check}
            comparison={comparison}
            onRequest={setRequest}
            onClosed={onClosed}
          />
        )
      );
  }
}
