import type { Trip, TripChanges } from '../../modules/trips/types';

/** The props of every sheet that changes a trip. */
export interface TripSheetProps {
  trip: Trip;
  /** Resolves whether the changes were saved. */
  onSubmit(changes: TripChanges): Promise<boolean>;
  onClosed(): void;
}
