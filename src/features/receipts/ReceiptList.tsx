import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { Allowance } from '../../components/Allowance';
import { Button, IconButton } from '../../components/Button';
import { EmptyState, Unread } from '../../components/EmptyState';
import { HeaderButton } from '../../components/HeaderButton';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { RecordList } from '../../components/RecordList';
import { SearchBox, useSearch } from '../../components/SearchBox';
import { useOverlays } from '../../context/overlays';
import { LIST_KEY } from '../../context/queries';
import { useStack } from '../../context/routes';
import { useServices } from '../../context/services';
import { useProGate, useTask } from '../../context/useTask';
import { usePalette } from '../../design/theme';
import { NO_FILTER } from '../../domain/defaults';
import type { ReceiptFilter } from '../../domain/records';
import type { ReceiptSummary } from '../../domain/store';
import { t } from '../../i18n';
import { criteriaInWords, type Criteria } from './filterForm';
import { FilterSheet } from './FilterSheet';
import { ReceiptRow } from './ReceiptRow';
import { SavedViews } from './SavedViews';

const PAGE_SIZE = 40;

function useReceiptPages(filter: ReceiptFilter) {
  const { store } = useServices();
  return useInfiniteQuery({
    queryKey: [LIST_KEY, filter],
    queryFn: ({ pageParam }) => store.listReceipts(filter, PAGE_SIZE, pageParam),
    initialPageParam: undefined as ReceiptSummary | undefined,
    getNextPageParam: (page) => page[PAGE_SIZE - 1],
    placeholderData: keepPreviousData,
  });
}

export function ReceiptList() {
  const { store } = useServices();
  const { ask } = useOverlays();
  const stack = useStack();
  const palette = usePalette();
  const gate = useProGate();
  const task = useTask<'new' | 'filter'>();
  const search = useSearch();
  const [criteria, setCriteria] = useState<Criteria>(NO_FILTER);

  const filter = useMemo(() => ({ ...criteria, query: search.query }), [criteria, search.query]);
  const pages = useReceiptPages(filter);
  const receipts = useMemo(() => pages.data?.pages.flat() ?? [], [pages.data]);
  const filtered = criteriaInWords(criteria);

  function show(chosen: ReceiptFilter) {
    setCriteria(chosen);
    search.set(chosen.query);
  }

  const create = () =>
    task.run('new', async () => {
      // The list can still be tapped while the editor slides in.
      if (stack.isFocused()) stack.navigate('Editor', { id: await store.createDraft() });
    });

  const openFilter = () =>
    task.run('filter', () =>
      ask((close) => <FilterSheet filter={filter} onApply={setCriteria} close={close} />),
    );

  const empty = !pages.data ? (
    <Unread queries={[pages]} />
  ) : filtered || search.query ? (
    <EmptyState icon="search" title={t('common.nothingMatches')} body={t('list.noMatchBody')}>
      <Button
        kind="tonal"
        label={t('list.showAll')}
        testID="show-all"
        onPress={() => show(NO_FILTER)}
      />
    </EmptyState>
  ) : (
    <EmptyState icon="receipt" title={t('list.emptyTitle')} body={t('list.emptyBody')}>
      <Button label={t('list.create')} onPress={create} />
    </EmptyState>
  );

  const top = (
    <>
      <HeaderButton
        label={t('exports.title')}
        testID="export"
        {...gate(() => stack.navigate('Export', { filter }))}
      />
      <Row style={{ alignItems: 'flex-start' }}>
        <SearchBox search={search} label={t('list.search')} testID="search" />
        <IconButton
          icon="filter"
          color={filtered ? 'onPrimary' : 'onMint'}
          label={t(filtered ? 'filter.titleOn' : 'filter.title')}
          testID="filter"
          style={{ backgroundColor: filtered ? palette.primary : palette.mint }}
          onPress={openFilter}
        />
      </Row>
      <SavedViews filter={filter} onChoose={show} />
      {filtered !== '' && (
        <Notice tone="quiet" testID="filter-summary" text={t('filter.on', { parts: filtered })}>
          <Button
            kind="plain"
            label={t('filter.clear')}
            testID="filter-clear"
            onPress={() => setCriteria(NO_FILTER)}
          />
        </Notice>
      )}
      <Allowance offersPro />
    </>
  );

  return (
    <RecordList
      top={top}
      items={receipts}
      showing={filter}
      renderRow={(receipt, first) => <ReceiptRow receipt={receipt} first={first} />}
      empty={empty}
      onEndReached={() => pages.hasNextPage && void pages.fetchNextPage({ cancelRefetch: false })}
      create={{
        text: t('list.new'),
        label: t('list.newLabel'),
        testID: 'new-receipt',
        onPress: create,
      }}
    />
  );
}
