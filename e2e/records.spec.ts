import { addDrafts, goPro, saveDraft } from '../test/acceptance';
import { uuid } from '../test/support/dependencies';
import { customer, line } from '../test/support/receipts';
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
  await app.sees('filter-summary', 'Filtered by Paid, Voided · Jan 6, 2027');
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
  await app.type('payment-methods', ' ');
  await app.sees('payment-methods-error', 'Add at least one payment method.');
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
  await app.type('line-1-description', 'Tea');
  await app.type('line-1-price', '2');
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

test('the list opens with the takings, which follow the search and the filter', async ({ app }) => {
  await app.page.clock.setSystemTime(new Date(2027, 0, 6, 15));
  await app.restart();
  await app.sees('takings', '$0.00');
  await stockWith(app, async ({ sell }) => {
    const sale = (issueDate, item, more = {}, route = ['paid']) =>
      sell({ issueDate, lines: [item], ...more }, route);
    await sale('2026-12-12', line('Tea', 10_000), { customerSnapshot: customer('Lena') });
    await sale('2027-01-04', line('Tea', 1200), { currency: 'EUR' });
    await sale('2027-01-06', line('Tea', 450));
    await sale('2027-01-06', line('Cake', 325));
    await sale('2027-01-06', line('Tea', 9900), {}, ['issued']);
  });
  await app.sees('takings', '$7.75');
  await app.sees('takings-count', '2 paid receipts');
  await app.sees('takings-month', /2 paid in USD, 1 paid in EUR\$7\.75\sEUR 12\.00/);
  expect((await app.all('list-section').allTextContents()).sort()).toEqual([
    'Dec 12, 2026',
    'Jan 4, 2027',
    'Today',
  ]);
  await app.seesText('Cake');

  await app.type('search', 'tea');
  await app.sees('takings', '$104.50 EUR 12.00');
  await app.tap('filter');
  await app.tap('filter-lastQuarter');
  await app.tap('filter-apply');
  await app.sees('takings', '$100.00');
  await app.sees('filter-summary', 'Filtered by Oct 1, 2026 – Dec 31, 2026');
});

test('saving a view under a used name asks first', async ({ app }) => {
  await restoreFrom(app, await createStockedDeps());
  await goPro(app);
  await app.tap('filter');
  await app.tap('filter-voided');
  await app.tap('save-view');
  await app.type('view-name', 'lena');
  await app.tap('confirm');
  await app.seesText('Replace the view lena?');
  await app.tap('cancel');
  await app.type('view-name', 'Voided');
  await app.tap('confirm');
  await expect(app.all('saved-view')).toHaveText(['Lena', 'Voided']);
});

test('deleting one of two customers of one name leaves the other', async ({ app }) => {
  await stockWith(app, async ({ store }) => {
    await store.saveCustomer(uuid(501), customer('Sam Lee', { address: '1 Quay Street' }));
    await store.saveCustomer(uuid(502), customer('Sam Lee', { address: '9 Hill Road' }));
  });
  await app.tap('tab-customers');
  await app.sees('customer-row', /Sam Lee1 Quay Street/);
  await app.tap('customer-row');
  await app.tap('delete');
  await app.tap('confirm');
  await app.counts('customer-row', 1);
  await app.tap('customer-row');
  await app.holds('customer-address', '9 Hill Road');
});
