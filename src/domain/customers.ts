import groupBy from 'lodash/groupBy';
import type { Customer, CustomerDetails } from './records';
import { isSameName, toIdentityKey, toPhoneKey, toSearchKey } from './text';

export const CONTACT_FIELDS = ['email', 'phone', 'address'] as const;
type ContactField = (typeof CONTACT_FIELDS)[number];
type Contact = Record<ContactField, string | null>;

const toContactKey = (field: ContactField, text: string | null): string =>
  (field === 'phone' && toPhoneKey(text ?? '').slice(-9)) ||
  toIdentityKey((text ?? '').replace(/[.,]/g, ' '));

const isSameContact = (field: ContactField, a: Contact, b: Contact) =>
  toContactKey(field, a[field]) === toContactKey(field, b[field]);

export const hasContact = (details: Contact): boolean =>
  CONTACT_FIELDS.some((field) => details[field]);

export const hasSameContact = (a: Contact, b: Contact): boolean =>
  CONTACT_FIELDS.every((field) => isSameContact(field, a, b));

/** Whether nothing that both have filled in differs. */
export const hasCompatibleContact = (a: Contact, b: Contact): boolean =>
  CONTACT_FIELDS.every((field) => !a[field] || !b[field] || isSameContact(field, a, b));

const sharesContact = (field: ContactField, a: Contact, b: Contact) =>
  Boolean(a[field]) && isSameContact(field, a, b);

/** Database version 1 linked "Hòa" to "Hoa", so a link between such names proves nothing. */
export const differsByAccents = (a: string, b: string): boolean =>
  toSearchKey(a) === toSearchKey(b) && !isSameName(a, b);

export const hasCommonContact = (a: Contact, b: Contact): boolean =>
  CONTACT_FIELDS.some((field) => sharesContact(field, a, b));

/**
 * Whether a receipt with these details is this customer's. The name must be theirs, and the details
 * must not say that it is someone else. One who has moved is still known by their email or phone.
 */
export function isSameCustomer(
  details: CustomerDetails,
  customer: Contact & { name: string },
): boolean {
  const shares = (field: ContactField) => sharesContact(field, details, customer);
  return (
    isSameName(details.name, customer.name) &&
    (hasCompatibleContact(details, customer) || shares('email') || shares('phone'))
  );
}

/** For each customer who shares a name with another, by id: something that tells them apart. */
export function findNamesakeHints(customers: readonly Customer[]): Map<string, string> {
  const hints = new Map<string, string>();
  for (const group of Object.values(groupBy(customers, ({ name }) => `:${toIdentityKey(name)}`))) {
    if (group.length === 1) continue;
    group.forEach((customer, index) => {
      const own = CONTACT_FIELDS.find(
        (field) =>
          customer[field] &&
          group.every((it) => it === customer || !isSameContact(field, it, customer)),
      );
      hints.set(customer.id, (own && customer[own]?.replace(/\n/g, ', ')) ?? `#${index + 1}`);
    });
  }
  return hints;
}
