import type { QueryClient } from '@tanstack/react-query';
import { newQueryClient, refreshQueries } from '../context/queries';
import type { Device, Preferences } from '../native/ports';
import type { Kit } from '../services/kit';
import { launch, openKit, type Launch } from '../services/launch';

export type Boot = { preferences: Preferences } & (
  { launched: Launch; client: QueryClient } | { error: unknown }
);

/** Returns a function that starts the app. Starting again keeps the one Store, and so its queue. */
export function bootOn(device: Device): () => Promise<Boot> {
  let kit: Kit | undefined;
  let client: QueryClient | undefined;
  let starting: Promise<Boot> | null = null;

  async function open() {
    kit ??= await openKit(device, () => client && refreshQueries(client));
    return { launched: await launch(kit), client: (client = newQueryClient()) };
  }

  async function start(): Promise<Boot> {
    const [preferences, outcome] = await Promise.all([
      device.preferences.read(),
      open().catch((error: unknown) => ({ error })),
    ]);
    starting = null;
    return { preferences, ...outcome };
  }

  return () => (starting ??= start());
}
