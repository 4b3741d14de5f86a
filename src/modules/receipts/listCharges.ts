import { countUnits } from '../checkout/itemPricing';
import type { PricedLine } from '../checkout/types';
import type { MinorAmount } from '../money/types';
import type { Item, Trip } from '../trips/types';
import type { Charge } from './reconciliation/types';

type ChargedItem = PricedLine &
  Pick<Item, 'id' | 'name' | 'codeValue' | 'needsPrice'>;
type ChargedTrip = Pick<Trip, 'adjustments' | 'couponMinor' | 'taxMinor'>;

function createCharge(
  kind: Charge['kind'],
  amountMinor: MinorAmount | null,
  fields: Partial<Charge> = {},
): Charge {
  const defaults = { id: kind, name: null, unitCount: 1, savedMinor: 0 };
  return { ...defaults, kind, amountMinor, groupKeys: [], ...fields };
}

function listItemCharges(item: ChargedItem): Charge[] {
  const { id, name, codeValue, offerGroup, depositTotalMinor } = item;
  const unitCount = countUnits(item);
  const isNamedByCode = codeValue !== null && name?.includes(codeValue);
  return [
    createCharge('item', item.needsPrice ? null : item.netMinor, {
      id,
      name: isNamedByCode ? null : name,
      unitCount,
      savedMinor: item.savedMinor,
      groupKeys: offerGroup ? [id, `offer ${offerGroup}`] : [id],
    }),
    createCharge('deposit', depositTotalMinor, {
      id: `deposit ${id}`,
      unitCount,
      groupKeys: [id],
    }),
  ];
}

/** The parts of a trip's total. */
export function listCharges({
  trip,
  items,
}: {
  trip: ChargedTrip;
  items: ChargedItem[];
}): Charge[] {
  const adjustments = trip.adjustments.map((adjustment, index) => {
    if (adjustment.type === 'percentCoupon') {
      return createCharge('coupon', -trip.couponMinor);
    }
    const { type, amountMinor } = adjustment;
    const signedMinor = type === 'fee' ? amountMinor : -amountMinor;
    return createCharge(type, signedMinor, { id: `${type} ${index}` });
  });
  return [
    ...items.flatMap(listItemCharges),
    ...adjustments,
    createCharge('tax', trip.taxMinor),
  ].filter(charge => charge.kind === 'item' || charge.amountMinor !== 0);
}
