import { useTranslation } from 'react-i18next';
import type { Purchase } from '../../modules/products/types';
import { useDateFormatter } from '../shared/usePreferences';

/** Returns a function that names a purchase's store and date. */
export function usePurchaseLabel() {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  return ({
    storeName,
    purchasedAt,
  }: Pick<Purchase, 'storeName' | 'purchasedAt'>) =>
    `${storeName ?? t('trip.unknownStore')} · ${formatDate(purchasedAt)}`;
}
