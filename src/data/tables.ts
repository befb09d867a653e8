import { numberKey } from '../domain/numbering';
import * as records from '../domain/records';
import type { Customer, LineItem, Receipt, SavedView } from '../domain/records';
import type { Settings, StatusEvent, Template } from '../domain/records';
import { fold } from '../domain/text';
import { defineTable } from './table';

// Joined by line breaks, which no query holds, so that a match never spans two parts.
const searchable = (parts: (string | null)[]) => parts.map((part) => fold(part ?? '')).join('\n');

export const settingsTable = defineTable<Settings>({
  name: 'settings',
  shape: records.settingsSchema.shape,
  json: ['business', 'paymentMethods'],
  booleans: ['isPro'],
});

export const customersTable = defineTable<Customer>({
  name: 'customers',
  shape: records.customerSchema.shape,
  derived: {
    nameKey: ({ name }) => fold(name),
    searchText: ({ name, email, phone, address }) => searchable([name, email, phone, address]),
  },
});

export const templatesTable = defineTable<Template>({
  name: 'templates',
  shape: records.templateSchema.shape,
  booleans: ['builtIn'],
});

export const receiptsTable = defineTable<Receipt, Receipt & { lines: { description: string }[] }>({
  name: 'receipts',
  shape: records.receiptSchema.shape,
  json: ['customerSnapshot', 'businessSnapshot', 'templateSnapshot'],
  derived: {
    numberKey: ({ number }) => numberKey(number),
    customerKey: ({ customerSnapshot }) => fold(customerSnapshot.name),
    searchText: ({ number, customerSnapshot, lines }) =>
      searchable([number, customerSnapshot.name, ...lines.map((line) => line.description)]),
  },
});

export const lineItemsTable = defineTable<LineItem>({
  name: 'lineItems',
  shape: records.lineItemSchema.shape,
  derived: { itemKey: ({ description }) => fold(description) },
});

export const statusEventsTable = defineTable<StatusEvent>({
  name: 'statusEvents',
  shape: records.statusEventSchema.shape,
});

export const savedViewsTable = defineTable<SavedView>({
  name: 'savedViews',
  shape: records.savedViewSchema.shape,
  json: ['filter'],
});
