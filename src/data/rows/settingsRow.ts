import type { Settings } from '../../modules/settings/types';
import { toStorableText } from '../../modules/text/storableText';
import type { SqlExecutor } from '../../services/sql';
import { insertRows, type RowOf } from './statements';

const COLUMNS = [
  'language',
  'theme',
  'currencySymbol',
  'symbolPosition',
  'decimalDelimiter',
  'fractionDigits',
  'defaultIndicator',
  'isLiveReadingOn',
  'monthlyBudgetMinor',
  'onboardingDone',
  'lastBackupAt',
  'dismissedReminderTripCount',
] as const;

/** The row is absent, and `defaultSettings` applies, until the first change. */
export async function selectSettings(
  sql: SqlExecutor,
  defaultSettings: Settings,
): Promise<Settings> {
  const [row] = await sql.execute<RowOf<Settings>>(
    `SELECT ${COLUMNS} FROM settings`,
  );
  return row
    ? {
        ...row,
        isLiveReadingOn: row.isLiveReadingOn === 1,
        onboardingDone: row.onboardingDone === 1,
      }
    : defaultSettings;
}

export async function mergeSettings(
  tx: SqlExecutor,
  defaultSettings: Settings,
  changes: Partial<Settings>,
): Promise<Settings> {
  const settings = {
    ...(await selectSettings(tx, defaultSettings)),
    ...changes,
  };
  await tx.execute('DELETE FROM settings');
  await insertRows(tx, 'settings', [
    {
      id: 1,
      ...Object.fromEntries(COLUMNS.map(column => [column, settings[column]])),
      currencySymbol: toStorableText(settings.currencySymbol),
    },
  ]);
  return selectSettings(tx, defaultSettings);
}
