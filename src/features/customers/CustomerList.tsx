import uniq from 'lodash/uniq';
import { useMemo } from 'react';
import { Button } from '../../components/Button';
import { EmptyState, QueryFallback } from '../../components/EmptyState';
import { SearchBox, useSearch } from '../../components/forms/SearchBox';
import { ListRow } from '../../components/ListRow';
import { RecordList } from '../../components/RecordList';
import { useCustomers } from '../../context/queries';
import { useStackNavigation } from '../../context/routes';
import { findNamesakeHints } from '../../domain/customers';
import { t } from '../../i18n';

export function CustomerList() {
  const stack = useStackNavigation();
  const search = useSearch();
  const customers = useCustomers(search.query);
  const hints = useMemo(() => findNamesakeHints(customers.data ?? []), [customers.data]);
  const add = () => stack.navigate('Customer', {});

  const empty = !customers.data ? (
    <QueryFallback queries={[customers]} />
  ) : search.query ? (
    <EmptyState
      icon="search"
      title={t('common.nothingMatches')}
      body={t('customers.noMatchBody')}
    />
  ) : (
    <EmptyState icon="customers" title={t('customers.emptyTitle')} body={t('customers.emptyBody')}>
      <Button label={t('customers.add')} onPress={add} />
    </EmptyState>
  );

  return (
    <RecordList
      top={<SearchBox search={search} label={t('customers.search')} testID="customer-search" />}
      items={customers.data ?? []}
      showing={search.query}
      renderRow={(customer, first) => (
        <ListRow
          icon="customer"
          testID="customer-row"
          first={first}
          title={customer.name}
          caption={uniq([customer.email, customer.phone, hints.get(customer.id)])}
          onPress={() => stack.navigate('Customer', { customer })}
        />
      )}
      empty={empty}
      create={{
        text: t('list.new'),
        label: t('customers.new'),
        testID: 'new-customer',
        onPress: add,
      }}
    />
  );
}
