import { openStore } from '../data/openStore';
import { currencyField } from '../domain/fields';
import { createFormats, getDefaultPaper } from '../i18n/formats';
import type { Device } from '../native/types';
import type { Dependencies } from './dependencies';
import { sweepLogos } from './logos';
import { withShareLock } from './shareLock';

export function createDependencies(device: Device, onChange: () => unknown): Dependencies {
  const { region, newId } = device;
  const now = () => new Date();
  const currency = currencyField.safeParse(region.currencyCode).data ?? 'USD';
  const store = openStore(
    device.openDatabase(),
    { now, newId, region: { currency, paper: getDefaultPaper(region) } },
    onChange,
  );
  return {
    store,
    now,
    formats: createFormats(region),
    device: { ...device, sharer: withShareLock(device.sharer) },
  };
}

/** Removes what earlier runs left behind. Whatever fails is tried again at the next launch. */
export const removeLeftoverFiles = (deps: Dependencies): Promise<unknown> =>
  Promise.allSettled([deps.device.sharer.clear(), sweepLogos(deps)]);
