import { normalizeNotation } from '../money/numberGrammar';
import { getMaxDecimals } from '../money/parseNumber';
import type { AmountSyntax, MinorAmount } from '../money/types';
import { normalizeCharacters } from '../text/foldText';
import { isItemPrice } from './amountContext';
import { findMarkedAmounts, type MarkedAmount } from './markedAmounts';
import { readFormattedPrice } from './prices';
import { getUniqueValue } from './productDetails';
import { isProductLabel, OTHER_AMOUNT_MASK, PRICE_MASK } from './productLabel';

/** A leading zero marks a date or a time: "05.27". */
const DECIMAL_AMOUNT = /^(?!0\d)[\d.,' ]*[.,](\d+)$/;
const EMBEDDED_URL = /([a-z]{0,10}:\/\/|www\.)\S*/gi;
/** Clothing sizes and tournaments: "Size EUR 42", "Euro 2028". */
const NON_CURRENCY_EURO =
  /\b(?:(?:size|größe|gr\.|taille|talla):? EUR ?\d\d|Euro 20\d\d)(?![.,]?\d)/gi;
const CAMEL_CASE_BOUNDARY = /([a-z]{2})(?=[A-Z][a-z])/g;
/** More than any label has; bounds the pairwise comparison. */
const MAX_AMOUNT_COUNT = 12;
const WORD_SEPARATORS = /(?:[^\S\n]|_)+/g;

function normalizeText(rawText: string): string {
  return normalizeNotation(
    normalizeCharacters(rawText)
      .replace(EMBEDDED_URL, ';')
      .replace(NON_CURRENCY_EURO, ';')
      .replace(CAMEL_CASE_BOUNDARY, '$1 ')
      .replace(WORD_SEPARATORS, ' '),
  );
}

/** A number with a marker on each side, as in "$6.15 CAD", is two overlapping amounts. */
function isLocalAmount(amount: MarkedAmount, amounts: MarkedAmount[]): boolean {
  return amounts.every(
    other =>
      other.isLocalCurrency ||
      other.endIndex <= amount.startIndex ||
      other.startIndex >= amount.endIndex,
  );
}

function maskAmounts(
  text: string,
  amounts: MarkedAmount[],
  prices: MarkedAmount[],
): string {
  let maskedText = '';
  let endIndex = 0;
  for (const amount of amounts) {
    maskedText += text.slice(endIndex, amount.startIndex);
    maskedText += prices.includes(amount) ? PRICE_MASK : OTHER_AMOUNT_MASK;
    endIndex = amount.endIndex;
  }
  return maskedText + text.slice(endIndex);
}

/** The only item price in the shopper's currency among `amounts`, if `text` is a product label. */
function selectPrice(
  text: string,
  amounts: MarkedAmount[],
  syntax: AmountSyntax,
): MinorAmount | null {
  if (amounts.length > MAX_AMOUNT_COUNT) {
    return null;
  }
  const prices = amounts.filter(
    amount => isLocalAmount(amount, amounts) && isItemPrice(amount),
  );
  const priceMinor = getUniqueValue(
    prices.map(price => readFormattedPrice(price.text, syntax)),
  );
  return priceMinor !== null &&
    isProductLabel(maskAmounts(text, amounts, prices))
    ? priceMinor
    : null;
}

/** Reads free text, in which an amount needs a marker unless it is a lone decimal number. */
export function findTextPrice(
  rawText: string,
  syntax: AmountSyntax,
): MinorAmount | null {
  const text = normalizeText(rawText);
  const fraction = DECIMAL_AMOUNT.exec(text)?.[1];
  return fraction && fraction.length <= getMaxDecimals(syntax)
    ? readFormattedPrice(text, syntax)
    : selectPrice(text, findMarkedAmounts(text, syntax), syntax);
}

/** Reads the value of a price field, in which an amount needs no marker. */
export function readFieldPrice(
  rawText: string,
  syntax: AmountSyntax,
): MinorAmount | null {
  const text = normalizeText(rawText);
  const amounts = findMarkedAmounts(text, syntax);
  return amounts.length === 0
    ? readFormattedPrice(text, syntax)
    : selectPrice(text, amounts, syntax);
}
