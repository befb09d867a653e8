import { openStore } from '../data/openStore';
import { currencyField } from '../domain/fields';
import type { Receipt, Settings } from '../domain/records';
import { formatsOf, paperOf } from '../i18n/formats';
import type { Device } from '../native/ports';
import type { Kit } from './kit';
import { sweepLogos } from './logos';
import { oneAtATime } from './oneAtATime';

export interface Launch {
  kit: Kit;
  settings: Settings;
  unsavedWork: Pick<Receipt, 'id' | 'number'> | null;
}

export async function openKit(device: Device, onChange: () => unknown): Promise<Kit> {
  const { region, newId } = device;
  const now = () => new Date();
  const currency = currencyField.safeParse(region.currencyCode).data ?? 'USD';
  const store = await openStore(
    await device.openDatabase(),
    { now, newId, region: { currency, paper: paperOf(region) } },
    onChange,
  );
  return {
    store,
    now,
    formats: formatsOf(region),
    device: { ...device, outbox: oneAtATime(device.outbox) },
  };
}

export async function launch(kit: Kit): Promise<Launch> {
  const { store } = kit;
  const [settings, unsavedWork] = await Promise.all([
    store.getSettings(),
    // This writes, and a full disk must not keep the user from reading their records.
    store.findUnsavedWork().catch(() => null),
  ]);
  return { kit, settings, unsavedWork };
}

/** Removes what earlier runs left behind. Whatever fails is tried again at the next launch. */
export const tidyUp = (kit: Kit): Promise<unknown> =>
  Promise.allSettled([kit.device.outbox.clear(), sweepLogos(kit)]);
