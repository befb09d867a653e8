import isEqual from 'lodash/isEqual';
import * as z from 'zod/mini';
import { EMPTY_FILTER } from '../../domain/defaults';
import { checkRangeOrder, dayRangeFields, numberField } from '../../domain/fields';
import { formatPlainAmount } from '../../domain/money';
import type { DecimalMark } from '../../domain/parseNumber';
import { filterSchema, type ReceiptFilter } from '../../domain/records';

export type Criteria = Omit<ReceiptFilter, 'query'>;

export const criteriaSchema = (mark: DecimalMark) =>
  z
    .object({
      ...dayRangeFields,
      statuses: filterSchema.shape.statuses,
      minTotal: numberField('total', mark),
      maxTotal: numberField('total', mark),
      customerId: filterSchema.shape.customerId,
      customerName: filterSchema.shape.customerName,
      paymentMethod: filterSchema.shape.paymentMethod,
    })
    .check(checkRangeOrder('from', 'to'), checkRangeOrder('minTotal', 'maxTotal'));

export type CriteriaForm = z.input<ReturnType<typeof criteriaSchema>>;

export function toCriteriaForm(criteria: Criteria, mark: DecimalMark): CriteriaForm {
  const amount = (value: number | null) => (value === null ? '' : formatPlainAmount(value, mark));
  return {
    ...criteria,
    from: criteria.from ?? '',
    to: criteria.to ?? '',
    minTotal: amount(criteria.minTotal),
    maxTotal: amount(criteria.maxTotal),
  };
}

export const hasCriteria = (criteria: Criteria): boolean =>
  !isEqual({ ...criteria, query: '' }, EMPTY_FILTER);
