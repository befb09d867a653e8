import { openStore } from '../data/openStore';
import { currencyField } from '../domain/fields';
import { formatsOf, paperOf } from '../i18n/formats';
import type { Device } from '../native/ports';
import type { Kit } from './kit';
import { sweepLogos } from './logos';
import { oneAtATime } from './oneAtATime';

export function openKit(device: Device, onChange: () => unknown): Kit {
  const { region, newId } = device;
  const now = () => new Date();
  const currency = currencyField.safeParse(region.currencyCode).data ?? 'USD';
  const store = openStore(
    device.openDatabase(),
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

/** Removes what earlier runs left behind. Whatever fails is tried again at the next launch. */
export const tidyUp = (kit: Kit): Promise<unknown> =>
  Promise.allSettled([kit.device.outbox.clear(), sweepLogos(kit)]);
