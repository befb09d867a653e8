import { createHash } from 'node:crypto';
import { openStore } from '../../src/data/openStore';
import { EMPTY_FILTER } from '../../src/domain/defaults';
import { wrapErrors } from '../../src/domain/errors';
import { toContent } from '../../src/domain/receipt';
import { createFormats } from '../../src/i18n/formats';
import { createSandboxBilling } from '../../src/native/billing/sandboxBilling';
import { checkBackup, createBackup, restoreBackup } from '../../src/services/backup';
import { REGION } from './receipts';
import { createDatabaseFiles, createDatabaseFolder, readAllRecords } from './sqlite';

const sha256 = (data) => createHash('sha256').update(data).digest('hex');
export const hasher = {
  hashText: async (text) => sha256(text),
  async hashChunks(chunks) {
    const hash = createHash('sha256');
    for await (const chunk of chunks) hash.update(chunk);
    return hash.digest('hex');
  },
  hashBase64: async (base64) => sha256(Buffer.from(base64, 'base64')),
};

export const uuid = (n) => `10000000-0000-4000-8000-${String(n).padStart(12, '0')}`;

const NO_PREFERENCES = { hasReceipts: false, lastBackupAt: null, reminderDismissedAt: null };

/** Temporary files in memory. `files` holds those that were not deleted. */
const createTempFiles = (files, fileStep) => () =>
  fileStep('create file', () => {
    let parts = [];
    const join = () => (parts = parts.length === 1 ? parts : [Buffer.concat(parts)])[0];
    const file = {
      size: 0,
      append: (bytes) =>
        fileStep(
          'write file',
          () => void (parts.push(Buffer.from(bytes)), (file.size += bytes.length)),
        ),
      read: async (start, length) => join().subarray(start, start + length),
      delete: () => void files.delete(file),
    };
    files.add(file);
    return file;
  });

export const readText = async ({ content }) => (await content.read(0, content.size)).toString();

/**
 * The real Store on SQLite, and a device that records what it is asked to do. With `mayFail`, a
 * database that does not open is no reason to reject.
 */
export async function createTestDeps({
  file = ':memory:',
  isPro = false,
  firstId = 1,
  createId = uuid,
  folder = createDatabaseFolder(file),
  preferences = { ...NO_PREFERENCES, isPro: false },
  mayFail = false,
} = {}) {
  const hooks = { beforeStep: () => undefined };
  const clock = { time: new Date(2027, 0, 6, 12).getTime() };
  const now = () => new Date((clock.time += 1000));
  let ids = firstId;
  const newId = () => createId(ids++);
  const readLastKnown = async () => ({ ...preferences });
  const store = {
    ...openStore(
      createDatabaseFiles(folder, (step) => hooks.beforeStep(step)),
      { now, newId, region: REGION, readLastKnown },
    ),
    readAll: () => readAllRecords(folder.getLive()),
  };
  await store.getSettings().catch((error) => mayFail || Promise.reject(error));
  if (isPro) await store.setPro(true);

  const fileStep = (name, work) =>
    wrapErrors('fileFailed', () => {
      hooks.beforeStep(name);
      return work();
    });
  const logoFiles = new Map();
  const sandbox = new Map();
  const tempFiles = new Set();
  const sent = [];
  const send = async (what, to) => {
    sent.push({ ...what, to });
    return 'handed';
  };
  const device = {
    hasher,
    newId,
    createTempFile: createTempFiles(tempFiles, fileStep),
    isForeground: () => true,
    onForegroundChange: () => () => undefined,
    billing: createSandboxBilling({
      getItem: async (key) => sandbox.get(key) ?? null,
      setItem: async (key, value) => void sandbox.set(key, value),
    }),
    logos: {
      write: (name, png) => fileStep('write logo', () => logoFiles.set(name, png)),
      read: async (name) => logoFiles.get(name) ?? null,
      keepOnly: (names) =>
        fileStep('sweep logos', () => {
          for (const name of logoFiles.keys()) if (!names.includes(name)) logoFiles.delete(name);
        }),
    },
    sharer: {
      sendText: async (text, to) => send({ ...text, text: await readText(text) }, to),
      sendPages: send,
      clear: () => fileStep('clear cache', () => (sent.length = 0)),
    },
    preferences: {
      read: readLastKnown,
      write: (change) => fileStep('write preferences', () => Object.assign(preferences, change)),
      clear: () => fileStep('clear preferences', () => Object.assign(preferences, NO_PREFERENCES)),
    },
  };

  async function edit(id, change, transitions = []) {
    await store.saveDraft(id, { ...toContent(await store.getReceipt(id)), ...change }, transitions);
    return id;
  }

  return {
    ...{ store, device, now, formats: createFormats(REGION.format) },
    ...{ folder, hooks, clock, logoFiles, tempFiles, preferences, sandbox, sent, edit },
    /** The live database, which a restore or a wipe replaces. */
    get database() {
      return folder.getLive();
    },
    sell: async (change = {}, transitions = []) =>
      edit(await store.createDraft(), change, transitions),
    numbers: async (filter = {}) =>
      (await store.listReceipts({ ...EMPTY_FILTER, ...filter }, 100)).map(({ number }) => number),
  };
}

/** `mostPerRead` makes the pieces as small as a test needs. */
export function toPickedFile(text, mostPerRead = Infinity) {
  const bytes = Buffer.from(text);
  const read = async (start, length) =>
    bytes.subarray(start, start + Math.min(length, mostPerRead));
  return { size: bytes.length, read };
}

export const noop = () => undefined;

/** The text of a backup of these records. */
export const createBackupText = async (deps) => readText(await createBackup(deps, noop));

export const restoreText = async (deps, text, mostPerRead) =>
  restoreBackup(deps, await checkBackup(deps, toPickedFile(text, mostPerRead), noop));
