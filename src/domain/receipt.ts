import { CLASSIC_TEMPLATE } from './defaults';
import { AppError, requireRecord } from './errors';
import { LIMITS } from './limits';
import type { Hundredths } from './money';
import type { Business, Customer, CustomerDetails, LineContent, TemplateStyle } from './records';
import type { Receipt, ReceiptContent, Settings, Template } from './records';
import { capDiscountValue, computeTotals } from './totals';

export interface ReceiptWithLines extends Receipt {
  lines: (LineContent & { lineTotal: Hundredths })[];
}

export const EMPTY_CUSTOMER: CustomerDetails = { name: '', email: '', phone: '', address: '' };

export const toCustomerDetails = ({ name, email, phone, address }: Customer): CustomerDetails => ({
  name,
  email: email ?? '',
  phone: phone ?? '',
  address: address ?? '',
});

/** A new receipt's content, but for its number and date. */
export const createBlankContent = (
  settings: Settings,
): Omit<ReceiptContent, 'number' | 'issueDate'> => ({
  currency: settings.defaultCurrency,
  paymentMethod: settings.paymentMethods[0] ?? '',
  customerId: null,
  customerSnapshot: EMPTY_CUSTOMER,
  saveCustomer: false,
  templateId: CLASSIC_TEMPLATE.id,
  discountType: 'none',
  discountValue: 0,
  taxRateBp: settings.defaultTaxBp,
  notes: '',
  lines: [],
});

export function toContent(receipt: ReceiptWithLines): ReceiptContent {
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

type ReceiptBase = Pick<
  Receipt,
  'id' | 'status' | 'businessSnapshot' | 'templateSnapshot' | 'createdAt' | 'updatedAt'
>;

export const createDraftBase = (id: string, now: string): ReceiptBase => ({
  id,
  status: 'draft',
  businessSnapshot: null,
  templateSnapshot: null,
  createdAt: now,
  updatedAt: now,
});

/** The receipt as it stands with this content, priced. */
export function applyContent(base: ReceiptBase, content: ReceiptContent): ReceiptWithLines {
  const { lines, saveCustomer: _, ...fields } = content;
  if (lines.length > LIMITS.lines) throw new AppError('tooManyLines', String(LIMITS.lines));
  const { totals, lineTotals } = computeTotals(lines, fields);
  return {
    ...base,
    ...fields,
    ...totals,
    discountValue: capDiscountValue(fields),
    lines: lines.map((line, index) => {
      const lineTotal = lineTotals[index];
      if (lineTotal == null) throw new AppError('subtotalTooLarge');
      return { ...line, lineTotal };
    }),
  };
}

export const pickTemplateStyle = ({
  layout,
  accentColor,
  logoPath,
  footer,
}: TemplateStyle): TemplateStyle => ({
  layout,
  accentColor,
  logoPath,
  footer,
});

/** A Draft follows today's details and template. Any other receipt keeps its own copies. */
export function resolvePresentation(
  receipt: Receipt,
  settings: Settings,
  templates: readonly Template[],
): { business: Business; style: TemplateStyle } {
  const style = receipt.templateSnapshot ?? templates.find(({ id }) => id === receipt.templateId);
  return { business: receipt.businessSnapshot ?? settings.business, style: requireRecord(style) };
}
