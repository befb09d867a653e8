// The specification's twelve acceptance checks, written once. `app` drives the interface: the web
// build in e2e/app.ts, and the iOS and Android code in test/phone/app.tsx.

export async function fillSale(app) {
  await app.type('line-1-description', 'Copper pipe');
  await app.type('line-1-quantity', '2');
  await app.type('line-1-price', '10.00');
  await app.tap('add-line');
  await app.type('line-2-description', 'Sealant');
  await app.type('line-2-price', '5.50');
  await app.tap('discount-percent');
  await app.type('discount-value', '10');
  await app.type('tax-rate', '8.25');
}

export async function seesTotals(app, ...figures) {
  const ids = ['subtotal', 'discount-amount', 'tax-amount', 'total'];
  for (const [index, id] of ids.entries()) await app.sees(id, figures[index]);
}

export async function startDraft(app, customer = '') {
  await app.tap('new-receipt');
  await app.type('line-1-description', 'Tea');
  await app.type('line-1-price', '20.00');
  if (customer) await app.type('customer-name', customer);
}

/** Saves a one-line Draft, and stays on its detail screen. */
export async function saveDraft(app, customer) {
  await startDraft(app, customer);
  await app.tap('save');
  await app.sees('status', 'Draft');
}

export async function addDrafts(app, ...customers) {
  for (const customer of customers) {
    await saveDraft(app, customer);
    await app.back();
  }
}

export async function changeStatus(app, button, status) {
  await app.tap(button);
  await app.tap('confirm');
  await app.sees('status', status);
}

export async function buyPro(app) {
  await app.tap('buy');
  await app.counts('upgrade-sheet', 0);
}

export async function nameBusiness(app, name = 'Harbour Tea') {
  await app.tap('tab-settings');
  await app.tap('business-setting');
  await app.type('business-name', name);
  await app.tap('save');
  await app.tap('tab-receipts');
}

export async function goPro(app) {
  await app.tap('tab-settings');
  await app.tap('get-pro');
  await buyPro(app);
  await app.tap('tab-receipts');
}

/** Gives the app the records of a backup, the way a user would. */
export async function restoreBackupText(app, text) {
  await app.tap('tab-settings');
  await app.picks('restore', text);
  await app.tap('confirm');
  await app.seesText('The backup was restored.');
  await app.tap('tab-receipts');
}

export async function deleteAll(app) {
  await app.tap('delete-all');
  await app.isDisabled('confirm');
  await app.type('confirm-text', 'DELETE');
  await app.tap('confirm');
  await app.tap('disclaimer-accept');
}

export const ACCEPTANCE = {
  async '1. Totals'(app) {
    await app.tap('new-receipt');
    await fillSale(app);
    await seesTotals(app, '25.50', '2.55', '1.89', '24.84');
    await app.tap('save');
    await app.sees('status', 'Draft');
    await app.restart();
    await app.sees('receipt-row', /R-0001.*\$24\.84.*Draft/);
  },

  async '2. Fixed discount cap'(app) {
    await startDraft(app);
    await app.type('tax-rate', '8.25');
    await app.tap('discount-fixed');
    await app.type('discount-value', '30.00');
    await seesTotals(app, '20.00', '20.00', '0.00', '0.00');
    await app.sees('discount-hint', /More than the subtotal/);
  },

  async '3. Free limit'(app) {
    await addDrafts(app, 'A', 'B', 'C');
    await app.tap('new-receipt');
    await app.counts('upgrade-sheet', 1);
    await app.tap('cancel');
    await app.restart();
    await app.counts('receipt-row', 3);
  },

  async '4. Limit after voiding'(app) {
    await addDrafts(app, 'A', 'B', 'C');
    await app.tap('receipt-row');
    await changeStatus(app, 'status-void', 'Voided');
    await app.back();
    await app.sees('allowance', '2 of 3 active receipts used');
    await app.tap('new-receipt');
    await app.holds('receipt-number', 'R-0004');
    await app.sees('allowance', '3 of 3 active receipts used');
  },

  async '5. Invalid currency'(app, expect) {
    await startDraft(app);
    await app.type('currency', 'US1');
    await app.sees('currency-error', /three letters/);
    for (const id of ['save', 'preview', 'issue', 'paid-and-share']) await app.isDisabled(id);
    await app.type('currency', 'eur');
    await app.tap('save');
    expect((await app.exported('export-csv')).text).toContain(',EUR,');
  },

  async '6. Status transitions'(app) {
    await saveDraft(app);
    await changeStatus(app, 'status-issue', 'Issued');
    await changeStatus(app, 'status-paid', 'Paid');
    for (const id of ['status-issue', 'status-paid', 'status-void']) await app.counts(id, 0);
    await changeStatus(app, 'status-refund', 'Refunded');
    await app.back();
    await app.tap('receipt-row');
    await app.sees('status-history', /Draft → Issued.*Issued → Paid.*Paid → Refunded/);
    for (const id of ['edit', 'delete', 'status-refund', 'notes']) await app.counts(id, 0);
  },

  async '7. CSV injection guard'(app, expect) {
    await saveDraft(app, '=SUM(A1)');
    const { name, text } = await app.exported('export-csv');
    expect(name).toBe('Receipt-R-0001.csv');
    expect(text).toMatch(/^\ufeff.*,'=SUM\(A1\),/s);
  },

  async '8. Search'(app) {
    await addDrafts(app, 'Lena Cafe', 'Ortiz Tools');
    await app.counts('receipt-row', 2);
    await app.type('search', 'ortiz');
    await app.counts('receipt-row', 1);
    await app.sees('receipt-row', /Ortiz Tools/);
  },

  async '9. Backup round trip'(app, expect) {
    await addDrafts(app, 'Ortiz Tools');
    await startDraft(app, 'Lena Cafe');
    await app.tap('save-customer');
    await app.tap('issue');
    await app.tap('confirm');
    await app.sees('status', 'Issued');
    await app.back();
    await app.tap('tab-settings');
    const before = await app.exported('backup');
    expect(JSON.parse(before.text).counts).toMatchObject({ receipts: 2, customers: 1 });

    await deleteAll(app);
    await app.seesText('No receipts yet');
    await app.tap('tab-settings');
    await app.picks('restore', before.text);
    await app.sees('restore-summary', /Receipts20Customers10/);
    await app.tap('confirm');
    await app.seesText('The backup was restored.');
    const after = await app.exported('backup');
    expect(JSON.parse(after.text).data).toEqual(JSON.parse(before.text).data);

    await app.tap('tab-receipts');
    await app.counts('receipt-row', 2);
    await app.tap('new-receipt');
    await app.holds('receipt-number', 'R-0003');
  },

  async '10. Corrupt archive'(app, expect) {
    await app.tap('tab-settings');
    const empty = JSON.parse((await app.exported('backup')).text);
    await app.tap('tab-receipts');
    await addDrafts(app, 'Lena Cafe');
    await app.tap('tab-settings');
    const before = JSON.parse((await app.exported('backup')).text);
    await app.picks('restore', JSON.stringify({ ...empty, checksum: '0'.repeat(64) }));
    await app.sees('restore-error', /checksum does not match/);
    expect(JSON.parse((await app.exported('backup')).text).data).toEqual(before.data);
  },

  async '11. Pro gate'(app) {
    await app.tap('tab-settings');
    await app.tap('logo-setting');
    await app.counts('upgrade-sheet', 1);
    await app.tap('cancel');

    await app.tap('tab-receipts');
    await app.tap('filter');
    await app.tap('filter-paid');
    await app.tap('save-view');
    await buyPro(app);
    await app.type('view-name', 'Takings');
    await app.tap('confirm');
    await app.sees('saved-view', 'Takings');
    await app.sees('filter-summary', /Paid/);

    await app.tap('tab-settings');
    await app.tap('logo-setting');
    await app.counts('choose-logo', 1);
  },

  async '12. Offline'(app, expect) {
    await app.goOffline();
    await app.tap('new-receipt');
    await fillSale(app);
    await app.tap('preview');
    await app.counts('pdf-frame', 1);
    const printed = await app.printed('share');
    for (const figure of ['R-0001', '25.50', '2.55', '1.89', '$24.84', 'USD']) {
      expect(printed).toContain(figure);
    }
  },
};
