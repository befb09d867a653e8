import type { QueryClient } from '@tanstack/react-query';
import { createQueryClient, refreshQueries, settingsQuery } from '../context/queries';
import type { UnsavedWork } from '../domain/store';
import type { Preferences } from '../native/system/types';
import type { Device } from '../native/types';
import type { Dependencies } from '../services/dependencies';
import { createDependencies } from '../services/launch';

/** All that is read before the first screen is drawn. */
export interface Boot {
  /** Counts the launches, so that each one draws its screens afresh. */
  launchCount: number;
  deps: Dependencies;
  /** Holds the settings, or the error with which the database failed to open. */
  client: QueryClient;
  preferences: Preferences;
  unsavedWork: UnsavedWork | null;
}

/** Returns a function that starts the app. Starting again keeps the one Store, unless it `failed`. */
export function createLauncher(device: Device): (failed?: Dependencies) => Promise<Boot> {
  let current: Dependencies | undefined;
  let latestClient: QueryClient;
  let launches = 0;

  return async (failed) => {
    const client = (latestClient = createQueryClient());
    if (!current || current === failed) {
      current = createDependencies(device, () => refreshQueries(latestClient));
    }
    const deps = current;
    const launchCount = ++launches;
    const [unsavedWork, preferences] = await Promise.all([
      // First in the Store's queue, because it removes abandoned Drafts and takes their numbers back.
      // It writes, and a full disk must not keep the user from reading their records.
      deps.store.findUnsavedWork().catch(() => null),
      device.preferences.read(),
      client.prefetchQuery(settingsQuery(deps.store)),
    ]);
    return { launchCount, deps, client, unsavedWork, preferences };
  };
}
