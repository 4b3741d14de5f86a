import {
  findLocalCurrencyCodes,
  hasThreeDecimals,
} from '../money/currencyMarkers';
import type { AmountSyntax } from '../money/types';
import { foldText } from '../text/foldText';

/** How tags print amounts in the shopper's currency. */
export interface TagCurrency extends AmountSyntax {
  /** The spelling by which tables name a currency: "Kč" gives "kc", "kr." gives "kr". */
  symbol: string;
  decimalCount: 0 | 2 | 3;
  /** Matches the runs of digits that more likely end in raised cents than not. */
  raisedCentsPattern: RegExp;
  /** Chinese tags raise one digit: "219" is 21.9. */
  hasRaisedTenths: boolean;
}

/** Currencies of countries whose tags are printed in Cyrillic. */
export const CYRILLIC_SYMBOLS = ['₽', 'руб', 'р', '₴', 'грн', '₸', 'лв'];

/**
 * By symbol or ISO 4217 code: "199" is $1.99 but 199 kr. Each pattern starts at about
 * ten times a typical grocery price, where both readings are equally far from it.
 */
const RAISED_CENTS_PATTERNS = [
  // Öre are multiples of five, whereas whole prices end in 9.
  { pattern: /[3-9]\d[05]$|\d{3}[0-8]$/, keys: ['kr', 'NOK', 'SEK', 'DKK'] },
  { pattern: /\d\d[059]0$|\d{5}/, keys: ['MXN', 'HKD'] },
  { pattern: /[5-9]\d\d|\d{4}/, keys: ['r'] },
  { pattern: /\d{3}/, keys: ['BRL', 'PLN', 'lei', 'MYR', 'AED', '₪', 'лв'] },
  { pattern: /\d{4}/, keys: ['CZK', 'TRY', 'UAH', '₱', '¥'] },
  { pattern: /[2-9]\d{3}|\d{5}/, keys: ['RUB', 'р'] },
  // These tags print no cents other than "00".
  {
    pattern: /\d{3}00$/,
    keys: ['₹', 'rs', '₨', '৳', '฿', '₦', 'TWD', 'UYU', 'DOP', 'JMD'],
  },
  { pattern: /\d{4}(?:00|99)$/, keys: ['ARS', 'COP', 'CLP'] },
];
const DEFAULT_RAISED_CENTS_PATTERN = /[2-4]9|[5-9]\d|\d{3}/;

export function createTagCurrency(syntax: AmountSyntax): TagCurrency {
  const { currencySymbol, decimalDelimiter, fractionDigits, region } = syntax;
  const symbol = foldText(currencySymbol.trim()).replace(/\.$/, '');
  const [code = '', ...otherCodes] = findLocalCurrencyCodes(syntax);
  const raisedCents = RAISED_CENTS_PATTERNS.find(
    ({ keys }) =>
      keys.includes(symbol) || (otherCodes.length === 0 && keys.includes(code)),
  );
  return {
    currencySymbol,
    decimalDelimiter,
    fractionDigits,
    region,
    symbol,
    decimalCount: fractionDigits && (hasThreeDecimals(syntax) ? 3 : 2),
    raisedCentsPattern: raisedCents?.pattern ?? DEFAULT_RAISED_CENTS_PATTERN,
    hasRaisedTenths: region === 'CN',
  };
}
