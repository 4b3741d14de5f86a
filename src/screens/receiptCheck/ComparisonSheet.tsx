import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ItemPhoto } from '../../components/trips/ItemPhoto';
import { Row } from '../../components/ui/layout/Row';
import { BottomSheet } from '../../components/ui/overlays/BottomSheet';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import { AppText, Caption } from '../../components/ui/primitives/AppText';
import { Card } from '../../components/ui/primitives/Card';
import { Figure } from '../../components/ui/primitives/Figure';
import { MenuRow } from '../../components/ui/primitives/MenuRow';
import {
  describeComparison,
  getLineTitle,
} from '../../hooks/receipts/describeComparison';
import type { ReceiptCheck } from '../../hooks/receipts/useReceiptCheck';
import { useFormSheet } from '../../hooks/shared/useFormSheet';
import {
  useAmountFormatter,
  usePreferences,
} from '../../hooks/shared/usePreferences';
import { formatDecimal } from '../../modules/money/formatNumber';
import { createAddition } from '../../modules/receipts/createAddition';
import type {
  Charge,
  Comparison,
  IndexedLine,
} from '../../modules/receipts/reconciliation/types';
import { space } from '../../theme/tokens';

export type CorrectionRequest =
  | { type: 'lineAmount'; line: IndexedLine }
  | { type: 'unreadLine'; charge: Charge; expectedMinor: number }
  | { type: 'pairing'; comparison: Comparison };

interface ComparisonSheetProps {
  check: ReceiptCheck;
  comparison: Comparison;
  onRequest(request: CorrectionRequest): void;
  onClosed(): void;
}

/** One comparison with its tag, for the service desk, and the ways to correct it. */
export function ComparisonSheet({
  check,
  comparison,
  onRequest,
  onClosed,
}: ComparisonSheetProps) {
  const { t } = useTranslation();
  const formatAmount = useAmountFormatter();
  const { decimalDelimiter } = usePreferences();
  const { controller, closeAfterWrite } = useFormSheet(() => null, onClosed);
  const {
    charges: [charge],
    lines,
    expectedMinor,
    chargedMinor,
  } = comparison;
  const { title, expectedLabel, tagPicturePath } = describeComparison(
    t,
    check,
    comparison,
  );
  const addition = createAddition(comparison);
  const closeWithRequest = (request: CorrectionRequest) =>
    controller.closeSheet(() => onRequest(request));
  const describeQuantity = ({ quantity }: IndexedLine) =>
    quantity && quantity !== 1
      ? `${formatDecimal(quantity, decimalDelimiter)} × `
      : '';

  return (
    <BottomSheet
      controller={controller}
      title={title}
      footer={
        addition && (
          <ActionButton
            label={t('receipt.addToTrip')}
            onPress={() => closeAfterWrite(() => check.addToTrip(addition))}
          />
        )
      }
    >
      <Row>
        <Figure
          isLeading
          label={charge ? expectedLabel : t('receipt.expected')}
          value={charge ? formatAmount(expectedMinor) : '–'}
        />
        <Figure
          label={t('receipt.receipt')}
          value={lines.length > 0 ? formatAmount(chargedMinor) : '–'}
          color={comparison.status === 'chargedMore' ? 'warningText' : 'text'}
        />
      </Row>
      {tagPicturePath && (
        <>
          <ItemPhoto
            file={{ path: tagPicturePath, revision: 0 }}

            style={styles.picture}
          />
          <AppText variant="detail" color="mutedText">
            {t('receipt.tagPictureHint')}
          </AppText>
        </>
      )}
      <Card style={styles.corrections}>
        <Caption>{t('receipt.corrections')}</Caption>
        {lines.map(line => (
          <MenuRow
            key={line.index}
            icon="pencil-outline"
            label={t('receipt.changeAmount', {
              amount: formatAmount(line.amountMinor),
            })}
            detail={describeQuantity(line) + getLineTitle(t, line)}
            onPress={() => closeWithRequest({ type: 'lineAmount', line })}
          />
        ))}
        <MenuRow
          icon="swap-horizontal"
          label={t(
            lines.length > 0 ? 'receipt.pairWithItem' : 'receipt.pairWithLine',
          )}
          onPress={() => closeWithRequest({ type: 'pairing', comparison })}
        />
        {charge && lines.length === 0 && (
          <MenuRow
            icon="pencil-outline"
            label={t('receipt.typeUnreadLine')}
            onPress={() =>
              closeWithRequest({ type: 'unreadLine', charge, expectedMinor })
            }
          />
        )}
      </Card>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 3 / 4 },
  corrections: { gap: space.sm, paddingBottom: space.sm },
});
