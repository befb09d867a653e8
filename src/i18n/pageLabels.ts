import { t } from '.';

/** The words on a printed receipt. */
export const pageLabels = {
  receipt: t('page.receipt'),
  date: t('page.date'),
  paymentMethod: t('field.paymentMethod'),
  customer: t('field.customer'),
  seller: t('page.seller'),
  description: t('field.description'),
  quantity: t('page.quantity'),
  unitPrice: t('field.unitPrice'),
  amount: t('page.amount'),
  subtotal: t('totals.subtotal'),
  total: t('totals.total'),
  notes: t('field.notes'),
  logo: t('templates.logo'),
  taxId: (id: string) => t('page.taxId', { id }),
  discount: (rate: string | null) =>
    rate ? t('totals.discountAt', { rate }) : t('totals.discount'),
  tax: (rate: string) => t('totals.taxAt', { rate }),
  page: (number: number, last: number) => t('page.pageOf', { number, last }),
  stamps: {
    draft: t('status.draft').toUpperCase(),
    paid: t('status.paid').toUpperCase(),
    refunded: t('status.refunded').toUpperCase(),
    voided: t('status.voided').toUpperCase(),
  },
};
