import { useTranslation } from 'react-i18next';
import { MAX_ITEMS_PER_TRIP } from '../../modules/trips/limits';
import { useRuntime } from '../shared/contexts';
import { showNotices } from '../shared/notices';

/**
 * Returns a function that tells whether the active trip can hold another line, and
 * names the limit if not. Call it before the user scans or types an item.
 */
export function useCapacityCheck() {
  const { t } = useTranslation();
  const { activeTripStore } = useRuntime();
  return function checkCapacity(): boolean {
    const lineCount = activeTripStore.getState().activeTrip?.items.length ?? 0;
    if (lineCount >= MAX_ITEMS_PER_TRIP) {
      const text = t('errors.itemLimitReached', {
        maximum: MAX_ITEMS_PER_TRIP,
      });
      showNotices([{ text, tone: 'warning' }]);
    }
    return lineCount < MAX_ITEMS_PER_TRIP;
  };
}
