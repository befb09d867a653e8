import * as z from 'zod/mini';
import { dayRangeFields, inOrder, numberField } from '../../domain/fields';
import { plainAmount } from '../../domain/money';
import { filterSchema, type ReceiptFilter } from '../../domain/records';
import type { DecimalMark } from '../../domain/typedNumber';
import { t } from '../../i18n';

export type Criteria = Omit<ReceiptFilter, 'query'>;

export const criteriaSchema = (mark: DecimalMark) =>
  z
    .object({
      ...dayRangeFields,
      statuses: filterSchema.shape.statuses,
      minTotal: numberField('total', mark),
      maxTotal: numberField('total', mark),
      customerId: filterSchema.shape.customerId,
      paymentMethod: filterSchema.shape.paymentMethod,
    })
    .check(inOrder('from', 'to'), inOrder('minTotal', 'maxTotal'));

export type TypedCriteria = z.input<ReturnType<typeof criteriaSchema>>;

export function typedCriteria(criteria: Criteria, mark: DecimalMark): TypedCriteria {
  const amount = (value: number | null) => (value === null ? '' : plainAmount(value, mark));
  return {
    ...criteria,
    from: criteria.from ?? '',
    to: criteria.to ?? '',
    minTotal: amount(criteria.minTotal),
    maxTotal: amount(criteria.maxTotal),
  };
}

/** Names what is being filtered on. It is empty if nothing is. */
export function criteriaInWords(criteria: Criteria): string {
  const { statuses, from, to, minTotal, maxTotal, customerId, paymentMethod } = criteria;
  return [
    ...statuses.map((status) => t(`status.${status}`)),
    (from ?? to) && t('filter.dates'),
    (minTotal ?? maxTotal) !== null && t('filter.amount'),
    customerId && t('field.customer'),
    paymentMethod,
  ]
    .filter(Boolean)
    .join(', ');
}
