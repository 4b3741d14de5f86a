import { z } from 'zod';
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
import { toZodIssue, type FieldIssue, type IssueReason } from './issues';

interface NumberFieldRules {
  parse(text: string): ParsedNumber;
  example: string;
  maxDecimals: number;
  emptyReason: IssueReason;
  rangeIssue: FieldIssue;
}

function createNumberSchema(rules: NumberFieldRules) {
  const issues: Record<NumberError, FieldIssue> = {
    empty: { reason: rules.emptyReason },
    unreadable: { reason: 'unreadable', values: { example: rules.example } },
    negative: { reason: 'negative' },
    tooManyDecimals: {
      reason: 'tooManyDecimals',
      values: { maxDecimals: rules.maxDecimals },
    },
    outOfRange: rules.rangeIssue,
  };
  return z.string().transform((text, context) => {
    const { value, error } = rules.parse(text);
    if (error) {
      context.addIssue(toZodIssue(issues[error]));
      return z.NEVER;
    }
    return value;
  });
}

export function createAmountSchema(
  format: CurrencyFormat,
  emptyReason: IssueReason,
) {
  return createNumberSchema({
    parse: text => parseAmount(text, format),
    example: formatPlainAmount(
      format.fractionDigits === 0 ? 34900 : 349,
      format,
    ),
    maxDecimals: AMOUNT_DECIMALS,
    emptyReason,
    rangeIssue: {
      reason: 'amountTooLarge',
      values: { maximum: formatAmount(MAX_AMOUNT_MINOR, format) },
    },
  });
}

export function createQuantitySchema({ decimalDelimiter }: CurrencyFormat) {
  return createNumberSchema({
    parse: parseQuantity,
    example: formatDecimal(0.75, decimalDelimiter),
    maxDecimals: QUANTITY_DECIMALS,
    emptyReason: 'quantityRequired',
    rangeIssue: {
      reason: 'range',
      values: {
        minimum: formatDecimal(MIN_QUANTITY, decimalDelimiter),
        maximum: MAX_QUANTITY,
      },
    },
  });
}

export function createPercentSchema(
  { decimalDelimiter }: CurrencyFormat,
  emptyReason: IssueReason,
) {
  return createNumberSchema({
    parse: parsePercent,
    example: formatDecimal(12.5, decimalDelimiter),
    maxDecimals: PERCENT_DECIMALS,
    emptyReason,
    rangeIssue: {
      reason: 'range',
      values: { minimum: 0, maximum: MAX_PERCENT },
    },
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
        context.addIssue(
          toZodIssue({
            reason: 'textTooLong',
            values: { maximum: maxLength, length },
          }),
        );
      }
      return text === '' ? null : text;
    });
}
