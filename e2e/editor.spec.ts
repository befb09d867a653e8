import { addDrafts, fillSale, startDraft } from '../test/acceptance';
import { BUSINESS, line } from '../test/support/receipts';
import { expect, test } from './app';
import { stockWith } from './stock';

test('a one-line sale needs no scrolling', async ({ app }) => {
  await addDrafts(app, 'Lena');
  await app.tap('new-receipt');
  await app.counts('item-suggestion', 1);
  for (const id of ['line-1-description', 'line-1-price', 'customer-name', 'paid-and-share']) {
    await expect(app.find(id)).toBeInViewport({ ratio: 1 });
  }
  await expect(app.page.getByRole('radio', { name: 'Card' })).toBeInViewport({ ratio: 1 });
});

test('Next runs through a line and into a new one, and lines move and come back', async ({
  app,
}) => {
  await app.tap('new-receipt');
  await app.tap('line-1-description');
  await app.page.keyboard.type('Tea\n2\n3.50\nCake\n\n4\nJam\n\n1');
  await app.sees('line-1-total', '7.00');
  await app.sees('total', '12.00');

  await app.tap('line-3-up');
  await app.holds('line-2-description', 'Jam');
  await expect(app.page.locator('[data-testid="line-1"], [data-testid="line-3"]')).toHaveText([
    /Tea/,
    /Cake/,
  ]);
  await expect(app.find('line-2-up')).toBeFocused();
  await app.tap('line-1');
  await app.tap('line-1-remove');
  await app.sees('total', '5.00');
  await app.tap('undo');
  await app.tap('save');
  expect((await app.exported('export-csv')).text).toMatch(/,1,Tea,2,3\.50.*,2,Jam,.*,3,Cake,/s);
});

test('an ambiguous quantity is not counted, and either reading is a tap away', async ({ app }) => {
  await startDraft(app);
  await app.type('line-1-quantity', '1,250');
  await app.sees('line-1-quantity-error', /1250 or 1\.25/);
  await app.sees('total-label', 'Incomplete total');
  await app.isDisabled('save');
  await app.tapNamed('1.25');
  await app.sees('total', '25.00');
});

test('a repeat sale of two known items reaches the share sheet in six taps', async ({ app }) => {
  await stockWith(app, async ({ store, sell }) => {
    await store.updateSettings({ business: BUSINESS });
    await sell({ lines: [line('Tea', 2000), line('Cake', 350)] }, ['paid']);
  });
  await app.tap('new-receipt');
  await app.tapNamed('Use Tea 20.00');
  await app.tap('add-line');
  await app.tapNamed('Use Cake 3.50');
  await app.tap('paid-and-share');
  expect(await app.printed('confirm')).toMatch(/Harbour Plumbing.*Tea.*Cake.*23\.50/s);
  await app.sees('status-history', /Draft → Issued.*Issued → Paid/);
});

test('six items and the totals are in view together', async ({ app }) => {
  await app.tap('new-receipt');
  await app.type('tax-rate', '8.875');
  await app.tap('line-1-description');
  await app.page.keyboard.type([1, 2, 3, 4, 5, 6].map((n) => `Item ${n}\n\n${n}`).join('\n'));
  await app.find('editor-list').evaluate((list) => list.scrollTo({ y: 0, animated: false }));
  const ids = [1, 2, 3, 4, 5].map((n) => `line-${n}`);
  for (const id of [...ids, 'line-6-price', 'line-6-untaxed', 'total']) {
    await expect(app.find(id)).toBeInViewport({ ratio: 1 });
  }
});

test.describe('at 320 × 568', () => {
  test.use({ viewport: { width: 320, height: 568 } });
  test('an error and the Undo bar leave room for the open line', async ({ app }) => {
    await app.tap('new-receipt');
    await fillSale(app);
    await app.tap('line-2-remove');
    await app.type('line-1-price', 'x');
    for (const id of ['undo', 'editor-fault', 'total', 'line-1-description', 'line-1-price']) {
      await expect(app.find(id)).toBeInViewport({ ratio: 1 });
    }
    expect((await app.find('editor-list').boundingBox()).height).toBeGreaterThan(260);
  });
});

test('a saved customer is picked with one tap, details and all', async ({ app }) => {
  await startDraft(app, 'Lena Café');
  await app.tap('customer-details');
  await app.type('customer-address', '48 Market Lane');
  await app.tap('save-customer');
  await app.tap('save');
  await app.sees('status', 'Draft');
  await app.back();
  await startDraft(app, 'cafe');
  await app.tap('customer-suggestion');
  await app.holds('customer-name', 'Lena Café');
  await app.holds('customer-address', '48 Market Lane');
  await app.counts('save-customer', 0);
});

test('a customer saved by sharing is not overwritten by the next name typed', async ({ app }) => {
  await startDraft(app, 'Lena Cafe');
  await app.tap('save-customer');
  await app.tap('preview');
  await app.printed('share');
  await app.back();
  await app.type('customer-name', 'Ortiz Tools');
  await app.tap('save-customer');
  await app.tap('save');
  await app.sees('status', 'Draft');
  await app.back();
  await app.tap('tab-customers');
  await expect(app.all('customer-row')).toHaveText(['Lena Cafe', 'Ortiz Tools']);
});

test('typed work, valid or not, is offered again after a kill', async ({ app }) => {
  await app.tap('new-receipt');
  await app.tap('line-1-description');
  await app.page.keyboard.type('One\n\n1\nTwo\n\n2\nThree\n\n3.333');
  await app.page.waitForTimeout(1000);
  await app.restart();
  await app.seesText('Unsaved work on R-0001');
  await app.tap('confirm');
  await app.sees('line-2', /Two/);
  await app.holds('line-3-price', '3.333');

  await app.restart();
  await app.tap('recovery-discard');
  await app.seesText('No receipts yet');
  await app.tap('new-receipt');
  await app.holds('receipt-number', 'R-0001');
  await app.restart();
  await app.seesText('No receipts yet');
});

test('leaving with changes asks: keep editing, discard or save', async ({ app }) => {
  await startDraft(app);
  await app.type('tax-rate', 'x');
  await app.back();
  await app.isDisabled('leave-save');
  await app.tap('leave-stay');
  await app.holds('tax-rate', 'x');
  await app.back();
  await app.tap('leave-discard');
  await app.seesText('No receipts yet');

  await startDraft(app);
  await app.back();
  await app.tap('leave-save');
  await app.sees('receipt-row', /R-0001.*20\.00/);
});

test.describe('with 200 lines', () => {
  test.beforeEach(async ({ app }) => {
    const lines = Array.from({ length: 200 }, (_, index) => line(`Item ${index + 1}`));
    await stockWith(app, (deps) => deps.sell({ lines }));
    await app.tap('receipt-row');
    await app.tap('edit');
  });
  const scrollTo = (app, top) =>
    app.find('editor-list').evaluate((list, y) => list.scrollTo({ y, animated: false }), top);

  test('an error that is out of view is named, and a tap goes to it', async ({ app }) => {
    await app.type('line-2-price', '1.234');
    await app.tap('line-1');
    await scrollTo(app, 20_000);
    await app.counts('line-2-price', 0);
    await app.sees('editor-fault', 'Not counted: Item 2 unit price. Use at most two decimals.');
    await app.tap('editor-fault');
    await expect(app.find('line-2-price')).toBeFocused();
    await expect(app.find('line-2-price')).toBeInViewport();
  });

  test('a new line gets the focus, in view', async ({ app }) => {
    await app.counts('line-200', 1);
    await app.tap('add-line');
    await expect(app.find('line-201-description')).toBeFocused();
    await expect(app.find('line-201-description')).toBeInViewport();
  });
});

test('a double tap on New, Save or Issue acts once', async ({ app }) => {
  const twice = (id) => app.find(id).evaluate((button) => [button.click(), button.click()]);
  await twice('new-receipt');
  await fillSale(app);
  await twice('save');
  await app.tap('edit');
  await app.find('issue').dblclick();
  await twice('confirm');
  await app.sees('status-history', /^Created as Draft[^→]*Draft → Issued[^→]*$/);
  await app.counts('toast', 0);
  await app.back();
  await app.counts('receipt-row', 1);
});

test.describe('numbers, when the next is 7', () => {
  test.beforeEach(async ({ app }) => {
    await app.tap('tab-settings');
    await app.tap('numbering-setting');
    await app.type('next-number', '7');
    await app.sees('next-example', /R-0007/);
    await app.tap('save');
    await app.tap('tab-receipts');
    await app.tap('new-receipt');
    await app.holds('receipt-number', 'R-0007');
  });

  test('New, back, New gives R-0007 again', async ({ app }) => {
    await app.back();
    await app.tap('new-receipt');
    await app.holds('receipt-number', 'R-0007');
  });

  test('a shared number is kept, with what was on the screen', async ({ app }) => {
    await fillSale(app);
    await app.tap('preview');
    await app.tapNamed('Modern');
    await app.printed('share');
    await app.back();
    await expect(app.page.getByRole('radio', { name: 'Modern' })).toBeChecked();
    await app.back();
    await app.sees('receipt-row', /R-0007.*24\.84.*Draft/);
    await app.tap('new-receipt');
    await app.holds('receipt-number', 'R-0008');
  });

  test('a typed number is skipped, and can’t be used twice', async ({ app }) => {
    await app.type('receipt-number', 'R-0008');
    await app.tap('save');
    await app.sees('status', 'Draft');
    await app.back();
    await app.tap('new-receipt');
    await app.holds('receipt-number', 'R-0009');
    await app.type('receipt-number', ' r-0008');
    await app.sees('receipt-number-error', 'Another receipt has this number.');
    await app.isDisabled('save');
  });
});

test.describe('on a wide screen', () => {
  test.use({ viewport: { width: 1024, height: 768 } });
  test('the page is shown live beside the form', async ({ app }) => {
    await app.tap('new-receipt');
    await fillSale(app);
    await expect(app.find('live-frame').contentFrame().getByText('$24.84')).toBeVisible();
  });
});
