import { EMPTY_CUSTOMER, toCustomerDetails } from '../domain/receipt';
import type { CustomerSuggestion, ItemSuggestion, Store } from '../domain/store';
import { toSearchKey } from '../domain/text';
import type { StoreContext } from './common';
import { selectValues } from './table';
import { customersTable, receiptsTable } from './tables';

const SHOWN = 4;

/** The latest row of each of the best keys that hold `?1`: those that start with it come first. */
const latestMatches = (table: string, key: string) =>
  `SELECT ${key} AS name, max(seq) AS latest, instr(${key}, ?1) = 1 AS starts FROM ${table}
   WHERE ${key} > '' AND instr(${key}, ?1)
   GROUP BY ${key} ORDER BY starts DESC, latest DESC LIMIT ${SHOWN}`;

export const createSuggestionMethods = ({ db }: StoreContext) =>
  ({
    suggestItems: (text, currency) =>
      db.read((sql) =>
        sql.all<ItemSuggestion>(
          `SELECT (SELECT description FROM lineItems WHERE seq = latest) AS description,
             (SELECT unitPrice FROM lineItems CROSS JOIN receipts ON receipts.id = receiptId
              WHERE itemKey = name AND currency = ?2
              ORDER BY lineItems.seq DESC LIMIT 1) AS unitPrice
           FROM (${latestMatches('lineItems', 'itemKey')})`,
          [toSearchKey(text), currency],
        ),
      ),

    suggestCustomers: (text) =>
      db.read(async (sql) => {
        const params = [toSearchKey(text)];
        const saved = await customersTable.select(
          sql,
          `WHERE instr(nameKey, ?1) ORDER BY instr(nameKey, ?1) = 1 DESC, seq DESC LIMIT ${SHOWN}`,
          params,
        );
        const earlier = await receiptsTable.select(
          sql,
          `JOIN (${latestMatches('receipts', 'customerKey')}) ON seq = latest
           WHERE customerId IS NULL AND name NOT IN (SELECT nameKey FROM customers)
           ORDER BY starts DESC, latest DESC`,
          params,
        );
        const suggestions: CustomerSuggestion[] = [
          ...saved.map((customer) => ({
            customerId: customer.id,
            details: toCustomerDetails(customer),
          })),
          // Only the name: these customers were never saved, or were deleted.
          ...earlier.map((receipt) => ({
            customerId: null,
            details: { ...EMPTY_CUSTOMER, name: receipt.customerSnapshot.name },
          })),
        ];
        return suggestions.slice(0, SHOWN);
      }),

    listRecentCurrencies: () =>
      db.read((sql) =>
        selectValues<string>(
          sql,
          `SELECT currency AS value
           FROM (SELECT seq, currency FROM receipts ORDER BY seq DESC LIMIT 200)
           GROUP BY currency ORDER BY max(seq) DESC LIMIT ${SHOWN}`,
        ),
      ),

    listUsedPaymentMethods: () =>
      db.read((sql) =>
        selectValues<string>(
          sql,
          `SELECT DISTINCT paymentMethod AS value FROM receipts WHERE paymentMethod <> ''`,
        ),
      ),
  }) satisfies Partial<Store>;
