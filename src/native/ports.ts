import type { Hasher } from '../documents/backup/format';
import type { ReceiptPages } from '../documents/pdf/receiptPages';
import type { Billing } from '../domain/billing';
import type { ThemeChoice } from '../domain/records';
import type { Region } from '../i18n/formats';

// What the app needs from a device. Each part rejects with a `Refusal`, and a cancel is no error.

export type SqlValue = string | number | null;

export interface Sql {
  exec(script: string): Promise<void>;
  all<Row>(query: string, params?: SqlValue[]): Promise<Row[]>;
}

export type Destination = 'share' | 'save';
/** A share sheet never says whether anything was sent, so that is only `handed`. */
export type Delivery = 'handed' | 'saved' | 'cancelled';

export interface TextFile {
  name: string;
  kind: 'csv' | 'json';
  text: string;
}

export interface Outbox {
  /** False where saving and sharing open the same thing. */
  savesSeparately: boolean;
  sendText(file: TextFile, to: Destination): Promise<Delivery>;
  sendPages(pages: ReceiptPages, to: Destination | 'print'): Promise<Delivery>;
  /** Removes every PDF, export and picked file that was left in the cache. */
  clear(): Promise<void>;
}

/** PNGs in base64, each under the SHA-256 of its bytes. */
export interface LogoFiles {
  /** The file is whole or absent, even after a kill. */
  write(name: string, png: string): Promise<void>;
  read(name: string): Promise<string | null>;
  keepOnly(names: readonly string[]): Promise<void>;
}

export interface PickedFile {
  size: number;
  text(): Promise<string>;
}

export interface Preferences {
  hasSeenDisclaimer: boolean;
  /** A copy of the setting, which can be read before the database is open. */
  theme: ThemeChoice;
}

export interface PreferenceStore {
  read(): Promise<Preferences>;
  write(change: Partial<Preferences>): Promise<void>;
  clear(): Promise<void>;
}

export interface Device {
  region: Region;
  outbox: Outbox;
  logos: LogoFiles;
  hasher: Hasher;
  billing: Billing;
  preferences: PreferenceStore;
  openDatabase(): Promise<Sql>;
  pickFile(): Promise<PickedFile | null>;
  /** A square PNG in base64. */
  pickLogo(): Promise<string | null>;
  newId(): string;
  isForeground(): boolean;
  /** A small buzz for a sale that is done. */
  acknowledge(): void;
}
