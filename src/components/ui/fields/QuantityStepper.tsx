import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { stepQuantity } from '../../../modules/checkout/itemPricing';
import { space } from '../../../theme/tokens';
import { IconButton } from '../primitives/IconButton';

interface QuantityStepperProps extends PropsWithChildren {
  quantity: number;
  step?: number;
  onChange(quantity: number): void;
}

/** `children` displays or edits the quantity between the two buttons. */
export function QuantityStepper({
  quantity,
  step = 1,
  onChange,
  children,
}: QuantityStepperProps) {
  const { t } = useTranslation();
  function getStepProps(signedStep: number) {
    const nextQuantity = stepQuantity(quantity, signedStep);
    return {
      disabled: nextQuantity === null,
      onPress: () => onChange(nextQuantity ?? quantity),
    };
  }
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        label={t('item.decreaseQuantity')}
        {...getStepProps(-step)}
      />
      {children}
      <IconButton
        icon="plus"
        label={t('item.increaseQuantity')}
        {...getStepProps(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
