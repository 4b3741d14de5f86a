import type { PackageSize } from '../../checkout/types';
import { hasRole, type Amount } from '../amounts/amount';
import { getDigits, type Token } from '../amounts/extractTokens';
import type { TagCurrency } from '../tagCurrency';

/** A number that may be a unit price. */
export interface Rate {
  token: Token;
  /** Can have a fraction: "4,867/kg" and "49.8p". */
  valueMinor: number;
  /** The value of its last digit, which shops round or cut off. */
  precisionMinor: number;
  isLabelled: boolean;
  measure: PackageSize | null;
}

const RATE_TEXT = /^\d{0,5}(?:[.,:](\d{1,4}))?$/;
/** Fewer digits agree with a price by chance too often. */
const MIN_UNLABELLED_DIGITS = 100;

export function readRate(
  token: Token,
  amount: Amount | undefined,
  { decimalCount }: TagCurrency,
): Rate | null {
  const isLabelled = amount !== undefined && hasRole(amount, 'unitPrice');
  const digits = Number(getDigits(token.text));
  const match = RATE_TEXT.exec(token.text);
  if (
    !match ||
    (!isLabelled && (amount?.context || digits < MIN_UNLABELLED_DIGITS))
  ) {
    return null;
  }
  // Three or more digits without a mark end in raised cents.
  const decimals =
    decimalCount && (match[1]?.length ?? (token.text.length < 3 ? 0 : 2));
  const digitMinor = (token.marker === 'subunit' ? 1 : 100) / 10 ** decimals;
  return {
    token,
    valueMinor: digits * digitMinor,
    // "£57 per kg" is exact.
    precisionMinor: decimalCount > 0 && decimals === 0 ? 1 : digitMinor,
    isLabelled,
    measure: amount?.context?.measure ?? null,
  };
}
