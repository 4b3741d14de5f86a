import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { messages } from '../../../i18n/messages';
import { stepQuantity } from '../../../modules/money/pricing';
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
        label={messages.item.decreaseQuantity}
        {...getStepProps(-step)}
      />
      {children}
      <IconButton
        icon="plus"
        label={messages.item.increaseQuantity}
        {...getStepProps(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
