import type { BackupManifest } from '../../modules/backup/format';
import type { SqlExecutor } from '../../services/sql';
import { createRandomId } from '../rows/createId';
import { insertRows, selectValue } from '../rows/statements';

type Origin = BackupManifest['origin'];

/** What the latest restored backup of another database held. */
export interface RestoredState {
  activeTripId: string | null;
  settingsHash: string;
  shoppingListHash: string;
}

export interface Lineage {
  /**
   * `current` is a backup of this database, or the latest one restored from its
   * origin. `older` and `newer` are relative to that latest one.
   */
  relation: 'unrelated' | 'older' | 'current' | 'newer';
  /** Set for `newer`: whatever still equals it has not been changed here. */
  restoredState?: RestoredState;
}

/** Numbers this database's backups, which orders them without a clock. */
export async function createOrigin(sql: SqlExecutor): Promise<Origin> {
  const sourceId = await selectValue(
    sql,
    'SELECT sourceId FROM backupSources WHERE isLocal',
  );
  const [origin] = await sql.execute<Origin>(
    `INSERT INTO backupSources (sourceId, isLocal, backupNumber) VALUES (?, 1, 1)
     ON CONFLICT DO UPDATE SET backupNumber = backupNumber + 1
     RETURNING sourceId, backupNumber`,
    [sourceId ?? createRandomId()],
  );
  return origin;
}

export async function selectLineage(
  sql: SqlExecutor,
  origin: Origin,
): Promise<Lineage> {
  const [row] = await sql.execute<
    RestoredState & { isLocal: number; backupNumber: number }
  >('SELECT * FROM backupSources WHERE sourceId = ?', [origin?.sourceId ?? '']);
  if (!origin || !row) {
    return { relation: 'unrelated' };
  }
  if (row.isLocal || origin.backupNumber === row.backupNumber) {
    return { relation: 'current' };
  }
  return origin.backupNumber < row.backupNumber
    ? { relation: 'older' }
    : { relation: 'newer', restoredState: row };
}

export async function saveRestoredState(
  tx: SqlExecutor,
  origin: Origin,
  state: RestoredState,
): Promise<void> {
  await insertRows(
    tx,
    'backupSources',
    origin ? [{ ...origin, ...state, isLocal: false }] : [],
    `ON CONFLICT DO UPDATE SET backupNumber = excluded.backupNumber,
       activeTripId = excluded.activeTripId, settingsHash = excluded.settingsHash,
       shoppingListHash = excluded.shoppingListHash
     WHERE NOT isLocal AND excluded.backupNumber > backupNumber`,
  );
}
