import { logosOf, looksIn, writeBackup, type Backup } from '../documents/backup/format';
import { readBackup } from '../documents/backup/readBackup';
import { fileNameOf } from '../documents/fileName';
import { dayOf, twoDigits } from '../domain/day';
import type { AllRecords } from '../domain/records';
import { failingAs, Refusal } from '../domain/refusal';
import type { OnProgress } from '../domain/store';
import { LIMITS } from '../domain/text';
import { t } from '../i18n';
import type { PickedFile, TextFile } from '../native/ports';
import { pause, type Kit } from './kit';
import { withLogos } from './logos';

/** Reports one stretch of a job, and lets the screen draw. */
const stretch = (onProgress: OnProgress, from: number, to: number) => (fraction: number) => {
  onProgress(from + (to - from) * fraction);
  return pause(0);
};

function checkSize(bytes: number): void {
  if (bytes > LIMITS.backupBytes) {
    throw new Refusal('backupTooLarge', String(LIMITS.backupBytes / 1e6));
  }
}

/** A logo whose file is lost or damaged is left out: it must not cost the user the whole backup. */
async function gatherLogos({ device }: Kit, data: AllRecords): Promise<Backup['logos']> {
  const logos: Backup['logos'] = {};
  for (const name of logosOf(data)) {
    const png = await device.logos.read(name);
    if (png && (await device.hasher.ofBase64(png)) === name) logos[name] = png;
  }
  for (const look of looksIn(data)) {
    if (look.logoPath && !logos[look.logoPath]) look.logoPath = null;
  }
  return logos;
}

/** Makes a backup file, and puts it through the checks of a restore. */
export async function makeBackup(kit: Kit, onProgress: OnProgress): Promise<TextFile> {
  const { hasher } = kit.device;
  const now = kit.now();
  const data = await kit.store.readAll((fraction) => onProgress(fraction / 2));
  const logos = await gatherLogos(kit, data);
  const text = await writeBackup({ createdAt: now.toISOString(), data, logos }, hasher);
  try {
    checkSize(new TextEncoder().encode(text).length);
    await readBackup(text, hasher, stretch(onProgress, 0.6, 1));
  } catch (error) {
    throw error instanceof Refusal ? new Refusal('backupNotMade', '', error) : error;
  }
  const stamp = `${dayOf(now)}-${twoDigits(now.getHours())}${twoDigits(now.getMinutes())}`;
  return { name: fileNameOf(t('backup.fileName'), stamp, 'json'), kind: 'json', text };
}

export async function checkBackup(kit: Kit, file: PickedFile, onProgress: OnProgress) {
  checkSize(file.size);
  const text = await failingAs('backupUnreadable', () => file.text());
  return readBackup(text, kit.device.hasher, stretch(onProgress, 0, 1));
}

export const restoreBackup = (kit: Kit, backup: Backup, onProgress: OnProgress): Promise<void> =>
  withLogos(kit, backup.logos, () => kit.store.replaceAll(backup.data, onProgress));
