import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../ui/primitives/AppText';
import { IconButton } from '../ui/primitives/IconButton';
import { MAX_QUANTITY } from '../../modules/money/limits';
import { createStyleHook, useAppTheme } from '../../theme/appTheme';
import { radius, size, space } from '../../theme/tokens';
import { estimateTextWidth } from '../../theme/useTextStyle';

interface RowStepperProps {
  name: string;
  quantity: number;
  onStep(step: 1 | -1): void;
  /** Replaces the step down from a quantity of 1. */
  onRemove(): void;
}

/** Has room for two digits, so that a step from 9 to 10 moves no button. */
export function useStepperWidth(quantity: number): number {
  const digits = String(quantity).padStart(2);
  return (
    2 * (size.touchTarget - space.xs) +
    estimateTextWidth(digits, 'strong') * useAppTheme().fontScale
  );
}

export function RowStepper({
  name,
  quantity,
  onStep,
  onRemove,
}: RowStepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.stepper, { width: useStepperWidth(quantity) }]}>
      <View aria-hidden style={styles.pill}>
        <AmountText>{String(quantity)}</AmountText>
      </View>
      <IconButton
        icon="minus"
        iconSize={18}
        variant="plain"
        label={t(quantity > 1 ? 'item.oneFewer' : 'item.remove', { name })}
        onPress={quantity > 1 ? () => onStep(-1) : onRemove}
      />
      <IconButton
        icon="plus"
        iconSize={18}
        variant="plain"
        label={t('item.oneMore', { name })}
        disabled={quantity >= MAX_QUANTITY}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  stepper: { flexDirection: 'row', justifyContent: 'space-between' },
  pill: {
    ...StyleSheet.absoluteFill,
    marginVertical: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.field,
  },
}));
