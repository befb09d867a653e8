import { addDrafts, saveDraft } from '../test/acceptance';
import { line } from '../test/support/receipts';
import { createStockedDeps } from '../test/support/shop';
import { expect, test } from './app';
import { restoreFrom, stockWith } from './stock';

test('a filter is plain to see, and one tap clears it', async ({ app }) => {
  await restoreFrom(app, await createStockedDeps());
  await app.tap('filter');
  await app.tap('filter-paid');
  await app.tap('filter-voided');
  await app.type('filter-from', '2027-01-07');
  await app.type('filter-to', '2027-01-06');
  await app.sees('filter-to-error', 'The range ends before it starts.');
  await app.type('filter-from', '2027-01-06');
  await app.counts('filter-to-error', 0);
  await app.tap('filter-apply');
  await app.counts('receipt-row', 2);
  await app.sees('filter-summary', 'Filtered by Paid, Voided, Date');
  await app.type('search', 'nobody');
  await app.seesText('Nothing matches');
  await app.type('search', 'CAFE');
  await app.counts('receipt-row', 1);
  await app.type('search', 'Jan 6, 2027');
  await app.tap('filter-clear');
  await app.counts('receipt-row', 4);
});

test('a tap beside a question dismisses it, and changes nothing', async ({ app }) => {
  await saveDraft(app);
  await app.tap('status-void');
  await app.find('confirm').hover();
  await app.page.mouse.click(200, 100);
  await app.counts('confirm', 0);
  await app.sees('status', 'Draft');
});

test('the list goes on past its first page', async ({ app }) => {
  await stockWith(app, async (deps) => {
    for (let made = 0; made < 100; made++) await deps.sell({ lines: [line('Tea')] });
  });
  await app.sees('receipt-row', /R-0100/);
  await app.page.mouse.move(200, 400);
  await expect(async () => {
    await app.page.mouse.wheel(0, 3000);
    await expect(app.all('receipt-row').filter({ hasText: 'R-0001' })).toBeInViewport({
      timeout: 300,
    });
  }).toPass();
});

test('a Draft is duplicated and deleted', async ({ app }) => {
  await saveDraft(app, 'Lena');
  await app.tap('duplicate');
  await app.holds('receipt-number', 'R-0002');
  await app.holds('customer-name', 'Lena');
  await app.tap('save');
  await app.tap('delete');
  await app.seesText('Delete R-0002?');
  await app.tap('confirm');
  await app.counts('receipt-row', 1);
  await app.sees('receipt-row', /R-0001/);
});

test('customers are added, found, edited and deleted, and receipts keep their copy', async ({
  app,
}) => {
  await app.tap('tab-customers');
  await app.seesText('No customers yet');
  await app.tap('new-customer');
  await app.type('customer-email', 'lena@cafe.example');
  await app.tap('save');
  await app.sees('customer-name-error', 'This can’t be empty.');
  await app.type('customer-name', 'Lena Café');
  await app.tap('save');
  await app.type('customer-search', 'zed');
  await app.seesText('Nothing matches');
  await app.type('customer-search', 'CAFE');
  await app.sees('customer-row', /Lena Café.*lena@cafe\.example/);

  await app.tap('tab-receipts');
  await app.tap('new-receipt');
  await app.tap('customer-suggestion');
  await app.tap('save');
  await app.sees('status', 'Draft');
  await app.back();

  await app.tap('tab-customers');
  await app.tap('customer-row');
  await app.type('customer-name', 'Cafe Mona');
  await app.back();
  await app.tap('leave-save');
  await app.sees('customer-row', /Cafe Mona/);
  await app.tap('customer-row');
  await app.tap('delete');
  await app.tap('confirm');
  await app.seesText('Nothing matches');
  await app.tap('tab-receipts');
  await app.sees('receipt-row', /Lena Café/);
});

test('defaults and numbering are checked as typed, and reach the next receipt', async ({ app }) => {
  await app.tap('tab-settings');
  await app.tap('defaults-setting');
  await app.type('default-currency', 'chf');
  await app.type('default-tax', '8.87501');
  await app.sees('default-tax-error', 'Use at most four decimals.');
  await app.type('default-tax', '8,1 %');
  await app.type('payment-methods', ' Twint \n\ncash\nCASH');
  await app.tap('save');
  await app.sees('defaults-setting', /CHF.*8\.1%.*Twint, cash$/);
  await app.tap('numbering-setting');
  await app.type('prefix', '2027/');
  await app.type('padding', '99');
  await app.sees('padding-error', /from 0 to 12/);
  await app.type('padding', '2');
  await app.tap('save');

  await app.tap('tab-receipts');
  await app.tap('new-receipt');
  await app.holds('receipt-number', '2027/01');
  await app.holds('currency', 'CHF');
  await app.holds('tax-rate', '8.1');
  await expect(app.page.getByRole('radio', { name: 'Twint' })).toBeChecked();
  await app.tap('preview');
  expect(await app.printed('save-to-files')).toContain('2027/01');
  expect((await app.prints())[0].title).toBe('Receipt-2027-01');
});

test('Settings shows the number that New will give, when the counter is set back', async ({
  app,
}) => {
  await addDrafts(app, 'Lena');
  await app.tap('tab-settings');
  await app.tap('numbering-setting');
  await app.type('next-number', '1');
  await app.sees('next-example', /R-0002/);
  await app.type('prefix', 'r-');
  await app.tap('save');
  await app.sees('numbering-setting', /r-0002/);
});

test('the theme applies at once, and before the app has loaded', async ({ app }) => {
  const ground = () =>
    app.page.evaluate(() => getComputedStyle(document.documentElement).backgroundColor);
  await app.tap('tab-settings');
  await app.tap('theme-dark');
  await expect.poll(ground).toBe('rgb(15, 21, 18)');
  await expect(app.page.getByText('Business details')).toHaveCSS('color', 'rgb(226, 232, 226)');
  await app.page.route('**/*.js', (route) => route.abort());
  await app.restart();
  expect(await ground()).toBe('rgb(15, 21, 18)');
});
