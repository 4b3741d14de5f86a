import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyleHook } from '../../../theme/appTheme';
import { radius, space } from '../../../theme/tokens';
import { BareInput, type BareInputProps } from './BareInput';

interface TextFieldProps extends Omit<BareInputProps, 'style'> {
  hasError?: boolean;
  /** Keeps a multiline field one line high. */
  isCompact?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  frameStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  hasError,
  isCompact,
  leading,
  trailing,
  frameStyle,
  textAlign,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.frame,
        isFocused && styles.focused,
        hasError && styles.invalid,
        frameStyle,
      ]}
    >
      {leading}
      <BareInput
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isCompact && styles.compact,
          { textAlign },
        ]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStyleHook(({ palette, fontScale }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.field,
  },
  focused: { borderColor: palette.brandText },
  invalid: { borderColor: palette.dangerFill },
  input: { flex: 1, minHeight: 48, paddingVertical: space.sm },
  multiline: {
    minHeight: 76 * fontScale,
    paddingVertical: space.md,
    verticalAlign: 'top',
  },
  compact: {
    minHeight: 0,
    height: 28 + 20 * fontScale,
    paddingTop: 14,
    paddingBottom: 14,
  },
}));
