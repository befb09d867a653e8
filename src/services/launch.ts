import { openStore } from '../data/openStore';
import { createFormats } from '../i18n/formats';
import { getRegionDefaults } from '../i18n/region';
import type { Device } from '../native/types';
import type { Dependencies } from './dependencies';
import { sweepLogos } from './logos';
import { withShareLock } from './shareLock';

// The app that a file was shared with may go on uploading it long after the share sheet closes.
const SHARED_FILES_KEPT_MS = 24 * 3_600_000;

export function createDependencies(device: Device, onChange: () => unknown): Dependencies {
  const region = getRegionDefaults(device.region);
  const now = () => new Date();
  const environment = { now, newId: device.newId, region, readLastKnown: device.preferences.read };
  const store = openStore(device.databases, environment, onChange);
  return {
    store,
    now,
    formats: createFormats(region.format),
    device: { ...device, sharer: withShareLock(device.sharer) },
  };
}

/** Removes what earlier runs left behind. Whatever fails is tried again at the next launch. */
export const removeLeftoverFiles = (deps: Dependencies): Promise<unknown> =>
  Promise.allSettled([
    deps.device.sharer.clear(new Date(deps.now().getTime() - SHARED_FILES_KEPT_MS)),
    sweepLogos(deps),
  ]);
