import { messages } from '../../i18n/messages';
import type { ProductPurchase } from '../../modules/trips/types';
import { useDateFormatter } from '../shared/usePreferences';

/** Returns a function that names a purchase's store and date. */
export function usePurchaseLabel() {
  const { formatDate } = useDateFormatter();
  return ({ storeName, purchasedAt }: ProductPurchase) =>
    `${storeName ?? messages.trip.unknownStore} · ${formatDate(purchasedAt)}`;
}
