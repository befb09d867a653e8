import type { ThemeChoice } from '../../domain/records';

export interface Preferences {
  hasSeenDisclaimer: boolean;
  /** A copy of the setting, which can be read before the database is open. */
  theme: ThemeChoice;
  /** A copy of the setting, for when the database is damaged. */
  isPro: boolean;
  /** Tells a database that was lost from one that was never made. */
  hasReceipts: boolean;
  /** Not a setting, so that two backups of the same records hold the same data. */
  lastBackupAt: string | null;
  reminderDismissedAt: string | null;
}

export interface PreferenceStore {
  read(): Promise<Preferences>;
  write(change: Partial<Preferences>): Promise<void>;
  /** Leaves `isPro`, which only a store takes away. */
  clear(): Promise<void>;
}
