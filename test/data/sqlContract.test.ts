import { createFakeSqlDriver } from '../fakes/sqlDriver';

async function openConnection() {
  const driver = createFakeSqlDriver();
  const connection = await driver.openDatabase('test.db');
  await connection.execute('CREATE TABLE records (value)');
  return { driver, connection };
}

describe("the test and preview connection follows nitro-sqlite's contract", () => {
  test('only the first statement of a string runs', async () => {
    const { connection } = await openConnection();
    await connection.execute(
      'INSERT INTO records VALUES (1); INSERT INTO records VALUES (2)',
    );
    expect(await connection.execute('SELECT * FROM records')).toEqual([
      { value: 1 },
    ]);
  });

  test.each([
    [[2 ** 40], 'integer', 2 ** 40],
    [[0.5], 'real', 0.5],
    [[true], 'integer', 1],
    [['a\0b'], 'text', 'a'],
    [[], 'null', null],
  ])('parameters %j bind as %s', async (parameters, type, value) => {
    const { connection } = await openConnection();
    const statement = 'SELECT typeof(?1) AS type, ?1 AS value';
    expect(await connection.execute(statement, parameters)).toEqual([
      { type, value },
    ]);
  });

  test('undefined and a second open are rejected; foreign keys are off', async () => {
    const { driver, connection } = await openConnection();
    await expect(connection.execute('SELECT ?', [undefined])).rejects.toThrow(
      'parameters[0] is undefined',
    );
    await expect(driver.openDatabase('test.db')).rejects.toThrow(
      'already open',
    );
    expect(await connection.execute('PRAGMA foreign_keys')).toEqual([
      { foreign_keys: 0 },
    ]);
  });
});

describe('transactions', () => {
  test('the connection waits for a transaction, whose tx then expires', async () => {
    const { connection } = await openConnection();
    const onResult = jest.fn();
    const expiredTx = await connection.transaction(async tx => {
      connection.execute('SELECT 1').then(onResult);
      await new Promise(resolve => setTimeout(resolve, 5));
      expect(onResult).not.toHaveBeenCalled();
      return tx;
    });
    await expect(expiredTx.execute('SELECT 1')).rejects.toThrow('finalized');
  });

  test("a full database is not masked by the ROLLBACK's error", async () => {
    const { connection } = await openConnection();
    await connection.execute('PRAGMA max_page_count = 2');
    await expect(
      connection.transaction(tx =>
        tx.execute('INSERT INTO records VALUES (?)', ['x'.repeat(100_000)]),
      ),
    ).rejects.toThrow('database or disk is full');
  });

  test('nothing reads uncommitted rows after COMMIT and ROLLBACK both fail', async () => {
    const { driver, connection } = await openConnection();
    const selectRows = () => connection.execute('SELECT * FROM records');
    driver.onStatement = statement => {
      if (['COMMIT', 'ROLLBACK'].includes(statement)) {
        throw new Error(`disk I/O error in ${statement}`);
      }
    };
    await expect(
      connection.transaction(tx =>
        tx.execute('INSERT INTO records VALUES (1)'),
      ),
    ).rejects.toThrow('in COMMIT');
    await expect(selectRows()).rejects.toThrow('in ROLLBACK');

    driver.onStatement = () => {};
    expect(await selectRows()).toEqual([]);
  });
});
