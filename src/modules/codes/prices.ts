import { MAX_AMOUNT_MINOR } from '../money/limits';
import { toMinorAmount } from '../money/minorUnits';
import { parseAmount } from '../money/parseNumber';
import type { AmountSyntax, MinorAmount } from '../money/types';

/** Zero, negative and over-limit amounts are not prices. */
function validatePrice(amountMinor: MinorAmount): MinorAmount | null {
  return amountMinor > 0 && amountMinor <= MAX_AMOUNT_MINOR
    ? amountMinor
    : null;
}

export function readNumericPrice(majorAmount: number): MinorAmount | null {
  return validatePrice(toMinorAmount(majorAmount));
}

/** digits="1295", decimals=1 gives 12950. */
export function readScaledPrice(
  digits: string,
  decimals: number,
): MinorAmount | null {
  return /^\d{1,15}$/.test(digits)
    ? validatePrice(toMinorAmount(`${digits}e-${decimals}`))
    : null;
}

/** Reads `text` that is one amount, with or without a currency marker. */
export function readFormattedPrice(
  text: string,
  syntax: AmountSyntax,
): MinorAmount | null {
  const { value } = parseAmount(text, syntax);
  return value === undefined ? null : validatePrice(value);
}
