import {
  customerSchema,
  type Customer,
  type CustomerDetails,
  type ReceiptContent,
} from '../domain/records';
import type { Store } from '../domain/store';
import { toSearchKey } from '../domain/text';
import type { Sql } from '../native/database/types';
import { validate, type StoreContext } from './common';
import { customersTable } from './tables';

async function putCustomer(
  sql: Sql,
  id: string,
  details: CustomerDetails,
  now: Date,
): Promise<void> {
  const [before] = await customersTable.select(sql, 'WHERE id = ?', [id]);
  const customer = validate(customerSchema, {
    id,
    name: details.name,
    email: details.email || null,
    phone: details.phone || null,
    address: details.address || null,
    createdAt: before?.createdAt ?? now.toISOString(),
  });
  await customersTable.put(sql, customer);
}

const CONTACT = ['email', 'phone', 'address'] as const;

/** The one saved customer of this name whose details don't say that they are someone else. */
async function findByName(sql: Sql, details: CustomerDetails): Promise<Customer | undefined> {
  const named = await customersTable.select(sql, 'WHERE nameKey = ?', [toSearchKey(details.name)]);
  const possible = named.filter((customer) =>
    CONTACT.every(
      (part) =>
        !details[part] ||
        !customer[part] ||
        toSearchKey(details[part]) === toSearchKey(customer[part]),
    ),
  );
  return possible.length === 1 ? possible[0] : undefined;
}

/** The saved customer that a receipt belongs to, whether picked, typed by name or saved with it. */
export async function linkCustomer(
  sql: Sql,
  { customerId, customerSnapshot: details, saveCustomer }: ReceiptContent,
  { now, newId }: Pick<StoreContext, 'now' | 'newId'>,
): Promise<string | null> {
  const [picked] = await customersTable.select(sql, 'WHERE id = ?', [customerId]);
  const known = picked ?? (await findByName(sql, details));
  if (!saveCustomer) return known?.id ?? null;

  const merged = { ...details };
  for (const part of CONTACT) merged[part] ||= known?.[part] ?? '';
  const id = known?.id ?? newId();
  await putCustomer(sql, id, merged, now());
  return id;
}

export const createCustomerMethods = ({ db, now }: StoreContext) =>
  ({
    listCustomers: (query) =>
      db.read((sql) =>
        customersTable.select(sql, 'WHERE instr(searchText, ?) ORDER BY nameKey, seq', [
          toSearchKey(query),
        ]),
      ),

    saveCustomer: (id, details) => db.write((sql) => putCustomer(sql, id, details, now())),

    deleteCustomer: (id) =>
      db.write(async (sql) => {
        await sql.all('DELETE FROM customers WHERE id = ?', [id]);
      }),
  }) satisfies Partial<Store>;
