import { CONTACT_FIELDS, hasCompatibleContact, hasContact } from '../../../domain/customers';
import { EMPTY_CUSTOMER, toCustomerDetails } from '../../../domain/receipt';
import type { Customer, CustomerDetails } from '../../../domain/records';
import { isCorrection, isSameName } from '../../../domain/text';
import { getCustomer, type EditorForm } from './form';

/** The customer whose contact details were last on the form. They go and come with that name. */
export interface ContactOwner {
  details: CustomerDetails;
  customerId: string | null;
  /** Typed in this editor, and not picked or loaded. */
  isTyped: boolean;
  /** Whose typed details these took over, when the name became a saved customer's. */
  previous?: ContactOwner;
}

export interface CustomerState {
  form: EditorForm;
  contactOwner: ContactOwner | null;
}

const withContact = (
  form: EditorForm,
  { email, phone, address }: CustomerDetails,
  customerId: string | null,
): EditorForm => ({
  ...form,
  customerEmail: email,
  customerPhone: phone,
  customerAddress: address,
  customerId,
});

/** Makes the name on the form the owner of the details on it. */
export function claimContact(form: EditorForm, isTyped: boolean): CustomerState {
  const details = getCustomer(form);
  const hasAny = hasContact(details) || form.customerId !== null;
  return { form, contactOwner: hasAny ? { details, customerId: form.customerId, isTyped } : null };
}

/** Another name is another customer. Only details that were just typed outlast a correction. */
export function renameCustomer(
  { form, contactOwner }: CustomerState,
  customerName: string,
): CustomerState {
  const renamed = { ...form, customerName };
  if (!contactOwner) return { form: renamed, contactOwner };
  const { details, customerId, isTyped, previous } = contactOwner;
  // Details that were typed before any name are for whoever is named next.
  const isTheirs =
    (isTyped && details.name.trim() === '') ||
    (isTyped ? isCorrection : isSameName)(details.name, customerName);
  if (isTheirs) return { form: withContact(renamed, details, customerId), contactOwner };
  // A tick that meant "update them" must not come to mean "add this one".
  const saveCustomer = form.saveCustomer && form.customerId === null;
  const cleared = { ...withContact(renamed, EMPTY_CUSTOMER, null), saveCustomer };
  return previous
    ? renameCustomer({ form: cleared, contactOwner: previous }, customerName)
    : { form: cleared, contactOwner };
}

export const pickCustomer = (
  form: EditorForm,
  details: CustomerDetails,
  customerId: string | null,
): CustomerState =>
  claimContact(
    { ...withContact(form, details, customerId), customerName: details.name, saveCustomer: false },
    false,
  );

/** Brings in the details of the one saved customer who has the typed name. */
export function linkTypedName(state: CustomerState, namesakes: Customer[]): CustomerState {
  const [saved] = namesakes;
  if (!saved || state.form.customerId !== null) return state;
  // With a saved namesake, the user is asked what saving should do.
  const form = { ...state.form, saveCustomer: false };
  const typed = getCustomer(form);
  if (namesakes.length > 1 || !hasCompatibleContact(typed, saved)) return { ...state, form };

  const details = toCustomerDetails(saved);
  for (const field of CONTACT_FIELDS) details[field] = typed[field] || details[field];
  const linked = withContact(form, details, saved.id);
  const previous = state.contactOwner?.isTyped ? state.contactOwner : undefined;
  return {
    form: linked,
    contactOwner: { details: getCustomer(linked), customerId: saved.id, isTyped: false, previous },
  };
}

/** Saves the customer as one more of that name, without what came from the namesake's record. */
export function saveAsAnother(form: EditorForm, namesakes: Customer[]): CustomerState {
  const linked = namesakes.find(({ id }) => id === form.customerId);
  const details = getCustomer(form);
  for (const field of CONTACT_FIELDS) if (details[field] === linked?.[field]) details[field] = '';
  return claimContact({ ...withContact(form, details, null), saveCustomer: true }, true);
}

/** Details that left the form with their name, and that no saved customer holds. */
export function getSetAsideContact({ form, contactOwner }: CustomerState): CustomerDetails | null {
  const isOffered = contactOwner?.customerId === null && !hasContact(getCustomer(form));
  return isOffered ? contactOwner.details : null;
}

export const keepContact = (form: EditorForm, details: CustomerDetails): CustomerState =>
  claimContact(withContact(form, details, null), true);
