import { customerSchema, type Party } from '../domain/records';
import type { Store } from '../domain/store';
import { fold } from '../domain/text';
import type { Sql } from '../native/ports';
import { checked, type StoreContext } from './common';
import { customersTable } from './tables';

export async function putCustomer(sql: Sql, id: string, party: Party, now: Date): Promise<void> {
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
