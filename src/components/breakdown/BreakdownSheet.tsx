import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { showNotices } from '../../hooks/shared/notices';
import { useAmountFormatter } from '../../hooks/shared/usePreferences';
import { useSheet } from '../../hooks/shared/useSheet';
import {
  listBreakdownLines,
  type BreakdownLine,
} from '../../modules/breakdown/breakdownLines';
import { MAX_ADJUSTMENTS_PER_TRIP } from '../../modules/trips/limits';
import type { Trip } from '../../modules/trips/types';
import { createStyleHook } from '../../theme/appTheme';
import { space } from '../../theme/tokens';
import { Row, rowItem } from '../ui/layout/Row';
import { BottomSheet } from '../ui/overlays/BottomSheet';
import { ActionButton } from '../ui/primitives/ActionButton';
import { AmountText, AppText } from '../ui/primitives/AppText';
import { BreakdownRow } from './BreakdownRow';

/** The tax, or an index into the trip's adjustments. */
export type BreakdownTarget = 'tax' | number;

interface BreakdownSheetProps {
  trip: Trip;
  /** Called once the sheet is hidden. Without it the sheet is read-only. */
  onEdit?(target: BreakdownTarget): void;
  onClosed(): void;
}

function getEditTarget(line: BreakdownLine): BreakdownTarget | null {
  if (line.type === 'adjustment') {
    return line.adjustmentIndex;
  }
  return line.type === 'tax' ? 'tax' : null;
}

export function BreakdownSheet({
  trip,
  onEdit,
  onClosed,
}: BreakdownSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatAmount = useAmountFormatter();
  const sheet = useSheet(onClosed);
  const openForm = (target: BreakdownTarget) =>
    sheet.closeSheet(() => onEdit?.(target));

  function addAdjustment() {
    if (trip.adjustments.length < MAX_ADJUSTMENTS_PER_TRIP) {
      openForm(trip.adjustments.length);
    } else {
      const text = t('adjustment.limitReached', {
        maximum: MAX_ADJUSTMENTS_PER_TRIP,
      });
      showNotices([{ text, tone: 'warning' }]);
    }
  }

  function renderLine(line: BreakdownLine, index: number) {
    const target = getEditTarget(line);
    return (
      <BreakdownRow
        key={index}
        line={line}
        unitCount={trip.unitCount}
        onEdit={onEdit && target !== null ? () => openForm(target) : undefined}
      />
    );
  }

  return (
    <BottomSheet
      controller={sheet}
      title={t('breakdown.title')}
      footer={
        <ActionButton
          label={t('common.done')}
          onPress={() => sheet.closeSheet()}
        />
      }
    >
      <View>{listBreakdownLines(trip).map(renderLine)}</View>
      <Row accessible style={styles.total}>
        <AppText variant="strong">
          {t(onEdit ? 'breakdown.toPay' : 'budget.total')}
        </AppText>
        <AmountText testID="breakdown-total" variant="title">
          {formatAmount(trip.totalMinor)}
        </AmountText>
      </Row>
      {trip.paidMinor !== null && (
        <Row accessible>
          <AppText color="secondaryText">{t('tripDetail.paid')}</AppText>
          <AmountText>{formatAmount(trip.paidMinor)}</AmountText>
        </Row>
      )}
      {onEdit && (
        <Row>
          <ActionButton
            variant="secondary"
            icon="ticket-percent-outline"
            label={t('adjustment.title')}
            onPress={addAdjustment}
            style={rowItem.grow}
          />
          <ActionButton
            variant="secondary"
            label={t('tax.title')}
            onPress={() => openForm('tax')}
            style={rowItem.growLeast}
          />
        </Row>
      )}
    </BottomSheet>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  total: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
}));
