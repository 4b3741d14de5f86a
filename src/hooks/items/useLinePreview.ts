import { findJoinableGroups } from '../../modules/checkout/offerGroups';
import { previewLine } from '../../modules/checkout/previewLine';
import type { ItemPricing } from '../../modules/checkout/types';
import type { TripWithItems } from '../../modules/trips/types';
import { usePreferences } from '../shared/usePreferences';

export type EditedLine = ReturnType<typeof useLinePreview>;

/** The offer groups that the edited line can join, and its totals in the one it has joined. */
export function useLinePreview(
  { trip, items }: TripWithItems,
  pricing: ItemPricing | undefined,
  itemId: string | undefined,
) {
  const { fractionDigits } = usePreferences();
  const groups = findJoinableGroups(
    items.filter(item => item.id !== itemId),
    pricing?.offer ?? null,
  );
  const joinedGroup = groups.find(group => group.key === pricing?.offerGroup);
  const offerGroup = joinedGroup?.key ?? null;
  const groupedItems = items.map(item =>
    item.id === offerGroup ? { ...item, offerGroup } : item,
  );
  return {
    groups,
    joinedGroup,
    totals:
      pricing &&
      previewLine(
        { trip, items: groupedItems },
        { ...pricing, offerGroup },
        fractionDigits,
        itemId,
      ),
  };
}
