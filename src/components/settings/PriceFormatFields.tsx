import type { CurrencySymbolInput } from '../../hooks/settings/useCurrencySymbolInput';
import { messages } from '../../i18n/messages';
import {
  DECIMAL_DELIMITERS,
  SYMBOL_POSITIONS,
} from '../../modules/money/types';
import { createStyleHook, useAppTheme } from '../../theme/appTheme';
import { FormField } from '../ui/fields/FormField';
import { TextField } from '../ui/fields/TextField';
import { SettingChoice } from './SettingChoice';

const text = messages.settings;
/** The width of the longest label with its choices beside it. */
const MIN_INLINE_WIDTH = 295;

/** The price settings, shared by onboarding and Settings. */
export function PriceFormatFields({
  symbolInput: { inputProps, error },
}: {
  symbolInput: CurrencySymbolInput;
}) {
  const styles = useStyles();
  const { cardContentWidth, fontScale } = useAppTheme();
  const isInline = cardContentWidth / fontScale >= MIN_INLINE_WIDTH;
  return (
    <>
      <FormField isInline label={text.currencySymbol} error={error}>
        <TextField
          {...inputProps}
          label={text.currencySymbol}
          hasError={error !== undefined}
          textAlign="center"
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
          frameStyle={styles.symbolField}
        />
      </FormField>
      <SettingChoice
        isInline={isInline}
        setting="symbolPosition"
        label={text.symbolPosition}
        options={SYMBOL_POSITIONS}
        optionLabels={text.symbolPositions}
      />
      <SettingChoice
        isInline={isInline}
        setting="decimalDelimiter"
        label={text.decimalDelimiter}
        options={DECIMAL_DELIMITERS}
        optionLabels={text.delimiters}
      />
      <SettingChoice
        isInline={isInline}
        setting="fractionDigits"
        label={text.cents}
        options={[2, 0]}
        optionLabels={text.centsOptions}
      />
    </>
  );
}

const useStyles = createStyleHook(({ fontScale }) => ({
  symbolField: { width: 88 * fontScale },
}));
