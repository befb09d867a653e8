import * as z from 'zod/mini';
import { colorField, currencyField, dayField } from './fields';
import { optionalText, prefixField, requiredText } from './fields';
import { LANGUAGES } from './languages';
import { LIMITS } from './limits';
import { FULL_RATE, MAX_QUANTITY_MILLI, MAX_TOTAL, MAX_UNIT_PRICE } from './money';
import { PAPERS } from './paper';
import { STATUSES } from './status';
import { FULL_TAX_RATE, getDefaultTaxRate } from './taxRate';
import { DISCOUNT_TYPES } from './totals';
import { encodeIssue } from './validation';

// One schema for each stored record gives both its type and its check. A field with a default is
// one that an older backup lacks, and that a new record may leave out.

export const LAYOUTS = ['classic', 'compact', 'modern'] as const;
export const THEMES = ['system', 'light', 'dark'] as const;
export type Layout = (typeof LAYOUTS)[number];
export type ThemeChoice = (typeof THEMES)[number];

const integer = (min: number, max: number) => z.int().check(z.gte(min), z.lte(max));
const id = z.guid();
const money = integer(0, MAX_TOTAL);
const rate = integer(0, FULL_RATE);
/** The third and fourth decimals of a rate. */
const rateExtra = z._default(integer(0, 99), 0);
const offByDefault = z._default(z.boolean(), false);
const emptyByDefault = (max?: number) => z._default(optionalText(max), '');
const nullByDefault = <T extends z.ZodMiniType>(schema: T) => z._default(z.nullable(schema), null);
const language = z.enum(LANGUAGES);
const status = z.enum(STATUSES);
export const timestampSchema = z.iso.datetime();
/** The SHA-256 of the image, which is also its file's name. */
const logoNameSchema = z.string().check(z.regex(/^[0-9a-f]{64}$/));

export const customerDetailsSchema = z.object({
  name: optionalText(),
  email: optionalText(),
  phone: optionalText(),
  address: optionalText(LIMITS.address),
});
export type CustomerDetails = z.infer<typeof customerDetailsSchema>;

export const businessSchema = z
  .object({
    name: optionalText(),
    address: optionalText(LIMITS.address),
    taxId: optionalText(),
    contact: optionalText(),
  })
  .check(
    // Issued receipts copy the details once, so a copy must never lack the name.
    z.refine(({ name, ...rest }) => name !== '' || !Object.values(rest).some(Boolean), {
      path: ['name'],
      error: encodeIssue('needsName'),
    }),
  );
export type Business = z.infer<typeof businessSchema>;

const templateStyleSchema = z.object({
  layout: z.enum(LAYOUTS),
  accentColor: colorField,
  logoPath: z.nullable(logoNameSchema),
  footer: optionalText(LIMITS.footer),
});
/** What a template decides about the page. */
export type TemplateStyle = z.infer<typeof templateStyleSchema>;

export const templateSchema = z.extend(templateStyleSchema, {
  id,
  name: requiredText(),
  builtIn: z.boolean(),
  /** Deleted by the user, and kept only because receipts that have left Draft name it. */
  archived: offByDefault,
});
export type Template = z.infer<typeof templateSchema>;

export const customerSchema = z.object({
  id,
  name: requiredText(),
  email: z.nullable(customerDetailsSchema.shape.email),
  phone: z.nullable(customerDetailsSchema.shape.phone),
  address: z.nullable(customerDetailsSchema.shape.address),
  createdAt: timestampSchema,
});
export type Customer = z.infer<typeof customerSchema>;

export const lineContentSchema = z.object({
  description: requiredText(LIMITS.description),
  quantityMilli: integer(1, MAX_QUANTITY_MILLI),
  unitPrice: integer(0, MAX_UNIT_PRICE),
  untaxed: offByDefault,
});
export type LineContent = z.infer<typeof lineContentSchema>;

export const lineItemSchema = z.extend(lineContentSchema, {
  id,
  receiptId: id,
  position: integer(1, LIMITS.lines),
  lineTotal: money,
});
export type LineItem = z.infer<typeof lineItemSchema>;

const receiptFieldsSchema = z.object({
  number: requiredText(LIMITS.number),
  issueDate: dayField,
  currency: currencyField,
  paymentMethod: optionalText(),
  customerId: z.nullable(id),
  customerSnapshot: customerDetailsSchema,
  templateId: id,
  discountType: z.enum(DISCOUNT_TYPES),
  discountValue: money,
  taxRateBp: rate,
  taxRateExtra: rateExtra,
  taxIncluded: offByDefault,
  paymentReference: emptyByDefault(),
  cashReceived: nullByDefault(money),
  notes: optionalText(LIMITS.notes),
  /** Null follows Settings. */
  language: nullByDefault(language),
});
export type ReceiptFields = z.infer<typeof receiptFieldsSchema>;

export const contentSchema = z.extend(receiptFieldsSchema, {
  lines: z.array(lineContentSchema),
  /** Updates the customer of `customerId` from `customerSnapshot` or, with no id, adds one. */
  saveCustomer: z.boolean(),
});
/** All that a user decides about a Draft. */
export type ReceiptContent = z.infer<typeof contentSchema>;

const regionFormatSchema = z.object({
  decimalMark: z.enum(['.', ',']),
  groupSeparator: z.enum(['.', ',', '\u00a0', "'", '’']),
  /** 12,34,567 and not 1,234,567. */
  indianGrouping: z.boolean(),
  /** For dates in English: Jan 6 and not 6 Jan. */
  monthFirst: z.boolean(),
});
/** How the device's region writes numbers and dates. */
export type RegionFormat = z.infer<typeof regionFormatSchema>;

/** The settings that word a page. An empty word stands for the language's own. */
export const wordingSchema = z.object({
  language: z._default(language, 'en'),
  receiptTitle: emptyByDefault(),
  taxName: emptyByDefault(),
  taxIdLabel: emptyByDefault(),
  /** The one currency that is shown with its symbol. */
  defaultCurrency: currencyField,
});

const printSettingsSchema = z.extend(wordingSchema, { format: regionFormatSchema });
export type PrintSettings = z.infer<typeof printSettingsSchema>;

export const receiptSchema = z.extend(receiptFieldsSchema, {
  id,
  status,
  subtotal: money,
  discountAmt: money,
  taxAmt: money,
  total: money,
  businessSnapshot: z.nullable(businessSchema),
  templateSnapshot: z.nullable(templateStyleSchema),
  printSnapshot: nullByDefault(printSettingsSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Receipt = z.infer<typeof receiptSchema>;

export const statusEventSchema = z.object({
  id,
  receiptId: id,
  from: status,
  to: status,
  at: timestampSchema,
});
export type StatusEvent = z.infer<typeof statusEventSchema>;

export const filterSchema = z.object({
  statuses: z.array(status),
  from: z.nullable(dayField),
  to: z.nullable(dayField),
  minTotal: z.nullable(money),
  maxTotal: z.nullable(money),
  customerId: z.nullable(id),
  /** Finds a customer who was never saved, or whose record was deleted. */
  customerName: nullByDefault(optionalText()),
  paymentMethod: z.nullable(optionalText()),
  query: optionalText(),
});
export type ReceiptFilter = z.infer<typeof filterSchema>;

export const savedViewSchema = z.object({ id, name: requiredText(), filter: filterSchema });
export type SavedView = z.infer<typeof savedViewSchema>;

export const settingsSchema = z
  .extend(wordingSchema, {
    business: businessSchema,
    prefix: prefixField,
    nextNumber: integer(0, LIMITS.nextNumber + 1),
    padding: integer(0, LIMITS.padding),
    defaultTaxBp: rate,
    defaultTaxExtra: rateExtra,
    defaultTaxIncluded: offByDefault,
    defaultNotes: emptyByDefault(LIMITS.notes),
    /** A template that was just made, which the next new receipt takes. */
    nextTemplateId: nullByDefault(id),
    paymentMethods: z
      .array(requiredText())
      .check(
        z.maxLength(LIMITS.paymentMethods, encodeIssue('tooManyMethods', LIMITS.paymentMethods)),
      ),
    theme: z.enum(THEMES),
    paper: z.enum(PAPERS),
    isPro: z.boolean(),
    schemaVersion: z.int(),
  })
  .check(z.refine((it) => getDefaultTaxRate(it) <= FULL_TAX_RATE, { path: ['defaultTaxExtra'] }));
export type Settings = z.infer<typeof settingsSchema>;

/** The number of a Draft whose PDF has left the device. It is never generated again. */
export const sentNumberSchema = z.object({ numberKey: z.string().check(z.minLength(1)) });
export type SentNumber = z.infer<typeof sentNumberSchema>;

/** Every kind of record that a backup holds a list of. */
export interface RecordTypes {
  customers: Customer;
  templates: Template;
  savedViews: SavedView;
  sentNumbers: SentNumber;
  lineItems: LineItem;
  statusEvents: StatusEvent;
  receipts: Receipt;
}
export type ListName = keyof RecordTypes;

export const RECORD_SCHEMAS: { [Name in ListName]: z.ZodMiniType<RecordTypes[Name]> } = {
  customers: customerSchema,
  templates: templateSchema,
  savedViews: savedViewSchema,
  sentNumbers: sentNumberSchema,
  lineItems: lineItemSchema,
  statusEvents: statusEventSchema,
  receipts: receiptSchema,
};
export const LIST_NAMES = Object.keys(RECORD_SCHEMAS) as ListName[];
