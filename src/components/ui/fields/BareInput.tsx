import { useImperativeHandle, useRef, type Ref } from 'react';
import { Platform, StyleSheet, type TextInput } from 'react-native';
import MaskInput, { type MaskInputProps } from 'react-native-mask-input';
import { useAppTheme } from '../../../theme/appTheme';
import type { TextVariant } from '../../../theme/tokens';
import { useTextStyle } from '../../../theme/useTextStyle';

export interface BareInputProps extends Omit<
  MaskInputProps,
  'onFocus' | 'onBlur' | 'onChangeText'
> {
  ref?: Ref<TextInput>;
  label: string;
  variant?: TextVariant;
  maxScale?: number;
  onChangeText(text: string): void;
  onFocus?(): void;
  onBlur?(): void;
}

/** A themed text input without a frame; its container shows the focus. */
export function BareInput({
  label,
  variant = 'body',
  maxScale,
  style,
  ref,
  selectTextOnFocus,
  onChangeText,
  onFocus,
  ...props
}: BareInputProps) {
  const { palette, isDark } = useAppTheme();
  const textStyle = useTextStyle(variant, maxScale);
  const input = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(
    ref,
    () => input.current,
  );

  function handleFocus() {
    if (selectTextOnFocus) {
      // The prop alone has no effect on a tap on iOS.
      input.current?.setSelection?.(0, props.value?.length ?? 0);
    }
    onFocus?.();
  }

  return (
    <MaskInput
      ref={input}
      // Android selects on the first layout after the focus, which can follow the first typed digit.
      selectTextOnFocus={selectTextOnFocus && Platform.OS !== 'android'}
      onFocus={handleFocus}

      aria-label={label}
      allowFontScaling={false}
      autoComplete="off"
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={palette.mutedText}
      cursorColor={palette.brandText}
      onChangeText={text => onChangeText(text)}
      // A line height shifts single-line input text off centre on iOS.
      style={[
        styles.input,
        { ...textStyle, lineHeight: undefined, color: palette.text },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
