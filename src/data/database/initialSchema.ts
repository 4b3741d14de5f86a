/** Limits are literals because a released migration never changes. */
export const INITIAL_SCHEMA = [
  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    theme TEXT NOT NULL CHECK (theme IN ('light', 'dark', 'auto')),
    currencySymbol TEXT NOT NULL CHECK (length(currencySymbol) BETWEEN 1 AND 4),
    symbolPosition TEXT NOT NULL CHECK (symbolPosition IN ('before', 'after')),
    decimalDelimiter TEXT NOT NULL CHECK (decimalDelimiter IN ('.', ',')),
    fractionDigits INTEGER NOT NULL CHECK (fractionDigits IN (0, 2)),
    defaultIndicator TEXT NOT NULL CHECK (defaultIndicator IN ('bar', 'gradient')),
    onboardingDone INTEGER NOT NULL CHECK (onboardingDone IN (0, 1)),
    lastBackupAt TEXT
  ) STRICT`,

  `CREATE TABLE stores (
    storeKey TEXT PRIMARY KEY CHECK (storeKey <> ''),
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    searchKey TEXT NOT NULL
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE trips (
    id TEXT PRIMARY KEY,
    storeKey TEXT REFERENCES stores,
    budgetMinor INTEGER NOT NULL CHECK (budgetMinor BETWEEN 1 AND 99999999999),
    indicatorStyle TEXT NOT NULL CHECK (indicatorStyle IN ('bar', 'gradient')),
    state TEXT NOT NULL CHECK (state IN ('active', 'completed')),
    startedAt TEXT NOT NULL,
    completedAt TEXT CHECK (state = 'active' OR completedAt IS NOT NULL),
    hasWarnedNearLimit INTEGER NOT NULL CHECK (hasWarnedNearLimit IN (0, 1)),
    hasWarnedOverLimit INTEGER NOT NULL CHECK (hasWarnedOverLimit IN (0, 1)),
    lastItemNumber INTEGER NOT NULL CHECK (lastItemNumber >= 0),
    totalMinor INTEGER NOT NULL DEFAULT 0 CHECK (totalMinor >= 0),
    discountMinor INTEGER NOT NULL DEFAULT 0 CHECK (discountMinor >= 0),
    itemCount INTEGER NOT NULL DEFAULT 0 CHECK (itemCount BETWEEN 0 AND 500)
  ) STRICT`,

  `CREATE TABLE items (
    id TEXT PRIMARY KEY,
    tripId TEXT NOT NULL REFERENCES trips ON DELETE CASCADE,
    storeKey TEXT,
    itemNumber INTEGER NOT NULL CHECK (itemNumber >= 1),
    name TEXT CHECK (length(name) BETWEEN 1 AND 120),
    searchKey TEXT,
    unitPriceMinor INTEGER NOT NULL CHECK (unitPriceMinor BETWEEN 0 AND 99999999999),
    quantityThousandths INTEGER NOT NULL CHECK (quantityThousandths BETWEEN 1 AND 9999000),
    discountType TEXT NOT NULL CHECK (discountType IN ('none', 'percent', 'fixed')),
    discountValue TEXT NOT NULL
      CHECK (discountType <> 'percent' OR CAST(discountValue AS REAL) BETWEEN 0 AND 100),
    discountMinor INTEGER NOT NULL CHECK (discountMinor >= 0),
    netMinor INTEGER NOT NULL CHECK (netMinor BETWEEN 0 AND 99999999999 - discountMinor),
    notes TEXT CHECK (length(notes) BETWEEN 1 AND 1000),
    codeValue TEXT CHECK (length(codeValue) BETWEEN 1 AND 8000),
    codeFormat TEXT,
    productKey TEXT CHECK (length(productKey) BETWEEN 1 AND 8000),
    source TEXT NOT NULL CHECK (source IN ('ocr', 'code', 'manual')),
    needsPrice INTEGER NOT NULL CHECK (needsPrice = 0 OR needsPrice = 1 AND unitPriceMinor = 0),
    photoFileName TEXT CHECK (photoFileName = id || '.jpg'),
    photoRevision INTEGER NOT NULL CHECK (photoRevision >= 0),
    createdAt TEXT NOT NULL,
    UNIQUE (tripId, itemNumber)
  ) STRICT`,

  "CREATE UNIQUE INDEX oneActiveTrip ON trips (state) WHERE state = 'active'",
  `CREATE INDEX tripsByCompletion
    ON trips (completedAt, id, storeKey, totalMinor, discountMinor, budgetMinor)
    WHERE state = 'completed'`,
  'CREATE INDEX tripsByStore ON trips (storeKey, startedAt)',
  'CREATE INDEX itemsBySearchKey ON items (tripId, searchKey)',
  `CREATE INDEX itemsByPrice
    ON items (unitPriceMinor, tripId, itemNumber, productKey, searchKey)
    WHERE needsPrice = 0`,
  `CREATE INDEX itemsByProduct ON items (productKey, createdAt)
    WHERE productKey IS NOT NULL AND needsPrice = 0`,
  `CREATE INDEX itemsByProductAndStore ON items (productKey, storeKey, createdAt)
    WHERE productKey IS NOT NULL AND needsPrice = 0`,

  `CREATE TRIGGER addItemToTotals AFTER INSERT ON items BEGIN
    UPDATE trips SET
      totalMinor = totalMinor + NEW.netMinor,
      discountMinor = discountMinor + NEW.discountMinor,
      itemCount = itemCount + 1,
      lastItemNumber = max(lastItemNumber, NEW.itemNumber)
    WHERE id = NEW.tripId;
  END`,
  `CREATE TRIGGER updateItemInTotals AFTER UPDATE OF netMinor, discountMinor ON items BEGIN
    UPDATE trips SET
      totalMinor = totalMinor - OLD.netMinor + NEW.netMinor,
      discountMinor = discountMinor - OLD.discountMinor + NEW.discountMinor
    WHERE id = NEW.tripId;
  END`,
  `CREATE TRIGGER removeItemFromTotals AFTER DELETE ON items BEGIN
    UPDATE trips SET
      totalMinor = totalMinor - OLD.netMinor,
      discountMinor = discountMinor - OLD.discountMinor,
      itemCount = itemCount - 1
    WHERE id = OLD.tripId;
  END`,
  `CREATE TRIGGER moveTripToStore AFTER UPDATE OF storeKey ON trips
  WHEN OLD.storeKey IS NOT NEW.storeKey BEGIN
    UPDATE items SET storeKey = NEW.storeKey WHERE tripId = NEW.id;
    DELETE FROM stores WHERE storeKey = OLD.storeKey
      AND NOT EXISTS (SELECT 1 FROM trips WHERE storeKey = OLD.storeKey);
  END`,
  `CREATE TRIGGER deleteUnusedStore AFTER DELETE ON trips
  WHEN NOT EXISTS (SELECT 1 FROM trips WHERE storeKey = OLD.storeKey) BEGIN
    DELETE FROM stores WHERE storeKey = OLD.storeKey;
  END`,
];
