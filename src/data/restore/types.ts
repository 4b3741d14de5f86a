import type { BackupManifest } from '../../modules/backup/format';
import type { TripOutcome } from '../../modules/backup/mergeRules';
import type { TripRecord } from '../../modules/backup/records';
import type { IsoTimestamp, Item } from '../../modules/trips/types';
import type { SqlExecutor } from '../../services/sql';
import type { Lineage } from '../backup/lineage';
import type { SharedRecords } from '../backup/sharedRecords';
import type { StorageContext } from '../storageContext';

/** A backup file or an earlier generation. It yields only valid records. */
export interface RestoreSource {
  manifest: Pick<BackupManifest, 'createdAt' | 'origin' | 'settings'>;
  sharedRecords: SharedRecords;
  /** Whether its trips count as being in a backup. */
  isBackup: boolean;
  readTrips(
    onBatch: (trips: TripRecord[], entryName?: string) => Promise<void>,
  ): Promise<void>;
  hasPhoto(photoFileName: string): Promise<boolean>;
  /** Resolves false, having written nothing, for a damaged photo. */
  extractPhoto(photoFileName: string, path: string): Promise<boolean>;
}

/** Which copy of a trip stays when neither descends from the other. */
export type ConflictChoice = 'phone' | 'backup';

export interface BackupSummary {
  createdAt: IsoTimestamp;
  tripCount: number;
  unitCount: number;
  photoCount: number;
  tripCounts: Record<TripOutcome, number>;
  /** Missing in the source, or found damaged while restoring. */
  lostPhotoCount: number;
  /** Missing from trips that otherwise stay as they are. */
  recoveredPhotoCount: number;
  /** An active trip becomes a finished one, because only one can be active. */
  finishesActiveTrip: boolean;
  restoresSettings: boolean;
  restoresMonthlyBudget: boolean;
  restoresShoppingList: boolean;
  restoresProductEdits: boolean;
  /** The source's symbol, when the amounts will be displayed with another. */
  otherCurrencySymbol: string | null;
}

export type StoredItem = Pick<
  Item,
  'id' | 'tripId' | 'photoFileName' | 'photoRevision'
>;

export interface Merge {
  context: StorageContext;
  tx: SqlExecutor;
  source: RestoreSource;
  lineage: Lineage;
  conflictChoice: ConflictChoice;
  /** Fills `summary` without writing a trip or reading a photo. */
  isDryRun: boolean;
  summary: BackupSummary;
}
