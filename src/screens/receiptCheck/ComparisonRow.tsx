import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ItemPhoto } from '../../components/trips/ItemPhoto';
import { getRowLabel, ListRow } from '../../components/ui/layout/ListRow';
import { AppText } from '../../components/ui/primitives/AppText';
import { Icon } from '../../components/ui/primitives/Icon';
import { Touchable } from '../../components/ui/primitives/Touchable';
import { describeComparison } from '../../hooks/receipts/describeComparison';
import type { ReceiptCheck } from '../../hooks/receipts/useReceiptCheck';
import { useAmountFormatter } from '../../hooks/shared/usePreferences';
import { createAddition } from '../../modules/receipts/createAddition';
import type { Comparison } from '../../modules/receipts/reconciliation/types';

const STATUS_ICONS = {
  chargedMore: { name: 'tag-arrow-up-outline', color: 'warningText' },
  chargedLess: { name: 'tag-arrow-down-outline', color: 'withinText' },
  onlyOnReceipt: { name: 'receipt-text-outline', color: 'brandText' },
  notOnReceipt: { name: 'cart-outline', color: 'brandText' },
  unconfirmed: { name: 'help-circle-outline', color: 'mutedText' },
  matching: { name: 'check', color: 'withinText' },
} as const;

interface ComparisonRowProps {
  check: ReceiptCheck;
  comparison: Comparison;
  onPress(): void;
}

export function ComparisonRow({
  check,
  comparison,
  onPress,
}: ComparisonRowProps) {
  const { t } = useTranslation();
  const formatAmount = useAmountFormatter();
  const { status, charges, lines, expectedMinor, chargedMinor } = comparison;
  const { title, expectedLabel, tagPicturePath } = describeComparison(
    t,
    check,
    comparison,
  );

  function getSubtitle() {
    if (charges.length === 0) {
      return t('receipt.notInTrip');
    }
    if (lines.length === 0) {
      return t('receipt.noLine');
    }
    return status === 'matching'
      ? lines[0]?.text
      : t('receipt.bothAmounts', {
          expectedLabel,
          expected: formatAmount(expectedMinor),
          charged: formatAmount(chargedMinor),
        });
  }

  /** Only a confirmed difference is stated as one. */
  function getAmount() {
    if (status === 'matching' || status === 'unconfirmed') {
      return formatAmount(lines.length > 0 ? chargedMinor : expectedMinor);
    }
    const differenceMinor = chargedMinor - expectedMinor;
    return `${differenceMinor > 0 ? '+' : ''}${formatAmount(differenceMinor)}`;
  }

  function getAction() {
    if (tagPicturePath && status !== 'unconfirmed') {
      return t('receipt.showTag');
    }
    return createAddition(comparison) ? t('common.add') : undefined;
  }

  const row = { title, subtitle: getSubtitle(), amount: getAmount() };
  const action = getAction();
  return (
    <Touchable
      aria-label={getRowLabel({ ...row, footnote: action })}
      onPress={onPress}
    >
      <ListRow
        {...row}
        leading={
          tagPicturePath ? (
            <ItemPhoto
              file={{ path: tagPicturePath, revision: 0 }}
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <Icon {...STATUS_ICONS[status]} />
          )
        }
        trailing={
          action && (
            <AppText variant="label" color="brandText">
              {action}
            </AppText>
          )
        }
      />
    </Touchable>
  );
}
