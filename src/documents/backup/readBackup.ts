import * as z from 'zod/mini';
import { allRecordsSchema, logoNameSchema, timestampSchema } from '../../domain/records';
import { failingAs, Refusal } from '../../domain/refusal';
import { checkConsistency } from './consistency';
import { BACKUP_FORMAT, BACKUP_VERSION, canonicalJson, countsOf, logosOf } from './format';
import type { Backup, Hasher } from './format';
import { checkReferences, loose } from './references';

const fileSchema = z.object({
  createdAt: timestampSchema,
  data: allRecordsSchema,
  logos: z.record(logoNameSchema, z.string()),
});

const PNG_IN_BASE64 = /^iVBORw0KGg[A-Za-z0-9+/]*={0,2}$/;

function parse(text: string): unknown {
  // trim() takes a byte-order mark off too.
  const json = text.trim();
  if (!json) throw new Refusal('backupEmpty');
  try {
    return JSON.parse(json);
  } catch {
    throw new Refusal(json.startsWith('{') ? 'backupCutOff' : 'backupNotJson');
  }
}

function checkShape(file: unknown): Backup {
  const result = fileSchema.safeParse(file);
  if (result.success) return result.data;
  const path = (result.error.issues[0]?.path ?? []).map((key) =>
    typeof key === 'number' ? `[${key}]` : `.${String(key)}`,
  );
  throw new Refusal('backupRecord', path.join('').replace(/^\.(data\.)?/, ''));
}

/** Only the logos that a record refers to, each checked against its name. */
async function checkedLogos({ data, logos }: Backup, hasher: Hasher): Promise<Backup['logos']> {
  const kept: Backup['logos'] = {};
  for (const name of logosOf(data)) {
    const png = logos[name] ?? '';
    const isWhole = png.length % 4 === 0 && PNG_IN_BASE64.test(png);
    if (!isWhole || (await hasher.ofBase64(png)) !== name) throw new Refusal('backupLogo');
    kept[name] = png;
  }
  return kept;
}

/** Runs every check on a backup's text, and refuses with the first that fails. */
export async function readBackup(
  text: string,
  hasher: Hasher,
  /** Awaited between the long steps, so that a screen can draw its progress. */
  onStep: (fraction: number) => unknown,
): Promise<Backup> {
  const file = loose(parse(text));
  if (file.format !== BACKUP_FORMAT) throw new Refusal('backupFormat');

  const { version } = file;
  if (typeof version === 'number' && version > BACKUP_VERSION) {
    throw new Refusal('backupNewer', String(version));
  }
  if (version !== BACKUP_VERSION) throw new Refusal('backupVersion');
  await onStep(0.2);

  // Data that is nested too deeply to be written out again can't have the right checksum.
  const body = await failingAs('backupChecksum', () => canonicalJson(file.data ?? null));
  const checksum = await hasher.ofText(body);
  if (file.checksum !== checksum) throw new Refusal('backupChecksum');
  await onStep(0.5);

  checkReferences(loose(file.data));
  const backup = checkShape(file);
  await onStep(0.85);

  checkConsistency(backup.data);
  const stated = loose(file.counts);
  if (Object.entries(countsOf(backup.data)).some(([kind, count]) => stated[kind] !== count)) {
    throw new Refusal('backupCounts');
  }
  return { ...backup, logos: await checkedLogos(backup, hasher) };
}
