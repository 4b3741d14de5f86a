/** SQLite cannot change a constraint, so trips and items are copied to new tables. */
const TABLES = [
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
    taxRates TEXT NOT NULL DEFAULT '[]',
    adjustments TEXT NOT NULL DEFAULT '[]',
    isTaxedByDefault INTEGER NOT NULL DEFAULT 1 CHECK (isTaxedByDefault IN (0, 1)),
    usesCardPrices INTEGER NOT NULL DEFAULT 0 CHECK (usesCardPrices IN (0, 1)),
    paidMinor INTEGER CHECK (paidMinor BETWEEN 0 AND 99999999999),
    itemCount INTEGER NOT NULL CHECK (itemCount BETWEEN 0 AND 500),
    unitCount INTEGER NOT NULL CHECK (unitCount >= 0),
    lineSavedMinor INTEGER NOT NULL CHECK (lineSavedMinor >= 0),
    taxableMinor TEXT NOT NULL DEFAULT '[0,0]',
    grossMinor INTEGER NOT NULL CHECK (grossMinor >= 0),
    discountMinor INTEGER NOT NULL CHECK (discountMinor >= 0),
    couponMinor INTEGER NOT NULL DEFAULT 0 CHECK (couponMinor >= 0),
    taxes TEXT NOT NULL DEFAULT '[]',
    taxMinor INTEGER NOT NULL DEFAULT 0 CHECK (taxMinor >= 0),
    depositTotalMinor INTEGER NOT NULL DEFAULT 0 CHECK (depositTotalMinor >= 0),
    feeMinor INTEGER NOT NULL DEFAULT 0 CHECK (feeMinor >= 0),
    voucherMinor INTEGER NOT NULL DEFAULT 0 CHECK (voucherMinor >= 0),
    totalMinor INTEGER NOT NULL CHECK (totalMinor >= 0),
    savedMinor INTEGER NOT NULL CHECK (savedMinor >= 0),
    spentMinor INTEGER NOT NULL CHECK (spentMinor = coalesce(paidMinor, totalMinor)),
    revision TEXT NOT NULL DEFAULT '{}',
    writerId TEXT,
    isBackedUp INTEGER NOT NULL CHECK (isBackedUp IN (0, 1))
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
    saleUnit TEXT NOT NULL DEFAULT 'each'
      CHECK (saleUnit IN ('each', 'kg', '100g', 'lb', 'oz', 'l')),
    discountType TEXT NOT NULL CHECK (discountType IN ('none', 'percent', 'fixed')),
    discountValue TEXT NOT NULL
      CHECK (discountType <> 'percent' OR CAST(discountValue AS REAL) BETWEEN 0 AND 100),
    offer TEXT,
    offerGroup TEXT,
    depositMinor INTEGER NOT NULL DEFAULT 0 CHECK (depositMinor BETWEEN 0 AND 99999999999),
    taxRateIndex INTEGER CHECK (taxRateIndex IN (0, 1)),
    referencePriceMinor INTEGER CHECK (referencePriceMinor BETWEEN 0 AND 99999999999),
    packageSize TEXT,
    grossMinor INTEGER NOT NULL,
    netMinor INTEGER NOT NULL CHECK (netMinor BETWEEN 0 AND grossMinor),
    savedMinor INTEGER NOT NULL CHECK (savedMinor >= 0),
    depositTotalMinor INTEGER NOT NULL DEFAULT 0 CHECK (depositTotalMinor >= 0),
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

  `CREATE TABLE backupSources (
    sourceId TEXT PRIMARY KEY,
    isLocal INTEGER NOT NULL CHECK (isLocal IN (0, 1)),
    backupNumber INTEGER NOT NULL CHECK (backupNumber >= 0),
    activeTripId TEXT,
    settingsHash TEXT,
    shoppingListHash TEXT
  ) STRICT, WITHOUT ROWID`,
];

const SETTINGS_COLUMNS = [
  "language TEXT NOT NULL DEFAULT 'auto'",
  'isLiveReadingOn INTEGER NOT NULL DEFAULT 1 CHECK (isLiveReadingOn IN (0, 1))',
  'monthlyBudgetMinor INTEGER CHECK (monthlyBudgetMinor BETWEEN 1 AND 99999999999)',
  'dismissedReminderTripCount INTEGER NOT NULL DEFAULT 0',
];

const COPIED_TRIP_COLUMNS = `id, storeKey, budgetMinor, indicatorStyle, state,
  startedAt, completedAt, hasWarnedNearLimit, hasWarnedOverLimit, lastItemNumber,
  totalMinor, discountMinor, itemCount`;
const COPIED_ITEM_COLUMNS = `id, tripId, storeKey, itemNumber, name, searchKey,
  unitPriceMinor, quantityThousandths, discountType, discountValue, netMinor, notes,
  codeValue, codeFormat, productKey, source, needsPrice, photoFileName, photoRevision,
  createdAt`;

const ROW_COPIES = [
  `INSERT INTO trips (${COPIED_TRIP_COLUMNS},
     grossMinor, lineSavedMinor, savedMinor, spentMinor, unitCount, isBackedUp)
   SELECT ${COPIED_TRIP_COLUMNS},
     totalMinor + discountMinor, discountMinor, discountMinor, totalMinor,
     (SELECT coalesce(sum(iif(quantityThousandths % 1000, 1, quantityThousandths / 1000)), 0)
       FROM version1Items WHERE tripId = version1Trips.id),
     (state = 'completed' AND completedAt <= (SELECT lastBackupAt FROM settings)) IS TRUE
   FROM version1Trips ORDER BY rowid`,
  `INSERT INTO items (${COPIED_ITEM_COLUMNS}, grossMinor, savedMinor)
   SELECT ${COPIED_ITEM_COLUMNS}, netMinor + discountMinor, discountMinor
   FROM version1Items ORDER BY rowid`,
];

const INDEXES_AND_TRIGGERS = [
  "CREATE UNIQUE INDEX oneActiveTrip ON trips (state) WHERE state = 'active'",
  `CREATE INDEX tripsByCompletion
    ON trips (completedAt, id, storeKey, spentMinor, savedMinor, budgetMinor)
    WHERE state = 'completed'`,
  'CREATE INDEX tripsWithoutBackup ON trips (state) WHERE isBackedUp = 0',
  'CREATE INDEX itemsBySearchKey ON items (tripId, searchKey)',
  `CREATE INDEX itemsByPrice
    ON items (unitPriceMinor, tripId, itemNumber, searchKey)
    WHERE needsPrice = 0`,
  `CREATE INDEX itemsByOfferGroup ON items (tripId, offerGroup, itemNumber)
    WHERE offerGroup IS NOT NULL`,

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

/** Limits are literals because a released migration never changes. */
export const VERSION_2_SCHEMA = [
  'ALTER TABLE items RENAME TO version1Items',
  'ALTER TABLE trips RENAME TO version1Trips',
  ...TABLES,
  ...SETTINGS_COLUMNS.map(column => `ALTER TABLE settings ADD ${column}`),
  ...ROW_COPIES,
  'DROP TABLE version1Items',
  'DROP TABLE version1Trips',
  ...INDEXES_AND_TRIGGERS,
];
