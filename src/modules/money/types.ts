/** An integer count of hundredths of the currency unit, in every currency. */
export type MinorAmount = number;

export const DECIMAL_DELIMITERS = ['.', ','] as const;
export type DecimalDelimiter = (typeof DECIMAL_DELIMITERS)[number];

export const SYMBOL_POSITIONS = ['before', 'after'] as const;
type SymbolPosition = (typeof SYMBOL_POSITIONS)[number];

/** The stored settings that affect amounts. */
export interface CurrencySettings {
  currencySymbol: string;
  symbolPosition: SymbolPosition;
  decimalDelimiter: DecimalDelimiter;
  fractionDigits: 0 | 2;
}

/** What decides how text is read as an amount. */
export interface AmountSyntax extends Omit<CurrencySettings, 'symbolPosition'> {
  /** ISO 3166-1 alpha-2. Selects among the currencies that share `currencySymbol`. */
  region?: string;
}

export interface DigitGrouping {
  decimalMark: string;
  groupingMark: string;
  /** The Indian form 1,25,000. */
  usesLakhs: boolean;
  /** Shorter integers are not grouped: Spain writes 1250 and 12.500. */
  minDigitCount: number;
}

export interface CurrencyFormat extends CurrencySettings, AmountSyntax {
  /** That of the device's locale. */
  digitGrouping?: DigitGrouping;
}

export type NumberError =
  'empty' | 'unreadable' | 'negative' | 'tooManyDecimals' | 'outOfRange';

export type ParsedNumber<ErrorCode = NumberError> =
  | { value: number; error?: undefined }
  | { value?: undefined; error: ErrorCode };
