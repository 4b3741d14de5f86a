import { useQuery } from '@tanstack/react-query';
import { isBackupReminderDue } from '../../modules/backup/reminder';
import { queryKeys } from '../../store/queryKeys';
import { useRuntime } from '../shared/contexts';
import { usePreferences } from '../shared/usePreferences';
import { useUpdatePreferences } from './useUpdatePreferences';

export function useBackupReminder() {
  const { storage } = useRuntime();
  const { dismissedReminderTripCount } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const { data: tripCount = 0 } = useQuery({
    queryKey: queryKeys.createHistoryKey('tripsWithoutBackup'),
    queryFn: () => storage.backups.countTripsWithoutBackup(),
  });
  return {
    tripCount,
    isDue: isBackupReminderDue(tripCount, dismissedReminderTripCount),
    dismissReminder: () =>
      updatePreferences({ dismissedReminderTripCount: tripCount }),
  };
}
