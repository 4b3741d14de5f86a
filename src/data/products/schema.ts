import type { SqlExecutor } from '../../services/sql';
import { executeStatements } from '../rows/statements';
import { migrateItemKeys, migrateStoreKeys } from './migrateKeys';
import { refreshProducts } from './refreshProducts';

const COLUMNS = [
  'ALTER TABLE trips ADD sequence INTEGER NOT NULL DEFAULT 0 CHECK (sequence >= 0)',
  'ALTER TABLE items ADD tripSequence INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE items ADD baseIdentityKey TEXT',
  `ALTER TABLE items ADD identityKey TEXT AS (iif(baseIdentityKey GLOB 's:*',
    baseIdentityKey || ':' || ifnull(storeKey, ''), baseIdentityKey))`,
];

/** A trip that starts after ?1 had a wrong clock: it follows the trips stored before it. */
const ASSIGN_TRIP_SEQUENCES = `WITH startTimes AS (
    SELECT rowid AS rowNumber,
      iif(startedAt <= ?1, CAST(unixepoch(startedAt, 'subsec') * 1000 + 0.5 AS INTEGER), NULL) AS time
    FROM trips)
  UPDATE trips SET sequence = max(0, coalesce(time, earlierTime + rowNumber, rowNumber))
  FROM (SELECT *, max(time) OVER (ORDER BY rowNumber) AS earlierTime FROM startTimes)
  WHERE trips.rowid = rowNumber`;

function markStale(row: 'OLD' | 'NEW'): string {
  return `INSERT INTO staleIdentities SELECT ${row}.identityKey, ${row === 'NEW' ? 1 : -1}
    WHERE ${row}.identityKey IS NOT NULL
    ON CONFLICT DO UPDATE SET countChange = countChange + excluded.countChange;`;
}

/** Only `productEdits` holds facts; `refreshProducts` derives the other tables. */
const TABLES = [
  `CREATE TABLE productEdits (
    identityKey TEXT PRIMARY KEY,
    name TEXT CHECK (length(name) BETWEEN 1 AND 120),
    revision INTEGER NOT NULL CHECK (revision >= 0)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE productIdentities (
    identityKey TEXT PRIMARY KEY,
    productId TEXT NOT NULL,
    nameIdentityKey TEXT,
    revision INTEGER,
    purchaseCount INTEGER NOT NULL,
    firstSequence INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE products (
    id TEXT PRIMARY KEY,
    name TEXT,
    searchKey TEXT,
    purchaseCount INTEGER NOT NULL,
    frequencyScore REAL NOT NULL,
    changeRatio REAL,
    changeStartedAt TEXT
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE productLookup (
    lookupKey TEXT,
    productId TEXT,
    PRIMARY KEY (lookupKey, productId)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE staleIdentities (
    identityKey TEXT PRIMARY KEY,
    countChange INTEGER NOT NULL DEFAULT 0
  ) STRICT, WITHOUT ROWID`,

  'CREATE INDEX tripsBySequence ON trips (sequence)',
  `CREATE INDEX itemsByIdentity ON items
    (identityKey, tripSequence, itemNumber, tripId, saleUnit, unitPriceMinor, needsPrice)`,
  `CREATE INDEX itemsByIdentityAndStore
    ON items (identityKey, storeKey, tripSequence, itemNumber)`,
  'CREATE INDEX identitiesByProduct ON productIdentities (productId)',
  `CREATE INDEX identitiesByName ON productIdentities (nameIdentityKey, firstSequence)
    WHERE nameIdentityKey IS NOT NULL`,
  `CREATE INDEX identitiesByRevision ON productIdentities (revision)
    WHERE revision IS NOT NULL`,
  'CREATE INDEX productsByFrequency ON products (frequencyScore, searchKey)',

  `CREATE TRIGGER markInsertedItemStale AFTER INSERT ON items
    BEGIN ${markStale('NEW')} END`,
  `CREATE TRIGGER markDeletedItemStale AFTER DELETE ON items
    BEGIN ${markStale('OLD')} END`,
  `CREATE TRIGGER markUpdatedItemStale AFTER UPDATE OF
    name, baseIdentityKey, storeKey, tripSequence, unitPriceMinor, saleUnit, needsPrice
    ON items BEGIN ${markStale('OLD')} ${markStale('NEW')} END`,
  `CREATE TRIGGER copyTripSequence AFTER UPDATE OF sequence, completedAt ON trips
  WHEN OLD.sequence <> NEW.sequence OR OLD.completedAt IS NOT NEW.completedAt BEGIN
    UPDATE items SET tripSequence = NEW.sequence WHERE tripId = NEW.id;
  END`,

  `INSERT INTO staleIdentities
    SELECT identityKey, count(*) FROM items WHERE identityKey IS NOT NULL GROUP BY identityKey`,
];

/** The part of schema 2 that holds products. Derives them from the existing items. */
export async function addProductSchema(
  tx: SqlExecutor,
  currentTime: Date,
): Promise<void> {
  await executeStatements(tx, COLUMNS);
  await tx.execute(ASSIGN_TRIP_SEQUENCES, [currentTime.toISOString()]);
  await migrateStoreKeys(tx);
  await migrateItemKeys(tx);
  await executeStatements(tx, TABLES);
  await refreshProducts(tx);
}
