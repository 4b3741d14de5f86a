/** An integer count of hundredths of the currency unit, in every currency. */
export type MinorAmount = number;

export const DECIMAL_DELIMITERS = ['.', ','] as const;
export type DecimalDelimiter = (typeof DECIMAL_DELIMITERS)[number];

export const SYMBOL_POSITIONS = ['before', 'after'] as const;
type SymbolPosition = (typeof SYMBOL_POSITIONS)[number];

/** The settings that affect how text is read as an amount. */
export interface AmountSyntax {
  currencySymbol: string;
  decimalDelimiter: DecimalDelimiter;
  fractionDigits: 0 | 2;
}

export interface CurrencyFormat extends AmountSyntax {
  symbolPosition: SymbolPosition;
}

export const DISCOUNT_TYPES = ['none', 'percent', 'fixed'] as const;
export type DiscountType = (typeof DISCOUNT_TYPES)[number];

export interface ItemPricing {
  unitPriceMinor: MinorAmount;
  quantity: number;
  discountType: DiscountType;
  /** Decimal text with `.`: a percentage, an amount in major units, or "0". */
  discountValue: string;
}

export type NumberError =
  'empty' | 'unreadable' | 'negative' | 'tooManyDecimals' | 'outOfRange';

export type ParsedNumber =
  | { value: number; error?: undefined }
  | { value?: undefined; error: NumberError };
