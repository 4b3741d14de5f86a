import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ui/primitives/ActionButton';
import type { ReceiptCheck } from '../../hooks/receipts/useReceiptCheck';
import { useAmountFormatter } from '../../hooks/shared/usePreferences';
import { space } from '../../theme/tokens';

interface ResultButtonsProps {
  check: ReceiptCheck;
  onTypeTotal(): void;
}

export function ResultButtons({ check, onTypeTotal }: ResultButtonsProps) {
  const { t } = useTranslation();
  const formatAmount = useAmountFormatter();
  const { totalMinor } = check.reading;
  // A refund can exceed the purchases, and a trip's total is never below zero.
  const paidMinor = Math.max(0, totalMinor ?? 0);
  return (
    <View style={styles.buttons}>
      {totalMinor === null ? (
        <ActionButton label={t('receipt.typeTotal')} onPress={onTypeTotal} />
      ) : (
        <ActionButton
          label={t('receipt.saveAsPaid', { amount: formatAmount(paidMinor) })}
          onPress={() => check.closeWithPaidTotal(paidMinor)}
        />
      )}
      <ActionButton
        variant="secondary"
        label={t('receipt.keepTotal')}
        onPress={() => check.closeWithPaidTotal(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { gap: space.sm } });
