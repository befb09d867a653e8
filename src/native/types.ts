import type { Hasher } from '../documents/backup/format';
import type { Billing } from '../domain/billing';
import type { TempFile } from '../domain/files';
import type { Region } from '../i18n/region';
import type { DatabaseFiles } from './database/types';
import type { FileSharer, PickedFile } from './files/types';
import type { LogoFiles, PickLogo } from './images/types';
import type { PreferenceStore } from './system/types';

// What the app needs from a device. Each part rejects with an `AppError`, and a cancel is no error.

export interface Device {
  region: Region;
  sharer: FileSharer;
  logos: LogoFiles;
  hasher: Hasher;
  billing: Billing;
  preferences: PreferenceStore;
  databases: DatabaseFiles;
  createTempFile(): Promise<TempFile>;
  pickFile(): Promise<PickedFile | null>;
  pickLogo: PickLogo;
  newId(): string;
  isForeground(): boolean;
  /** Returns an unsubscribe function. */
  onForegroundChange(listener: () => void): () => void;
  /** A small buzz for a sale that is done. */
  vibrateSuccess(): void;
}
