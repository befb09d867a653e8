import { useStoreQuery } from '../../context/queries';
import { useServices } from '../../context/services';
import { findNamesakeHints } from '../../domain/customers';
import type { ReceiptFilter } from '../../domain/records';
import { t } from '../../i18n';
import { joinFields } from '../../i18n/bidi';

function describeRange<T>(
  from: T | null,
  to: T | null,
  format: (value: T) => string,
): string | null {
  if (from === null) return to === null ? null : t('filter.upTo', { to: format(to) });
  if (to === null) return t('filter.onwards', { from: format(from) });
  return from === to ? format(from) : `${format(from)} – ${format(to)}`;
}

/** The filter's customer by their current name, told apart from any namesake. */
export function useFilterCustomer({
  customerId,
  customerName,
}: Pick<ReceiptFilter, 'customerId' | 'customerName'>) {
  const { data } = useStoreQuery(['filterCustomer', customerId], async (store) => {
    const customers = customerId ? await store.listCustomers('') : [];
    const name = customers.find(({ id }) => id === customerId)?.name;
    return {
      customerId,
      name: name && joinFields([name, findNamesakeHints(customers).get(customerId ?? '')]),
    };
  });
  if (!customerId || data?.customerId !== customerId) return customerName;
  return data.name ?? customerName ?? t('filter.deletedCustomer');
}

/** Names what is being filtered on, with its values. It is empty if nothing is. */
export function useFilterSummary(filter: ReceiptFilter): string {
  const { formats } = useServices();
  const customer = useFilterCustomer(filter);
  return joinFields([
    filter.query && `“${filter.query}”`,
    filter.statuses.map((status) => t(`status.${status}`)).join(', '),
    describeRange(filter.from, filter.to, (day) => formats.day(day).replace(/ /g, '\u00a0')),
    describeRange(filter.minTotal, filter.maxTotal, formats.amount),
    customer,
    filter.paymentMethod,
  ]);
}
