import { toNumberKey } from '../domain/numbering';
import * as records from '../domain/records';
import type { Customer, LineItem, Receipt, SavedView } from '../domain/records';
import type { SentNumber, Settings, StatusEvent, Template } from '../domain/records';
import { toPhoneKey, toSearchKey } from '../domain/text';
import { defineTable, type Table } from './table';

// Joined by line breaks, which no query holds, so that a match never spans two parts.
const toSearchText = (parts: (string | null)[]) =>
  parts.map((part) => toSearchKey(part ?? '')).join('\n');

export const settingsTable = defineTable<Settings>({
  name: 'settings',
  shape: records.settingsSchema.shape,
});

export const customersTable = defineTable<Customer>({
  name: 'customers',
  shape: records.customerSchema.shape,
  derived: {
    nameKey: ({ name }) => toSearchKey(name),
    phoneKey: ({ phone }) => toPhoneKey(phone ?? ''),
    searchText: ({ name, email, phone, address }) => toSearchText([name, email, phone, address]),
  },
});

export const templatesTable = defineTable<Template>({
  name: 'templates',
  shape: records.templateSchema.shape,
});

export const receiptsTable = defineTable<Receipt, Receipt & { lines: { description: string }[] }>({
  name: 'receipts',
  shape: records.receiptSchema.shape,
  derived: {
    numberKey: ({ number }) => toNumberKey(number),
    customerKey: ({ customerSnapshot }) => toSearchKey(customerSnapshot.name),
    phoneKey: ({ customerSnapshot }) => toPhoneKey(customerSnapshot.phone),
    searchText: ({ number, customerSnapshot, lines }) =>
      toSearchText([number, customerSnapshot.name, ...lines.map((line) => line.description)]),
  },
});

export const lineItemsTable = defineTable<LineItem>({
  name: 'lineItems',
  shape: records.lineItemSchema.shape,
  derived: { itemKey: ({ description }) => toSearchKey(description) },
});

export const statusEventsTable = defineTable<StatusEvent>({
  name: 'statusEvents',
  shape: records.statusEventSchema.shape,
});

export const savedViewsTable = defineTable<SavedView>({
  name: 'savedViews',
  shape: records.savedViewSchema.shape,
});

const sentNumbersTable = defineTable<SentNumber>({
  name: 'sentNumbers',
  shape: records.sentNumberSchema.shape,
});

export const LIST_TABLES: { [Name in records.ListName]: Table<records.RecordTypes[Name], never> } =
  {
    customers: customersTable,
    templates: templatesTable,
    savedViews: savedViewsTable,
    sentNumbers: sentNumbersTable,
    lineItems: lineItemsTable,
    statusEvents: statusEventsTable,
    receipts: receiptsTable,
  };
