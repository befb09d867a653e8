import type { Store } from '../domain/store';
import type { Formats } from '../i18n/formats';
import type { Device } from '../native/ports';

/** What every service is handed. */
export interface Kit {
  store: Store;
  device: Device;
  formats: Formats;
  now(): Date;
}

export const pause = (ms: number): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, ms));
