import { normalizeNotation } from '../money/numberGrammar';
import type { AmountSyntax, MinorAmount } from '../money/types';
import { normalizeCharacters } from '../text/foldText';
import { isItemPrice } from './amountContext';
import { findMarkedAmounts } from './markedAmounts';
import { readFormattedPrice } from './prices';
import { getUniqueValue } from './productDetails';

/** A leading zero marks a date or a time: "05.27". */
const DECIMAL_AMOUNT = /^(?!0\d)[\d.,' ]*[.,](\d{1,2}|-{1,2})$/;
const EMBEDDED_URL = /(:\/\/|www\.)\S*/gi;
/** Clothing sizes and tournaments: "Size EUR 42", "Euro 2028". */
const NON_CURRENCY_EURO =
  /\b(?:(?:size|größe|gr\.|taille|talla):? EUR ?\d\d|Euro 20\d\d)(?![.,]?\d)/gi;
const CAMEL_CASE_BOUNDARY = /([a-z])(?=[A-Z][a-z])/g;
const WORD_SEPARATORS = /(?:[^\S\n]|_)+/g;

/**
 * Returns the amount that `rawText` consists of, or its only currency-marked item
 * price. Amounts in the shopper's currency take precedence over all others.
 */
export function findTextPrice(
  rawText: string,
  syntax: AmountSyntax,
): MinorAmount | null {
  const text = normalizeNotation(
    normalizeCharacters(rawText)
      .replace(EMBEDDED_URL, ';')
      .replace(NON_CURRENCY_EURO, ';')
      .replace(CAMEL_CASE_BOUNDARY, '$1 ')
      .replace(WORD_SEPARATORS, ' '),
  );
  if (DECIMAL_AMOUNT.test(text)) {
    return readFormattedPrice(text, syntax);
  }
  const amounts = findMarkedAmounts(text, syntax).filter(isItemPrice);
  const localAmounts = amounts.filter(amount => amount.isLocalCurrency);
  return getUniqueValue(
    (localAmounts.length > 0 ? localAmounts : amounts).map(amount =>
      readFormattedPrice(amount.text, syntax),
    ),
  );
}
