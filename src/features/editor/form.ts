import * as z from 'zod/mini';
import {
  formatPlainAmount,
  formatPlainPercent,
  formatPlainQuantity,
  formatPlainTaxRate,
} from '../../domain/money';
import type { DecimalMark } from '../../domain/parseNumber';
import type { ReceiptWithLines } from '../../domain/receipt';
import { getTaxRate } from '../../domain/taxRate';
import { DISCOUNT_TYPES } from '../../domain/totals';

const text = z.string();
const lineSchema = z.object({ description: text, quantity: text, price: text });

/** What is typed, valid or not. It is also what the recovery row holds. */
const formSchema = z.object({
  number: text,
  issueDate: text,
  currency: text,
  paymentMethod: text,
  templateId: text,
  customerId: z.nullable(text),
  customer: z.object({ name: text, email: text, phone: text, address: text }),
  saveCustomer: z.boolean(),
  discountType: z.enum(DISCOUNT_TYPES),
  discountValue: text,
  taxRate: text,
  notes: text,
  /** Lines are kept by id, so that no keystroke can land on a line that has moved. */
  lines: z.record(text, lineSchema),
  order: z.array(text),
});

export type EditorForm = z.infer<typeof formSchema>;
export type LineText = z.infer<typeof lineSchema>;

export type FieldName =
  | 'number'
  | 'issueDate'
  | 'currency'
  | `customer.${keyof EditorForm['customer']}`
  | 'discountValue'
  | 'taxRate'
  | 'notes'
  | `lines.${string}.${keyof LineText}`;

export const lineField = (id: string, part: keyof LineText): FieldName => `lines.${id}.${part}`;

export function parseLineField(
  name: FieldName | null,
): { id: string; part: keyof LineText } | null {
  const [scope, id = '', part] = name?.split('.') ?? [];
  return scope === 'lines' ? { id, part: part as keyof LineText } : null;
}

export const BLANK_LINE: LineText = { description: '', quantity: '1', price: '' };

export const isBlank = (line: LineText): boolean => !line.description.trim() && !line.price.trim();

export const typedCurrency = (form: EditorForm): string => form.currency.trim().toUpperCase();

export function toForm(receipt: ReceiptWithLines, mark: DecimalMark): EditorForm {
  const typed = receipt.lines.map((line) => ({
    description: line.description,
    quantity: formatPlainQuantity(line.quantityMilli, mark),
    price: formatPlainAmount(line.unitPrice, mark),
  }));
  const lines = Object.fromEntries(
    (typed.length ? typed : [BLANK_LINE]).map((line, index) => [`line${index}`, line]),
  );
  const discount = receipt.discountType === 'fixed' ? formatPlainAmount : formatPlainPercent;
  return {
    number: receipt.number,
    issueDate: receipt.issueDate,
    currency: receipt.currency,
    paymentMethod: receipt.paymentMethod,
    templateId: receipt.templateId,
    customerId: receipt.customerId,
    customer: receipt.customerSnapshot,
    saveCustomer: false,
    discountType: receipt.discountType,
    discountValue: receipt.discountValue ? discount(receipt.discountValue, mark) : '',
    taxRate: getTaxRate(receipt) ? formatPlainTaxRate(getTaxRate(receipt), mark) : '',
    notes: receipt.notes,
    lines,
    order: Object.keys(lines),
  };
}

export const recoveredForm = (json: string): EditorForm | undefined =>
  formSchema.safeParse(JSON.parse(json)).data;
