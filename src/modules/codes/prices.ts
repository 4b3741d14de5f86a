import currencies from 'currency-codes/data';
import { roundToStep } from '../checkout/amounts';
import { isLocalCurrencyMarker } from '../money/currencyMarkers';
import { MAX_AMOUNT_MINOR } from '../money/limits';
import { ExactDecimal } from '../money/minorUnits';
import { parseAmount } from '../money/parseNumber';
import type { AmountSyntax, MinorAmount } from '../money/types';

/** Rounds to the currency's step. Zero, negative and over-limit amounts give null. */
export function readNumericPrice(
  majorAmount: number | string,
  { fractionDigits }: AmountSyntax,
): MinorAmount | null {
  const amountMinor = roundToStep(
    ExactDecimal.mul(majorAmount, 100),
    fractionDigits,
  );
  return amountMinor > 0 && amountMinor <= MAX_AMOUNT_MINOR
    ? amountMinor
    : null;
}

/** digits="1295", decimals=1 gives 12950. */
export function readScaledPrice(
  digits: string,
  decimals: number,
  syntax: AmountSyntax,
): MinorAmount | null {
  return /^\d{1,15}$/.test(digits)
    ? readNumericPrice(`${digits}e-${decimals}`, syntax)
    : null;
}

/** Reads `text` that is one amount, with or without a currency marker. */
export function readFormattedPrice(
  text: string,
  syntax: AmountSyntax,
): MinorAmount | null {
  const { value } = parseAmount(text, syntax);
  return value === undefined ? null : readNumericPrice(value / 100, syntax);
}

/** `currency` is a marker, or an alphabetic or numeric ISO 4217 code. */
export function isLocalCurrency(
  currency: string,
  syntax: AmountSyntax,
): boolean {
  const code = currencies.find(
    ({ number }) => number === currency.padStart(3, '0'),
  )?.code;
  return isLocalCurrencyMarker(code ?? currency.toUpperCase(), syntax);
}
