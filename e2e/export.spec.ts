import { parse } from 'csv-parse/sync';
import { goPro } from '../test/acceptance';
import { printInChromium, readPdf } from '../test/support/pdf';
import { createStockedDeps } from '../test/support/shop';
import { expect, test } from './app';
import { restoreFrom } from './stock';

test('exports take the current list or a date range, as CSV or as PDFs', async ({ app }) => {
  await goPro(app);
  await restoreFrom(app, await createStockedDeps());
  await app.tap('saved-view');
  await app.counts('receipt-row', 1);
  await app.tap('export');
  await app.sees('export-filter', /Paid.*Lena Café/);
  const numbersIn = async () => [
    ...new Set((await app.exported('export-batch-csv')).text.match(/R-\d+/g)),
  ];
  expect(await numbersIn()).toEqual(['R-0001']);
  await app.tap('export-range');
  await app.type('export-from', '2027-01-01');
  await app.type('export-to', '2027-01-31');
  await app.sees('export-count', 'Receipts: 2');
  await app.sees('export-filter', /Issued, Paid, Refunded.*Jan\s1,\s2027 – Jan\s31,\s2027/);
  await app.sees('export-sum', /\$24\.84/);
  await app.tap('export-rows-receipts');
  const { text } = await app.exported('export-batch-csv');
  expect(parse(text, { bom: true, columns: true })).toMatchObject([
    { receipt_status: 'Refunded', receipt_refund_date: '2027-01-06' },
    { receipt_status: 'Paid', receipt_total: '24.84' },
  ]);

  await app.tap('export-draft');
  await app.tap('export-voided');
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

  await app.tap('export-paper-letter');
  await app.tap('export-one-pdf');
  await expect.poll(async () => (await app.prints()).at(-1).title).toMatch(/^Receipts-2027/);
  const { html } = (await app.prints()).at(-1);
  const pdf = await readPdf(await printInChromium(app.page.context().browser(), html));
  expect(pdf.pages.map(({ width, text }) => [Math.round(width), text.match(/R-\d+/)[0]])).toEqual(
    [1, 2, 3, 4].map((number) => [612, `R-000${number}`]),
  );
});
