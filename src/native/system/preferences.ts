import AsyncStorage from '@react-native-async-storage/async-storage';
import { THEMES, timestampSchema } from '../../domain/records';
import type { Preferences, PreferenceStore } from './types';

// public/index.html reads "theme" too.
const KEYS: (keyof Preferences)[] = [
  'hasSeenDisclaimer',
  'theme',
  'isPro',
  'hasReceipts',
  'lastBackupAt',
  'reminderDismissedAt',
];

const parseTimestamp = (text: unknown) => timestampSchema.safeParse(text).data ?? null;

export const preferences: PreferenceStore = {
  async read() {
    // Unreadable preferences are no reason to keep anyone from their records.
    const stored = Object.fromEntries(await AsyncStorage.multiGet(KEYS).catch(() => []));
    return {
      hasSeenDisclaimer: stored.hasSeenDisclaimer === 'true',
      theme: THEMES.find((theme) => theme === stored.theme) ?? 'system',
      isPro: stored.isPro === 'true',
      hasReceipts: stored.hasReceipts === 'true',
      lastBackupAt: parseTimestamp(stored.lastBackupAt),
      reminderDismissedAt: parseTimestamp(stored.reminderDismissedAt),
    };
  },
  write: (change) =>
    AsyncStorage.multiSet(Object.entries(change).map(([key, value]) => [key, String(value)])),
  clear: () => AsyncStorage.multiRemove(KEYS.filter((key) => key !== 'isPro')),
};
