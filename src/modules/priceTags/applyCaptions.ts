import { isExplicitAmount, isPriceRole, type Amount } from './classifyAmounts';
import type { AmountRole } from './contextRules';
import { matchCaption, type AmountContext } from './matchContext';
import type { TagLine } from './normalizeLines';
import { getTextDistance, isBefore, isOnAnotherTag } from './textLayout';

interface Caption {
  line: TagLine;
  context: AmountContext;
}

/** Roles that label a price without lowering its rank. */
const LABEL_ROLES: AmountRole[] = [
  'multiBuy',
  'quantityTier',
  'loyalty',
  'regular',
];

/** Distances are in multiples of the caption's height. */
const MAX_DISTANCE = 1.5;
const MAX_HEADLINE_DISTANCE = 0.8;
/** Breaks near ties: most captions stand before their amount. */
const TRAILING_CAPTION_PENALTY = 0.3;
/** A headline amount is this many times taller than any other on its tag. */
const MIN_HEADLINE_RATIO = 1.25;

const MAX_HEADLINE_CAPTION_LENGTH = 12;
const MIN_HEADLINE_CAPTION_HEIGHT = 0.35;

/** The amounts that `caption` can describe: nearest first, then smallest. */
function findTargets({ line, context }: Caption, amounts: Amount[]): Amount[] {
  const getCost = ({ token }: Amount) =>
    getTextDistance(line, token) +
    (isBefore(line, token) ? 0 : TRAILING_CAPTION_PENALTY);
  return amounts
    .filter(({ token, context: ownContext }) => {
      const isCompatible =
        !ownContext ||
        ownContext.role === context.role ||
        (ownContext.role === 'current' && LABEL_ROLES.includes(context.role));
      // "€/kg" heads a column as often as it follows an amount.
      const isOnExpectedSide =
        context.side === 'nearby' ||
        (context.role === 'unitPrice' && context.side === 'after') ||
        isBefore(line, token) === (context.side === 'before');
      return isCompatible && isOnExpectedSide;
    })
    .sort(
      (first, second) =>
        getCost(first) - getCost(second) ||
        first.token.height - second.token.height,
    );
}

/**
 * A caption beside the headline amount usually belongs to small digits that the
 * engine missed. It demotes the headline only on a tag for loose goods, or
 * where it is itself a large heading and the tag has another price.
 */
function canDemoteHeadline(
  { line, context }: Caption,
  headline: Amount,
  amounts: Amount[],
): boolean {
  if (
    line.text.length > MAX_HEADLINE_CAPTION_LENGTH ||
    getTextDistance(line, headline.token) > MAX_HEADLINE_DISTANCE
  ) {
    return false;
  }
  const hasOtherPrice = amounts.some(
    amount =>
      amount !== headline &&
      isExplicitAmount(amount) &&
      isPriceRole(amount.context?.role) &&
      amount.context?.role !== 'previous' &&
      amount.context?.role !== 'reference',
  );
  return context.role === 'unitPrice'
    ? context.unit !== null && !hasOtherPrice
    : context.role !== 'surcharge' &&
        hasOtherPrice &&
        line.height >= headline.token.height * MIN_HEADLINE_CAPTION_HEIGHT;
}

/** An excluded amount stays excluded, but "PER LB" adds the unit to "UNIT PRICE". */
function canReplace(
  existing: AmountContext | null,
  context: AmountContext,
): boolean {
  return (
    isPriceRole(existing?.role) || (context.unit !== null && !existing?.unit)
  );
}

/** The dominant amount of each tag in the photo. */
function findHeadlines(amounts: Amount[]): Amount[] {
  const minHeight = (amounts[0]?.token.height ?? 0) / MIN_HEADLINE_RATIO;
  return amounts.filter(
    ({ token }) =>
      token.height >= minHeight &&
      amounts.every(
        ({ token: other }) =>
          other === token ||
          other.height * MIN_HEADLINE_RATIO <= token.height ||
          isOnAnotherTag(token, other),
      ),
  );
}

/**
 * Gives `amounts`, which are sorted tallest first, the roles that adjacent lines
 * without an amount state.
 */
export function applyCaptions(amounts: Amount[], lines: TagLine[]): Amount[] {
  const amountLineIndexes = new Set(
    amounts.map(({ token }) => token.lineIndex),
  );
  const headlines = findHeadlines(amounts);
  const contexts = new Map<Amount, AmountContext>();

  for (const line of lines) {
    const adjacentAmounts = amountLineIndexes.has(line.lineIndex)
      ? []
      : amounts.filter(
          ({ token }) => getTextDistance(line, token) <= MAX_DISTANCE,
        );
    const context = adjacentAmounts.length > 0 && matchCaption(line.text);
    if (!context || context.role === 'current') {
      continue;
    }
    const caption = { line, context };
    const target = findTargets(caption, adjacentAmounts).find(
      amount =>
        !headlines.includes(amount) ||
        LABEL_ROLES.includes(context.role) ||
        canDemoteHeadline(caption, amount, amounts),
    );
    if (target && canReplace(contexts.get(target) ?? target.context, context)) {
      contexts.set(target, context);
    }
  }

  return amounts.map(amount => ({
    ...amount,
    context: contexts.get(amount) ?? amount.context,
  }));
}
