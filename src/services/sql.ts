export type SqlValue = string | number | boolean | null;

export interface SqlExecutor {
  /**
   * Runs one statement and resolves its rows. Booleans bind as 0 or 1 and read
   * back as numbers. Errors carry SQLite's message and no code.
   */
  execute<Row>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends SqlExecutor {
  /**
   * Commits when `callback` resolves and otherwise rolls back and rejects with
   * the first error. Calls are queued, so awaiting the connection inside
   * `callback` deadlocks: use `tx`.
   */
  transaction<Result>(
    callback: (tx: SqlExecutor) => Promise<Result>,
  ): Promise<Result>;
  close(): Promise<void>;
}

export interface SqlDriver {
  /** Creates a missing database. Foreign keys are off; an open name is rejected. */
  openDatabase(name: string): Promise<SqlConnection>;
  /** The files in the database directory, journals included. */
  listFileNames(): Promise<string[]>;
  /** Deletes one file of a closed database. */
  deleteFile(name: string): Promise<void>;
}
