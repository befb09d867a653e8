import { createHash } from 'node:crypto';
import { DatabaseSync } from 'node:sqlite';
import { openStore } from '../../src/data/openStore';
import { EMPTY_FILTER } from '../../src/domain/defaults';
import { wrapErrors } from '../../src/domain/errors';
import { toContent } from '../../src/domain/receipt';
import { createFormats } from '../../src/i18n/formats';
import { createSandboxBilling } from '../../src/native/billing/sandboxBilling';
import { createBackup } from '../../src/services/backup';
import { REGION } from './receipts';
import { createSql } from './sqlite';

const sha256 = (data) => createHash('sha256').update(data).digest('hex');
export const hasher = {
  hashText: async (text) => sha256(text),
  hashBase64: async (base64) => sha256(Buffer.from(base64, 'base64')),
};

export const uuid = (n) => `10000000-0000-4000-8000-${String(n).padStart(12, '0')}`;

/** The real Store on SQLite, and a device that records what it is asked to do. */
export async function createTestDeps({
  file = ':memory:',
  isPro = false,
  firstId = 1,
  createId = uuid,
} = {}) {
  const database = new DatabaseSync(file);
  const hooks = { beforeStep: () => undefined };
  const clock = { time: new Date(2027, 0, 6, 12).getTime() };
  const now = () => new Date((clock.time += 1000));
  let ids = firstId;
  const newId = () => createId(ids++);
  const store = openStore(
    Promise.resolve(createSql(database, (statement) => hooks.beforeStep(statement))),
    { now, newId, region: REGION },
  );
  await store.getSettings();
  if (isPro) await store.setPro(true);

  const fileStep = (name, work) =>
    wrapErrors('fileFailed', () => {
      hooks.beforeStep(name);
      return work();
    });
  const logoFiles = new Map();
  const sandbox = new Map();
  const sent = [];
  const send = async (what, to) => {
    sent.push({ ...what, to });
    return 'handed';
  };
  const device = {
    hasher,
    newId,
    isForeground: () => true,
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
      sendText: send,
      sendPages: send,
      clear: () => fileStep('clear cache', () => (sent.length = 0)),
    },
    preferences: { clear: () => fileStep('clear preferences', () => undefined) },
  };

  async function edit(id, change, transitions = []) {
    await store.saveDraft(id, { ...toContent(await store.getReceipt(id)), ...change }, transitions);
    return id;
  }

  return {
    ...{ store, device, now, formats: createFormats(REGION.format) },
    ...{ database, hooks, clock, logoFiles, sandbox, sent, edit },
    sell: async (change = {}, transitions = []) =>
      edit(await store.createDraft(), change, transitions),
    numbers: async (filter = {}) =>
      (await store.listReceipts({ ...EMPTY_FILTER, ...filter }, 100)).map(({ number }) => number),
  };
}

export const toPickedFile = (text) => ({ size: Buffer.byteLength(text), text: async () => text });
export const noop = () => undefined;

/** The text of a backup of these records. */
export const createBackupText = async (deps) => (await createBackup(deps, noop)).text;
