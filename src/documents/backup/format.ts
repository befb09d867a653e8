import { encodeText, type Chunks } from '../../domain/files';
import type { ListName, RecordTypes, TemplateStyle } from '../../domain/records';

export const BACKUP_FORMAT = 'receipt-backup';
export const BACKUP_VERSION = 2;

/** The lists whose lengths the file states. */
export const COUNTED_LISTS = ['receipts', 'customers', 'templates'] as const;

/** SHA-256 in lower-case hex. */
export interface Hasher {
  hashChunks(chunks: Chunks): Promise<string>;
  hashBase64(base64: string): Promise<string>;
}

export type JsonObject = Partial<Record<string, unknown>>;

export const isJsonObject = (value: unknown): value is JsonObject =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const toJsonObject = (value: unknown): JsonObject => (isJsonObject(value) ? value : {});

/** An array says no, and is left to `sortKeys`. */
function isSorted(value: unknown): boolean {
  if (!isJsonObject(value)) return !Array.isArray(value);
  let last = '';
  for (const key in value) {
    const member = value[key];
    if (key < last || (typeof member === 'object' && !isSorted(member))) return false;
    last = key;
  }
  return true;
}

function sortKeys(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(sortKeys);
  // The records of a file that nobody has edited need no copy.
  if (!isJsonObject(value) || isSorted(value)) return value;
  const sorted: JsonObject = {};
  for (const key of Object.keys(value).sort()) {
    const member = value[key];
    sorted[key] = typeof member === 'object' ? sortKeys(member) : member;
  }
  return sorted;
}

/** Sorted keys and no spaces, so that the checksum survives an editor's reformatting. */
export const toCanonicalJson = (value: unknown): string => JSON.stringify(sortKeys(value));

/** A page is a stretch of a list in canonical JSON, with a comma before each of its records. */
export const encodePage = (records: unknown[]) =>
  encodeText(`,${toCanonicalJson(records).slice(1, -1)}`);

export const decodePage = (page: Uint8Array) =>
  JSON.parse(`[${new TextDecoder().decode(page).slice(1)}]`) as unknown[];

/** The canonical JSON of `data`, which is what the checksum is of. Its lists come as pages. */
export async function* encodeData(values: JsonObject, lists: Map<string, Chunks>): Chunks {
  const keys = [...new Set([...Object.keys(values), ...lists.keys()])].sort();
  yield encodeText('{');
  for (const [index, key] of keys.entries()) {
    const label = `${index > 0 ? ',' : ''}${JSON.stringify(key)}:`;
    const pages = lists.get(key);
    yield encodeText(label + (pages ? '[' : toCanonicalJson(values[key])));
    if (!pages) continue;
    let isFirst = true;
    for await (const page of pages) {
      yield isFirst ? page.slice(1) : page;
      isFirst = false;
    }
    yield encodeText(']');
  }
  yield encodeText('}');
}

/** The parts of these records that can name a logo. */
export function listTemplateStyles(records: RecordTypes[ListName][]): TemplateStyle[] {
  return records.flatMap((record) => {
    if ('logoPath' in record) return record;
    return ('templateSnapshot' in record && record.templateSnapshot) || [];
  });
}
