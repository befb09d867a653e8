import { readBackup } from '../documents/backup/readBackup';
import { writeBackup } from '../documents/backup/writeBackup';
import { createFileName } from '../documents/fileName';
import type { OnProgress, StagedRecords } from '../domain/bulkStore';
import { padTwoDigits, toDay } from '../domain/day';
import { AppError, isBackupRefusal, wrapErrors } from '../domain/errors';
import { fillTempFile, type ReadableFile } from '../domain/files';
import { LIMITS } from '../domain/limits';
import { t } from '../i18n';
import type { TextFile } from '../native/files/types';
import type { Dependencies } from './dependencies';
import { withLogos } from './logos';

export interface BackupFile extends TextFile {
  createdAt: string;
}

/** A backup that has passed every check. Its records must be restored or discarded. */
export interface CheckedBackup {
  createdAt: string;
  records: StagedRecords;
  /** Each logo's PNG in base64, under its name. */
  logos: Record<string, string>;
}

function checkSize({ size }: ReadableFile): void {
  if (size > LIMITS.backupBytes) {
    throw new AppError('backupTooLarge', String(LIMITS.backupBytes / 1e6));
  }
}

export async function createBackup(
  deps: Dependencies,
  onProgress: OnProgress,
): Promise<BackupFile> {
  const { store, device } = deps;
  const now = deps.now();
  const createdAt = now.toISOString();
  const content = await fillTempFile(await device.createTempFile(), async (file) => {
    await store.readSnapshot((snapshot) => {
      const source = { createdAt, snapshot, readLogo: device.logos.read };
      return writeBackup(source, file, device.hasher, onProgress);
    });
    checkSize(file);
  }).catch((error: unknown) => {
    throw isBackupRefusal(error) ? new AppError('backupNotMade', '', error) : error;
  });
  const stamp = `${toDay(now)}-${padTwoDigits(now.getHours())}${padTwoDigits(now.getMinutes())}`;
  const name = createFileName(t('backup.fileName'), stamp, 'json');
  return { name, kind: 'json', content, createdAt };
}

/** Runs every check, and leaves the records in a file beside the live one, which is not touched. */
export async function checkBackup(
  { store, device }: Dependencies,
  file: ReadableFile,
  onProgress: OnProgress,
): Promise<CheckedBackup> {
  checkSize(file);
  const scratch = await device.createTempFile();
  let records: StagedRecords | undefined;
  try {
    return await wrapErrors('backupUnreadable', async () => {
      const backup = await readBackup(file, scratch, device.hasher, onProgress);
      records = await store.stageRecords(backup);
      return { createdAt: backup.createdAt, records, logos: await backup.finish() };
    });
  } catch (error) {
    await records?.discard();
    throw error;
  } finally {
    scratch.delete();
  }
}

/** Notes that a backup of this time holds the records. Failing to costs only an early reminder. */
export const recordBackup = ({ device }: Dependencies, createdAt: string): Promise<void> =>
  device.preferences.write({ lastBackupAt: createdAt }).catch(() => undefined);

export async function restoreBackup(deps: Dependencies, backup: CheckedBackup): Promise<void> {
  await withLogos(deps, backup.logos, backup.records.commit);
  // The clock of the device that made it may have been ahead.
  const now = deps.now().toISOString();
  await recordBackup(deps, backup.createdAt < now ? backup.createdAt : now);
}
