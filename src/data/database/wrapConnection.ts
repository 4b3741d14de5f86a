import type { SqlConnection } from '../../services/sql';

/**
 * Corrects two behaviours of the driver's `transaction`: it replaces the
 * callback's error with a copy or with the error of its ROLLBACK, and it can
 * leave the transaction open after a failed COMMIT or ROLLBACK.
 */
export function wrapConnection(connection: SqlConnection): SqlConnection {
  let needsRollback = false;

  async function ensureRolledBack() {
    if (needsRollback) {
      await connection.execute('ROLLBACK').catch(error => {
        if (!String(error).includes('no transaction is active')) {
          throw error;
        }
      });
      needsRollback = false;
    }
  }

  return {
    async execute(statement, parameters) {
      await ensureRolledBack();
      return connection.execute(statement, parameters);
    },
    async transaction(callback) {
      await ensureRolledBack();
      let callbackError: unknown;
      try {
        return await connection.transaction(tx =>
          callback(tx).catch(error => {
            callbackError = error;
            throw error;
          }),
        );
      } catch (driverError) {
        needsRollback = true;
        throw callbackError ?? driverError;
      }
    },
    close: () => connection.close(),
  };
}
