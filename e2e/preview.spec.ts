import { customer, SALE } from '../test/support/receipts';
import { expect, test } from './app';
import { stockWith } from './stock';

test('the preview fits the screen, zooms, and keeps the chosen paper', async ({ app }) => {
  await stockWith(app, (deps) =>
    deps.sell({ ...SALE, customerSnapshot: customer('Lena') }, ['issued']),
  );
  await app.tap('receipt-row');
  await app.tap('preview');
  const width = async () => (await app.find('pdf-frame').boundingBox()).width;
  await expect.poll(width).toBeCloseTo(390, -2);
  await app.tapNamed('Zoom in');
  await expect.poll(width).toBeGreaterThan(500);

  await app.tap('add-business');
  await app.type('business-name', 'Harbour Tea');
  await app.tap('business-save');
  await expect(app.find('pdf-frame').contentFrame().getByText('Harbour Tea')).toBeVisible();
  await app.tap('paper-roll');
  await expect(app.find('pdf-frame')).toHaveAttribute('srcdoc', /size:227pt/);
  await app.printed('print');
  expect((await app.prints())[0].html).toBe(await app.find('pdf-frame').getAttribute('srcdoc'));
});
