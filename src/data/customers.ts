import {
  CONTACT_FIELDS,
  differsByAccents,
  hasCommonContact,
  hasCompatibleContact,
  hasSameContact,
} from '../domain/customers';
import {
  customerSchema,
  type Customer,
  type CustomerDetails,
  type ReceiptContent,
} from '../domain/records';
import { parseSearch } from '../domain/search';
import type { Store } from '../domain/store';
import { isSameName, toSearchKey } from '../domain/text';
import type { Sql } from '../native/database/types';
import { validate, type StoreContext } from './common';
import { and, condition, hasPhone, or } from './conditions';
import { customersTable } from './tables';

export const readCustomer = async (sql: Sql, id: string | null): Promise<Customer | undefined> =>
  (await customersTable.select(sql, 'WHERE id = ?', [id]))[0];

async function putCustomer(
  sql: Sql,
  id: string,
  details: CustomerDetails,
  now: Date,
): Promise<void> {
  const customer = validate(customerSchema, {
    id,
    name: details.name,
    email: details.email || null,
    phone: details.phone || null,
    address: details.address || null,
    createdAt: (await readCustomer(sql, id))?.createdAt ?? now.toISOString(),
  });
  await customersTable.put(sql, customer);
}

async function findByName(sql: Sql, name: string): Promise<Customer[]> {
  const alike = await customersTable.select(sql, 'WHERE nameKey = ? ORDER BY seq', [
    toSearchKey(name),
  ]);
  return alike.filter((customer) => isSameName(customer.name, name));
}

/** The only saved customer whom these details can mean. */
async function findByDetails(sql: Sql, details: CustomerDetails): Promise<Customer | undefined> {
  const possible = (await findByName(sql, details.name)).filter((it) =>
    hasCompatibleContact(details, it),
  );
  return possible.length === 1 ? possible[0] : undefined;
}

/** The saved customer of a stored receipt, as they are now. */
export async function findCurrentCustomer(
  sql: Sql,
  { customerId, customerSnapshot: details }: ReceiptContent,
): Promise<Customer | undefined> {
  const linked = await readCustomer(sql, customerId);
  const isSure =
    linked && (!differsByAccents(linked.name, details.name) || hasCommonContact(details, linked));
  return isSure ? linked : findByDetails(sql, details);
}

/** The id of the customer that a receipt belongs to, who is saved first if the user asked. */
export async function linkCustomer(
  sql: Sql,
  content: ReceiptContent,
  { now, newId }: Pick<StoreContext, 'now' | 'newId'>,
): Promise<string | null> {
  const details = content.customerSnapshot;
  const picked = await readCustomer(sql, content.customerId);
  if (!content.saveCustomer) return (picked ?? (await findByDetails(sql, details)))?.id ?? null;

  // A receipt never renames a customer, nor blanks what it leaves out.
  if (picked && isSameName(picked.name, details.name)) {
    const merged = { ...details, name: picked.name };
    for (const field of CONTACT_FIELDS) merged[field] ||= picked[field] ?? '';
    await putCustomer(sql, picked.id, merged, now());
    return picked.id;
  }
  // Saving the same Draft again must not add its customer again.
  const twin = (await findByName(sql, details.name)).findLast((customer) =>
    hasSameContact(details, customer),
  );
  if (twin) return twin.id;
  const id = newId();
  await putCustomer(sql, id, details, now());
  return id;
}

export const createCustomerMethods = ({ db, now }: StoreContext) =>
  ({
    listCustomers: (query) =>
      db.read((sql) => {
        const { text, params } = and(
          ...parseSearch(query).map((term) =>
            or(condition('instr(searchText, ?)', term.text), hasPhone(term)),
          ),
        );
        return customersTable.select(sql, `WHERE ${text} ORDER BY nameKey, seq`, params);
      }),

    findCustomersByName: (name) => db.read((sql) => findByName(sql, name)),

    saveCustomer: (id, details) => db.write((sql) => putCustomer(sql, id, details, now())),

    deleteCustomer: (id) =>
      db.write(async (sql) => {
        // A saved view of theirs goes on finding their receipts, by name.
        await sql.all(
          `UPDATE savedViews SET "filter" = json_set("filter", '$.customerName', customers.name)
           FROM customers WHERE customers.id = ?1 AND "filter" ->> 'customerId' = ?1`,
          [id],
        );
        await sql.all('DELETE FROM customers WHERE id = ?', [id]);
      }),
  }) satisfies Partial<Store>;
