import { createStockedDeps } from '../test/support/shop';
import { expect, test } from './app';
import { goPro, restoreFrom } from './stock';

test('exports take the current list or a date range, as CSV or as PDFs', async ({ app }) => {
  await goPro(app);
  await restoreFrom(app, await createStockedDeps());
  await app.tap('saved-view');
  await app.counts('receipt-row', 1);
  await app.tap('export');
  const numbersIn = async () => [
    ...new Set((await app.exported('export-batch-csv')).text.match(/R-\d+/g)),
  ];
  expect(await numbersIn()).toEqual(['R-0001']);
  await app.tap('export-range');
  await app.type('export-from', '2027-01-01');
  await app.type('export-to', '2027-01-31');
  await app.sees('export-count', 'Receipts: 4');
  expect(await numbersIn()).toHaveLength(4);

  await app.tap('export-pdfs');
  await app.tap('export-stop');
  await app.sees('toast', /Stopped after [123] of 4/);
  const stoppedAt = (await app.prints()).length;
  await app.tap('export-pdfs');
  await expect
    .poll(async () => (await app.prints()).slice(stoppedAt).map(({ title }) => title))
    .toEqual([4, 3, 2, 1].map((number) => `Receipt-R-000${number}`));
});
