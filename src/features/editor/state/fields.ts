import * as z from 'zod/mini';
import { formatPlainAmount, formatPlainPercent, formatPlainTaxRate } from '../../../domain/money';
import { parseNumber, type DecimalMark, type NumberKind } from '../../../domain/parseNumber';
import {
  contentSchema,
  customerDetailsSchema,
  type CustomerDetails,
  type ReceiptContent,
} from '../../../domain/records';
import { getTaxRate, splitTaxRate } from '../../../domain/taxRate';
import type { DiscountType } from '../../../domain/totals';
import { t } from '../../../i18n';

export interface FieldContext {
  mark: DecimalMark;
  discountType: DiscountType;
}

/** How one field of the form maps to a receipt's content. */
export interface Field<Value> {
  /** What the form can hold here, valid or not. */
  valueSchema: z.ZodMiniType<Value>;
  /** A field that is typed has a label, and can have an error. */
  label?: string;
  affectsTotals?: boolean;
  read(content: ReceiptContent, mark: DecimalMark): Value;
  /** Puts the value into `content`. If it isn't valid, puts a neutral one and returns the issue. */
  write(content: ReceiptContent, value: Value, context: FieldContext): string | undefined;
}

type TextKey = {
  [Key in keyof ReceiptContent]: string extends ReceiptContent[Key] ? Key : never;
}[keyof ReceiptContent];

/** Parses with a schema, and remembers the last text: most fields are the same from key to key. */
function createParser<T>(schema: z.ZodMiniType<T>) {
  let last: { text: string; value?: T; issue?: string } | undefined;
  return (text: string) => {
    if (last?.text !== text) {
      const { data, error } = schema.safeParse(text);
      last = { text, value: data, issue: error?.issues[0]?.message };
    }
    return last;
  };
}

/** Set by a tap, and so always valid. */
const choice = <Key extends keyof ReceiptContent>(key: Key): Field<ReceiptContent[Key]> => ({
  valueSchema: contentSchema.shape[key] as unknown as z.ZodMiniType<ReceiptContent[Key]>,
  read: (content) => content[key],
  write: (content, value) => void (content[key] = value),
});

function text(key: Exclude<TextKey, 'customerId'>, label: string) {
  const parse = createParser<string>(contentSchema.shape[key]);
  return {
    valueSchema: z.string(),
    label,
    read: (content) => content[key],
    write(content, typed) {
      const { value = '', issue } = parse(typed);
      content[key] = value;
      return issue;
    },
  } satisfies Field<string>;
}

function customerText(key: keyof CustomerDetails, label: string) {
  const parse = createParser(customerDetailsSchema.shape[key]);
  return {
    valueSchema: z.string(),
    label,
    read: (content) => content.customerSnapshot[key],
    write(content, typed) {
      const { value = '', issue } = parse(typed);
      content.customerSnapshot = { ...content.customerSnapshot, [key]: value };
      return issue;
    },
  } satisfies Field<string>;
}

interface FigureOptions extends Pick<Field<string>, 'read' | 'affectsTotals'> {
  label: string;
  getKind(context: FieldContext): NumberKind;
  /** The value is null for text that is empty or not valid. */
  store(content: ReceiptContent, value: number | null): void;
}

const figure = ({ getKind, store, ...field }: FigureOptions) =>
  ({
    ...field,
    valueSchema: z.string(),
    write(content, typed, context) {
      const parsed = parseNumber(typed, getKind(context), context.mark);
      store(content, 'value' in parsed ? parsed.value : null);
      return 'issue' in parsed ? parsed.issue : undefined;
    },
  }) satisfies Field<string>;

/**
 * The editor's fields, other than its lines, in the order of the screen. The form's type, its first
 * values, its checks, its labels and its recovery all come from here.
 */
export const FIELDS = {
  customerName: customerText('name', t('editor.customerName')),
  customerEmail: customerText('email', t('field.email')),
  customerPhone: customerText('phone', t('field.phone')),
  customerAddress: customerText('address', t('field.address')),
  customerId: choice('customerId'),
  saveCustomer: choice('saveCustomer'),
  paymentMethod: text('paymentMethod', t('field.paymentMethod')),
  paymentReference: text('paymentReference', t('field.paymentReference')),
  cashReceived: figure({
    label: t('field.cashReceived'),
    getKind: () => 'total',
    read: ({ cashReceived }, mark) =>
      cashReceived === null ? '' : formatPlainAmount(cashReceived, mark),
    store: (content, value) => (content.cashReceived = value),
  }),
  discountType: choice('discountType'),
  discountValue: figure({
    label: t('field.discount'),
    affectsTotals: true,
    getKind: ({ discountType }) => (discountType === 'fixed' ? 'total' : 'percent'),
    read({ discountType, discountValue }, mark) {
      const format = discountType === 'fixed' ? formatPlainAmount : formatPlainPercent;
      return discountValue ? format(discountValue, mark) : '';
    },
    store: (content, value) => (content.discountValue = value ?? 0),
  }),
  taxRate: figure({
    label: t('field.taxRate'),
    affectsTotals: true,
    getKind: () => 'tax',
    read: (content, mark) =>
      getTaxRate(content) ? formatPlainTaxRate(getTaxRate(content), mark) : '',
    store: (content, value) =>
      ([content.taxRateBp, content.taxRateExtra] = splitTaxRate(value ?? 0)),
  }),
  taxIncluded: choice('taxIncluded'),
  number: text('number', t('field.number')),
  issueDate: text('issueDate', t('field.issueDate')),
  currency: text('currency', t('field.currency')),
  templateId: choice('templateId'),
  language: choice('language'),
  notes: text('notes', t('field.notes')),
};

type Fields = typeof FIELDS;
export type FieldValues = { [Name in keyof Fields]: z.infer<Fields[Name]['valueSchema']> };
export type TextFieldName = {
  [Name in keyof Fields]: Fields[Name] extends { label: string } ? Name : never;
}[keyof Fields];

export const FIELD_ENTRIES = Object.entries(FIELDS) as [keyof Fields, Field<unknown>][];
