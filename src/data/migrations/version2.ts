import { toPhoneKey } from '../../domain/text';
import type { Sql } from '../../native/database/types';

const COLUMNS = `
  -- Rebuilt, because its list of papers was a constraint.
  CREATE TABLE newSettings (
    single INTEGER NOT NULL UNIQUE DEFAULT 1 CHECK (single = 1),
    business TEXT NOT NULL,
    prefix TEXT NOT NULL,
    nextNumber INTEGER NOT NULL CHECK (nextNumber >= 0),
    padding INTEGER NOT NULL CHECK (padding >= 0),
    defaultCurrency TEXT NOT NULL CHECK (defaultCurrency GLOB '[A-Z][A-Z][A-Z]'),
    defaultTaxBp INTEGER NOT NULL CHECK (defaultTaxBp BETWEEN 0 AND 10000),
    paymentMethods TEXT NOT NULL,
    theme TEXT NOT NULL CHECK (theme IN ('system', 'light', 'dark')),
    paper TEXT NOT NULL,
    isPro INTEGER NOT NULL CHECK (isPro IN (0, 1)),
    schemaVersion INTEGER NOT NULL
  ) STRICT;
  INSERT INTO newSettings SELECT * FROM settings;
  DROP TABLE settings;
  ALTER TABLE newSettings RENAME TO settings;

  ALTER TABLE settings ADD defaultTaxExtra INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE settings ADD defaultTaxIncluded INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE settings ADD defaultNotes TEXT NOT NULL DEFAULT '';
  ALTER TABLE settings ADD language TEXT NOT NULL DEFAULT 'en';
  ALTER TABLE settings ADD receiptTitle TEXT NOT NULL DEFAULT '';
  ALTER TABLE settings ADD taxName TEXT NOT NULL DEFAULT '';
  ALTER TABLE settings ADD taxIdLabel TEXT NOT NULL DEFAULT '';
  ALTER TABLE settings ADD nextTemplateId TEXT;

  ALTER TABLE receipts ADD taxRateExtra INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE receipts ADD taxIncluded INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE receipts ADD paymentReference TEXT NOT NULL DEFAULT '';
  ALTER TABLE receipts ADD cashReceived INTEGER;
  ALTER TABLE receipts ADD language TEXT;
  ALTER TABLE receipts ADD printSnapshot TEXT;
  ALTER TABLE receipts ADD phoneKey TEXT NOT NULL DEFAULT '';
  ALTER TABLE customers ADD phoneKey TEXT NOT NULL DEFAULT '';
  ALTER TABLE lineItems ADD untaxed INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE templates ADD archived INTEGER NOT NULL DEFAULT 0;

  UPDATE savedViews SET "filter" = json_set("filter", '$.customerName', NULL);

  -- The editor's form has the customer's details as fields of its own.
  UPDATE recovery SET form = json_remove(json_set(form,
    '$.customerName', form ->> '$.customer.name',
    '$.customerEmail', form ->> '$.customer.email',
    '$.customerPhone', form ->> '$.customer.phone',
    '$.customerAddress', form ->> '$.customer.address'), '$.customer')
  WHERE json_valid(form);`;

const INDEXES = `
  -- Holds all that the list filters on and adds up, so neither reads a row that doesn't match.
  DROP INDEX receiptsByDate;
  CREATE INDEX receiptsByDate ON receipts
    (issueDate, createdAt, id, status, total, currency, customerId, paymentMethod, phoneKey, searchText);
  DROP INDEX lineItemsByName;
  CREATE INDEX lineItemsByName ON lineItems (itemKey, description);
  CREATE INDEX receiptsByChange ON receipts (updatedAt);`;

async function fillPhoneKeys(sql: Sql, table: string, phone: string): Promise<void> {
  const rows = await sql.all<{ seq: number; phone: string }>(
    `SELECT seq, ${phone} AS phone FROM ${table} WHERE ${phone} <> ''`,
  );
  await sql.all(
    `UPDATE ${table} SET phoneKey = pair.value ->> 1
     FROM json_each(?) AS pair WHERE seq = pair.value ->> 0`,
    [JSON.stringify(rows.map((row) => [row.seq, toPhoneKey(row.phone)]))],
  );
}

export async function upgradeToVersion2(sql: Sql): Promise<void> {
  await sql.exec(COLUMNS);
  await fillPhoneKeys(sql, 'customers', 'phone');
  await fillPhoneKeys(sql, 'receipts', "customerSnapshot ->> 'phone'");
  await sql.exec(INDEXES);
}
