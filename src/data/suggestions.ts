import uniqBy from 'lodash/uniqBy';
import { findNamesakeHints } from '../domain/customers';
import { EMPTY_CUSTOMER, toCustomerDetails } from '../domain/receipt';
import type { CustomerSuggestion, Store } from '../domain/store';
import { toIdentityKey, toSearchKey } from '../domain/text';
import type { Sql } from '../native/database/types';
import type { StoreContext } from './common';
import { suggestItems } from './itemSuggestions';
import { listUsedMethods } from './receiptFilter';
import { selectValues } from './table';
import { customersTable } from './tables';

const NAMES_SHOWN = 6;
const CURRENCIES_SHOWN = 4;

/** The best keys that hold `?1`: those that start with it come first, and then the latest. */
const bestKeys = (table: string, key: string) =>
  `SELECT ${key} AS best, max(seq) AS latest, instr(${key}, ?1) = 1 AS starts FROM ${table}
   WHERE ${key} > '' AND instr(${key}, ?1)
   GROUP BY ${key} ORDER BY starts DESC, latest DESC LIMIT ${NAMES_SHOWN}`;

async function suggestCustomers(sql: Sql, text: string): Promise<CustomerSuggestion[]> {
  const params = [toSearchKey(text)];
  const [saved, earlier] = await Promise.all([
    customersTable.select(
      sql,
      `JOIN (${bestKeys('customers', 'nameKey')}) ON nameKey = best ORDER BY starts DESC, latest DESC, seq`,
      params,
    ),
    selectValues<string>(
      sql,
      `SELECT customerSnapshot ->> 'name' AS value
       FROM (${bestKeys('receipts', 'customerKey')}) CROSS JOIN receipts ON customerKey = best
       WHERE customerId IS NULL GROUP BY value ORDER BY starts DESC, max(seq) DESC`,
      params,
    ),
  ]);
  const hints = findNamesakeHints(saved);
  const savedNames = new Set(saved.map(({ name }) => toIdentityKey(name)));
  return [
    ...saved.map((customer) => ({
      customerId: customer.id,
      details: toCustomerDetails(customer),
      hint: hints.get(customer.id),
    })),
    // Only the name: these customers were never saved, or were deleted.
    ...uniqBy(earlier, toIdentityKey)
      .filter((name) => !savedNames.has(toIdentityKey(name)))
      .map((name) => ({ customerId: null, details: { ...EMPTY_CUSTOMER, name } })),
  ];
}

export const createSuggestionMethods = ({ db }: StoreContext) =>
  ({
    suggestItems: (text, currency) => db.read((sql) => suggestItems(sql, text, currency)),
    suggestCustomers: (text) => db.read((sql) => suggestCustomers(sql, text)),
    listUsedPaymentMethods: () => db.read(listUsedMethods),

    listRecentCurrencies: () =>
      db.read((sql) =>
        selectValues<string>(
          sql,
          `SELECT currency AS value
           FROM (SELECT seq, currency FROM receipts ORDER BY seq DESC LIMIT 200)
           GROUP BY currency ORDER BY max(seq) DESC LIMIT ${CURRENCIES_SHOWN}`,
        ),
      ),
  }) satisfies Partial<Store>;
