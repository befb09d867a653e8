import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { AllowanceBanner } from '../../components/AllowanceBanner';
import { Button, IconButton } from '../../components/Button';
import { EmptyState, QueryFallback } from '../../components/EmptyState';
import { SearchBox, useSearch } from '../../components/forms/SearchBox';
import { HeaderButton } from '../../components/HeaderButton';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { RecordList } from '../../components/RecordList';
import { useOverlays } from '../../context/overlays';
import { LIST_KEY } from '../../context/queries';
import { useStackNavigation } from '../../context/routes';
import { useServices } from '../../context/services';
import { useProGate } from '../../context/useProGate';
import { useTask } from '../../context/useTask';
import { useToday } from '../../context/useToday';
import { useScreenHeight } from '../../design/theme';
import { EMPTY_FILTER } from '../../domain/defaults';
import type { ReceiptFilter } from '../../domain/records';
import type { ReceiptSummary } from '../../domain/store';
import { t } from '../../i18n';
import { BackupReminder, RestoreButton } from '../backup';
import { hasCriteria, type Criteria } from './filterForm';
import { FilterSheet } from './FilterSheet';
import { ReceiptRow } from './ReceiptRow';
import { SavedViews } from './SavedViews';
import { TakingsHeader } from './TakingsHeader';
import { useFilterSummary } from './useFilterSummary';
import { useNewReceipt } from './useNewReceipt';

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
  const { formats } = useServices();
  const today = useToday();
  const createReceipt = useNewReceipt();
  const { showSheet } = useOverlays();
  const stack = useStackNavigation();
  const gate = useProGate();
  const task = useTask<'filter'>();
  const search = useSearch();
  const [criteria, setCriteria] = useState<Criteria>(EMPTY_FILTER);

  const filter = useMemo(() => ({ ...criteria, query: search.query }), [criteria, search.query]);
  const pages = useReceiptPages(filter);
  const receipts = useMemo(() => pages.data?.pages.flat() ?? [], [pages.data]);
  const filtered = hasCriteria(criteria);
  const summary = useFilterSummary({ ...criteria, query: '' });

  function show(chosen: ReceiptFilter) {
    setCriteria(chosen);
    search.set(chosen.query);
  }

  const create = () => createReceipt();

  const openFilter = () =>
    task.run('filter', () =>
      showSheet((close) => <FilterSheet filter={filter} onApply={setCriteria} close={close} />),
    );

  // On a short screen an icon would push the buttons under New.
  const isTall = useScreenHeight() === 'tall';
  const empty = !pages.data ? (
    <QueryFallback queries={[pages]} />
  ) : filtered || search.query ? (
    <EmptyState
      icon={isTall ? 'search' : undefined}
      title={t('common.nothingMatches')}
      body={t('list.noMatchBody')}
    >
      <Button
        kind="tonal"
        label={t('list.showAll')}
        testID="show-all"
        onPress={() => show(EMPTY_FILTER)}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon={isTall ? 'receipt' : undefined}
      title={t('list.emptyTitle')}
      body={t('list.emptyBody')}
    >
      <Button label={t('list.create')} onPress={create} />
      <RestoreButton />
    </EmptyState>
  );

  const top = (
    <>
      <HeaderButton
        label={t('exports.title')}
        testID="export"
        {...gate(() => stack.navigate('Export', { filter }))}
      />
      <TakingsHeader filter={filtered || search.query ? filter : null} />
      <Row style={{ alignItems: 'flex-start' }}>
        <SearchBox search={search} label={t('list.search')} testID="search" />
        <IconButton
          icon="filter"
          color={filtered ? 'onPrimary' : 'onPrimaryContainer'}
          label={t(filtered ? 'filter.titleOn' : 'filter.title')}
          testID="filter"
          background={filtered ? 'primary' : 'primaryContainer'}
          onPress={openFilter}
        />
      </Row>
      <SavedViews filter={filter} onChoose={show} />
      {filtered && (
        <Notice tone="quiet" testID="filter-summary" text={t('filter.on', { parts: summary })}>
          <Button
            kind="plain"
            label={t('filter.clear')}
            testID="filter-clear"
            onPress={() => setCriteria(EMPTY_FILTER)}
          />
        </Notice>
      )}
      <AllowanceBanner offersPro />
      <BackupReminder />
    </>
  );

  return (
    <RecordList
      top={top}
      items={receipts}
      showing={filter}
      getSection={({ issueDate }) =>
        issueDate === today ? t('presets.today') : formats.day(issueDate)
      }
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
