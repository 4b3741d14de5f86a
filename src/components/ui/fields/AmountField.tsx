import { useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type TextInput } from 'react-native';
import type { NumberInput } from '../../../hooks/shared/formInputs';
import { usePreferences } from '../../../hooks/shared/usePreferences';
import { formatGroupedAmount } from '../../../modules/money/formatNumber';
import { parseAmount } from '../../../modules/money/parseNumber';
import { createStyleHook, useAppTheme } from '../../../theme/appTheme';
import { radius, size, space } from '../../../theme/tokens';
import { calculateFittingScale } from '../../../theme/useTextStyle';
import { Row } from '../layout/Row';
import { AppText, Caption } from '../primitives/AppText';
import { BareInput, type BareInputProps } from './BareInput';
import { FormField } from './FormField';

interface AmountFieldProps extends Pick<
  BareInputProps,
  'label' | 'autoFocus' | 'onSubmitEditing'
> {
  input: NumberInput;
  /** A compact button opposite the caption. */
  action?: ReactNode;
  /** Controls below the amount. */
  children?: ReactNode;
}

/** The large amount entry at the top of a form. */
export function AmountField({
  input: { inputProps, error, isFocused },
  action,
  children,
  ...props
}: AmountFieldProps) {
  const styles = useStyles();
  const { cardContentWidth } = useAppTheme();
  const settings = usePreferences();
  const textInput = useRef<TextInput | null>(null);

  // The input keeps ungrouped text for editing; without focus the grouped amount covers it.
  const amountMinor = isFocused
    ? undefined
    : parseAmount(inputProps.value, settings).value;
  const isGrouped = amountMinor !== undefined;
  const placeholder = formatGroupedAmount(0, settings);
  const text = isGrouped
    ? formatGroupedAmount(amountMinor, settings)
    : inputProps.value || placeholder;
  const fittingScale = calculateFittingScale(
    `${settings.currencySymbol} ${text}`.replaceAll(' ', '0'),
    'amountEntry',
    cardContentWidth,
  );
  const font = {
    variant: 'amountEntry',
    maxScale: Math.max(fittingScale, 0.3),
  } as const;

  return (
    <FormField error={error}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => textInput.current?.focus()}
        style={[
          styles.card,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        <Row style={action ? styles.captionBar : null}>
          <Caption>{props.label}</Caption>
          {action}
        </Row>
        <View
          style={[
            styles.line,
            settings.currencySymbol.length > 1 && styles.spaced,
            settings.symbolPosition === 'after' && styles.symbolAfter,
          ]}
        >
          <AppText
            aria-hidden
            {...font}
            color={inputProps.value ? 'text' : 'mutedText'}
          >
            {/^[\d\s.,'-]*$/.test(text) && settings.currencySymbol}
          </AppText>
          <View style={styles.inputBox}>
            <AppText
              aria-hidden
              {...font}
              numberOfLines={1}
              style={[styles.display, !isGrouped && styles.invisible]}
            >
              {text}
            </AppText>
            <BareInput
              {...inputProps}
              {...font}
              {...props}
              ref={instance => {
                textInput.current = instance;
                inputProps.ref(instance);
              }}
              placeholder={placeholder}
              style={[styles.input, isGrouped && styles.transparentText]}
            />
          </View>
        </View>
        {children}
      </Pressable>
    </FormField>
  );
}

/** Room for the next character and the caret until the box is measured again. */
const TYPING_MARGIN = 36;

const useStyles = createStyleHook(({ palette }) => ({
  card: {
    alignItems: 'center',
    padding: space.md,
    paddingTop: space.lg,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.field,
  },
  captionBar: {
    alignSelf: 'stretch',
    marginTop: -space.md,
    marginBottom: -space.sm,
    paddingLeft: space.xs,
    rowGap: 0,
    zIndex: 1,
  },
  focused: { borderColor: palette.brandText },
  invalid: { borderColor: palette.dangerFill },
  line: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
  },
  spaced: { gap: space.sm },
  symbolAfter: { flexDirection: 'row-reverse', gap: space.sm },
  inputBox: {
    flexShrink: 1,
    minHeight: size.control,
    justifyContent: 'center',
  },
  display: { fontVariant: ['tabular-nums'] },
  invisible: { opacity: 0 },
  input: {
    ...StyleSheet.absoluteFill,
    width: '100%',
    boxSizing: 'content-box',
    paddingRight: TYPING_MARGIN,
    fontVariant: ['tabular-nums'],
  },
  transparentText: { color: palette.transparent },
}));
