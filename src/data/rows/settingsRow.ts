import type { Settings } from '../../modules/settings/types';
import { toStorableText } from '../../modules/text/storableText';
import type { SqlExecutor } from '../../services/sql';
import { insertRows, type RowOf } from './statements';

/** The row is absent, and `defaultSettings` applies, until the first change. */
export async function selectSettings(
  sql: SqlExecutor,
  defaultSettings: Settings,
): Promise<Settings> {
  const [row] = await sql.execute<RowOf<Settings>>(
    `SELECT theme, currencySymbol, symbolPosition, decimalDelimiter,
       fractionDigits, defaultIndicator, onboardingDone, lastBackupAt
     FROM settings`,
  );
  return row
    ? { ...row, onboardingDone: row.onboardingDone === 1 }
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
      theme: settings.theme,
      currencySymbol: toStorableText(settings.currencySymbol),
      symbolPosition: settings.symbolPosition,
      decimalDelimiter: settings.decimalDelimiter,
      fractionDigits: settings.fractionDigits,
      defaultIndicator: settings.defaultIndicator,
      onboardingDone: settings.onboardingDone,
      lastBackupAt: settings.lastBackupAt,
    },
  ]);
  return selectSettings(tx, defaultSettings);
}
