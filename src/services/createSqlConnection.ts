import { Mutex } from 'async-mutex';
import type { SqlConnection, SqlExecutor, SqlValue } from './sql';

interface SqlBackend {
  /** Runs statements in call order. */
  execute(statement: string, parameters: SqlValue[]): Promise<unknown[]>;
  close(): Promise<void>;
}

/** Adds a queue and transactions to `backend`. */
export function createSqlConnection(backend: SqlBackend): SqlConnection {
  const queue = new Mutex();
  let isOpen = true;
  let needsRollback = false;

  async function execute<Row>(statement: string, parameters: SqlValue[] = []) {
    if (!isOpen) {
      throw new Error('The database is not open');
    }
    return (await backend.execute(statement, parameters)) as Row[];
  }

  async function rollBack() {
    needsRollback = true;
    await execute('ROLLBACK').catch(error => {
      // SQLite rolls back by itself after some errors, such as a full disk.
      if (!String(error).includes('no transaction is active')) {
        throw error;
      }
    });
    needsRollback = false;
  }

  function enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    return queue.runExclusive(() =>
      needsRollback ? rollBack().then(operation) : operation(),
    );
  }

  async function runTransaction<Result>(
    callback: (tx: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    let isFinalized = false;
    const tx: SqlExecutor = {
      execute: (statement, parameters) =>
        isFinalized
          ? Promise.reject(new Error('The transaction is finalized'))
          : execute(statement, parameters),
    };
    try {
      await execute('BEGIN TRANSACTION');
      const result = await callback(tx).finally(() => (isFinalized = true));
      await execute('COMMIT');
      return result;
    } catch (error) {
      // The next operation retries a failed ROLLBACK.
      await rollBack().catch(() => undefined);
      throw error;
    }
  }

  return {
    execute: (statement, parameters) =>
      enqueue(() => execute(statement, parameters)),
    transaction: callback => enqueue(() => runTransaction(callback)),
    close: () =>
      queue.runExclusive(async () => {
        if (isOpen) {
          await backend.close();
          isOpen = false;
        }
      }),
  };
}
