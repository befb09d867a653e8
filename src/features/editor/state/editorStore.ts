import isEqual from 'lodash/isEqual';
import { createStore } from 'zustand/vanilla';
import { hasContact } from '../../../domain/customers';
import { LIMITS } from '../../../domain/limits';
import { findTypedUnit, type DecimalMark } from '../../../domain/parseNumber';
import { applyContent, toContent, type ReceiptWithLines } from '../../../domain/receipt';
import type { Customer, ReceiptContent } from '../../../domain/records';
import type { ItemSuggestion } from '../../../domain/store';
import { getTaxRate } from '../../../domain/taxRate';
import type { DiscountType } from '../../../domain/totals';
import { claimContact, linkTypedName, renameCustomer, type CustomerState } from './customer';
import { selectShownErrors, type ShownErrors } from './errors';
import type { FieldValues } from './fields';
import {
  BLANK_LINE,
  getCurrency,
  getCustomer,
  parseLineInput,
  recoverForm,
  toComparable,
  toForm,
  toInputName,
} from './form';
import type { EditorForm, InputName, LineForm } from './form';
import { dropLine, placeLine, updateLine } from './lines';
import { createFormParser, type ParsedForm } from './parseForm';
import { changePaymentMethod } from './payment';
import { applySuggestion, changeCurrency, editLine } from './suggestions';

/** How long typing must pause before half-typed text is pointed out. */
export const PAUSE_MS = 700;

export interface EditorState extends CustomerState {
  /** The form as it was last stored. */
  savedForm: EditorForm;
  parsed: ParsedForm;
  shownErrors: ShownErrors;
  /** The one line that has inputs. */
  openLineId: string | null;
  /** The input that had the focus last. A tap on a chip or button doesn't change it. */
  activeInput: InputName | null;
  /** An input that is to take the focus, as soon as it is drawn. */
  focusRequest: InputName | null;
  /** Lines that Undo can bring back, the latest last. */
  removed: { id: string; index: number }[];
  /** The typed number, if another receipt has it. */
  takenNumber: string | null;
  /** The typed name has yet to be looked up among the saved customers. */
  needsCustomerLookup: boolean;
  isDiscountTypeGuessed: boolean;
}

/** The content to save, or null while any field has an error. */
export const getValidContent = ({ parsed }: EditorState): ReceiptContent | null =>
  parsed.errors.length === 0 ? parsed.content : null;

export const hasChanges = ({ form, savedForm }: EditorState): boolean =>
  form !== savedForm && !isEqual(toComparable(form), toComparable(savedForm));

export const hasTaxRate = ({ parsed }: EditorState): boolean => getTaxRate(parsed.content) > 0;

export interface EditorOptions {
  receipt: ReceiptWithLines;
  /** The Draft's recovery row, if it has one. */
  recovery: string | null;
  mark: DecimalMark;
  newId(): string;
}

/** The state of one open editor. Each field and figure selects its own part, so a key redraws little. */
export function createEditorStore({ receipt: opened, recovery, mark, newId }: EditorOptions) {
  const stored = toContent(opened);
  const parseForm = createFormParser(stored, mark);
  const savedForm = toForm(stored, mark);
  const first = recovery === null ? savedForm : recoverForm(recovery, savedForm);
  let pauseTimer: ReturnType<typeof setTimeout> | undefined;

  const { getState, getInitialState, setState, subscribe } = createStore<EditorState>(() => ({
    ...claimContact(first, false),
    savedForm,
    parsed: parseForm(first, false),
    shownErrors: new Map(),
    openLineId: (recovery !== null || first.order.length === 1 ? first.order.at(-1) : null) ?? null,
    activeInput: null,
    focusRequest: null,
    removed: [],
    takenNumber: null,
    needsCustomerLookup: false,
    isDiscountTypeGuessed: false,
  }));

  /** The one way that the state changes, so what is derived from the form is never behind it. */
  function update(change: Partial<EditorState>, hasPaused = false): void {
    const before = getState();
    const next = { ...before, ...change };
    if (next.form !== before.form || next.takenNumber !== before.takenNumber) {
      next.parsed = parseForm(next.form, next.form.number === next.takenNumber);
    }
    const { errors } = next.parsed;
    next.shownErrors = selectShownErrors({ ...next, errors }, before.shownErrors, hasPaused);
    clearTimeout(pauseTimer);
    if (next.shownErrors.size < errors.length && !hasPaused) {
      pauseTimer = setTimeout(() => update({}, true), PAUSE_MS);
    }
    setState(next, true);
  }
  update({});

  const getForm = () => getState().form;
  const setValues = (values: Partial<FieldValues>) => update({ form: { ...getForm(), ...values } });
  const setCurrency = (currency: string) => update({ form: changeCurrency(getForm(), currency) });
  const getLine = (id: string) => getForm().lines[id] ?? BLANK_LINE;
  const putLine = (id: string, line: LineForm) => update({ form: updateLine(getForm(), id, line) });
  const setLine = (id: string, change: Partial<LineForm>) =>
    putLine(id, editLine(getLine(id), change, getCurrency(getForm())));

  /** A typed discount is never ignored for want of a type, and a sign in it says which it is. */
  function typeDiscount(discountValue: string) {
    const { form, isDiscountTypeGuessed } = getState();
    const unit = findTypedUnit(discountValue);
    const isGuess = !unit && discountValue.trim() !== '' && form.discountType === 'none';
    const discountType =
      unit === 'money' ? 'fixed' : unit || isGuess ? 'percent' : form.discountType;
    update({
      form: { ...form, discountValue, discountType },
      isDiscountTypeGuessed: isGuess || (isDiscountTypeGuessed && !unit),
    });
  }

  function type(name: InputName, text: string) {
    const state = getState();
    const line = parseLineInput(name);
    if (line) return setLine(line.id, { [line.part]: text });
    if (name === 'currency') return setCurrency(text);
    if (name === 'discountValue') return typeDiscount(text);
    if (name === 'customerName')
      return update({ ...renameCustomer(state, text), needsCustomerLookup: true });
    const form = { ...state.form, [name]: text };
    if (!name.startsWith('customer')) return update({ form });
    // Details that were picked or loaded stay so when one of them is edited.
    const wasEmpty = !state.form.customerId && !hasContact(getCustomer(state.form));
    update(claimContact(form, wasEmpty || Boolean(state.contactOwner?.isTyped)));
  }

  const focus = (name: InputName) =>
    update({ focusRequest: name, openLineId: parseLineInput(name)?.id ?? getState().openLineId });

  return {
    getState,
    getInitialState,
    subscribe,
    type,
    focus,
    setValues,
    setCurrency,
    setLine,

    takeSuggestion: (id: string, item: ItemSuggestion) =>
      putLine(id, applySuggestion(getLine(id), item, getCurrency(getForm()), mark)),

    onFocus: (activeInput: InputName) => update({ activeInput, focusRequest: null }),
    openLine: (openLineId: string) => update({ openLineId, activeInput: null }),

    /** Adds a line and opens it. Returns false if the receipt is full. */
    addLine(): boolean {
      const form = getForm();
      if (form.order.length >= LIMITS.lines) return false;
      const id = `new${newId()}`;
      update({
        form: placeLine(updateLine(form, id, {}), id, form.order.length),
        openLineId: id,
        focusRequest: toInputName(id, 'description'),
      });
      return true;
    },

    moveLine: (id: string, index: number) => update({ form: placeLine(getForm(), id, index) }),

    removeLine(id: string) {
      const { form, removed } = getState();
      const index = form.order.indexOf(id);
      if (index >= 0)
        update({
          form: dropLine(form, id),
          removed: [...removed, { id, index }],
          openLineId: null,
        });
    },

    undoRemoval(id: string) {
      const { form, removed } = getState();
      const last = removed.at(-1);
      if (last?.id !== id || form.order.length >= LIMITS.lines) return;
      update({ form: placeLine(form, id, last.index), removed: removed.slice(0, -1) });
    },

    dismissUndo: () => update({ removed: [] }),

    chooseDiscountType(discountType: DiscountType) {
      const cleared = discountType === 'none' && { discountValue: '' };
      update({ form: { ...getForm(), discountType, ...cleared }, isDiscountTypeGuessed: false });
    },

    choosePaymentMethod: (method: string) =>
      update({ form: changePaymentMethod(getForm(), method) }),

    setCustomer: (customer: CustomerState) => update({ ...customer, needsCustomerLookup: false }),

    /** Takes the saved customers called `name`, unless the user has typed on since. */
    applyCustomerLookup(name: string, namesakes: Customer[]) {
      const state = getState();
      if (!state.needsCustomerLookup || state.form.customerName !== name) return;
      const { form, contactOwner } = linkTypedName(state, namesakes);
      update({ form, contactOwner, needsCustomerLookup: false });
    },

    setTakenNumber(takenNumber: string | null) {
      if (takenNumber !== getState().takenNumber) update({ takenNumber });
    },

    /** Leaves nothing to save: the form is stored, or given up. */
    markSaved: () => update({ savedForm: getForm() }),

    /** Takes note if the stored receipt is now what is on the screen, as after Share in the preview. */
    followStored(receipt: ReceiptWithLines) {
      const content = getValidContent(getState());
      if (receipt === opened || !content) return;
      const { customerId } = receipt;
      if (
        !isEqual(toContent(applyContent(receipt, { ...content, customerId })), toContent(receipt))
      )
        return;
      // The customer is saved now, so another name must not be saved over them.
      const form = { ...getForm(), customerId, saveCustomer: false };
      update({ ...claimContact(form, false), savedForm: form });
    },

    close: () => clearTimeout(pauseTimer),
  };
}

export type EditorStore = ReturnType<typeof createEditorStore>;
