const TRIPS_PER_REMINDER = 10;

/** Both arguments count the finished trips that are, or were, in no backup. */
export function isBackupReminderDue(
  tripCount: number,
  dismissedTripCount: number,
): boolean {
  return tripCount >= dismissedTripCount + TRIPS_PER_REMINDER;
}
