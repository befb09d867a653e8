import { openStore } from '../data/openStore';
import { createFormats } from '../i18n/formats';
import { getRegionDefaults } from '../i18n/region';
import type { Device } from '../native/types';
import type { Dependencies } from './dependencies';
import { sweepLogos } from './logos';
import { withShareLock } from './shareLock';

export function createDependencies(device: Device, onChange: () => unknown): Dependencies {
  const region = getRegionDefaults(device.region);
  const now = () => new Date();
  const store = openStore(device.openDatabase(), { now, newId: device.newId, region }, onChange);
  return {
    store,
    now,
    formats: createFormats(region.format),
    device: { ...device, sharer: withShareLock(device.sharer) },
  };
}

/** Removes what earlier runs left behind. Whatever fails is tried again at the next launch. */
export const removeLeftoverFiles = (deps: Dependencies): Promise<unknown> =>
  Promise.allSettled([deps.device.sharer.clear(), sweepLogos(deps)]);
