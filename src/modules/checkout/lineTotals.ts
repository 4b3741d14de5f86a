import { ExactDecimal, toMinorAmount } from '../money/minorUnits';
import { calculatePercentage, multiplyAmount, roundToStep } from './amounts';
import { sumLines } from './lineSums';
import { getOfferKey } from './offers';
import { calculateOfferSavings, type OfferSaving } from './offerSavings';
import type { FractionDigits, ItemPricing, LineTotals, Offer } from './types';

interface OfferGroup {
  offer: Offer;
  members: (ItemPricing & { index: number })[];
}

const NO_SAVING: OfferSaving = { exactMinor: 0, roundingMinor: 0 };

/** Omits lines without an offer, and fractional quantities with a set offer. */
function findOfferGroups(lines: ItemPricing[]) {
  const groups = new Map<string | number, OfferGroup>();
  lines.forEach((line, index) => {
    const { offer, offerGroup, quantity } = line;
    if (
      offer &&
      (offer.type === 'quantityTier' || Number.isInteger(quantity))
    ) {
      const key =
        offerGroup === null ? index : `${getOfferKey(offer)} ${offerGroup}`;
      const group = groups.get(key) ?? { offer, members: [] };
      group.members.push({ ...line, index });
      groups.set(key, group);
    }
  });
  return [...groups.values()];
}

function calculateLine(
  line: ItemPricing,
  saving: OfferSaving,
  fractionDigits: FractionDigits,
): LineTotals {
  const { unitPriceMinor, quantity, referencePriceMinor } = line;
  const exactGross = ExactDecimal.mul(unitPriceMinor, quantity);
  const afterOffer = exactGross.minus(saving.exactMinor);
  const discount = {
    none: () => 0,
    percent: () => calculatePercentage(afterOffer, line.discountValue),
    fixed: () => toMinorAmount(line.discountValue),
  }[line.discountType]();
  const netMinor = Math.max(
    0,
    roundToStep(afterOffer.minus(discount), fractionDigits),
  );
  const grossMinor = Math.max(
    netMinor,
    roundToStep(exactGross.minus(saving.roundingMinor), fractionDigits),
  );
  const regularMinor =
    referencePriceMinor !== null && referencePriceMinor > unitPriceMinor
      ? multiplyAmount(referencePriceMinor, quantity, fractionDigits)
      : grossMinor;
  return {
    grossMinor,
    netMinor,
    savedMinor: regularMinor - netMinor,
    depositTotalMinor: multiplyAmount(
      line.depositMinor,
      quantity,
      fractionDigits,
    ),
  };
}

/**
 * Returns copies of `lines` with their totals. `lines` is oldest first, and may
 * be any subset of a trip that holds each of its offer groups whole.
 */
export function calculateLineTotals<Line extends ItemPricing>(
  lines: Line[],
  fractionDigits: FractionDigits,
): (Line & LineTotals)[] {
  const savings: (OfferSaving | undefined)[] = [];
  for (const { offer, members } of findOfferGroups(lines)) {
    const shares = calculateOfferSavings(offer, members, fractionDigits);
    members.forEach((member, memberIndex) => {
      savings[member.index] = shares[memberIndex];
    });
  }
  return lines.map((line, index) => ({
    ...line,
    ...calculateLine(line, savings[index] ?? NO_SAVING, fractionDigits),
  }));
}

/** The totals of `line` as a group of one. */
export function calculateSingleLine(
  line: ItemPricing,
  fractionDigits: FractionDigits,
): LineTotals {
  return sumLines(calculateLineTotals([line], fractionDigits));
}
