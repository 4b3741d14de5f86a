import type { SqlConnection } from '../../services/sql';
import { INITIAL_SCHEMA } from './initialSchema';

/** The statements at index N upgrade schema version N to N + 1. Append only. */
export const MIGRATIONS = [INITIAL_SCHEMA];

/** Applies every migration after `version` in one transaction. */
export function migrateDatabase(
  database: SqlConnection,
  version: number,
): Promise<void> {
  return database.transaction(async tx => {
    for (const statement of MIGRATIONS.slice(version).flat()) {
      await tx.execute(statement);
    }
    await tx.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
