import { keepPreviousData, QueryClient, queryOptions, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { createContext } from 'react';
import type { Settings } from '../domain/records';
import type { Store } from '../domain/store';
import { useRequiredContext, useServices } from './services';

/** Nothing is kept once no screen shows it, so no screen can start from stale records. */
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
    },
  });

export const LIST_KEY = 'list';
const STORED_KEY = 'stored';

/**
 * Runs after each write, which waits for it, so the next screen never shows the old record. The
 * list may have many pages to read again, and is not waited for.
 */
export function refreshQueries(client: QueryClient): Promise<void> {
  void client.invalidateQueries({ queryKey: [LIST_KEY] });
  return client.invalidateQueries({ queryKey: [STORED_KEY] });
}

/** Reads from the Store, and again after each write. While `key` changes, the last answer stays. */
export function useStoreQuery<T>(
  key: readonly unknown[],
  read: (store: Store) => Promise<T>,
): UseQueryResult<T> {
  const { store } = useServices();
  return useQuery({
    queryKey: [STORED_KEY, ...key],
    queryFn: () => read(store),
    placeholderData: keepPreviousData,
  });
}

export const useReceipt = (id: string) =>
  useStoreQuery(['receipt', id], (store) => store.getReceipt(id));
export const useTemplates = () => useStoreQuery(['templates'], (store) => store.listTemplates());
export const useCustomers = (query: string) =>
  useStoreQuery(['customers', query], (store) => store.listCustomers(query));

/** A logo's PNG in base64, or null for none. */
export function useLogo(name: string | null | undefined) {
  const { device } = useServices();
  return useStoreQuery(['logo', name], async () => (name ? device.logos.read(name) : null));
}

export const settingsQuery = (store: Store) =>
  queryOptions({
    queryKey: [STORED_KEY, 'settings'],
    queryFn: () => store.getSettings(),
    // They are asked for before any screen is drawn.
    gcTime: Infinity,
  });

export const SettingsContext = createContext<Settings | null>(null);
export const useSettings = (): Settings => useRequiredContext(SettingsContext);
