import type { Store } from '../domain/store';
import type { Formats } from '../i18n/formats';
import type { Device } from '../native/types';

/** What every service is handed. */
export interface Dependencies {
  store: Store;
  device: Device;
  formats: Formats;
  now(): Date;
}

export const sleep = (ms: number): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, ms));
