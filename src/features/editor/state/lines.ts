import { formatPlainQuantity, MAX_QUANTITY_MILLI } from '../../../domain/money';
import { parseNumber, type DecimalMark } from '../../../domain/parseNumber';
import { BLANK_LINE, type EditorForm, type LineForm } from './form';

export const updateLine = (
  form: EditorForm,
  id: string,
  change: Partial<LineForm>,
): EditorForm => ({
  ...form,
  lines: { ...form.lines, [id]: { ...BLANK_LINE, ...form.lines[id], ...change } },
});

/** Takes a line out of the order. Its text stays, for Undo. */
export const dropLine = (form: EditorForm, id: string): EditorForm => ({
  ...form,
  order: form.order.filter((other) => other !== id),
});

export function placeLine(form: EditorForm, id: string, index: number): EditorForm {
  const { order } = dropLine(form, id);
  return { ...form, order: [...order.slice(0, index), id, ...order.slice(index)] };
}

/** The quantity one up or down, or null where there is no such step. */
export function stepQuantity(text: string, by: 1 | -1, mark: DecimalMark): string | null {
  const parsed = /^\s*0?\s*$/.test(text) ? { value: 0 } : parseNumber(text, 'quantity', mark);
  if ('issue' in parsed) return null;
  const next = (parsed.value ?? 0) + by * 1000;
  return next > 0 && next <= MAX_QUANTITY_MILLI ? formatPlainQuantity(next, mark) : null;
}
