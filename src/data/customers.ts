import { customerSchema, type Customer, type Party, type ReceiptContent } from '../domain/records';
import type { Store } from '../domain/store';
import { fold } from '../domain/text';
import type { Sql } from '../native/ports';
import { checked, type StoreContext } from './common';
import { customersTable } from './tables';

async function putCustomer(sql: Sql, id: string, party: Party, now: Date): Promise<void> {
  const [before] = await customersTable.select(sql, 'WHERE id = ?', [id]);
  const customer = checked(customerSchema, {
    id,
    name: party.name,
    email: party.email || null,
    phone: party.phone || null,
    address: party.address || null,
    createdAt: before?.createdAt ?? now.toISOString(),
  });
  await customersTable.put(sql, customer);
}

const CONTACT = ['email', 'phone', 'address'] as const;

/** The one saved customer of this name whose details don't say that they are someone else. */
async function namesakeOf(sql: Sql, party: Party): Promise<Customer | undefined> {
  const named = await customersTable.select(sql, 'WHERE nameKey = ?', [fold(party.name)]);
  const possible = named.filter((customer) =>
    CONTACT.every(
      (part) => !party[part] || !customer[part] || fold(party[part]) === fold(customer[part]),
    ),
  );
  return possible.length === 1 ? possible[0] : undefined;
}

/** The saved customer that a receipt belongs to, whether picked, typed by name or saved with it. */
export async function linkCustomer(
  sql: Sql,
  { customerId, customerSnapshot: party, saveCustomer }: ReceiptContent,
  { now, newId }: Pick<StoreContext, 'now' | 'newId'>,
): Promise<string | null> {
  const [picked] = await customersTable.select(sql, 'WHERE id = ?', [customerId]);
  const known = picked ?? (await namesakeOf(sql, party));
  if (!saveCustomer) return known?.id ?? null;

  const merged = { ...party };
  for (const part of CONTACT) merged[part] ||= known?.[part] ?? '';
  const id = known?.id ?? newId();
  await putCustomer(sql, id, merged, now());
  return id;
}

export const customerMethods = ({ db, now }: StoreContext) =>
  ({
    listCustomers: (query) =>
      db.read((sql) =>
        customersTable.select(sql, 'WHERE instr(searchText, ?) ORDER BY nameKey, seq', [
          fold(query),
        ]),
      ),

    saveCustomer: (id, party) => db.write((sql) => putCustomer(sql, id, party, now())),

    deleteCustomer: (id) =>
      db.write(async (sql) => {
        await sql.all('DELETE FROM customers WHERE id = ?', [id]);
      }),
  }) satisfies Partial<Store>;
