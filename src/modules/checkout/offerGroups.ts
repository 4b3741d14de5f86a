import { getOfferKey } from './offers';
import type { ItemPricing, Offer } from './types';

type Line = ItemPricing & { id: string };

export interface JoinableGroup<Member> {
  /** The members' `offerGroup`, or the id of a line without one. */
  key: string;
  members: [Member, ...Member[]];
}

/** The groups among `lines` that a line with `offer` can join. */
export function findJoinableGroups<Member extends Line>(
  lines: Member[],
  offer: Offer | null,
): JoinableGroup<Member>[] {
  const offerKey = offer && getOfferKey(offer);
  const groups = new Map<string, JoinableGroup<Member>>();
  for (const line of lines) {
    if (line.offer && getOfferKey(line.offer) === offerKey) {
      const key = line.offerGroup ?? line.id;
      groups.set(key, {
        key,
        members: [line, ...(groups.get(key)?.members ?? [])],
      });
    }
  }
  return [...groups.values()];
}
