import type * as z from 'zod/mini';
import { numberField } from '../../domain/fields';
import { formatPlainAmount, FULL_RATE, MAX_SUBTOTAL, type Hundredths } from '../../domain/money';
import type { DecimalMark } from '../../domain/parseNumber';
import {
  customerDetailsSchema,
  lineContentSchema,
  receiptFieldsSchema,
} from '../../domain/records';
import type { LineContent, ReceiptContent } from '../../domain/records';
import { splitTaxRate } from '../../domain/taxRate';
import { computeTotals, type Totals } from '../../domain/totals';
import { encodeIssue } from '../../domain/validation';
import { lineField, type EditorForm, type FieldName, type LineText } from './form';

export interface FieldError {
  name: FieldName;
  message: string;
  /** The totals lack something because of it. */
  isLeftOut: boolean;
}

/** What the typed text comes to. */
export interface ParsedForm {
  /** Null while any field is at fault. */
  content: ReceiptContent | null;
  totals: Totals;
  lineTotals: Map<string, Hundredths>;
  /** In the order of the screen. */
  faults: FieldError[];
  isDiscountCapped: boolean;
}

interface LineReading {
  text: LineText;
  /** Null for a line that is blank, or whose figures can't be read. */
  line: LineContent | null;
  faults: FieldError[];
}

/** Most fields are the same from one key to the next, so each schema's last result is kept. */
const lastResults = new WeakMap<z.ZodMiniType, { text: string; result: unknown }>();

function parsed<T>(schema: z.ZodMiniType<T>, text: string) {
  let last = lastResults.get(schema);
  if (last?.text !== text)
    lastResults.set(schema, (last = { text, result: schema.safeParse(text) }));
  return last.result as ReturnType<typeof schema.safeParse>;
}

/** A field's value, or undefined after noting its fault. */
function check<T>(
  faults: FieldError[],
  name: FieldName,
  schema: z.ZodMiniType<T>,
  text: string,
  isFigure = false,
): T | undefined {
  const { data, error } = parsed(schema, text);
  if (error) faults.push({ name, message: error.issues[0]?.message ?? '', isLeftOut: isFigure });
  return data;
}

const sameText = (a: LineText, b: LineText) =>
  a.description === b.description && a.quantity === b.quantity && a.price === b.price;

/** Makes the function that reads a form. It reads again only the lines whose text has changed. */
export function createFormParser(mark: DecimalMark) {
  const figures = {
    quantity: numberField('quantity', mark),
    price: numberField('amount', mark),
    none: numberField('percent', mark),
    percent: numberField('percent', mark),
    fixed: numberField('total', mark),
    tax: numberField('tax', mark),
  };
  const known = new Map<string, LineReading>();

  function readLine(id: string, text: LineText): LineReading {
    const faults: FieldError[] = [];
    const described = lineContentSchema.shape.description.safeParse(text.description);
    const descriptionProblem = described.error?.issues[0]?.message;
    const isUndescribed = descriptionProblem === encodeIssue('required');
    if (descriptionProblem) {
      const message = isUndescribed ? encodeIssue('needsDescription') : descriptionProblem;
      faults.push({ name: lineField(id, 'description'), message, isLeftOut: false });
    }

    const figure = (part: 'quantity' | 'price', missing: string) => {
      const name = lineField(id, part);
      const value = check(faults, name, figures[part], text[part], true);
      if (value === null) faults.push({ name, message: missing, isLeftOut: true });
      return value;
    };
    const quantityMilli = figure('quantity', encodeIssue('needsQuantity'));
    const unitPrice = figure('price', encodeIssue('needsPrice'));

    if (isUndescribed && unitPrice === null) return { text, line: null, faults: [] };
    if (quantityMilli == null || unitPrice == null) return { text, line: null, faults };
    return {
      text,
      faults,
      line: { description: described.data ?? '', quantityMilli, unitPrice, untaxed: false },
    };
  }

  function readLines({ order, lines }: EditorForm, faults: FieldError[]) {
    const ids: string[] = [];
    const priced: LineContent[] = [];
    for (const id of order) {
      const text = lines[id];
      if (!text) continue;
      let reading = known.get(id);
      if (!reading || !sameText(reading.text, text)) known.set(id, (reading = readLine(id, text)));
      if (reading.faults.length) faults.push(...reading.faults);
      if (!reading.line) continue;
      ids.push(id);
      priced.push(reading.line);
    }
    return { ids, lines: priced };
  }

  return function read(form: EditorForm, isNumberTaken: boolean): ParsedForm {
    const faults: FieldError[] = [];
    const { ids, lines } = readLines(form, faults);

    const details = (part: keyof EditorForm['customer']) =>
      check(faults, `customer.${part}`, customerDetailsSchema.shape[part], form.customer[part]) ??
      '';
    const customerSnapshot = {
      name: details('name'),
      email: details('email'),
      phone: details('phone'),
      address: details('address'),
    };
    const { discountType } = form;
    const [taxRateBp, taxRateExtra] = splitTaxRate(
      check(faults, 'taxRate', figures.tax, form.taxRate, true) ?? 0,
    );
    const terms = {
      discountType,
      discountValue:
        check(faults, 'discountValue', figures[discountType], form.discountValue, true) ?? 0,
      taxRateBp,
      taxRateExtra,
      taxIncluded: false,
      cashReceived: null,
    };
    const field = (name: 'number' | 'issueDate' | 'currency' | 'notes') =>
      check(faults, name, receiptFieldsSchema.shape[name], form[name]) ?? '';
    if (isNumberTaken) {
      faults.push({ name: 'number', message: encodeIssue('numberTaken'), isLeftOut: false });
    }
    const content: ReceiptContent = {
      ...terms,
      paymentReference: '',
      language: null,
      number: field('number'),
      issueDate: field('issueDate'),
      currency: field('currency'),
      notes: field('notes'),
      paymentMethod: form.paymentMethod,
      templateId: form.templateId,
      customerId: form.customerId,
      customerSnapshot,
      saveCustomer: form.saveCustomer && customerSnapshot.name !== '',
      lines,
    };

    const pricing = computeTotals(lines, terms);
    const lineTotals = new Map<string, Hundredths>();
    ids.forEach((id, index) => {
      const total = pricing.lineTotals[index];
      if (total != null) lineTotals.set(id, total);
      else {
        const message = encodeIssue('subtotalTooLarge', formatPlainAmount(MAX_SUBTOTAL, mark));
        faults.push({ name: lineField(id, 'price'), message, isLeftOut: true });
      }
    });

    const { totals } = pricing;
    return {
      content: faults.length ? null : content,
      totals,
      lineTotals,
      faults,
      isDiscountCapped:
        terms.discountValue > (discountType === 'fixed' ? totals.subtotal : FULL_RATE),
    };
  };
}
