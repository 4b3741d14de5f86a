import { z } from 'zod';
import type { ItemPricing, SaleUnit } from '../checkout/types';
import { toScaleValue } from '../checkout/units';
import { parseSaleQuantity } from '../measures/parseSaleQuantity';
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
import { parseAmount, parsePercent } from '../money/parseNumber';
import type { CurrencyFormat, NumberError, ParsedNumber } from '../money/types';
import { countCharacters } from '../trips/limits';
import { toZodIssue, type FieldIssue, type IssueReason } from './issues';

type FieldError = NumberError | 'wrongUnit';

interface NumberFieldRules {
  parse(text: string): ParsedNumber<FieldError>;
  example: string;
  precisionIssue: FieldIssue;
  emptyReason: IssueReason;
  rangeIssue: FieldIssue;
}

function createPrecisionIssue(maxDecimals: number): FieldIssue {
  return { reason: 'tooManyDecimals', values: { maxDecimals } };
}

function createNumberSchema(rules: NumberFieldRules) {
  const issues: Record<FieldError, FieldIssue> = {
    empty: { reason: rules.emptyReason },
    unreadable: { reason: 'unreadable', values: { example: rules.example } },
    negative: { reason: 'negative' },
    tooManyDecimals: rules.precisionIssue,
    wrongUnit: { reason: 'wrongUnit' },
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
    precisionIssue: createPrecisionIssue(AMOUNT_DECIMALS),
    emptyReason,
    rangeIssue: {
      reason: 'amountTooLarge',
      values: { maximum: formatAmount(MAX_AMOUNT_MINOR, format) },
    },
  });
}

export function createPositiveAmountSchema(
  format: CurrencyFormat,
  reason: IssueReason = 'amountRequired',
) {
  return createAmountSchema(format, reason).refine(
    amountMinor => amountMinor > 0,
    toZodIssue({ reason }),
  );
}

export function createPositivePercentSchema(format: CurrencyFormat) {
  return createPercentSchema(format, 'percentRequired')
    .refine(value => value > 0, toZodIssue({ reason: 'percentRequired' }))
    .transform(String);
}

/** The text of a quantity field, which is in the scale's own unit. */
export function formatQuantityInput(
  { quantity, saleUnit }: Pick<ItemPricing, 'quantity' | 'saleUnit'>,
  { decimalDelimiter }: CurrencyFormat,
): string {
  return formatDecimal(toScaleValue(quantity, saleUnit), decimalDelimiter);
}

export function getQuantityDecimals(saleUnit: SaleUnit): number {
  return saleUnit === '100g' ? 1 : QUANTITY_DECIMALS;
}

export function createQuantitySchema(
  format: CurrencyFormat,
  saleUnit: SaleUnit,
) {
  const formatQuantity = (quantity: number) =>
    formatQuantityInput({ quantity, saleUnit }, format);
  return createNumberSchema({
    parse: text => parseSaleQuantity(text, saleUnit),
    example: formatQuantity(2.5),
    precisionIssue:
      saleUnit === '100g'
        ? { reason: 'gramsRequired' }
        : createPrecisionIssue(QUANTITY_DECIMALS),
    emptyReason:
      saleUnit === 'each' || saleUnit === 'l'
        ? 'quantityRequired'
        : 'weightRequired',
    rangeIssue: {
      reason: 'range',
      values: {
        minimum: formatQuantity(MIN_QUANTITY),
        maximum: formatQuantity(MAX_QUANTITY),
      },
    },
  });
}

/** A whole number of units. */
export function createCountSchema() {
  return z.string().transform((text, context) => {
    const { value } = parseSaleQuantity(text, 'each');
    if (value === undefined || !Number.isInteger(value)) {
      context.addIssue(
        toZodIssue({
          reason: 'countRequired',
          values: { maximum: MAX_QUANTITY },
        }),
      );
      return z.NEVER;
    }
    return value;
  });
}

export function createPercentSchema(
  { decimalDelimiter }: CurrencyFormat,
  emptyReason: IssueReason,
  maxDecimals = PERCENT_DECIMALS,
) {
  return createNumberSchema({
    parse: text => parsePercent(text, maxDecimals),
    example: formatDecimal(12.5, decimalDelimiter),
    precisionIssue: createPrecisionIssue(maxDecimals),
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
