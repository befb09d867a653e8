import type { QueryClient } from '@tanstack/react-query';
import { newQueryClient, refreshQueries, settingsQuery } from '../context/queries';
import type { Receipt } from '../domain/records';
import type { Device, Preferences } from '../native/ports';
import type { Kit } from '../services/kit';
import { openKit } from '../services/launch';

/** What the screens are drawn from. The database may still be opening. */
export interface Boot {
  run: number;
  kit: Kit;
  client: QueryClient;
  preferences: Preferences;
  unsavedWork: Promise<Pick<Receipt, 'id' | 'number'> | null>;
}

/** Returns a function that starts the app. Starting again keeps the one Store, unless it `failed`. */
export function bootOn(device: Device): (failed?: Kit) => Promise<Boot> {
  let kit: Kit | undefined;
  let client: QueryClient;
  let runs = 0;

  return async (failed) => {
    client = newQueryClient();
    if (!kit || kit === failed) kit = openKit(device, () => refreshQueries(client));
    // First in the Store's queue, because it removes abandoned Drafts and takes their numbers back.
    // It writes, and a full disk must not keep the user from reading their records.
    const unsavedWork = kit.store.findUnsavedWork().catch(() => null);
    void client.prefetchQuery(settingsQuery(kit.store));
    return { run: ++runs, kit, client, unsavedWork, preferences: await device.preferences.read() };
  };
}
