import type { Business, Customer, LineContent, Look, Party } from './records';
import type { Receipt, ReceiptContent, Settings, Template } from './records';
import { CLASSIC } from './defaults';
import type { Hundredths } from './money';
import { found, Refusal } from './refusal';
import { LIMITS } from './text';
import { computeTotals, storedDiscountValue } from './totals';

export interface ReceiptWithLines extends Receipt {
  lines: (LineContent & { lineTotal: Hundredths })[];
}

export const NO_PARTY: Party = { name: '', email: '', phone: '', address: '' };

export const partyOf = ({ name, email, phone, address }: Customer): Party => ({
  name,
  email: email ?? '',
  phone: phone ?? '',
  address: address ?? '',
});

/** A new receipt's content, but for its number and date. */
export const blankContent = (settings: Settings): Omit<ReceiptContent, 'number' | 'issueDate'> => ({
  currency: settings.defaultCurrency,
  paymentMethod: settings.paymentMethods[0] ?? '',
  customerId: null,
  customerSnapshot: NO_PARTY,
  saveCustomer: false,
  templateId: CLASSIC.id,
  discountType: 'none',
  discountValue: 0,
  taxRateBp: settings.defaultTaxBp,
  notes: '',
  lines: [],
});

export function contentOf(receipt: ReceiptWithLines): ReceiptContent {
  return {
    number: receipt.number,
    issueDate: receipt.issueDate,
    currency: receipt.currency,
    paymentMethod: receipt.paymentMethod,
    customerId: receipt.customerId,
    customerSnapshot: receipt.customerSnapshot,
    templateId: receipt.templateId,
    discountType: receipt.discountType,
    discountValue: receipt.discountValue,
    taxRateBp: receipt.taxRateBp,
    notes: receipt.notes,
    saveCustomer: false,
    lines: receipt.lines.map(({ description, quantityMilli, unitPrice }) => ({
      description,
      quantityMilli,
      unitPrice,
    })),
  };
}

type ReceiptIdentity = Pick<
  Receipt,
  'id' | 'status' | 'businessSnapshot' | 'templateSnapshot' | 'createdAt' | 'updatedAt'
>;

export const newDraft = (id: string, now: string): ReceiptIdentity => ({
  id,
  status: 'draft',
  businessSnapshot: null,
  templateSnapshot: null,
  createdAt: now,
  updatedAt: now,
});

/** The receipt as it stands with this content, priced. */
export function withContent(base: ReceiptIdentity, content: ReceiptContent): ReceiptWithLines {
  const { lines, saveCustomer: _, ...fields } = content;
  if (lines.length > LIMITS.lines) throw new Refusal('tooManyLines', String(LIMITS.lines));
  const { totals, lineTotals } = computeTotals(lines, fields);
  return {
    ...base,
    ...fields,
    ...totals,
    discountValue: storedDiscountValue(fields),
    lines: lines.map((line, index) => {
      const lineTotal = lineTotals[index];
      if (lineTotal == null) throw new Refusal('subtotalTooLarge');
      return { ...line, lineTotal };
    }),
  };
}

export const lookOf = ({ layout, accentColor, logoPath, footer }: Look): Look => ({
  layout,
  accentColor,
  logoPath,
  footer,
});

/** A Draft follows today's details and template. Any other receipt keeps its own copies. */
export function presentationOf(
  receipt: Receipt,
  settings: Settings,
  templates: readonly Template[],
): { business: Business; look: Look } {
  const look = receipt.templateSnapshot ?? templates.find(({ id }) => id === receipt.templateId);
  return { business: receipt.businessSnapshot ?? settings.business, look: found(look) };
}
