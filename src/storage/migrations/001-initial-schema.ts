export const INITIAL_SCHEMA = [
  `CREATE TABLE categories (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    nameKey TEXT NOT NULL UNIQUE,
    sortOrder INTEGER NOT NULL,
    isSystem INTEGER NOT NULL CHECK (isSystem = (id = 'uncategorized'))
  ) STRICT`,

  `CREATE TABLE receipts (
    id TEXT PRIMARY KEY,
    store TEXT NOT NULL CHECK (length(store) <= 100),
    date TEXT CHECK (date IS date(date, '+0 days') AND date >= '1990-01-01'),
    totalMinor INTEGER CHECK (totalMinor >= 0),
    taxMinor INTEGER CHECK (taxMinor >= 0 AND taxMinor <= totalMinor),
    currency TEXT NOT NULL CHECK (currency GLOB '[A-Z][A-Z][A-Z]'),
    categoryId TEXT REFERENCES categories (id) ON DELETE SET NULL
      CHECK (categoryId <> 'uncategorized'),
    paymentMethod TEXT CHECK (paymentMethod IN ('cash', 'card', 'transfer', 'other')),
    note TEXT NOT NULL CHECK (length(note) <= 500),
    status TEXT NOT NULL CHECK (status IN ('draft', 'reviewed')),
    isManual INTEGER NOT NULL CHECK (isManual IN (0, 1)),
    isEdited INTEGER NOT NULL DEFAULT 0 CHECK (isEdited IN (0, 1)),
    ocrFields TEXT NOT NULL CHECK (json_valid(ocrFields)),
    scannedStore TEXT CHECK (length(scannedStore) <= 100),
    isDuplicateKept INTEGER NOT NULL CHECK (isDuplicateKept IN (0, 1)),
    searchText TEXT NOT NULL,
    storeKey TEXT NOT NULL DEFAULT '',
    scannedStoreKey TEXT NOT NULL DEFAULT '',
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    sortDate TEXT NOT NULL GENERATED ALWAYS AS (coalesce(date, 'undated')) STORED,
    CHECK (status = 'draft' OR (store <> '' AND date IS NOT NULL AND coalesce(totalMinor, 0) > 0))
  ) STRICT`,
  // These two hold every column of a filter and a sum, so that neither has to read the table.
  `CREATE INDEX receiptsByDate ON receipts
    (sortDate, createdAt, id, status, currency, totalMinor, taxMinor, categoryId, searchText)`,
  `CREATE INDEX receiptsByCurrency ON receipts
    (currency, status, totalMinor, taxMinor, searchText, categoryId)`,
  `CREATE INDEX receiptsByUpdatedAt ON receipts (updatedAt)`,
  `CREATE INDEX receiptsByCategory ON receipts (categoryId)`,
  `CREATE INDEX receiptsByTotal ON receipts (totalMinor, date, currency)`,
  `CREATE INDEX reviewedByStoreKey ON receipts (storeKey, updatedAt) WHERE status = 'reviewed'`,
  `CREATE INDEX reviewedByScannedStoreKey ON receipts (scannedStoreKey, updatedAt)
    WHERE status = 'reviewed'`,

  `CREATE TABLE receiptImages (
    id TEXT PRIMARY KEY,
    receiptId TEXT NOT NULL REFERENCES receipts (id) ON DELETE CASCADE,
    pageIndex INTEGER NOT NULL CHECK (pageIndex BETWEEN 0 AND 4),
    filePath TEXT NOT NULL UNIQUE,
    thumbnailPath TEXT NOT NULL,
    width INTEGER NOT NULL CHECK (width > 0),
    height INTEGER NOT NULL CHECK (height > 0),
    bytes INTEGER NOT NULL CHECK (bytes > 0),
    originalPath TEXT,
    crop TEXT CHECK (crop IS NULL OR json_valid(crop)),
    sourceHash TEXT,
    UNIQUE (receiptId, pageIndex)
  ) STRICT`,
  `CREATE INDEX receiptImagesBySourceHash ON receiptImages (sourceHash)`,
  `CREATE INDEX receiptImagesByThumbnailPath ON receiptImages (thumbnailPath)`,
  `CREATE INDEX receiptImagesByOriginalPath ON receiptImages (originalPath)
    WHERE originalPath IS NOT NULL`,

  `CREATE TABLE pageTexts (
    imageId TEXT PRIMARY KEY REFERENCES receiptImages (id) ON DELETE CASCADE,
    content TEXT NOT NULL CHECK (json_valid(content))
  ) STRICT`,

  `CREATE TABLE receiptScans (
    receiptId TEXT PRIMARY KEY REFERENCES receipts (id) ON DELETE CASCADE,
    searchText TEXT NOT NULL,
    ocrRawText TEXT NOT NULL,
    reading TEXT CHECK (reading IS NULL OR json_valid(reading))
  ) STRICT`,

  `CREATE TABLE attachments (
    receiptId TEXT PRIMARY KEY REFERENCES receipts (id) ON DELETE CASCADE,
    filePath TEXT NOT NULL UNIQUE,
    bytes INTEGER NOT NULL CHECK (bytes > 0),
    pageCount INTEGER NOT NULL CHECK (pageCount > 0),
    sourceHash TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX attachmentsBySourceHash ON attachments (sourceHash)`,

  `CREATE TABLE pendingImports (
    receiptId TEXT PRIMARY KEY REFERENCES receipts (id) ON DELETE CASCADE,
    filePath TEXT NOT NULL UNIQUE,
    fileName TEXT NOT NULL,
    attemptCount INTEGER NOT NULL CHECK (attemptCount >= 0),
    failureMessage TEXT
  ) STRICT`,

  `CREATE TABLE deletedReceipts (id TEXT PRIMARY KEY) STRICT`,

  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    defaultCurrency TEXT NOT NULL CHECK (defaultCurrency GLOB '[A-Z][A-Z][A-Z]'),
    dateFormat TEXT NOT NULL CHECK (dateFormat IN ('ymd', 'dmy', 'mdy')),
    csvSeparator TEXT NOT NULL CHECK (csvSeparator IN ('comma', 'semicolon')),
    paperSize TEXT NOT NULL CHECK (paperSize IN ('a4', 'letter')),
    lastExportRange TEXT CHECK (lastExportRange IS NULL OR json_valid(lastExportRange)),
    lastBackupAt TEXT
  ) STRICT`,
];
