import { findKnownCause } from '../domain/errors';
import type { DatabaseFiles } from '../native/database/types';
import { readVersion } from './migrations';

// A restore fills a new file and then makes it the live one, so it never depends on the old file.
// A browser can't rename a database, so the records take turns between two names. The live file is
// the first of these that is not blank, and a file stays blank until its `user_version` is set.
const FIRST = 'sales-receipt.db';
const SECOND = 'sales-receipt-2.db';
// On web, patches/expo-sqlite gives this name to a file whose own name can no longer be read.
const RECOVERED = 'recovered.db';
const RECORD_FILES = [FIRST, SECOND, RECOVERED];

/** The copy that a large backup reads from. */
export const SNAPSHOT_FILE = 'snapshot.db';
const ALL_FILES = [...RECORD_FILES, SNAPSHOT_FILE];

async function isBlank(files: DatabaseFiles, name: string): Promise<boolean> {
  try {
    return (await readVersion(await files.open(name))) === 0;
  } catch (error) {
    // After any other failure it is unknown which file is live, and so none may be touched.
    if (findKnownCause(error) === 'databaseDamaged') return false;
    throw error;
  }
}

/** With no records anywhere, it is the file in which they will be made. */
export async function findLiveFile(files: DatabaseFiles): Promise<string> {
  for (const name of RECORD_FILES) if (!(await isBlank(files, name))) return name;
  return FIRST;
}

/** Empties the file in which a restore can be prepared, and gives its name. */
export async function claimSpareFile(files: DatabaseFiles): Promise<string> {
  const spare = (await findLiveFile(files)) === FIRST ? SECOND : FIRST;
  await files.remove(spare);
  return spare;
}

/** Makes a file that is no longer blank the live one. */
export async function promoteFile(files: DatabaseFiles, name: string): Promise<void> {
  if (name === SECOND) await files.remove(FIRST);
}

/** Whatever fails is tried again at the next launch. */
export const removeOtherFiles = (files: DatabaseFiles, live: string): Promise<unknown> =>
  Promise.allSettled(ALL_FILES.filter((name) => name !== live).map(files.remove));

/** The live one goes last, so that a kill never leaves an outdated file in its place. */
export async function removeAllFiles(files: DatabaseFiles): Promise<void> {
  const live = await findLiveFile(files).catch(() => FIRST);
  for (const name of ALL_FILES) if (name !== live) await files.remove(name);
  await files.remove(live);
}
