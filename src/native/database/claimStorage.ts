import { Paths } from 'expo-file-system';
import { platformModule } from '../platformModule';

/** Keeps the database and the logos, which lie under Documents, out of iCloud backups. */
export async function claimStorage(): Promise<void> {
  // It is tried again at each launch, and a failure must not lock the user out of their records.
  await platformModule?.excludeFromBackup?.(Paths.document.uri).catch(console.warn);
}
