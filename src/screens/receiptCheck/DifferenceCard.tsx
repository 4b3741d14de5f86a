import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/ui/layout/Row';
import { AmountText, Caption } from '../../components/ui/primitives/AppText';
import { Card } from '../../components/ui/primitives/Card';
import { Figure } from '../../components/ui/primitives/Figure';
import { IconButton } from '../../components/ui/primitives/IconButton';
import type { ReceiptCheck } from '../../hooks/receipts/useReceiptCheck';
import { useAmountFormatter } from '../../hooks/shared/usePreferences';
import { size, space } from '../../theme/tokens';

const OUTCOMES = {
  more: { tone: 'warning', color: 'warningText' },
  less: { tone: 'success', color: 'withinText' },
  none: { tone: 'success', color: 'withinText' },
  unknown: { tone: 'plain', color: 'secondaryText' },
} as const;

function getOutcome(differenceMinor: number | null): keyof typeof OUTCOMES {
  if (!differenceMinor) {
    return differenceMinor === null ? 'unknown' : 'none';
  }
  return differenceMinor > 0 ? 'more' : 'less';
}

interface DifferenceCardProps {
  check: ReceiptCheck;
  onEditTotal(): void;
}

export function DifferenceCard({
  check: { trip, reading },
  onEditTotal,
}: DifferenceCardProps) {
  const { t } = useTranslation();
  const formatAmount = useAmountFormatter();
  const { totalMinor } = reading;
  const differenceMinor =
    totalMinor === null ? null : totalMinor - trip.totalMinor;
  const outcome = getOutcome(differenceMinor);
  // A total that its lines do not confirm can be misread, so it has a neutral colour.
  const isConfirmed = reading.isBalanced || reading.lines.length === 0;
  const { tone, color } = OUTCOMES[isConfirmed ? outcome : 'unknown'];
  return (
    <Card tone={tone} style={styles.card}>
      <View style={styles.caption}>
        <Caption>{t('receipt.difference')}</Caption>
      </View>
      <AmountText role="heading" variant="total" color={color}>
        {t(`receipt.outcomes.${outcome}`, {
          amount: formatAmount(Math.abs(differenceMinor ?? 0)),
        })}
      </AmountText>
      <Row>
        <Figure
          isLeading
          label={t('receipt.receipt')}
          value={totalMinor === null ? '–' : formatAmount(totalMinor)}
        />
        <Figure
          label={t('breakdown.title')}
          value={formatAmount(trip.totalMinor)}
        />
      </Row>
      <View style={styles.editButton}>
        <IconButton
          icon="pencil-outline"
          iconSize={20}
          variant="plain"
          label={t('receipt.editTotal')}
          onPress={onEditTotal}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  caption: { paddingRight: size.touchTarget },
  editButton: { position: 'absolute', top: space.xs, right: space.xs },
});
