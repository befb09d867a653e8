import type { ThemeChoice } from '../../domain/records';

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
