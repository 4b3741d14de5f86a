import { preferencesSchema } from '../../modules/backup/format';
import { hashText } from '../../modules/backup/revisions';
import { saveRestoredState, selectLineage } from '../backup/lineage';
import type { ReportProgress } from '../backup/progress';
import { ignoreError } from '../errors';
import { mergeProductEdits, selectProductEdits } from '../products/editRows';
import { refreshProducts } from '../products/refreshProducts';
import { mergeSettings, selectSettings } from '../rows/settingsRow';
import { selectValue } from '../rows/statements';
import { shoppingListSection } from '../shoppingList/listBackup';
import type { StorageContext } from '../storageContext';
import { mergeTrips } from './mergeTrips';
import type { BackupSummary, Merge, RestoreSource } from './types';

interface MergeOptions extends Partial<
  Pick<Merge, 'conflictChoice' | 'isDryRun'>
> {
  reportProgress: ReportProgress;
}

function hashJson(value: unknown): string {
  return hashText(JSON.stringify(value));
}

function createEmptySummary({ manifest }: RestoreSource): BackupSummary {
  return {
    createdAt: manifest.createdAt,
    tripCount: 0,
    unitCount: 0,
    photoCount: 0,
    tripCounts: { new: 0, updated: 0, unchanged: 0, conflicting: 0 },
    lostPhotoCount: 0,
    recoveredPhotoCount: 0,
    finishesActiveTrip: false,
    restoresSettings: false,
    restoresMonthlyBudget: false,
    restoresShoppingList: false,
    restoresProductEdits: false,
    otherCurrencySymbol: null,
  };
}

/** A phone in use keeps its preferences, and gains only a monthly budget that it lacks. */
async function mergePreferences(merge: Merge) {
  const { tx, source, lineage, summary } = merge;
  const { defaultSettings } = merge.context;
  const { settings } = source.manifest;
  const stored = await selectSettings(tx, defaultSettings);
  const storedHash = hashJson(preferencesSchema.parse(stored));
  const hasTrips = await selectValue(tx, 'SELECT 1 FROM trips LIMIT 1');
  const isOutdatedCopy =
    storedHash === lineage.restoredState?.settingsHash &&
    storedHash !== hashJson(settings);
  const isOlder = lineage.relation === 'older';
  const { monthlyBudgetMinor, currencySymbol } = settings;

  if (!isOlder && (!hasTrips || isOutdatedCopy)) {
    summary.restoresSettings = true;
    await mergeSettings(tx, defaultSettings, settings);
  } else if (currencySymbol !== stored.currencySymbol) {
    summary.otherCurrencySymbol = currencySymbol;
  } else if (!isOlder && monthlyBudgetMinor && !stored.monthlyBudgetMinor) {
    summary.restoresMonthlyBudget = true;
    await mergeSettings(tx, defaultSettings, { monthlyBudgetMinor });
  }
}

/** A list that has moved on since the backup does not regain its bought entries. */
async function mergeShoppingList({ tx, source, lineage, summary }: Merge) {
  const { selectRecords, deleteRecords, mergeRecords } = shoppingListSection;
  const storedRecords = await selectRecords(tx);
  const storedHash = hashJson(storedRecords);
  if (
    lineage.relation === 'older' ||
    (lineage.relation === 'current' && storedRecords.length > 0)
  ) {
    return;
  }
  if (storedHash === lineage.restoredState?.shoppingListHash) {
    await deleteRecords(tx);
  }
  await mergeRecords(tx, source.sharedRecords.shoppingList);
  summary.restoresShoppingList =
    hashJson(await selectRecords(tx)) !== storedHash;
}

async function mergeProducts({ tx, source, summary }: Merge) {
  const storedHash = hashJson(await selectProductEdits(tx));
  await mergeProductEdits(tx, source.sharedRecords.productEdits);
  summary.restoresProductEdits =
    hashJson(await selectProductEdits(tx)) !== storedHash;
}

async function mergeAllRecords(merge: Merge) {
  const { tx, source } = merge;
  await mergePreferences(merge);
  await mergeProducts(merge);
  const activeTripId = await mergeTrips(merge);
  await refreshProducts(tx);
  await mergeShoppingList(merge);
  await saveRestoredState(tx, source.manifest.origin, {
    activeTripId,
    settingsHash: hashJson(source.manifest.settings),
    shoppingListHash: hashJson(source.sharedRecords.shoppingList),
  });
}

/** Merges `source` into the database in one transaction, which a dry run rolls back. */
export async function mergeSource(
  context: StorageContext,
  source: RestoreSource,
  { reportProgress, conflictChoice = 'phone', isDryRun = false }: MergeOptions,
): Promise<BackupSummary> {
  const { database, photoFiles } = context;
  const summary = createEmptySummary(source);
  const fields = { context, source, conflictChoice, isDryRun, summary };
  await photoFiles.resolveStagedFiles();
  try {
    await database.transaction(async tx => {
      const lineage = await selectLineage(tx, source.manifest.origin);
      await tx.execute('SAVEPOINT beforeMerge');
      await mergeAllRecords({ ...fields, tx, lineage });
      if (isDryRun) {
        await tx.execute('ROLLBACK TO beforeMerge');
      }
      await reportProgress(1);
    });
  } finally {
    await photoFiles.resolveStagedFiles().catch(ignoreError);
  }
  if (!isDryRun) {
    await photoFiles.deleteOrphans().catch(ignoreError);
  }
  return summary;
}
