import chunk from 'lodash/chunk';
import type { OnProgress, RecordSource } from '../../domain/bulkStore';
import { AppError, wrapErrors } from '../../domain/errors';
import { encodeText, type ReadableFile, type TempFile } from '../../domain/files';
import { LIST_NAMES, settingsSchema, timestampSchema, type ListName } from '../../domain/records';
import { checkList, checkShape } from './consistency';
import { BACKUP_FORMAT, BACKUP_VERSION, COUNTED_LISTS, decodePage, encodeData } from './format';
import { encodePage, isJsonObject, listTemplateStyles, toJsonObject } from './format';
import type { Hasher, JsonObject } from './format';
import { parseBackup } from './parseBackup';
import { createReferenceChecker } from './references';
import { createSpool, type Spool } from './spool';

const RECORDS_PER_PAGE = 2000;
const PNG_IN_BASE64 = /^iVBORw0KGg[A-Za-z0-9+/]*={0,2}$/;
/** Each stage's share of the time. */
const SHARES = { parsing: 0.3, hashing: 0.1, reading: 0.6 };

/** A backup that has passed the checks up to its references. Each record is checked as it is read. */
export interface OpenBackup extends RecordSource {
  createdAt: string;
  /** Makes the last checks, once every list has been read, and gives the logos in use by name. */
  finish(): Promise<Record<string, string>>;
}

function checkFormat({ format, version }: JsonObject): void {
  if (format !== BACKUP_FORMAT) throw new AppError('backupFormat');
  if (typeof version === 'number' && version > BACKUP_VERSION) {
    throw new AppError('backupNewer', String(version));
  }
  // The schemas' defaults give what an older version lacks.
  if (version !== 1 && version !== BACKUP_VERSION) throw new AppError('backupVersion');
}

/** Parses the file into the spool, and checks the format, version, checksum and references. */
async function spoolBackup(file: ReadableFile, spool: Spool, hasher: Hasher, report: OnProgress) {
  const references = createReferenceChecker();
  const sizes = new Map<ListName, number>();
  const { root, isWhole } = await parseBackup(file, {
    async onRecords(name, records) {
      for (const page of chunk(records, RECORDS_PER_PAGE)) {
        const size = sizes.get(name) ?? 0;
        references.add(name, page, size);
        sizes.set(name, size + page.length);
        await spool.add(name, encodePage(page));
      }
    },
    onLogo: (name, png) => spool.add(`logos.${name}`, encodeText(png)),
    onProgress: (fraction) => report(fraction * SHARES.parsing),
  });
  checkFormat(root);
  if (!isWhole) throw new AppError('backupRecord', 'data');

  const data = toJsonObject(root.data);
  const present = LIST_NAMES.filter((name) => Array.isArray(data[name]));
  let done = SHARES.parsing;
  const onRead = (share: number) => report((done += share * SHARES.hashing));
  const lists = new Map(present.map((name) => [name, spool.read(name, onRead)]));
  // Data that is nested too deeply to be written out again can't have the right checksum.
  const checksum = await wrapErrors('backupChecksum', () =>
    hasher.hashChunks(encodeData(data, lists)),
  );
  if (!isJsonObject(root.data) || root.checksum !== checksum) throw new AppError('backupChecksum');

  // Version 1 has no `sentNumbers`.
  const absent = LIST_NAMES.find(
    (name) => !present.includes(name) && (name !== 'sentNumbers' || name in data),
  );
  if (absent) throw new AppError('backupRecord', absent);
  references.check();
  return { root, sizes };
}

async function readLogo(spool: Spool, name: string, hasher: Hasher): Promise<string> {
  let png = '';
  for await (const bytes of spool.read(`logos.${name}`)) png = new TextDecoder().decode(bytes);
  const isWhole = png.length % 4 === 0 && PNG_IN_BASE64.test(png);
  if (!isWhole || (await hasher.hashBase64(png)) !== name) throw new AppError('backupLogo');
  return png;
}

/** Refuses with the first check that fails. `scratch` holds the records until they are read. */
export async function readBackup(
  file: ReadableFile,
  scratch: TempFile,
  hasher: Hasher,
  onProgress: OnProgress,
): Promise<OpenBackup> {
  const spool = createSpool(scratch);
  const { root, sizes } = await spoolBackup(file, spool, hasher, onProgress);
  const logoNames = new Set<string>();
  let done = SHARES.parsing + SHARES.hashing;
  const onRead = (share: number) => onProgress((done += share * SHARES.reading));

  async function* decodePages(name: ListName) {
    for await (const page of spool.read(name, onRead)) yield decodePage(page);
  }

  return {
    createdAt: checkShape(timestampSchema, root.createdAt, 'createdAt'),
    settings: checkShape(settingsSchema, toJsonObject(root.data).settings, 'settings'),

    async *readPages(name) {
      for await (const page of checkList(name, decodePages(name))) {
        for (const { logoPath } of listTemplateStyles(page)) if (logoPath) logoNames.add(logoPath);
        yield page;
      }
    },

    async finish() {
      const stated = toJsonObject(root.counts);
      if (COUNTED_LISTS.some((name) => stated[name] !== (sizes.get(name) ?? 0))) {
        throw new AppError('backupCounts');
      }
      const logos: Record<string, string> = {};
      for (const name of logoNames) logos[name] = await readLogo(spool, name, hasher);
      return logos;
    },
  };
}
