import compact from 'lodash/compact';
import { getCurrencyLabel } from '../../domain/currency';
import { toDay } from '../../domain/day';
import { formatPlainPercent, formatPlainTaxRate } from '../../domain/money';
import type { ReceiptWithLines } from '../../domain/receipt';
import type { Business, PrintSettings } from '../../domain/records';
import { getTaxRate } from '../../domain/taxRate';
import { computeTotals } from '../../domain/totals';
import { joinFields } from '../../i18n/bidi';
import { createPrintLocale, type PrintLocale } from '../../i18n/print';

export interface Fact {
  label: string;
  value: string;
}

export interface PageLine {
  description: string;
  quantity: string;
  unitPrice: string;
  amount: string;
}

export interface Party {
  name: string;
  details: string[];
}

/** Every word and figure of a receipt's page, which all layouts share. */
export type PageText = ReturnType<typeof createPageText>;

const UNTAXED_MARK = '*';

const createFact = (label: string, value: string | false) => (value ? { label, value } : null);

const hasUntaxedLines = (receipt: ReceiptWithLines) =>
  getTaxRate(receipt) > 0 && receipt.lines.some((line) => line.untaxed);

function formatTaxId(taxId: string, { taxIdLabel: label, t }: PrintLocale): string {
  // "VAT no." needs no colon after it.
  return taxId && joinFields([/[.:：#]$/.test(label) ? label : t('label', { label }), taxId], ' ');
}

function createSums(receipt: ReceiptWithLines, locale: PrintLocale) {
  const { strings, t, taxName: name } = locale;
  const { amount, mark } = locale.formats;
  const { taxIncluded, cashReceived } = receipt;
  const { taxBase, change } = computeTotals(receipt.lines, receipt);
  const rate = getTaxRate(receipt);

  const [onAll, onPart] = taxIncluded
    ? (['includedTax', 'includedTaxIn'] as const)
    : (['tax', 'taxOn'] as const);
  const taxValues = { name, rate: formatPlainTaxRate(rate, mark), base: amount(taxBase) };
  const tax = createFact(
    t(hasUntaxedLines(receipt) ? onPart : onAll, taxValues),
    rate > 0 && amount(receipt.taxAmt),
  );
  const discount = createFact(
    receipt.discountType === 'percent'
      ? t('discountAt', { rate: formatPlainPercent(receipt.discountValue, mark) })
      : strings.discount,
    receipt.discountAmt > 0 && `−${amount(receipt.discountAmt)}`,
  );
  const isAdjusted = discount !== null || receipt.subtotal !== receipt.total;

  return {
    aboveTotal: compact([
      createFact(strings.subtotal, isAdjusted && amount(receipt.subtotal)),
      discount,
      !taxIncluded && tax,
    ]),
    total: { label: strings.total, value: locale.formatMoney(receipt.total, receipt.currency) },
    belowTotal: compact([
      taxIncluded && tax,
      createFact(strings.cashReceived, cashReceived !== null && amount(cashReceived)),
      createFact(strings.change, change !== null && amount(change)),
    ]),
  };
}

function createPaymentFacts(receipt: ReceiptWithLines, locale: PrintLocale): Fact[] {
  const { status } = receipt;
  const { strings } = locale;
  // Nothing changes a receipt after either of these, so its last change is the one.
  const ended =
    (status === 'refunded' || status === 'voided') &&
    createFact(strings[`${status}On`], locale.formatDay(toDay(new Date(receipt.updatedAt))));
  return compact([
    ended,
    createFact(strings.paymentMethod, locale.translateMethod(receipt.paymentMethod)),
    createFact(strings.paymentReference, receipt.paymentReference),
  ]);
}

export function createPageText(
  receipt: ReceiptWithLines,
  business: Business,
  footer: string,
  print: PrintSettings,
) {
  const locale = createPrintLocale(print);
  const { strings, formats, t } = locale;
  const { status, currency, customerSnapshot: customer } = receipt;
  const isMarked = hasUntaxedLines(receipt);
  const hasSymbol = getCurrencyLabel(currency, print.defaultCurrency) !== currency;

  const lines = receipt.lines.map((line): PageLine => ({
    description: line.description + (isMarked && line.untaxed ? `\u00a0${UNTAXED_MARK}` : ''),
    quantity: formats.quantity(line.quantityMilli),
    unitPrice: formats.amount(line.unitPrice),
    amount: formats.amount(line.lineTotal),
  }));

  return {
    language: locale.language,
    direction: locale.direction,
    labels: strings,
    title: locale.title,
    number: receipt.number,
    titleWithNumber: joinFields([locale.title, receipt.number], ' '),
    date: locale.formatDay(receipt.issueDate),
    seller: {
      name: business.name,
      details: compact([business.address, business.contact, formatTaxId(business.taxId, locale)]),
    },
    customer: {
      name: customer.name,
      details: compact([customer.address, customer.email, customer.phone]),
    },
    lines,
    ...createSums(receipt, locale),
    finePrint: compact([
      isMarked && `${UNTAXED_MARK} ${strings.untaxed}`,
      // Many currencies share a symbol.
      hasSymbol && t('currency', { code: currency }),
    ]),
    status,
    statusName: strings.status[status].toUpperCase(),
    payment: createPaymentFacts(receipt, locale),
    notes: receipt.notes,
    footer: locale.translateFooter(footer),
    formatPageNumber: (number: number, last: number) => t('page', { number, last }),
  };
}
