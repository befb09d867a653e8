import { decodeIssue, type ValidationCode } from '../../../domain/validation';
import { t, translateIssue } from '../../../i18n';
import { FIELDS, type TextFieldName } from './fields';
import { parseLineInput, type EditorForm, type InputName, type LinePart } from './form';
import type { FieldError } from './parseForm';

export interface ShownError extends FieldError {
  /** The user is still at this field or line, and more typing may put it right. */
  isPending: boolean;
}

export type ShownErrors = ReadonlyMap<InputName, ShownError>;

const HALF_TYPED: ValidationCode[] = [
  'required',
  'zero',
  'badGrouping',
  'needsDescription',
  'needsQuantity',
  'needsPrice',
  'cashTooLow',
  'date',
];

/** Whether more typing could make this text right, as "0." becomes "0.5". */
function isHalfTyped({ name, issue }: FieldError, form: EditorForm): boolean {
  if (name === 'currency') return /^[a-z]{0,2}$/i.test(form.currency);
  return HALF_TYPED.includes(decodeIssue(issue).code);
}

const getLineOrField = (name: InputName | null) => parseLineInput(name)?.id ?? name;

interface ErrorSource {
  errors: FieldError[];
  form: EditorForm;
  activeInput: InputName | null;
}

/** The errors to show. Half-typed text is pointed out only once the typing has paused. */
export function selectShownErrors(
  { errors, form, activeInput }: ErrorSource,
  before: ShownErrors,
  hasPaused: boolean,
): ShownErrors {
  const shown = new Map<InputName, ShownError>();
  for (const error of errors) {
    const isPending =
      getLineOrField(error.name) === getLineOrField(activeInput) && isHalfTyped(error, form);
    const last = before.get(error.name);
    const isSame = last?.issue === error.issue;
    if (isPending && !isSame && !hasPaused) continue;
    // An unchanged error stays the same object, so that its message is not redrawn.
    shown.set(error.name, isSame && last.isPending === isPending ? last : { ...error, isPending });
  }
  return shown;
}

export const getLineInputLabel = (position: number, part: LinePart): string =>
  t(`editor.itemField.${part}`, { position });

function getInputLabel(name: InputName, order: string[]): string {
  const line = parseLineInput(name);
  return line
    ? getLineInputLabel(order.indexOf(line.id) + 1, line.part)
    : FIELDS[name as TextFieldName].label;
}

/** The errors that keep something out of the totals or, if there are none, all of them. */
export function getMainErrors(shown: ShownErrors): ShownError[] {
  const all = [...shown.values()];
  const inTotals = all.filter((error) => error.affectsTotals);
  return inTotals.length ? inTotals : all;
}

const MOST_NAMED = 3;

/** Says what stands in the way of saving. */
export function summarizeErrors(shown: ShownErrors, order: string[], isBrief = false): string {
  const named = getMainErrors(shown).slice(0, isBrief ? 1 : MOST_NAMED);
  const [first] = named;
  if (!first) return '';

  const fields = named.map(({ name }) => getInputLabel(name, order)).join(', ');
  const more = shown.size - named.length;
  return [
    t(first.affectsTotals ? 'editor.leftOut' : 'editor.toFix', { fields }),
    shown.size === 1 && !isBrief && translateIssue(first.issue),
    more > 0 && t('editor.more', { more }),
  ]
    .filter(Boolean)
    .join(' ');
}
