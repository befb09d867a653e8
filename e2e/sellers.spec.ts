// Four sellers, each from a first launch to the page in their customer's hand.
import { changeStatus, goPro, nameBusiness } from '../test/acceptance';
import { createPng } from '../test/support/images';
import { expect, test } from './app';

const oneLine = (text) => text.replace(/\s+/g, ' ');

async function changeSettings(app, form, typed, ...taps) {
  await app.tap('tab-settings');
  await app.tap(`${form}-setting`);
  for (const [id, text] of Object.entries(typed)) await app.type(id, text);
  for (const id of taps) await app.tap(id);
  await app.tap('save');
  await app.tap('tab-receipts');
}

async function startSale(app, ...items) {
  await app.tap('new-receipt');
  await app.tap('line-1-description');
  await app.page.keyboard.type(items.map((item) => item.join('\n')).join('\n'));
}

async function payAndShare(app) {
  await app.tap('paid-and-share');
  return oneLine(await app.printed('confirm'));
}

const lastPrint = async (app) => (await app.prints()).at(-1);

test('a plumber in New York taxes parts at 8.875% and not labour, and is paid by check', async ({
  app,
}) => {
  await nameBusiness(app, 'Ortiz Plumbing');
  await changeSettings(app, 'defaults', { 'default-tax': '8.875', 'tax-name': 'Sales tax' });
  await startSale(app, ['Parts', '1', '963.50'], ['Labour', '5', '90']);
  await app.tap('line-2-untaxed');
  await app.sees('tax-amount-label', 'Sales tax (8.875%) on 963.50');
  await app.tap('payment-other');
  await app.type('payment-method', 'Check');
  await app.tap('add-payment-reference');
  await app.type('payment-reference', '1042');

  const page = await payAndShare(app);
  for (const text of [
    'Subtotal 1,413.50',
    'Sales tax (8.875%) on 963.50 85.51',
    'Total $1,499.01',
    'Check',
    'Reference 1042',
  ]) {
    expect(page).toContain(text);
  }
  expect((await lastPrint(app)).html).toContain('size:612pt 792pt');

  // Later settings don't reword it, and the next sale remembers that labour has no tax.
  await app.back();
  await changeSettings(app, 'defaults', { 'tax-name': 'NY tax' });
  await changeSettings(app, 'wording', { 'receipt-title': 'Factura' }, 'language-es');
  await app.tap('receipt-row');
  await app.seesText('Sales tax (8.875%) on 963.50');
  expect(oneLine(await app.printed('share'))).toBe(page);
  await app.tap('next-receipt');
  await app.tapNamed('Use Labour 90.00');
  await app.isChecked('line-1-untaxed');
});

test.describe('in London', () => {
  test.use({ locale: 'en-GB' });
  test('a stall sells at shelf prices, gives change, and reads off the day’s takings', async ({
    app,
  }) => {
    await changeSettings(app, 'business', {
      'business-name': 'Borough Bees',
      'business-tax-id': 'GB123456789',
    });
    await changeSettings(
      app,
      'defaults',
      { 'default-tax': '20', 'tax-name': 'VAT' },
      'default-tax-included',
    );
    await changeSettings(app, 'wording', { 'tax-id-label': 'VAT no.' });
    await startSale(app, ['Honey', '1', '12'], ['Candle', '3', '5']);
    await app.tap('add-cash-received');
    await app.type('cash-received', '30');
    await app.sees('change', '3.00');
    await app.tap('preview');
    await app.tap('paper-roll58');
    await app.isChecked('paper-roll58');
    await app.back();

    const page = await payAndShare(app);
    for (const text of [
      'Total £27.00',
      'of which VAT (20%) 4.50',
      'Change 3.00',
      'VAT no. GB123456789',
    ]) {
      expect(page).toContain(text);
    }
    expect((await lastPrint(app)).html).toContain('size:164pt');
    await app.back();
    await app.sees('takings', '£27.00');
  });
});

test.describe('in Germany', () => {
  test.use({ locale: 'de-DE' });
  test('a tutor’s receipts have no English word, and a sentence that was typed once', async ({
    app,
  }) => {
    const NOTE = 'Gemäß § 19 UStG wird keine Umsatzsteuer berechnet.';
    await app.page.clock.setSystemTime(new Date(2027, 2, 6, 12));
    await nameBusiness(app, 'Nachhilfe Nord');
    await changeSettings(app, 'defaults', { 'default-notes': NOTE });
    await startSale(app, ['Mathematik', '1,5', '32,00']);

    const page = await payAndShare(app);
    for (const text of ['Quittung', '6. März 2027', 'Gesamt 48,00 €', 'Zahlungsart Bar', NOTE]) {
      expect(page).toContain(text);
    }
    expect(page).not.toMatch(/receipt|total|paid|cash|thank|date|amount|price|notes|page/i);
    expect((await lastPrint(app)).title).toBe('Quittung-R-0001');

    await app.tap('next-receipt');
    await app.holds('notes', NOTE);
    await app.tap('item-suggestion');
    await app.tap('language');
    await app.tap('language-fr');
    expect(await payAndShare(app)).toMatch(/Reçu.*6 mars 2027.*Gemäß § 19/);
  });
});

test.describe('in Ontario', () => {
  test.use({ locale: 'en-CA' });
  test('a joiner prints the whole wordmark and the day of a refund', async ({ app }) => {
    await app.page.clock.setSystemTime(new Date(2027, 0, 6, 12));
    await goPro(app);
    await nameBusiness(app, 'Maple Joinery');
    await changeSettings(app, 'defaults', { 'default-tax': '13', 'tax-name': 'HST' });
    await app.tap('tab-settings');
    await app.tap('logo-setting');
    await app.picks(
      'choose-logo',
      Buffer.from(createPng(1000, 200), 'base64'),
      'logo.png',
      'image/png',
    );
    await app.tap('logo-whole');
    await app.tap('save');
    await app.tap('tab-receipts');
    await startSale(app, ['Oak shelf', '2', '140'], ['Fitting', '1.5', '80']);
    await app.type('issue-date', '2026-11-20');
    await app.tap('paid-and-share');
    await app.sees('sale-summary', /Nov 20, 2026/);
    await app.tap('paid-only');
    await changeStatus(app, 'status-refund', 'Refunded');

    const page = oneLine(await app.printed('share'));
    for (const text of [
      'Nov 20, 2026',
      'HST (13%) 52.00',
      'Total $452.00',
      'in CAD',
      'REFUNDED',
      'Refunded on Jan 6, 2027',
    ]) {
      expect(page).toContain(text);
    }
    await app.tap('preview');
    const logo = app.find('pdf-frame').contentFrame().getByAltText('Logo');
    await expect
      .poll(() => logo.evaluate((it) => Math.round(it.naturalWidth / it.naturalHeight)))
      .toBe(5);
    const { width, height } = await logo.boundingBox();
    expect(width / height).toBeGreaterThan(4.5);
  });
});
