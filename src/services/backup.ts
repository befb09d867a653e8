import {
  listLogoNames,
  listTemplateStyles,
  writeBackup,
  type Backup,
} from '../documents/backup/format';
import { readBackup } from '../documents/backup/readBackup';
import { createFileName } from '../documents/fileName';
import type { OnProgress } from '../domain/bulkStore';
import { padTwoDigits, toDay } from '../domain/day';
import { AppError, wrapErrors } from '../domain/errors';
import { LIMITS } from '../domain/limits';
import type { AllRecords } from '../domain/records';
import { t } from '../i18n';
import type { PickedFile, TextFile } from '../native/files/types';
import { sleep, type Dependencies } from './dependencies';
import { withLogos } from './logos';

/** Reports one stretch of a job, and lets the screen draw. */
const scaleProgress = (onProgress: OnProgress, from: number, to: number) => (fraction: number) => {
  onProgress(from + (to - from) * fraction);
  return sleep(0);
};

function checkSize(bytes: number): void {
  if (bytes > LIMITS.backupBytes) {
    throw new AppError('backupTooLarge', String(LIMITS.backupBytes / 1e6));
  }
}

/** A logo whose file is lost or damaged is left out: it must not cost the user the whole backup. */
async function collectLogos({ device }: Dependencies, data: AllRecords): Promise<Backup['logos']> {
  const logos: Backup['logos'] = {};
  for (const name of listLogoNames(data)) {
    const png = await device.logos.read(name);
    if (png && (await device.hasher.hashBase64(png)) === name) logos[name] = png;
  }
  for (const style of listTemplateStyles(data)) {
    if (style.logoPath && !logos[style.logoPath]) style.logoPath = null;
  }
  return logos;
}

/** Makes a backup file, and puts it through the checks of a restore. */
export async function createBackup(deps: Dependencies, onProgress: OnProgress): Promise<TextFile> {
  const { hasher } = deps.device;
  const now = deps.now();
  const data = await deps.store.readAll((fraction) => onProgress(fraction / 2));
  const logos = await collectLogos(deps, data);
  const text = await writeBackup({ createdAt: now.toISOString(), data, logos }, hasher);
  try {
    checkSize(new TextEncoder().encode(text).length);
    await readBackup(text, hasher, scaleProgress(onProgress, 0.6, 1));
  } catch (error) {
    throw error instanceof AppError ? new AppError('backupNotMade', '', error) : error;
  }
  const stamp = `${toDay(now)}-${padTwoDigits(now.getHours())}${padTwoDigits(now.getMinutes())}`;
  return { name: createFileName(t('backup.fileName'), stamp, 'json'), kind: 'json', text };
}

export async function checkBackup(deps: Dependencies, file: PickedFile, onProgress: OnProgress) {
  checkSize(file.size);
  const text = await wrapErrors('backupUnreadable', () => file.text());
  return readBackup(text, deps.device.hasher, scaleProgress(onProgress, 0, 1));
}

export const restoreBackup = (
  deps: Dependencies,
  backup: Backup,
  onProgress: OnProgress,
): Promise<void> =>
  withLogos(deps, backup.logos, () => deps.store.replaceAll(backup.data, onProgress));
