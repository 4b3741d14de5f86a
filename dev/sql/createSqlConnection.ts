import { Mutex } from 'async-mutex';
import type {
  SqlConnection,
  SqlExecutor,
  SqlValue,
} from '../../src/services/sql';

interface SqlBackend {
  execute(statement: string, parameters: SqlValue[]): Promise<unknown[]>;
  close(): Promise<void>;
}

/** nitro-sqlite rethrows a copy that has only the original's message and stack. */
function rethrowWithoutClass(error: Error): never {
  throw Object.assign(new Error(error.message), { stack: error.stack });
}

/**
 * Adds nitro-sqlite's queue and transaction behaviour to `backend`, defects
 * included: a failed ROLLBACK replaces the error that caused it, and a failed
 * COMMIT is followed by no ROLLBACK.
 */
export function createSqlConnection(backend: SqlBackend): SqlConnection {
  const queue = new Mutex();
  let isOpen = true;

  function enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    return queue
      .runExclusive(() => {
        if (!isOpen) {
          throw new Error('Database is not open');
        }
        return operation();
      })
      .catch(rethrowWithoutClass);
  }

  function execute<Row>(statement: string, parameters: SqlValue[] = []) {
    return backend.execute(statement, parameters) as Promise<Row[]>;
  }

  async function runTransaction<Result>(
    callback: (tx: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    let isFinalized = false;
    const tx: SqlExecutor = {
      execute: (statement, parameters) =>
        isFinalized
          ? Promise.reject(
              new Error('Cannot execute query on finalized transaction'),
            )
          : execute(statement, parameters),
    };
    try {
      await execute('BEGIN TRANSACTION');
      const result = await callback(tx);
      isFinalized = true;
      await execute('COMMIT');
      return result;
    } catch (error) {
      if (!isFinalized) {
        isFinalized = true;
        await execute('ROLLBACK');
      }
      throw error;
    }
  }

  return {
    execute: (statement, parameters) =>
      enqueue(() => execute(statement, parameters)),
    transaction: callback => enqueue(() => runTransaction(callback)),
    close: () =>
      enqueue(async () => {
        await backend.close();
        isOpen = false;
      }),
  };
}
