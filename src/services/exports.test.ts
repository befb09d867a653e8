import { expect, test } from 'vitest';
import { createTestDeps, noop } from '../../test/support/dependencies';
import { SALE } from '../../test/support/receipts';
import { createStockedDeps } from '../../test/support/shop';
import { EMPTY_FILTER } from '../domain/defaults';
import { createBatchCsv, sharePdfs } from './exports';
import { withShareLock } from './shareLock';

test('a batch CSV holds all of the filtered list, past any page', async () => {
  const deps = await createTestDeps({ isPro: true });
  for (let made = 0; made < 90; made++) await deps.sell(SALE, made % 9 ? ['paid'] : []);
  const filter = { ...EMPTY_FILTER, statuses: ['paid'], from: '2027-01-01', to: '2027-01-31' };
  const { name, text } = await createBatchCsv(deps, filter);
  expect(name).toBe('Receipts-2027-01-01-2027-01-31.csv');
  expect(text.match(/,Paid,/g)).toHaveLength(160);
  expect(text).not.toContain('Draft');
});

test('a batch needs Pro, and something to export', async () => {
  await expect(createBatchCsv(await createTestDeps(), EMPTY_FILTER)).rejects.toMatchObject({
    code: 'proOnly',
  });
  const empty = await createTestDeps({ isPro: true });
  await expect(createBatchCsv(empty, EMPTY_FILTER)).rejects.toMatchObject({
    code: 'nothingToExport',
  });
});

test('batch PDFs go as separate files, until Stop', async () => {
  const deps = await createStockedDeps();
  const stop = new AbortController();
  const stopAtThird = ({ current }) => current === 3 && stop.abort();
  expect(await sharePdfs(deps, EMPTY_FILTER, stopAtThird, stop.signal)).toEqual({
    current: 2,
    total: 4,
  });
  expect(deps.sent.map((it) => it.fileName)).toEqual(['Receipt-R-0004.pdf', 'Receipt-R-0003.pdf']);
});

test('a second file is refused while one is being sent, and taken after it failed', async () => {
  const first = Promise.withResolvers();
  const outbox = withShareLock({ sendPages: () => first.promise, sendText: async () => 'handed' });
  const sending = outbox.sendPages().catch(noop);
  await expect(outbox.sendText()).rejects.toMatchObject({ code: 'busy' });
  first.reject(new Error());
  await sending;
  expect(await outbox.sendText()).toBe('handed');
});
