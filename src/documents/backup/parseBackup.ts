import { parseChunked, type ParseChunkedState } from '@discoveryjs/json-ext';
import { AppError, wrapErrors } from '../../domain/errors';
import { readChunks, type ReadableFile } from '../../domain/files';
import { LIST_NAMES, type ListName } from '../../domain/records';
import { toJsonObject, type JsonObject } from './format';

// The parser shows a list's new records only after a chunk that ends inside one of them. The size is
// a prime, so that records of one length can't keep ending where the chunks do.
const CHUNK_BYTES = 262_139;
/** Far more text than any one record or logo. */
const MAX_HELD_CHARACTERS = 4_000_000;

export interface BackupListener {
  onRecords(name: ListName, records: unknown[]): Promise<void>;
  onLogo(name: string, png: string): Promise<void>;
  onProgress(fraction: number): void;
}

/** Moves the records and logos that are whole out of the value being parsed. */
async function takeFinished(root: JsonObject, isEnd: boolean, listener: BackupListener) {
  let hasTaken = false;
  for (const name of LIST_NAMES) {
    const list = toJsonObject(root.data)[name];
    // The parser may still be filling the last record.
    const records = Array.isArray(list) ? list.splice(0, list.length - (isEnd ? 0 : 1)) : [];
    if (records.length === 0) continue;
    await listener.onRecords(name, records);
    hasTaken = true;
  }
  const logos = toJsonObject(root.logos);
  for (const [name, png] of Object.entries(logos)) {
    if (typeof png !== 'string') continue;
    logos[name] = null;
    await listener.onLogo(name, png);
    hasTaken = true;
  }
  return hasTaken;
}

/**
 * Parses a file of any size, and hands its records and logos to the listener as they come. What
 * else it holds is returned. A file that has too much else is given up, and is not `isWhole`.
 */
export async function parseBackup(file: ReadableFile, listener: BackupListener) {
  let state: ParseChunkedState | undefined;
  let firstCharacter = '';
  let root: JsonObject = {};
  let isWhole = false;
  let isTooLarge = false;

  async function* readText() {
    // It takes a byte-order mark off.
    const decoder = new TextDecoder();
    let done = 0;
    let held = 0;
    for await (const chunk of readChunks(file, CHUNK_BYTES)) {
      const text = decoder.decode(chunk, { stream: true });
      firstCharacter ||= text.trimStart().charAt(0);
      yield text;
      root = toJsonObject(state?.currentRootValue);
      held = (await takeFinished(root, false, listener)) ? 0 : held + text.length;
      if (held > MAX_HELD_CHARACTERS) return void (isTooLarge = true);
      listener.onProgress((done += chunk.length) / file.size);
    }
  }

  await wrapErrors('backupUnreadable', () =>
    parseChunked(readText(), {
      onChunk: (_parsed, _chunk, _pending, latest) => (state = latest),
      // The parser itself accepts a file that is cut off just after a bracket.
      onRootValue: () => (isWhole = true),
    }).catch((error: unknown) => {
      if (!(error instanceof SyntaxError || error instanceof TypeError)) throw error;
      isWhole = false;
    }),
  );

  if (isTooLarge && '{['.includes(firstCharacter)) return { root, isWhole: false };
  if (!firstCharacter) throw new AppError('backupEmpty');
  if (!isWhole) throw new AppError(firstCharacter === '{' ? 'backupCutOff' : 'backupNotJson');
  await takeFinished(root, true, listener);
  return { root, isWhole: true };
}
