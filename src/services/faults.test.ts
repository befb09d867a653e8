import { expect, test } from 'vitest';
import { BLUE_PNG } from '../../test/support/images';
import { fileOf, quietly, testKit } from '../../test/support/kit';
import { content, party, SALE } from '../../test/support/receipts';
import { BRAND, stockedKit } from '../../test/support/shop';
import { failureText } from '../i18n';
import { checkBackup, makeBackup, restoreBackup } from './backup';
import { eraseEverything } from './erase';
import { saveTemplate } from './logos';

const other = await testKit({ isPro: true, firstId: 5000 });
await saveTemplate(other, BRAND, BLUE_PNG);
await other.sell({ ...SALE, templateId: BRAND.id }, ['issued']);
const backup = await checkBackup(other, fileOf((await makeBackup(other, quietly)).text), quietly);

const sale = content({
  ...SALE,
  number: 'New',
  saveCustomer: true,
  customerSnapshot: party('Ortiz'),
});

const JOBS = {
  New: (kit) => kit.store.createDraft(),
  save: (kit) => kit.store.saveDraft(kit.draft, sale),
  'paid and share': (kit) => kit.store.saveDraft(kit.draft, sale, ['issued', 'paid']),
  'a change of status': (kit) => kit.store.changeStatus(kit.paid, 'refunded'),
  'a new logo': (kit) => saveTemplate(kit, BRAND, BLUE_PNG),
  restore: (kit) => restoreBackup(kit, backup, quietly),
  'delete-all': eraseEverything,
};

/** The records, and the content of each logo that they refer to. */
async function stateOf({ store, logoFiles, draft }) {
  const logos = (await store.logosInUse()).map((name) => logoFiles.get(name));
  return { records: await store.readAll(), logos, recovery: await store.getRecovery(draft) };
}

async function runFailing(job, fails) {
  const kit = await stockedKit();
  await kit.store.keepRecovery(kit.draft, 'typed');
  const before = await stateOf(kit);
  let steps = 0;
  kit.hooks.beforeStep = (step) => {
    if (step !== 'ROLLBACK' && fails(steps++)) throw new Error('disk I/O error');
  };
  const error = await job(kit).then(quietly, (thrown) => thrown);
  kit.hooks.beforeStep = quietly;
  return { before, after: await stateOf(kit), error, steps };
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
        expect(failureText(error)).toMatch(
          isDone ? /records are deleted/ : /records are as they were/,
        );
        expect(failureText(error)).toContain('disk I/O error');
      }
    }
  }
});
