import { useTranslation } from 'react-i18next';
import type { CurrencySymbolInput } from '../../hooks/settings/useCurrencySymbolInput';
import { formatDecimal } from '../../modules/money/formatNumber';
import {
  DECIMAL_DELIMITERS,
  SYMBOL_POSITIONS,
} from '../../modules/money/types';
import { createStyleHook, useAppTheme } from '../../theme/appTheme';
import { FormField } from '../ui/fields/FormField';
import { TextField } from '../ui/fields/TextField';
import { SettingChoice } from './SettingChoice';

const EXAMPLE_PRICE = 3.49;
/** The width of the longest label with its choices beside it. */
const MIN_INLINE_WIDTH = 295;

/** The price settings, shared by onboarding and Settings. */
export function PriceFormatFields({
  symbolInput: { inputProps, error },
}: {
  symbolInput: CurrencySymbolInput;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { cardContentWidth, fontScale } = useAppTheme();
  const isInline = cardContentWidth / fontScale >= MIN_INLINE_WIDTH;
  return (
    <>
      <FormField isInline label={t('settings.currencySymbol')} error={error}>
        <TextField
          {...inputProps}
          label={t('settings.currencySymbol')}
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
        label={t('settings.symbolPosition')}
        options={SYMBOL_POSITIONS}
        getOptionLabel={option => t(`settings.symbolPositions.${option}`)}
      />
      <SettingChoice
        isInline={isInline}
        setting="decimalDelimiter"
        label={t('settings.decimalDelimiter')}
        options={DECIMAL_DELIMITERS}
        getOptionLabel={option => formatDecimal(EXAMPLE_PRICE, option)}
      />
      <SettingChoice
        isInline={isInline}
        setting="fractionDigits"
        label={t('settings.cents')}
        options={[2, 0]}
        getOptionLabel={option => t(`settings.centsOptions.${option}`)}
      />
    </>
  );
}

const useStyles = createStyleHook(({ fontScale }) => ({
  symbolField: { width: 88 * fontScale },
}));
