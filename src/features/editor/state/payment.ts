import { STARTER_METHODS } from '../../../domain/defaults';
import { isSameName } from '../../../domain/text';
import type { EditorForm } from './form';

const isCash = (method: string) => isSameName(method, STARTER_METHODS.cash);

/** The details of one way of paying must not stay on a sale that is then paid another way. */
export function changePaymentMethod(form: EditorForm, paymentMethod: string): EditorForm {
  const before = form.paymentMethod;
  if (isSameName(before, paymentMethod)) return { ...form, paymentMethod };
  // Cash has no reference, so one that was typed under it is for the method chosen next.
  const keepsReference = before === '' || isCash(before);
  return {
    ...form,
    paymentMethod,
    cashReceived: isCash(paymentMethod) ? form.cashReceived : '',
    paymentReference: keepsReference ? form.paymentReference : '',
  };
}
