import type { SqlConnection } from '../../services/sql';
import { ignoreError } from '../errors';

/**
 * Corrects two behaviours of the driver's `transaction`: it replaces the
 * callback's error with a copy or with the error of its ROLLBACK, and it leaves
 * the transaction open after a failed COMMIT.
 */
export function wrapConnection(connection: SqlConnection): SqlConnection {
  return {
    execute: (statement, parameters) =>
      connection.execute(statement, parameters),
    close: () => connection.close(),
    async transaction(callback) {
      let callbackError: unknown;
      try {
        return await connection.transaction(tx =>
          callback(tx).catch(error => {
            callbackError = error;
            throw error;
          }),
        );
      } catch (driverError) {
        await connection.execute('ROLLBACK').catch(ignoreError);
        throw callbackError ?? driverError;
      }
    },
  };
}
