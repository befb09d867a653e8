import type { Sql } from '../../native/database/types';

// Columns are named as the records' fields are. `seq` keeps the order in which rows were written.
const SCHEMA = `
  CREATE TABLE settings (
    single INTEGER NOT NULL UNIQUE DEFAULT 1 CHECK (single = 1),
    business TEXT NOT NULL,
    prefix TEXT NOT NULL,
    nextNumber INTEGER NOT NULL CHECK (nextNumber >= 0),
    padding INTEGER NOT NULL CHECK (padding >= 0),
    defaultCurrency TEXT NOT NULL CHECK (defaultCurrency GLOB '[A-Z][A-Z][A-Z]'),
    defaultTaxBp INTEGER NOT NULL CHECK (defaultTaxBp BETWEEN 0 AND 10000),
    paymentMethods TEXT NOT NULL,
    theme TEXT NOT NULL CHECK (theme IN ('system', 'light', 'dark')),
    paper TEXT NOT NULL CHECK (paper IN ('a4', 'letter', 'roll')),
    isPro INTEGER NOT NULL CHECK (isPro IN (0, 1)),
    schemaVersion INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE customers (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL CHECK (name <> ''),
    email TEXT,
    phone TEXT,
    address TEXT,
    createdAt TEXT NOT NULL,
    nameKey TEXT NOT NULL,
    searchText TEXT NOT NULL
  ) STRICT;
  CREATE INDEX customersByName ON customers (nameKey);

  CREATE TABLE templates (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL CHECK (name <> ''),
    builtIn INTEGER NOT NULL CHECK (builtIn IN (0, 1)),
    layout TEXT NOT NULL CHECK (layout IN ('classic', 'compact', 'modern')),
    accentColor TEXT NOT NULL,
    logoPath TEXT,
    footer TEXT NOT NULL
  ) STRICT;

  CREATE TABLE receipts (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    number TEXT NOT NULL CHECK (number <> ''),
    status TEXT NOT NULL CHECK (status IN ('draft', 'issued', 'paid', 'refunded', 'voided')),
    issueDate TEXT NOT NULL CHECK (issueDate GLOB '[12][0-9][0-9][0-9]-[01][0-9]-[0-3][0-9]'),
    currency TEXT NOT NULL CHECK (currency GLOB '[A-Z][A-Z][A-Z]'),
    paymentMethod TEXT NOT NULL,
    customerId TEXT REFERENCES customers (id) ON DELETE SET NULL,
    customerSnapshot TEXT NOT NULL,
    templateId TEXT NOT NULL REFERENCES templates (id),
    discountType TEXT NOT NULL CHECK (discountType IN ('none', 'fixed', 'percent')),
    discountValue INTEGER NOT NULL CHECK (discountValue >= 0),
    taxRateBp INTEGER NOT NULL CHECK (taxRateBp BETWEEN 0 AND 10000),
    subtotal INTEGER NOT NULL CHECK (subtotal BETWEEN 0 AND 999999999999999),
    discountAmt INTEGER NOT NULL CHECK (discountAmt BETWEEN 0 AND subtotal),
    taxAmt INTEGER NOT NULL CHECK (taxAmt >= 0),
    total INTEGER NOT NULL CHECK (total >= 0),
    notes TEXT NOT NULL,
    businessSnapshot TEXT,
    templateSnapshot TEXT CHECK ((templateSnapshot IS NULL) = (status = 'draft')),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    numberKey TEXT NOT NULL UNIQUE,
    customerKey TEXT NOT NULL,
    searchText TEXT NOT NULL
  ) STRICT;
  -- Holds all that the list filters on, so a search reads no table row that doesn't match.
  CREATE INDEX receiptsByDate ON receipts
    (issueDate, createdAt, id, status, total, customerId, paymentMethod, searchText);
  CREATE INDEX receiptsByCustomerName ON receipts (customerKey);
  CREATE INDEX receiptsByCustomer ON receipts (customerId) WHERE customerId IS NOT NULL;
  CREATE INDEX receiptsByLogo ON receipts (templateSnapshot ->> 'logoPath')
    WHERE templateSnapshot ->> 'logoPath' IS NOT NULL;

  CREATE TABLE lineItems (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    receiptId TEXT NOT NULL REFERENCES receipts (id) ON DELETE CASCADE,
    position INTEGER NOT NULL CHECK (position >= 1),
    description TEXT NOT NULL CHECK (description <> ''),
    quantityMilli INTEGER NOT NULL CHECK (quantityMilli BETWEEN 1 AND 999999999),
    unitPrice INTEGER NOT NULL CHECK (unitPrice BETWEEN 0 AND 9999999999),
    lineTotal INTEGER NOT NULL CHECK (lineTotal >= 0),
    itemKey TEXT NOT NULL,
    UNIQUE (receiptId, position)
  ) STRICT;
  CREATE INDEX lineItemsByName ON lineItems (itemKey);

  CREATE TABLE statusEvents (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    receiptId TEXT NOT NULL REFERENCES receipts (id) ON DELETE CASCADE,
    "from" TEXT NOT NULL CHECK ("from" IN ('draft', 'issued', 'paid')),
    "to" TEXT NOT NULL CHECK ("to" IN ('issued', 'paid', 'refunded', 'voided')),
    at TEXT NOT NULL,
    UNIQUE (receiptId, "from")
  ) STRICT;

  CREATE TABLE savedViews (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL CHECK (name <> ''),
    "filter" TEXT NOT NULL
  ) STRICT;

  CREATE TABLE provisionalDrafts (
    receiptId TEXT PRIMARY KEY REFERENCES receipts (id) ON DELETE CASCADE,
    counter INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE sentNumbers (numberKey TEXT PRIMARY KEY) STRICT;

  CREATE TABLE recovery (
    receiptId TEXT PRIMARY KEY REFERENCES receipts (id) ON DELETE CASCADE,
    form TEXT NOT NULL
  ) STRICT;`;

export const createVersion1 = (sql: Sql): Promise<void> => sql.exec(SCHEMA);
