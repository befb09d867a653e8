import * as z from 'zod/mini';
import { CLASSIC_TEMPLATE } from './defaults';
import { AppError, requireRecord } from './errors';
import { LIMITS } from './limits';
import type { Hundredths } from './money';
import { contentSchema, wordingSchema } from './records';
import type {
  Business,
  Customer,
  CustomerDetails,
  LineContent,
  PrintSettings,
  Receipt,
} from './records';
import type {
  ReceiptContent,
  ReceiptFields,
  RegionFormat,
  Settings,
  Template,
  TemplateStyle,
} from './records';
import { FULL_TAX_RATE, getTaxRate } from './taxRate';
import { capDiscountValue, computeTotals, type Totals } from './totals';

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

const initialContentSchema = z.omit(contentSchema, { number: true, issueDate: true });
/** A new receipt's content, but for its number and date. */
export type InitialContent = z.infer<typeof initialContentSchema>;

export const createBlankContent = (settings: Settings): InitialContent =>
  initialContentSchema.parse({
    currency: settings.defaultCurrency,
    paymentMethod: settings.paymentMethods[0] ?? '',
    customerId: null,
    customerSnapshot: EMPTY_CUSTOMER,
    saveCustomer: false,
    templateId: CLASSIC_TEMPLATE.id,
    discountType: 'none',
    discountValue: 0,
    taxRateBp: settings.defaultTaxBp,
    taxRateExtra: settings.defaultTaxExtra,
    taxIncluded: settings.defaultTaxIncluded,
    notes: settings.defaultNotes,
    lines: [],
  });

/** The part of a stored receipt that the user decided. The schema leaves all else out. */
export const toContent = (receipt: ReceiptWithLines): ReceiptContent =>
  contentSchema.parse({ ...receipt, saveCustomer: false });

type ReceiptBase = Omit<Receipt, keyof ReceiptFields | keyof Totals>;

export const createDraftBase = (id: string, now: string): ReceiptBase => ({
  id,
  status: 'draft',
  businessSnapshot: null,
  templateSnapshot: null,
  printSnapshot: null,
  createdAt: now,
  updatedAt: now,
});

/** The receipt as it stands with this content, priced. */
export function applyContent(base: ReceiptBase, content: ReceiptContent): ReceiptWithLines {
  const { lines, saveCustomer: _, ...fields } = content;
  if (lines.length > LIMITS.lines) throw new AppError('tooManyLines', String(LIMITS.lines));
  if (getTaxRate(fields) > FULL_TAX_RATE) throw new AppError('invalid', 'taxRateExtra');
  const { totals, lineTotals, change } = computeTotals(lines, fields);
  if (change !== null && change < 0) throw new AppError('cashTooLow');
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

/** A Draft follows Settings and the device. Any other receipt keeps its own copy. */
export function resolvePrintSettings(
  receipt: Pick<Receipt, 'printSnapshot' | 'language'>,
  settings: Settings,
  format: RegionFormat,
): PrintSettings {
  const language = receipt.language ?? settings.language;
  return receipt.printSnapshot ?? { ...wordingSchema.parse(settings), language, format };
}

/** A Draft follows today's details and template. Any other receipt keeps its own copies. */
export function resolvePresentation(
  receipt: Receipt,
  settings: Settings,
  templates: readonly Template[],
): { business: Business; style: TemplateStyle } {
  const style = receipt.templateSnapshot ?? templates.find(({ id }) => id === receipt.templateId);
  return { business: receipt.businessSnapshot ?? settings.business, style: requireRecord(style) };
}
