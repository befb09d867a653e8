import * as z from 'zod/mini';
import { AppError, wrapErrors } from '../../domain/errors';
import { allRecordsSchema, logoNameSchema, timestampSchema } from '../../domain/records';
import { checkConsistency } from './consistency';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  countRecords,
  listLogoNames,
  toCanonicalJson,
} from './format';
import type { Backup, Hasher } from './format';
import { asRecord, checkReferences } from './references';

const fileSchema = z.object({
  createdAt: timestampSchema,
  data: allRecordsSchema,
  logos: z.record(logoNameSchema, z.string()),
});

const PNG_IN_BASE64 = /^iVBORw0KGg[A-Za-z0-9+/]*={0,2}$/;

function parse(text: string): unknown {
  // trim() takes a byte-order mark off too.
  const json = text.trim();
  if (!json) throw new AppError('backupEmpty');
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new AppError(json.startsWith('{') ? 'backupCutOff' : 'backupNotJson', '', error);
  }
}

function checkShape(file: unknown): Backup {
  const result = fileSchema.safeParse(file);
  if (result.success) return result.data;
  const path = (result.error.issues[0]?.path ?? []).map((key) =>
    typeof key === 'number' ? `[${key}]` : `.${String(key)}`,
  );
  throw new AppError('backupRecord', path.join('').replace(/^\.(data\.)?/, ''));
}

/** Only the logos that a record refers to, each checked against its name. */
async function checkedLogos({ data, logos }: Backup, hasher: Hasher): Promise<Backup['logos']> {
  const kept: Backup['logos'] = {};
  for (const name of listLogoNames(data)) {
    const png = logos[name] ?? '';
    const isWhole = png.length % 4 === 0 && PNG_IN_BASE64.test(png);
    if (!isWhole || (await hasher.hashBase64(png)) !== name) throw new AppError('backupLogo');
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
  const file = asRecord(parse(text));
  if (file.format !== BACKUP_FORMAT) throw new AppError('backupFormat');

  const { version } = file;
  if (typeof version === 'number' && version > BACKUP_VERSION) {
    throw new AppError('backupNewer', String(version));
  }
  // The schemas' defaults give what an older version lacks.
  if (version !== 1 && version !== BACKUP_VERSION) throw new AppError('backupVersion');
  await onStep(0.2);

  // Data that is nested too deeply to be written out again can't have the right checksum.
  const body = await wrapErrors('backupChecksum', () => toCanonicalJson(file.data ?? null));
  const checksum = await hasher.hashText(body);
  if (file.checksum !== checksum) throw new AppError('backupChecksum');
  await onStep(0.5);

  checkReferences(asRecord(file.data));
  const backup = checkShape(file);
  await onStep(0.85);

  checkConsistency(backup.data);
  const stated = asRecord(file.counts);
  if (Object.entries(countRecords(backup.data)).some(([kind, count]) => stated[kind] !== count)) {
    throw new AppError('backupCounts');
  }
  return { ...backup, logos: await checkedLogos(backup, hasher) };
}
