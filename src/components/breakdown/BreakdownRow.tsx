import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePreferences } from '../../hooks/shared/usePreferences';
import type { BreakdownLine } from '../../modules/breakdown/breakdownLines';
import { getAdjustmentKind } from '../../modules/forms/adjustmentForm';
import { formatAmount, formatDecimal } from '../../modules/money/formatNumber';
import { createStyleHook } from '../../theme/appTheme';
import { size } from '../../theme/tokens';
import { Row } from '../ui/layout/Row';
import { AmountText, AppText } from '../ui/primitives/AppText';
import { Icon } from '../ui/primitives/Icon';
import { Touchable } from '../ui/primitives/Touchable';

interface BreakdownRowProps {
  line: BreakdownLine;
  unitCount: number;
  onEdit?(): void;
}

function useLineLabel({ line, unitCount }: BreakdownRowProps): string {
  const { t } = useTranslation();
  const format = usePreferences();
  if (line.type === 'tax') {
    return t('breakdown.tax', {
      rate: formatDecimal(line.tax.rate, format.decimalDelimiter),
      base: formatAmount(line.tax.baseMinor, format),
    });
  }
  if (line.type !== 'adjustment') {
    return line.type === 'items'
      ? t('common.items', { count: unitCount })
      : t(`breakdown.${line.type}`);
  }
  const { adjustment } = line;
  if (adjustment.type === 'percentCoupon') {
    return t('breakdown.percentCoupon', {
      percent: formatDecimal(adjustment.percent, format.decimalDelimiter),
    });
  }
  const name = t(`adjustment.kinds.${getAdjustmentKind(adjustment)}`);
  return Math.abs(line.amountMinor) < adjustment.amountMinor
    ? t('breakdown.partlyUsed', {
        name,
        amount: formatAmount(adjustment.amountMinor, format),
      })
    : name;
}

export function BreakdownRow(props: BreakdownRowProps) {
  const { line, onEdit } = props;
  const styles = useStyles();
  const label = useLineLabel(props);
  const isReduction = line.amountMinor < 0;
  const amount = formatAmount(line.amountMinor, usePreferences());
  const content = (
    <Row accessible={!onEdit} testID="breakdown-line" style={styles.row}>
      <View style={styles.title}>
        <AppText color="secondaryText" style={styles.label}>
          {label}
        </AppText>
        {onEdit && <Icon name="pencil-outline" color="brandText" size={18} />}
      </View>
      <AmountText color={isReduction ? 'withinText' : 'text'}>
        {amount}
      </AmountText>
    </Row>
  );
  return onEdit ? (
    <Touchable aria-label={`${label}, ${amount}`} onPress={onEdit}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const useStyles = createStyleHook(({ fontScale, isStacked }) => ({
  row: {
    minHeight: size.touchTarget,
    alignContent: 'center',
    rowGap: 0,
    paddingVertical: isStacked ? 6 : 0,
  },
  title: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 140 * fontScale,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
}));
