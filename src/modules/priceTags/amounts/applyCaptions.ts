import type { TagLine } from '../lines/normalizeLines';
import {
  canShareTag,
  getTextDistance,
  getWholeLine,
  isBefore,
  isLikelyOnAnotherTag,
} from '../lines/textLayout';
import {
  getLikeliestValue,
  getUnitCount,
  hasRole,
  isExplicitAmount,
  isPrice,
  type Amount,
} from './amount';
import { isPriceRole, type AmountRole } from './contextRules';
import { matchCaption, type AmountContext } from './matchContext';

/** A line without an amount that states the role of an amount near it. */
export interface Caption {
  line: TagLine;
  context: AmountContext;
}

/** Roles of a price that is lower than the regular one. */
const REDUCED_ROLES: AmountRole[] = ['quantityTier', 'loyalty'];
/** Roles that label a price without lowering its rank. */
const LABEL_ROLES: AmountRole[] = [
  ...REDUCED_ROLES,
  'multiBuy',
  'countTotal',
  'regular',
  'single',
];

/** Distances are in multiples of the caption's height. */
const MAX_DISTANCE = 1.5;
/** A condition heads a whole panel of the tag. */
const MAX_CONDITION_DISTANCE = 3;
const MAX_TALLEST_AMOUNT_DISTANCE = 0.8;
/** Breaks near ties: most captions stand before their amount. */
const TRAILING_CAPTION_PENALTY = 0.3;
/** The tallest amount of a tag is this many times taller than any other on it. */
const MIN_TALLEST_RATIO = 1.25;

const MAX_HEADING_LENGTH = 12;
const MIN_HEADING_HEIGHT = 0.35;
const MIN_REDUCED_PRICE_RATIO = 0.4;

export function findCaptions(lines: TagLine[], amounts: Amount[]): Caption[] {
  return lines.flatMap(line => {
    const context =
      amounts.every(({ token }) => token.lineIndex !== line.lineIndex) &&
      amounts.some(
        ({ token }) =>
          getTextDistance(line, getWholeLine(token)) <= MAX_CONDITION_DISTANCE,
      ) &&
      matchCaption(line.text);
    return context ? { line, context } : [];
  });
}

function canDescribe({ line, context }: Caption, amount: Amount): boolean {
  const { role, side } = context;
  const maxDistance = REDUCED_ROLES.includes(role)
    ? MAX_CONDITION_DISTANCE
    : MAX_DISTANCE;
  const isCompatible =
    !amount.context ||
    hasRole(amount, role) ||
    (hasRole(amount, 'current') && LABEL_ROLES.includes(role)) ||
    (hasRole(amount, 'multiBuy') && role === 'loyalty') ||
    (hasRole(amount, 'fee') && role === 'deposit');
  // "€/kg" and "le lot de 3" head an amount as often as they follow it.
  const isOnExpectedSide =
    side === 'nearby' ||
    role === 'deposit' ||
    role === 'quantityTier' ||
    ((role === 'unitPrice' || role === 'multiBuy') && side === 'after') ||
    isBefore(line, amount.token) === (side === 'before');
  return (
    isCompatible &&
    isOnExpectedSide &&
    getTextDistance(line, getWholeLine(amount.token)) <= maxDistance
  );
}

/** True when `other` is a somewhat lower price of similar size, or any lower one in larger print. */
function isReducedBy(amount: Amount, other: Amount): boolean {
  const ratio =
    (getLikeliestValue(other) * getUnitCount(amount)) /
    (getLikeliestValue(amount) * getUnitCount(other));
  return (
    ratio < 1 &&
    other.token.height * (ratio >= MIN_REDUCED_PRICE_RATIO ? 2 : 0.8) >=
      amount.token.height
  );
}

/** The amounts that `caption` can describe: nearest first, then smallest. */
function findTargets(caption: Caption, amounts: Amount[]): Amount[] {
  const { line, context } = caption;
  const getCost = ({ token }: Amount) =>
    getTextDistance(line, token) +
    (isBefore(line, token) ? 0 : TRAILING_CAPTION_PENALTY);
  const targets = amounts.filter(amount => canDescribe(caption, amount));
  return targets
    .filter(
      amount =>
        !REDUCED_ROLES.includes(context.role) ||
        !targets.some(other => isReducedBy(amount, other)) ||
        // A middle tier is reduced from a higher price itself.
        amounts.some(other => isPrice(other) && isReducedBy(other, amount)),
    )
    .sort(
      (first, second) =>
        getCost(first) - getCost(second) ||
        first.token.height - second.token.height,
    );
}

/**
 * A caption beside the tallest amount usually belongs to small digits that the
 * engine missed. It demotes that amount only on a tag for loose goods, or where
 * it is itself a large heading and the tag has another price.
 */
function canDemoteTallest(
  { line, context }: Caption,
  tallest: Amount,
  amounts: Amount[],
): boolean {
  if (
    line.text.length > MAX_HEADING_LENGTH ||
    getTextDistance(line, tallest.token) > MAX_TALLEST_AMOUNT_DISTANCE
  ) {
    return false;
  }
  const hasOtherPrice = amounts.some(
    amount =>
      amount !== tallest &&
      isExplicitAmount(amount) &&
      isPrice(amount) &&
      !hasRole(amount, 'previous', 'reference') &&
      canShareTag(amount.token, tallest.token),
  );
  return context.role === 'unitPrice'
    ? context.measure !== null && !hasOtherPrice
    : context.role !== 'deposit' &&
        context.role !== 'fee' &&
        hasOtherPrice &&
        (context.role === 'mealDeal' ||
          line.height >= tallest.token.height * MIN_HEADING_HEIGHT);
}

/** The dominant amount of each tag in the photo. */
function findTallestAmounts(amounts: Amount[]): Amount[] {
  const minHeight = (amounts[0]?.token.height ?? 0) / MIN_TALLEST_RATIO;
  return amounts.filter(
    ({ token }) =>
      token.height >= minHeight &&
      amounts.every(
        ({ token: other }) =>
          other === token ||
          other.height * MIN_TALLEST_RATIO <= token.height ||
          isLikelyOnAnotherTag(token, other),
      ),
  );
}

/**
 * An excluded amount stays excluded, but "PER LB" adds the measure to "UNIT PRICE".
 * "Atacado" does not remove the count of "a partir de 6".
 */
function canReplace(
  existing: AmountContext | null,
  context: AmountContext,
): boolean {
  return isPriceRole(existing?.role)
    ? context.quantity > 1 || (existing?.quantity ?? 1) === 1
    : context.role === 'deposit' ||
        (context.measure !== null && !existing?.measure);
}

/** Gives `amounts`, which are sorted tallest first, the roles that `captions` state. */
export function applyCaptions(
  amounts: Amount[],
  captions: Caption[],
): Amount[] {
  const tallestAmounts = findTallestAmounts(amounts);
  const contexts = new Map<Amount, AmountContext>();

  for (const caption of captions) {
    const { context } = caption;
    const target =
      context.role !== 'current' &&
      findTargets(caption, amounts).find(
        amount =>
          !tallestAmounts.includes(amount) ||
          LABEL_ROLES.includes(context.role) ||
          canDemoteTallest(caption, amount, amounts),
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
