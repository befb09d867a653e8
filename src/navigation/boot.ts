import type { QueryClient } from '@tanstack/react-query';
import { newQueryClient, refreshQueries } from '../context/queries';
import type { Device, Preferences } from '../native/ports';
import { launch, type Launch } from '../services/launch';

export type Boot = { preferences: Preferences } & (
  { launched: Launch; client: QueryClient } | { error: unknown }
);

/** Returns a function that starts the app, and starts it again on the same connection. */
export function bootOn(device: Device): () => Promise<Boot> {
  let database: ReturnType<Device['openDatabase']> | null = null;
  const openDatabase = () =>
    (database ??= device.openDatabase().catch((error: unknown) => {
      database = null;
      throw error;
    }));

  return async () => {
    const client = newQueryClient();
    const [preferences, outcome] = await Promise.all([
      device.preferences.read(),
      launch({ ...device, openDatabase }, () => refreshQueries(client)).then(
        (launched) => ({ launched, client }),
        (error: unknown) => ({ error }),
      ),
    ]);
    return { preferences, ...outcome };
  };
}
