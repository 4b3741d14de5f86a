import type { ItemRecord } from '../../modules/backup/itemRecord';
import { calculateLineTotals } from '../../modules/checkout/lineTotals';
import { getOfferKey } from '../../modules/checkout/offers';
import type { ItemPricing } from '../../modules/checkout/types';
import { toVisibleName } from '../../modules/trips/names';
import { resolveTaxRateIndex } from '../../modules/trips/taxRates';
import { createRandomId } from '../rows/createId';
import { selectItems } from '../rows/itemRows';
import type { ItemEdit, TripTransaction } from './tripEdit';

/** Equal for lines whose totals follow from the same values. */
function getPricingKey(line: ItemPricing): string {
  return [
    line.unitPriceMinor,
    line.quantity,
    line.discountType,
    Number(line.discountValue),
    line.offer && getOfferKey(line.offer),
    line.offerGroup,
    line.depositMinor,
    line.referencePriceMinor,
  ].join();
}

/**
 * Adds the other members of every offer group that `edit` touches, and
 * recalculates those groups. A line without a group keeps the totals it has.
 */
export async function repriceOfferGroups(
  { tx, trip, fractionDigits }: TripTransaction,
  { previousItems, nextItems }: ItemEdit,
): Promise<ItemEdit> {
  const editedItems = [...previousItems, ...nextItems];
  const editedIds = new Set(editedItems.map(item => item.id));
  const groups = new Set(editedItems.flatMap(item => item.offerGroup ?? []));
  const otherMembers: ItemRecord[] = [];
  for (const group of groups) {
    const members = await selectItems(tx, 'tripId = ? AND offerGroup = ?', [
      trip.id,
      group,
    ]);
    otherMembers.push(...members.filter(item => !editedIds.has(item.id)));
  }
  const groupedItems = nextItems
    .filter(item => item.offerGroup !== null)
    .concat(otherMembers)
    .sort((first, second) => first.itemNumber - second.itemNumber);
  return {
    previousItems: [...previousItems, ...otherMembers],
    nextItems: [
      ...nextItems.filter(item => item.offerGroup === null),
      ...calculateLineTotals(groupedItems, fractionDigits),
    ],
  };
}

/**
 * The edit that saves `draft` in place of `previousItem`. A save that leaves the
 * pricing as it is recalculates nothing. An id in `groupWithItemId` that names
 * no other item of the trip is ignored.
 */
export async function createSaveEdit(
  transaction: TripTransaction,
  draft: ItemRecord,
  previousItem: ItemRecord | null,
  groupWithItemId?: string,
): Promise<ItemEdit> {
  const { tx, trip, fractionDigits } = transaction;
  const partners =
    draft.offer && groupWithItemId && groupWithItemId !== draft.id
      ? await selectItems(tx, 'id = ? AND tripId = ?', [
          groupWithItemId,
          trip.id,
        ])
      : [];
  const offerGroup = partners[0]
    ? (partners[0].offerGroup ?? createRandomId())
    : draft.offer && draft.offerGroup;
  const item = {
    ...draft,
    name: toVisibleName(draft.name),
    offerGroup,
    taxRateIndex: resolveTaxRateIndex(draft.taxRateIndex, trip),
  };
  if (previousItem && getPricingKey(previousItem) === getPricingKey(item)) {
    return { previousItems: [previousItem], nextItems: [item] };
  }
  return repriceOfferGroups(transaction, {
    previousItems: previousItem ? [previousItem, ...partners] : partners,
    nextItems: [
      ...calculateLineTotals([item], fractionDigits),
      ...partners.map(partner => ({ ...partner, offerGroup })),
    ],
  });
}
