import type { TagCurrency } from '../tagCurrency';
import { hasRole, isExplicitAmount, type Amount } from './amount';
import { readAmount } from './amountForms';
import type { Token } from './extractTokens';
import { matchInlineContext } from './matchContext';

/** More than the noise characters that an engine makes of a small sign or a border. */
const UNKNOWN_WORDS = /(?:[a-z\u0370-\u1fff\u3040-\ud7ff].*){3}|\d.*\d/;

/** A large "349" is a price even where the engine merged other text into its line. */
const PRICE_ENDING = /\d:?(?:\d9|9\d)$/;
const MIN_EMBEDDED_PROMINENCE = 1.8;
const MIN_OTHER_PRICE_HEIGHT_RATIO = 0.6;

function isProminentEnough(amount: Amount): boolean {
  // "2 for" announces an amount even where the engine dropped the currency sign.
  return (
    amount.token.prominence >= (amount.form.minProminence ?? 0) ||
    (hasRole(amount, 'multiBuy') && amount.token.prominence >= 1) ||
    (hasRole(amount, 'deposit', 'unitPrice') && /[.,]/.test(amount.token.text))
  );
}

/** False for a number that is part of a product name, a code or a sentence. */
function isStandalone({ token, context }: Amount): boolean {
  if (context && context.side !== 'nearby') {
    // "3 for 2" counts items.
    return !(Number(token.text) < context.quantity && context.quantity > 1);
  }
  const isEmbeddedPrice =
    token.prominence >= MIN_EMBEDDED_PROMINENCE &&
    PRICE_ENDING.test(token.text) &&
    !/\S$/.test(token.before);
  return isEmbeddedPrice || !UNKNOWN_WORDS.test(token.before + token.after);
}

function isMoney(amount: Amount): boolean {
  return (
    !hasRole(amount, 'notMoney') &&
    (isExplicitAmount(amount) ||
      (isProminentEnough(amount) && isStandalone(amount)))
  );
}

/** One or two bare digits are a count or a barcode fragment beside a price of comparable height. */
function isNoiseToken({ form, token }: Amount, amounts: Amount[]): boolean {
  return (
    form.maxProminence !== undefined &&
    amounts.some(
      other =>
        other.form.maxProminence === undefined &&
        !other.context &&
        other.token.height > token.height * MIN_OTHER_PRICE_HEIGHT_RATIO,
    )
  );
}

/** Keeps the tokens that are money, each with the role that its own line gives it. */
export function classifyAmounts(
  tokens: Token[],
  currency: TagCurrency,
): Amount[] {
  const amounts = tokens
    .flatMap(token => {
      const reading = readAmount(token, currency);
      return reading
        ? { token, ...reading, context: matchInlineContext(token) }
        : [];
    })
    .filter(isMoney);
  return amounts.filter(amount => !isNoiseToken(amount, amounts));
}
