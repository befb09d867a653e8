import * as z from 'zod/mini';
import { formatPlainAmount, formatPlainQuantity } from '../../../domain/money';
import type { DecimalMark } from '../../../domain/parseNumber';
import type { CustomerDetails, ReceiptContent } from '../../../domain/records';
import { FIELD_ENTRIES, type FieldValues, type TextFieldName } from './fields';

/** What a suggestion put on a line, and the user has not changed. It holds for that item alone. */
const suggestedSchema = z.object({
  description: z.string(),
  currency: z.string(),
  price: z.nullable(z.string()),
  untaxed: z.boolean(),
});

const lineSchema = z.object({
  description: z.string(),
  quantity: z.string(),
  price: z.string(),
  untaxed: z._default(z.boolean(), false),
  suggested: z._default(z.nullable(suggestedSchema), null),
});
export type LineForm = z.infer<typeof lineSchema>;

const linesSchema = z.object({
  /** By id, so that no key can land on a line that has moved. */
  lines: z.record(z.string(), lineSchema),
  order: z.array(z.string()),
});

/** What is typed, valid or not. It is also what the recovery row holds. */
export type EditorForm = FieldValues & z.infer<typeof linesSchema>;

export type LinePart = 'description' | 'quantity' | 'price';
export type InputName = TextFieldName | `lines.${string}.${LinePart}`;

export const toInputName = (id: string, part: LinePart): InputName => `lines.${id}.${part}`;

export function parseLineInput(name: InputName | null): { id: string; part: LinePart } | null {
  if (!name?.startsWith('lines.')) return null;
  const [, id = '', part] = name.split('.');
  return { id, part: part as LinePart };
}

export function getText(form: EditorForm, name: InputName): string {
  const line = parseLineInput(name);
  return line ? (form.lines[line.id]?.[line.part] ?? '') : form[name as TextFieldName];
}

export const BLANK_LINE: LineForm = {
  description: '',
  quantity: '1',
  price: '',
  untaxed: false,
  suggested: null,
};

export const isBlank = (line: LineForm): boolean => !line.description.trim() && !line.price.trim();

export const getCurrency = (form: EditorForm): string => form.currency.trim().toUpperCase();

export const getCustomer = (form: EditorForm): CustomerDetails => ({
  name: form.customerName,
  email: form.customerEmail,
  phone: form.customerPhone,
  address: form.customerAddress,
});

export function toForm(content: ReceiptContent, mark: DecimalMark): EditorForm {
  const typed = content.lines.map((line) => ({
    ...BLANK_LINE,
    description: line.description,
    quantity: formatPlainQuantity(line.quantityMilli, mark),
    price: formatPlainAmount(line.unitPrice, mark),
    untaxed: line.untaxed,
  }));
  const lines = Object.fromEntries(
    (typed.length ? typed : [BLANK_LINE]).map((line, index) => [`line${index}`, line]),
  );
  const values = FIELD_ENTRIES.map(([name, field]) => [name, field.read(content, mark)]);
  return { ...(Object.fromEntries(values) as FieldValues), lines, order: Object.keys(lines) };
}

/** Lays a recovery row over the stored form field by field, so that a row from before a field was added still opens. */
export function recoverForm(json: string, stored: EditorForm): EditorForm {
  const row = JSON.parse(json) as Record<string, unknown>;
  const values = FIELD_ENTRIES.flatMap(([name, { valueSchema }]) =>
    name in row && valueSchema.safeParse(row[name]).success ? [[name, row[name]]] : [],
  );
  return { ...stored, ...Object.fromEntries(values), ...linesSchema.safeParse(row).data };
}

/** The form as the user sees it: without its lines' ids, and without blank lines. */
export const toComparable = ({ lines, order, ...values }: EditorForm) => ({
  ...values,
  lines: order.flatMap((id) => {
    const line = lines[id];
    return line && !isBlank(line) ? [{ ...line, suggested: null }] : [];
  }),
});
