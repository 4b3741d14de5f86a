import type { AmountSyntax, MinorAmount } from '../money/types';
import { readAmount, type AmountForm } from './amountForms';
import type { AmountRole } from './contextRules';
import type { Token } from './extractTokens';
import { matchInlineContext, type AmountContext } from './matchContext';

/** A token that reads as money. */
export interface Amount {
  token: Token;
  form: AmountForm;
  /** Its plausible values, most likely first. */
  valuesMinor: MinorAmount[];
  context: AmountContext | null;
}

const NON_PRICE_ROLES: AmountRole[] = [
  'unitPrice',
  'saving',
  'surcharge',
  'instalment',
];

/** More than the stray characters that an engine makes of a small sign or a border. */
const UNKNOWN_WORDS = /(?:[a-z\u0370-\u1fff\u3040-\ud7ff].*){3}|\d.*\d/;

/** A large "349" is a price even where the engine merged other text into its line. */
const PRICE_ENDING = /\d:?(?:\d9|9\d)$/;
const MIN_EMBEDDED_PROMINENCE = 1.8;

export function isPriceRole(role: AmountRole | undefined): boolean {
  return role === undefined || !NON_PRICE_ROLES.includes(role);
}

/** True when a decimal mark or a currency marker shows that `amount` is money. */
export function isExplicitAmount({ form }: Amount): boolean {
  return form.minProminence === undefined;
}

function isProminentEnough({ form, token, context }: Amount): boolean {
  const minProminence = form.minProminence ?? 0;
  // "2 for" announces a price even where the engine dropped the currency sign.
  return (
    token.prominence >=
    (context?.role === 'multiBuy' ? Math.min(1, minProminence) : minProminence)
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
    amount.context?.role !== 'notMoney' &&
    (isExplicitAmount(amount) ||
      (isProminentEnough(amount) && isStandalone(amount)))
  );
}

/** One or two bare digits are a count or a barcode fragment beside a price half their height. */
function isStrayNumber({ form, token }: Amount, amounts: Amount[]): boolean {
  return (
    form.maxProminence !== undefined &&
    amounts.some(
      other =>
        other.form.maxProminence === undefined &&
        !other.context &&
        other.token.height > token.height / 2,
    )
  );
}

/** Keeps the tokens that are money, each with the role that its own line gives it. */
export function classifyAmounts(
  tokens: Token[],
  syntax: AmountSyntax,
): Amount[] {
  const amounts = tokens
    .flatMap(token => {
      const reading = readAmount(token, syntax);
      return reading
        ? { token, ...reading, context: matchInlineContext(token) }
        : [];
    })
    .filter(isMoney);
  return amounts.filter(amount => !isStrayNumber(amount, amounts));
}
