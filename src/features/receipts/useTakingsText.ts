import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { LIST_KEY, useSettings } from '../../context/queries';
import { useServices } from '../../context/services';
import { useMoney } from '../../context/useMoney';
import type { ReceiptFilter } from '../../domain/records';
import { t } from '../../i18n';

export interface TakingsText {
  /** One sum for each currency. */
  sums: string[];
  /** Such as "3 paid receipts", with each currency's count if there are several. */
  count: string;
}

/** The Paid receipts that match a filter, in words. Undefined until they are read. */
export function useTakingsText(filter: ReceiptFilter): TakingsText | undefined {
  const { store } = useServices();
  const { defaultCurrency } = useSettings();
  const formatMoney = useMoney();
  const { data } = useQuery({
    queryKey: [LIST_KEY, 'takings', filter],
    queryFn: () => store.getTakings(filter),
    placeholderData: keepPreviousData,
  });
  if (!data) return undefined;

  const takings = data.length ? data : [{ currency: defaultCurrency, count: 0, total: 0n }];
  const counts = takings.map(({ count, currency }) =>
    t(
      takings.length > 1 ? 'takings.paidIn' : count === 1 ? 'takings.paidOne' : 'takings.paidMany',
      {
        number: count,
        currency,
      },
    ),
  );
  return {
    sums: takings.map(({ total, currency }) => formatMoney(total, currency)),
    count: counts.join(', '),
  };
}
