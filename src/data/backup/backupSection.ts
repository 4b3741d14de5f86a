import type { z } from 'zod';
import type { SqlExecutor } from '../../services/sql';

/** Data beside the trips that backup, restore and rescue carry as one list of records. */
export interface BackupSection<Row> {
  recordSchema: z.ZodType<Row>;
  /** In a stable order, without values that are local to the database. */
  selectRecords(sql: SqlExecutor): Promise<Row[]>;
  /** Inserts the records that are absent. */
  mergeRecords(tx: SqlExecutor, records: Row[]): Promise<void>;
  deleteRecords(tx: SqlExecutor): Promise<void>;
}
