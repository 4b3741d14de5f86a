import type {
  AnalyticsRange,
  AnalyticsReport,
} from '../modules/analytics/types';
import type { BudgetWarning } from '../modules/budget/budgetWarnings';
import type {
  HistoryCursor,
  HistoryFilter,
  HistoryOverview,
  HistoryPage,
  MonthKey,
  MonthSummary,
} from '../modules/history/types';
import type { Settings } from '../modules/settings/types';
import type {
  IsoTimestamp,
  Item,
  ItemDraft,
  ProductPurchase,
  Trip,
  TripDraft,
  TripWithItems,
} from '../modules/trips/types';

/** The committed trip, and the budget warning that the write triggered. */
export interface TripWriteResult {
  trip: Trip;
  warning: BudgetWarning | null;
}

export interface ItemWriteResult extends TripWriteResult {
  item: Item;
  /** Set when the item was saved without its new photo. */
  photoFailure: 'diskFull' | 'unreadable' | null;
}

/** `sourcePath` is only read; the caller deletes it. */
export type PhotoChange =
  | { type: 'keep' }
  | { type: 'remove' }
  | { type: 'replace'; sourcePath: string };

export interface SettingsRepository {
  getSettings(): Promise<Settings>;
  updateSettings(changes: Partial<Settings>): Promise<Settings>;
}

export interface TripRepository {
  getActiveTrip(): Promise<TripWithItems | null>;
  getTrip(tripId: string): Promise<TripWithItems | null>;
  startTrip(draft: TripDraft): Promise<Trip>;
  updateTrip(tripId: string, draft: TripDraft): Promise<TripWriteResult>;
  finishTrip(tripId: string): Promise<Trip>;
  reopenTrip(tripId: string): Promise<TripWithItems>;
  deleteTrip(tripId: string): Promise<void>;
  /** Past stores that contain `searchText`, most recently used first. */
  suggestStoreNames(searchText: string, limit: number): Promise<string[]>;
}

export interface PurchaseQuery {
  productKey: string;
  storeName: string | null;
  excludedItemId?: string;
}

/** Writes apply only to items of the active trip. */
export interface ItemRepository {
  addItem(
    tripId: string,
    draft: ItemDraft,
    photoChange?: PhotoChange,
  ): Promise<ItemWriteResult>;
  updateItem(
    itemId: string,
    changes: Partial<ItemDraft>,
    photoChange?: PhotoChange,
  ): Promise<ItemWriteResult>;
  /** The result's `item` is the argument for `restoreItem`. */
  deleteItem(itemId: string): Promise<ItemWriteResult>;
  /** Undoes `deleteItem`, with the item's number and photo. */
  restoreItem(item: Item): Promise<ItemWriteResult>;
  /**
   * The latest priced purchase of a product in any trip, preferring `storeName`
   * and ignoring `excludedItemId`.
   */
  findLastPurchase(query: PurchaseQuery): Promise<ProductPurchase | null>;
}

/** Reads only completed trips. */
interface HistoryRepository {
  listTrips(
    filter: HistoryFilter,
    page: { cursor: HistoryCursor | null; limit: number },
  ): Promise<HistoryPage>;
  getOverview(): Promise<HistoryOverview>;
  getMonthSummary(month: MonthKey): Promise<MonthSummary>;
}

interface AnalyticsRepository {
  getReport(range: AnalyticsRange): Promise<AnalyticsReport>;
}

export interface TransferOptions {
  /** Aborting rejects with the `cancelled` code and changes nothing. */
  signal: AbortSignal;
  /** `ratio` increases from 0 to 1. */
  onProgress(ratio: number): void;
}

export interface BackupSummary {
  createdAt: IsoTimestamp;
  tripCount: number;
  itemCount: number;
  photoCount: number;
  /** The trips that are not on this device. */
  newTripCount: number;
  /** True on a device with no trips. */
  restoresSettings: boolean;
}

/** A resolved path is a temporary file that the caller deletes. */
interface BackupRepository {
  createBackup(options: TransferOptions): Promise<string>;
  createCsvExport(options: TransferOptions): Promise<string>;
  /** Validates the file and changes nothing. */
  inspectBackup(path: string, options: TransferOptions): Promise<BackupSummary>;
  restoreBackup(path: string, options: TransferOptions): Promise<BackupSummary>;
}

/** Writes are queued; each is one transaction and rejects without a change. */
export interface Storage {
  settings: SettingsRepository;
  trips: TripRepository;
  items: ItemRepository;
  history: HistoryRepository;
  analytics: AnalyticsRepository;
  backups: BackupRepository;
  getPhotoPath(photoFileName: string): string;
  /** Deletes unreferenced photos and earlier launches' temporary files. */
  deleteOrphanFiles(): Promise<void>;
  /** Keeps the settings. Also rejects when the rows are gone but a photo remains. */
  deleteAllData(): Promise<void>;
  close(): Promise<void>;
}
