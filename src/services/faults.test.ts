import { expect, test } from 'vitest';
import {
  createBackupText,
  createTestDeps,
  noop,
  restoreText,
} from '../../test/support/dependencies';
import { BLUE_PNG } from '../../test/support/images';
import { content, customer, SALE } from '../../test/support/receipts';
import { BRAND, createStockedDeps } from '../../test/support/shop';
import { translateError } from '../i18n';
import { deleteAllData } from './deleteAllData';
import { saveTemplate } from './logos';

const other = await createTestDeps({ isPro: true, firstId: 5000 });
await saveTemplate(other, BRAND, BLUE_PNG);
await other.sell({ ...SALE, templateId: BRAND.id }, ['issued']);
const backup = await createBackupText(other);

const sale = content({
  ...SALE,
  number: 'New',
  saveCustomer: true,
  customerSnapshot: customer('Ortiz'),
});

const JOBS = {
  New: (deps) => deps.store.createDraft(),
  save: (deps) => deps.store.saveDraft(deps.draft, sale),
  'paid and share': (deps) => deps.store.saveDraft(deps.draft, sale, ['issued', 'paid']),
  'a change of status': (deps) => deps.store.changeStatus(deps.paid, 'refunded'),
  'a new logo': (deps) => saveTemplate(deps, BRAND, BLUE_PNG),
  restore: (deps) => restoreText(deps, backup),
  'delete-all': deleteAllData,
};

// A restore moves the records to the other of two files, so the next job takes other steps.
const CASES = [
  ...Object.entries(JOBS).map(([name, job]) => [name, job, false]),
  ['a second restore', JOBS.restore, true],
  ['delete-all after a restore', deleteAllData, true],
];

/** The records, and the content of each logo that they refer to. */
async function readState(store, { logoFiles, draft }) {
  const logos = (await store.listLogosInUse()).map((name) => logoFiles.get(name));
  return { records: await store.readAll(), logos, recovery: await store.getRecovery(draft) };
}

async function runFailing(job, fails, isRestored) {
  const deps = await createStockedDeps({ preferences: { isPro: true, hasReceipts: false } });
  if (isRestored) await restoreText(deps, await createBackupText(deps));
  await deps.store.saveRecovery(deps.draft, 'typed');
  const before = await readState(deps.store, deps);
  deps.tempFiles.clear();
  let steps = 0;
  deps.hooks.beforeStep = (step) => {
    if (step !== 'ROLLBACK' && fails(steps++)) throw new Error('disk I/O error');
  };
  const error = await job(deps).then(noop, (thrown) => thrown);
  deps.hooks.beforeStep = noop;
  // What counts is what the next launch finds.
  const { store } = await createTestDeps({ folder: deps.folder, preferences: deps.preferences });
  expect(deps.folder.list()).toHaveLength(1);
  return { deps, before, after: await readState(store, deps), error, steps };
}

// One step fails, or, as after a kill, that step and every later one.
const listFaults = (steps) =>
  Array.from({ length: steps }, (_, step) => [(at) => at === step, (at) => at >= step]).flat();

test.each(CASES)('%s is all or nothing, whichever step fails', async (_, job, isRestored) => {
  const whole = await runFailing(job, () => false, isRestored);
  expect(whole.error).toBeUndefined();
  expect(whole.after).not.toEqual(whole.before);
  expect(whole.steps).toBeGreaterThan(4);

  for (const fails of listFaults(whole.steps)) {
    const { deps, before, after, error } = await runFailing(job, fails, isRestored);
    const isDone = !error || error.code === 'leftovers';
    expect(after).toEqual(isDone ? whole.after : before);
    expect(deps.tempFiles.size).toBe(0);
    if (error) {
      expect(translateError(error)).toMatch(
        isDone ? /records are deleted/ : /records are as they were/,
      );
      expect(translateError(error)).toContain('disk I/O error');
    }
  }
});

test('a backup is whole or refused, and changes nothing, whichever step fails', async () => {
  let data;
  const backUp = async (deps) => void (data = JSON.parse(await createBackupText(deps)).data);
  const { steps } = await runFailing(backUp, () => false);
  const whole = data;

  for (const fails of listFaults(steps)) {
    data = undefined;
    const { deps, before, after, error } = await runFailing(backUp, fails);
    expect(after).toEqual(before);
    expect([data, deps.tempFiles.size]).toEqual(error ? [undefined, 0] : [whole, 1]);
    if (error) expect(translateError(error)).toContain('disk I/O error');
  }
});
