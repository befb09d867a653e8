import isEqual from 'lodash/isEqual';
import { createFormControl, get, type Path, type PathValue } from 'react-hook-form';
import { LIMITS } from '../../domain/limits';
import type { DecimalMark } from '../../domain/parseNumber';
import { applyContent, toContent, type ReceiptWithLines } from '../../domain/receipt';
import { decodeIssue, type ValidationCode } from '../../domain/validation';
import { BLANK_LINE, parseLineField, toForm, type EditorForm, type FieldName } from './form';
import { createFormParser, type FieldError, type ParsedForm } from './reading';

/** How long typing must pause before half-typed text is pointed out. */
export const PAUSE_MS = 700;

export interface ShownFault extends FieldError {
  /** The user is still at this field or line, and may be about to put it right. */
  isGentle: boolean;
}

export interface EditorState {
  form: EditorForm;
  /** The same array until lines are added, moved or removed. */
  order: string[];
  reading: ParsedForm;
  shown: Map<FieldName, ShownFault>;
  /** The field that had the focus last. A tap on a chip or button doesn't change it. */
  active: FieldName | null;
  /** Lines that Undo can bring back, until a line is added or typed in. */
  removed: { id: string; index: number }[];
  isEdited: boolean;
}

const ON_THE_WAY: ValidationCode[] = [
  'required',
  'zero',
  'badGrouping',
  'needsDescription',
  'needsQuantity',
  'needsPrice',
  'date',
];

/** Whether more typing could make this text right, as "0." becomes "0.5". */
function isHalfTyped({ name, message }: FieldError, form: EditorForm): boolean {
  if (name === 'currency') return /^[a-z]{0,2}$/i.test(form.currency);
  return ON_THE_WAY.includes(decodeIssue(message).code);
}

const placeOf = (name: FieldName | null) => parseLineField(name)?.id ?? name;
const visible = (form: EditorForm) => ({
  ...form,
  order: null,
  lines: form.order.map((id) => form.lines[id]),
});

export interface SessionStart {
  receipt: ReceiptWithLines;
  recovered?: EditorForm;
  mark: DecimalMark;
  newId(): string;
}

/**
 * One open editor. Each field and figure subscribes to its own value here, so a keystroke redraws
 * only what it changes, however many lines there are.
 */
export function createSession({ receipt: opened, recovered, mark, newId }: SessionStart) {
  let saved = toForm(opened, mark);
  const start = recovered ?? saved;
  const control = createFormControl<EditorForm>({ defaultValues: start });
  const read = createFormParser(mark);
  const listeners = new Set<() => void>();
  let takenNumber: string | null = null;
  let pauseTimer: ReturnType<typeof setTimeout> | undefined;

  let state: EditorState = {
    form: start,
    order: start.order,
    reading: read(start, false),
    shown: new Map(),
    active: null,
    removed: [],
    isEdited: recovered !== undefined,
  };

  function publish(change: Partial<EditorState>, hasPaused = false): void {
    const next = { ...state, ...change };
    const shown = new Map<FieldName, ShownFault>();
    const activePlace = placeOf(next.active);
    clearTimeout(pauseTimer);
    for (const fault of next.reading.faults) {
      const isGentle = placeOf(fault.name) === activePlace && isHalfTyped(fault, next.form);
      const before = state.shown.get(fault.name);
      const isSame = before?.message === fault.message;
      if (isGentle && !isSame && !hasPaused) continue;
      shown.set(
        fault.name,
        isSame && before.isGentle === isGentle ? before : { ...fault, isGentle },
      );
    }
    if (shown.size < next.reading.faults.length && !hasPaused) {
      pauseTimer = setTimeout(() => publish({}, true), PAUSE_MS);
    }
    state = { ...next, shown };
    listeners.forEach((listener) => listener());
  }

  const readingOf = (form: EditorForm) => read(form, form.number === takenNumber);

  control.subscribe({
    formState: { values: true },
    callback({ values: form, name }) {
      publish({
        form,
        reading: readingOf(form),
        isEdited: true,
        order: name === 'order' ? form.order : state.order,
        removed: name?.startsWith('lines.') ? [] : state.removed,
      });
    },
  });
  publish({});

  const set = <Name extends Path<EditorForm>>(name: Name, value: PathValue<EditorForm, Name>) =>
    control.setValue(name, value);

  function place(id: string, index: number): void {
    const others = state.order.filter((other) => other !== id);
    set('order', [...others.slice(0, index), id, ...others.slice(index)]);
  }

  /** What is on the screen is now stored, or given up. */
  function markSettled(): void {
    saved = state.form;
    publish({ isEdited: false });
  }

  return {
    set,
    getState: () => state,
    textOf: (name: FieldName) => get(state.form, name, '') as string,

    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    setActive: (active: FieldName) => publish({ active }),

    /** Says which typed number another receipt has, if any. */
    setTakenNumber(number: string | null) {
      if (number === takenNumber) return;
      takenNumber = number;
      publish({ reading: readingOf(state.form) });
    },

    /** The new line's id, or null if the receipt is full. */
    addLine(): string | null {
      if (state.order.length >= LIMITS.lines) return null;
      const id = `new${newId()}`;
      set(`lines.${id}`, BLANK_LINE);
      place(id, state.order.length);
      return id;
    },

    moveLine: place,

    removeLine(id: string) {
      const index = state.order.indexOf(id);
      if (index < 0) return;
      publish({ removed: [...state.removed, { id, index }] });
      set(
        'order',
        state.order.filter((other) => other !== id),
      );
    },

    undoRemoval() {
      const last = state.removed.at(-1);
      if (!last) return;
      publish({ removed: state.removed.slice(0, -1) });
      place(last.id, last.index);
    },

    hasChanges: () => state.isEdited && !isEqual(visible(state.form), visible(saved)),

    markSettled,

    /** Takes note if the stored receipt is now what is on the screen, whoever saved it. */
    followStored(receipt: ReceiptWithLines) {
      const { content } = state.reading;
      if (receipt === opened || !content) return;
      const { customerId } = receipt;
      if (
        !isEqual(toContent(applyContent(receipt, { ...content, customerId })), toContent(receipt))
      )
        return;
      // The customer is saved now, so another name must not be saved over them.
      set('saveCustomer', false);
      set('customerId', customerId);
      markSettled();
    },

    close: () => clearTimeout(pauseTimer),
  };
}

export type Session = ReturnType<typeof createSession>;
