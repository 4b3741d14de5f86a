import type { SqlExecutor, SqlValue } from '../../services/sql';

/** Keys are column names from this layer's code, never from input. */
export type ColumnValues = Record<string, SqlValue>;

type ColumnOf<Value> = Value extends boolean
  ? number
  : Value extends object
    ? string
    : Value;

/** `Entity` as SQLite returns it: 0 or 1 for a boolean, JSON for an object. */
export type RowOf<Entity> = { [Key in keyof Entity]: ColumnOf<Entity[Key]> };

/** Resolves the values of a statement that has one result column. */
export async function selectValues<Value extends SqlValue>(
  sql: SqlExecutor,
  statement: string,
  parameters?: SqlValue[],
): Promise<Value[]> {
  const rows = await sql.execute<Record<string, Value>>(statement, parameters);
  return rows.flatMap(row => Object.values(row));
}

export async function selectValue<Value extends SqlValue>(
  ...query: Parameters<typeof selectValues>
): Promise<Value | null> {
  return (await selectValues<Value>(...query))[0] ?? null;
}

export async function executeStatements(
  tx: SqlExecutor,
  statements: string[],
): Promise<void> {
  for (const statement of statements) {
    await tx.execute(statement);
  }
}

/** Sends any number of rows as one JSON parameter, in one call to the driver. */
export async function insertRows(
  tx: SqlExecutor,
  table: string,
  rows: ColumnValues[],
  conflictClause = '',
): Promise<void> {
  if (rows[0] === undefined) {
    return;
  }
  const columns = Object.keys(rows[0]);
  await tx.execute(
    `WITH parsedRows AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
     INSERT INTO ${table} (${columns})
     SELECT ${columns.map((_, index) => `value ->> ${index}`)}
     FROM parsedRows WHERE true ${conflictClause}`,
    [JSON.stringify(rows.map(row => columns.map(column => row[column])))],
  );
}

export async function updateRow(
  tx: SqlExecutor,
  table: string,
  id: string,
  changes: ColumnValues,
): Promise<void> {
  const assignments = Object.keys(changes).map(column => `${column} = ?`);
  if (assignments.length === 0) {
    return;
  }
  await tx.execute(`UPDATE ${table} SET ${assignments} WHERE id = ?`, [
    ...Object.values(changes),
    id,
  ]);
}

/** Assigning only these leaves unaffected indexes and triggers alone. */
export function findChangedColumns(
  previous: ColumnValues,
  next: ColumnValues,
): ColumnValues {
  return Object.fromEntries(
    Object.entries(next).filter(([name, value]) => previous[name] !== value),
  );
}
