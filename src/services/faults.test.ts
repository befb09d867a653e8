import { expect, test } from 'vitest';
import { createTestDeps, noop, toPickedFile } from '../../test/support/dependencies';
import { BLUE_PNG } from '../../test/support/images';
import { content, customer, SALE } from '../../test/support/receipts';
import { BRAND, createStockedDeps } from '../../test/support/shop';
import { translateError } from '../i18n';
import { checkBackup, createBackup, restoreBackup } from './backup';
import { deleteAllData } from './deleteAllData';
import { saveTemplate } from './logos';

const other = await createTestDeps({ isPro: true, firstId: 5000 });
await saveTemplate(other, BRAND, BLUE_PNG);
await other.sell({ ...SALE, templateId: BRAND.id }, ['issued']);
const backup = await checkBackup(other, toPickedFile((await createBackup(other, noop)).text), noop);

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
  restore: (deps) => restoreBackup(deps, backup, noop),
  'delete-all': deleteAllData,
};

/** The records, and the content of each logo that they refer to. */
async function readState({ store, logoFiles, draft }) {
  const logos = (await store.listLogosInUse()).map((name) => logoFiles.get(name));
  return { records: await store.readAll(), logos, recovery: await store.getRecovery(draft) };
}

async function runFailing(job, fails) {
  const deps = await createStockedDeps();
  await deps.store.saveRecovery(deps.draft, 'typed');
  const before = await readState(deps);
  let steps = 0;
  deps.hooks.beforeStep = (step) => {
    if (step !== 'ROLLBACK' && fails(steps++)) throw new Error('disk I/O error');
  };
  const error = await job(deps).then(noop, (thrown) => thrown);
  deps.hooks.beforeStep = noop;
  return { before, after: await readState(deps), error, steps };
}

test.each(Object.entries(JOBS))('%s is all or nothing, whichever step fails', async (_, job) => {
  const whole = await runFailing(job, () => false);
  expect(whole.error).toBeUndefined();
  expect(whole.after).not.toEqual(whole.before);
  expect(whole.steps).toBeGreaterThan(4);

  for (let step = 0; step < whole.steps; step++) {
    // One step fails, or, as after a kill, that step and every later one.
    for (const fails of [(at) => at === step, (at) => at >= step]) {
      const { before, after, error } = await runFailing(job, fails);
      const isDone = !error || error.code === 'leftovers';
      expect(after).toEqual(isDone ? whole.after : before);
      if (error) {
        expect(translateError(error)).toMatch(
          isDone ? /records are deleted/ : /records are as they were/,
        );
        expect(translateError(error)).toContain('disk I/O error');
      }
    }
  }
});
