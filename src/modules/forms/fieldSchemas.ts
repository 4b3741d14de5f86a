import { z } from 'zod';
import { messages } from '../../i18n/messages';
import {
  formatAmount,
  formatDecimal,
  formatPlainAmount,
} from '../money/formatNumber';
import {
  AMOUNT_DECIMALS,
  MAX_AMOUNT_MINOR,
  MAX_PERCENT,
  MAX_QUANTITY,
  MIN_QUANTITY,
  PERCENT_DECIMALS,
  QUANTITY_DECIMALS,
} from '../money/limits';
import { parseAmount, parsePercent, parseQuantity } from '../money/parseNumber';
import type { CurrencyFormat, NumberError, ParsedNumber } from '../money/types';
import { countCharacters } from '../trips/limits';

const { validation } = messages;

interface NumberFieldRules {
  parse(text: string): ParsedNumber;
  example: string;
  maxDecimals: number;
  emptyMessage: string;
  rangeMessage: string;
}

function createNumberSchema(rules: NumberFieldRules) {
  const errorMessages: Record<NumberError, string> = {
    empty: rules.emptyMessage,
    unreadable: validation.unreadable(rules.example),
    negative: validation.negative,
    tooManyDecimals: validation.tooManyDecimals(rules.maxDecimals),
    outOfRange: rules.rangeMessage,
  };
  return z.string().transform((text, context) => {
    const { value, error } = rules.parse(text);
    if (error) {
      context.addIssue(errorMessages[error]);
      return z.NEVER;
    }
    return value;
  });
}

export function createAmountSchema(
  format: CurrencyFormat,
  emptyMessage: string,
) {
  return createNumberSchema({
    parse: text => parseAmount(text, format),
    example: formatPlainAmount(
      format.fractionDigits === 0 ? 34900 : 349,
      format,
    ),
    maxDecimals: AMOUNT_DECIMALS,
    emptyMessage,
    rangeMessage: validation.amountTooLarge(
      formatAmount(MAX_AMOUNT_MINOR, format),
    ),
  });
}

export function createQuantitySchema({ decimalDelimiter }: CurrencyFormat) {
  return createNumberSchema({
    parse: parseQuantity,
    example: formatDecimal(0.75, decimalDelimiter),
    maxDecimals: QUANTITY_DECIMALS,
    emptyMessage: validation.quantityRequired,
    rangeMessage: validation.range(
      formatDecimal(MIN_QUANTITY, decimalDelimiter),
      MAX_QUANTITY,
    ),
  });
}

export function createPercentSchema({ decimalDelimiter }: CurrencyFormat) {
  return createNumberSchema({
    parse: parsePercent,
    example: formatDecimal(12.5, decimalDelimiter),
    maxDecimals: PERCENT_DECIMALS,
    emptyMessage: validation.discountRequired,
    rangeMessage: validation.range('0', MAX_PERCENT),
  });
}

/** Trims the text; blank text becomes null. */
export function createOptionalTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .transform((text, context) => {
      const length = countCharacters(text);
      if (length > maxLength) {
        context.addIssue(validation.textTooLong(maxLength, length));
      }
      return text === '' ? null : text;
    });
}
