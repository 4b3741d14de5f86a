import { z } from 'zod';
import { preferencesSchema } from '../../modules/backup/format';
import { replaceInvalidFields } from '../../modules/backup/replaceInvalidFields';
import {
  counterSchema,
  timestampSchema,
} from '../../modules/backup/valueSchemas';
import type { Settings } from '../../modules/settings/types';
import { toStorableText } from '../../modules/text/storableText';
import type { SqlExecutor } from '../../services/sql';
import { insertRows, type RowOf } from './statements';

const FIELD_SCHEMAS = {
  ...preferencesSchema.shape,
  onboardingDone: z.boolean(),
  lastBackupAt: timestampSchema.nullable(),
  dismissedReminderTripCount: counterSchema,
};

function pickSettings(fields: Settings) {
  const entries = Object.entries(fields).filter(
    ([name]) => name in FIELD_SCHEMAS,
  );
  return Object.fromEntries(entries) as Settings;
}

/**
 * The row is absent, and `defaultSettings` applies, until the first change. It
 * also stands in for a damaged value, and for a column that version 1 lacks.
 */
export async function selectSettings(
  sql: SqlExecutor,
  defaultSettings: Settings,
): Promise<Settings> {
  const [row] = await sql.execute<RowOf<Settings>>('SELECT * FROM settings');
  const fields = row && {
    ...row,
    isLiveReadingOn: row.isLiveReadingOn !== 0,
    onboardingDone: row.onboardingDone !== 0,
  };
  return pickSettings(
    replaceInvalidFields(fields ?? {}, FIELD_SCHEMAS, defaultSettings),
  );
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
      ...pickSettings(settings),
      currencySymbol: toStorableText(settings.currencySymbol),
    },
  ]);
  return selectSettings(tx, defaultSettings);
}
