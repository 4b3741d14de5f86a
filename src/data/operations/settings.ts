import type { Settings } from '../../modules/settings/types';
import { mergeSettings, selectSettings } from '../rows/settingsRow';
import type { StorageContext } from '../storageContext';

export function getSettings(context: StorageContext): Promise<Settings> {
  return selectSettings(context.database, context.defaultSettings);
}

export function updateSettings(
  { database, defaultSettings }: StorageContext,
  changes: Partial<Settings>,
): Promise<Settings> {
  return database.transaction(tx =>
    mergeSettings(tx, defaultSettings, changes),
  );
}
