import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme/tokens';
import { Chip } from './Chip';

interface ChoiceGroupProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  getOptionLabel(option: Value): string;
  onChange(option: NoInfer<Value>): void;
}

/** A radio group of chips that share the width and wrap when they do not fit. */
export function ChoiceGroup<Value extends string | number>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: ChoiceGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <Chip
          key={option}
          label={getOptionLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
          style={styles.option}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    minWidth: 164,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
  },
  option: { flexGrow: 1, paddingHorizontal: 10 },
});
