import { formatPlainAmount, FULL_RATE, MAX_SUBTOTAL, type Hundredths } from '../../../domain/money';
import { parseNumber, type DecimalMark } from '../../../domain/parseNumber';
import { lineContentSchema, type LineContent, type ReceiptContent } from '../../../domain/records';
import { computeTotals, type Pricing } from '../../../domain/totals';
import { encodeIssue } from '../../../domain/validation';
import { FIELD_ENTRIES } from './fields';
import { toInputName, type EditorForm, type InputName, type LineForm } from './form';

export interface FieldError {
  name: InputName;
  issue: string;
  /** The totals leave this field out until it is put right. */
  affectsTotals: boolean;
}

export interface ParsedForm extends Omit<Pricing, 'lineTotals'> {
  /** What can be read of the form. It may be saved only if there are no errors. */
  content: ReceiptContent;
  lineTotals: Map<string, Hundredths>;
  errors: FieldError[];
  isDiscountCapped: boolean;
}

interface ParsedLine {
  /** Null for a line that is blank, or whose figures can't be read. */
  line: LineContent | null;
  errors: FieldError[];
}

function parseLine(id: string, typed: LineForm, mark: DecimalMark): ParsedLine {
  const errors: FieldError[] = [];
  const described = lineContentSchema.shape.description.safeParse(typed.description);
  const descriptionIssue = described.error?.issues[0]?.message;
  const isUndescribed = descriptionIssue === encodeIssue('required');
  if (descriptionIssue) {
    const issue = isUndescribed ? encodeIssue('needsDescription') : descriptionIssue;
    errors.push({ name: toInputName(id, 'description'), issue, affectsTotals: false });
  }

  function parseFigure(part: 'quantity' | 'price', kind: 'quantity' | 'amount', ifEmpty: string) {
    const parsed = parseNumber(typed[part], kind, mark);
    const issue = 'issue' in parsed ? parsed.issue : parsed.value === null && ifEmpty;
    if (issue) errors.push({ name: toInputName(id, part), issue, affectsTotals: true });
    return 'value' in parsed ? parsed.value : undefined;
  }
  const quantityMilli = parseFigure('quantity', 'quantity', encodeIssue('needsQuantity'));
  const unitPrice = parseFigure('price', 'amount', encodeIssue('needsPrice'));

  if (isUndescribed && unitPrice === null) return { line: null, errors: [] };
  if (quantityMilli == null || unitPrice == null) return { line: null, errors };
  return {
    errors,
    line: { description: described.data ?? '', quantityMilli, unitPrice, untaxed: typed.untaxed },
  };
}

/** Makes the function that parses a form. It parses again only the lines that have changed. */
export function createFormParser(stored: ReceiptContent, mark: DecimalMark) {
  const parsedLines = new Map<string, ParsedLine & { typed: LineForm }>();

  return function parseForm(form: EditorForm, isNumberTaken: boolean): ParsedForm {
    const errors: FieldError[] = [];
    const content: ReceiptContent = { ...stored, lines: [] };
    const ids: string[] = [];

    for (const id of form.order) {
      const typed = form.lines[id];
      if (!typed) continue;
      let parsed = parsedLines.get(id);
      if (parsed?.typed !== typed)
        parsedLines.set(id, (parsed = { ...parseLine(id, typed, mark), typed }));
      if (parsed.errors.length > 0) errors.push(...parsed.errors);
      if (!parsed.line) continue;
      ids.push(id);
      content.lines.push(parsed.line);
    }

    const context = { mark, discountType: form.discountType };
    for (const [name, { write, affectsTotals = false }] of FIELD_ENTRIES) {
      const issue = write(content, form[name], context);
      if (issue) errors.push({ name: name as InputName, issue, affectsTotals });
    }
    content.saveCustomer &&= content.customerSnapshot.name !== '';
    // A Draft from when the list of methods could be empty may have none.
    if (form.paymentMethod.trim() === '' && stored.paymentMethod !== '')
      errors.push({ name: 'paymentMethod', issue: encodeIssue('required'), affectsTotals: false });
    if (isNumberTaken)
      errors.push({ name: 'number', issue: encodeIssue('numberTaken'), affectsTotals: false });

    const pricing = computeTotals(content.lines, content);
    const lineTotals = new Map<string, Hundredths>();
    ids.forEach((id, index) => {
      const total = pricing.lineTotals[index];
      if (total != null) return void lineTotals.set(id, total);
      const issue = encodeIssue('subtotalTooLarge', formatPlainAmount(MAX_SUBTOTAL, mark));
      errors.push({ name: toInputName(id, 'price'), issue, affectsTotals: true });
    });
    if (pricing.change !== null && pricing.change < 0) {
      errors.push({ name: 'cashReceived', issue: encodeIssue('cashTooLow'), affectsTotals: false });
    }

    const discountLimit = form.discountType === 'fixed' ? pricing.totals.subtotal : FULL_RATE;
    return {
      ...pricing,
      content,
      lineTotals,
      errors,
      isDiscountCapped: content.discountValue > discountLimit,
    };
  };
}
