import { expect, test } from 'vitest';
import { quietly, testKit } from '../../test/support/kit';
import { SALE } from '../../test/support/receipts';
import { stockedKit } from '../../test/support/shop';
import { NO_FILTER } from '../domain/defaults';
import { batchCsv, sharePdfs } from './exports';
import { oneAtATime } from './oneAtATime';

test('a batch CSV holds all of the filtered list, past any page', async () => {
  const kit = await testKit({ isPro: true });
  for (let made = 0; made < 90; made++) await kit.sell(SALE, made % 9 ? ['paid'] : []);
  const filter = { ...NO_FILTER, statuses: ['paid'], from: '2027-01-01', to: '2027-01-31' };
  const { name, text } = await batchCsv(kit, filter);
  expect(name).toBe('Receipts-2027-01-01-2027-01-31.csv');
  expect(text.match(/,Paid,/g)).toHaveLength(160);
  expect(text).not.toContain('Draft');
});

test('a batch needs Pro, and something to export', async () => {
  await expect(batchCsv(await testKit(), NO_FILTER)).rejects.toMatchObject({ code: 'proOnly' });
  const empty = await testKit({ isPro: true });
  await expect(batchCsv(empty, NO_FILTER)).rejects.toMatchObject({ code: 'nothingToExport' });
});

test('batch PDFs go as separate files, until Stop', async () => {
  const kit = await stockedKit();
  const stop = new AbortController();
  const stopAtThird = ({ current }) => current === 3 && stop.abort();
  expect(await sharePdfs(kit, NO_FILTER, stopAtThird, stop.signal)).toEqual({
    current: 2,
    total: 4,
  });
  expect(kit.sent.map((it) => it.fileName)).toEqual(['Receipt-R-0004.pdf', 'Receipt-R-0003.pdf']);
});

test('a second file is refused while one is being sent, and taken after it failed', async () => {
  const first = Promise.withResolvers();
  const outbox = oneAtATime({ sendPages: () => first.promise, sendText: async () => 'handed' });
  const sending = outbox.sendPages().catch(quietly);
  await expect(outbox.sendText()).rejects.toMatchObject({ code: 'busy' });
  first.reject(new Error());
  await sending;
  expect(await outbox.sendText()).toBe('handed');
});
