import type { ReceiptWithLines } from '../../domain/receipt';
import type { Business } from '../../domain/records';
import { getTaxRate } from '../../domain/taxRate';
import type { Formats } from '../../i18n/formats';

export interface PageLabels {
  receipt: string;
  date: string;
  paymentMethod: string;
  customer: string;
  seller: string;
  description: string;
  quantity: string;
  unitPrice: string;
  amount: string;
  subtotal: string;
  total: string;
  notes: string;
  logo: string;
  taxId(id: string): string;
  discount(rate: string | null): string;
  tax(rate: string): string;
  page(number: number, count: number): string;
  stamps: Record<'draft' | 'paid' | 'refunded' | 'voided', string>;
}

export interface Fact {
  label: string;
  value: string;
}

/** Every word and figure of a receipt's page, which all three layouts share. */
export interface PageText {
  labels: PageLabels;
  number: string;
  title: string;
  /** A warning is for a receipt that proves no sale. An Issued one has no stamp. */
  stamp: { word: string; isWarning: boolean } | null;
  businessName: string;
  businessDetails: string[];
  customerName: string;
  customerDetails: string[];
  facts: Fact[];
  lines: { description: string; quantity: string; unitPrice: string; amount: string }[];
  sums: Fact[];
  total: string;
  notes: string;
}

export function createPageText(
  receipt: ReceiptWithLines,
  business: Business,
  labels: PageLabels,
  formats: Formats,
): PageText {
  const { status, customerSnapshot: customer } = receipt;
  const discountRate =
    receipt.discountType === 'percent' ? formats.percent(receipt.discountValue) : null;
  const hasValue = ({ value }: Fact) => value !== '';

  return {
    labels,
    number: receipt.number,
    title: `${labels.receipt} ${receipt.number}`,
    stamp:
      status === 'issued' ? null : { word: labels.stamps[status], isWarning: status !== 'paid' },
    businessName: business.name,
    businessDetails: [
      business.address,
      business.contact,
      business.taxId && labels.taxId(business.taxId),
    ].filter(Boolean),
    customerName: customer.name,
    customerDetails: [customer.address, customer.email, customer.phone].filter(Boolean),
    facts: [
      { label: labels.date, value: formats.day(receipt.issueDate) },
      { label: labels.paymentMethod, value: receipt.paymentMethod },
    ].filter(hasValue),
    lines: receipt.lines.map((line) => ({
      description: line.description,
      quantity: formats.quantity(line.quantityMilli),
      unitPrice: formats.amount(line.unitPrice),
      amount: formats.amount(line.lineTotal),
    })),
    sums: [
      { label: labels.subtotal, value: formats.amount(receipt.subtotal) },
      {
        label: labels.discount(discountRate),
        value: receipt.discountValue ? `−${formats.amount(receipt.discountAmt)}` : '',
      },
      {
        label: labels.tax(formats.taxRate(getTaxRate(receipt))),
        value: getTaxRate(receipt) ? formats.amount(receipt.taxAmt) : '',
      },
    ].filter(hasValue),
    total: formats.money(receipt.total, receipt.currency, ''),
    notes: receipt.notes,
  };
}
