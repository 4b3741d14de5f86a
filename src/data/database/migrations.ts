import type { SqlConnection, SqlExecutor } from '../../services/sql';
import { addProductSchema } from '../products/schema';
import { executeStatements } from '../rows/statements';
import { createShoppingListSchema } from '../shoppingList/schema';
import { INITIAL_SCHEMA } from './initialSchema';
import { VERSION_2_SCHEMA } from './version2Schema';

type Migration = (tx: SqlExecutor, currentTime: Date) => Promise<void>;

/** The function at index N upgrades schema version N to N + 1. Append only. */
export const MIGRATIONS: Migration[] = [
  tx => executeStatements(tx, INITIAL_SCHEMA),
  async (tx, currentTime) => {
    await executeStatements(tx, VERSION_2_SCHEMA);
    await createShoppingListSchema(tx);
    await addProductSchema(tx, currentTime);
    await tx.execute('CREATE INDEX tripsByStore ON trips (storeKey, sequence)');
  },
];

/** Applies every migration after `version` in one transaction. */
export function migrateDatabase(
  database: SqlConnection,
  version: number,
  currentTime: Date,
): Promise<void> {
  return database.transaction(async tx => {
    for (const applyMigration of MIGRATIONS.slice(version)) {
      await applyMigration(tx, currentTime);
    }
    await tx.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
