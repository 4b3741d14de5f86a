import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../../theme/appTheme';
import { space } from '../../../theme/tokens';
import { estimateTextWidth } from '../../../theme/useTextStyle';
import { Chip } from './Chip';

const OPTION_PADDING = 10;

interface ChoiceGroupProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  /** Two options per line. */
  isGrid?: boolean;
  getOptionLabel(option: Value): string;
  onChange(option: NoInfer<Value>): void;
}

/** A radio group of chips that have equal widths where the longest label allows, and wrap otherwise. */
export function ChoiceGroup<Value extends string | number>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
  isGrid,
}: ChoiceGroupProps<Value>) {
  const { cardContentWidth, fontScale } = useAppTheme();
  const labelWidths = options.map(option =>
    estimateTextWidth(getOptionLabel(option), 'label'),
  );
  const minWidth = Math.max(...labelWidths) * fontScale + 2 * OPTION_PADDING;
  const canBeEqual =
    (minWidth + space.sm) * options.length - space.sm <= cardContentWidth;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <Chip
          key={option}
          label={getOptionLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
          style={[
            styles.option,
            isGrid && styles.gridOption,
            canBeEqual && [styles.equalOption, { minWidth }],
          ]}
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
  option: { flexGrow: 1, paddingHorizontal: OPTION_PADDING },
  gridOption: { minWidth: '45%' },
  equalOption: { flexBasis: 0 },
});
