import { t, translateIssue } from '../../i18n';
import { parseLineField, type FieldName, type LineText } from './form';
import type { EditorState } from './session';

export const LINE_LABELS: Record<keyof LineText, string> = {
  description: t('field.description'),
  quantity: t('field.quantity'),
  price: t('field.unitPrice'),
};

export const FIELD_LABELS = {
  number: t('field.number'),
  issueDate: t('field.issueDate'),
  currency: t('field.currency'),
  'customer.name': t('editor.customerName'),
  'customer.email': t('field.email'),
  'customer.phone': t('field.phone'),
  'customer.address': t('field.address'),
  discountValue: t('field.discount'),
  taxRate: t('field.taxRate'),
  notes: t('field.notes'),
} satisfies Partial<Record<FieldName, string>>;

export const lineFieldLabel = (position: number, part: keyof LineText): string =>
  t(`editor.itemField.${part}`, { position });

const NAMED = 3;

/** The faults that the totals lack or, if there are none, all of them. */
export function foremostFaults({ shown }: EditorState) {
  const faults = [...shown.values()];
  const leftOut = faults.filter((fault) => fault.isLeftOut);
  return leftOut.length ? leftOut : faults;
}

/** Says what stands in the way of saving. */
export function faultSummary(state: EditorState, isBrief = false): string {
  const { shown, order } = state;
  const named = foremostFaults(state).slice(0, isBrief ? 1 : NAMED);
  const [first] = named;
  if (!first) return '';

  const fields = named
    .map(({ name }) => {
      const line = parseLineField(name);
      if (line) return lineFieldLabel(order.indexOf(line.id) + 1, line.part);
      return FIELD_LABELS[name as keyof typeof FIELD_LABELS];
    })
    .join(', ');
  const more = shown.size - named.length;
  return [
    t(first.isLeftOut ? 'editor.leftOut' : 'editor.toFix', { fields }),
    shown.size === 1 && !isBrief && translateIssue(first.message),
    more > 0 && t('editor.more', { more }),
  ]
    .filter(Boolean)
    .join(' ');
}
