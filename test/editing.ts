// The slips of a hurried seller, written once. `app` drives the web build, iOS or Android.
import {
  addDrafts,
  changeStatus,
  restoreBackupText,
  saveDraft,
  seesTotals,
  startDraft,
} from './acceptance';
import { createBackupText, createTestDeps, uuid } from './support/dependencies';
import { customer, line } from './support/receipts';

const LENA = customer('Lena Cafe', {
  email: 'lena@cafe.example',
  phone: '555 0100',
  address: '48 Market Lane',
});

async function stock(app, fill) {
  const deps = await createTestDeps({ isPro: true });
  await fill(deps);
  await restoreBackupText(app, await createBackupText(deps));
}

async function fillLines(app, ...names) {
  for (const [index, name] of names.entries()) {
    if (index > 0) await app.tap('add-line');
    await app.type(`line-${index + 1}-description`, name);
    await app.type(`line-${index + 1}-price`, String(index + 1));
  }
}

async function saveAndReadCsv(app) {
  await app.tap('save');
  return (await app.exported('export-csv')).text;
}

async function seesCustomers(app, ...rows) {
  await app.sees('status', 'Draft');
  await app.back();
  await app.tap('tab-customers');
  await app.lists('customer-row', rows);
}

const addLena = ({ store }) => store.saveCustomer(uuid(501), LENA);

export const EDITING = {
  async 'a double tap on a bin removes one item, and one on Undo brings it back'(app, expect) {
    await app.tap('new-receipt');
    await fillLines(app, 'Tea', 'Cake', 'Jam');
    await app.tap('line-1');
    await app.tapTwice('line-1-remove');
    await app.sees('removed', 'Removed Tea');
    await app.sees('total', '5.00');
    await app.type('line-1-price', '2.50');
    await app.tapTwice('undo');
    await app.counts('undo', 0);
    expect(await saveAndReadCsv(app)).toMatch(/,1,Tea,1,1\.00.*,2,Cake,1,2\.50.*,3,Jam,1,3\.00/s);
  },

  async 'lines are reordered and counted up, and only the open one has inputs'(app, expect) {
    await app.tap('new-receipt');
    await fillLines(app, 'Tea', 'Cake', 'Jam');
    await app.counts('line-1-price', 0);
    await app.sees('line-2', 'Cake1 × 2.002.00');
    await app.tap('line-3-up');
    await app.holds('line-2-description', 'Jam');
    await app.isDisabled('line-2-less');
    await app.tapTwice('line-2-more');
    await app.sees('line-2-total', '9.00');
    await app.tap('line-2-less');
    await app.tap('line-1');
    await app.tap('line-1-down');
    expect(await saveAndReadCsv(app)).toMatch(/,1,Jam,2,3\.00.*,2,Tea,.*,3,Cake,/s);
  },

  async 'a closed line shows its error, and either reading of 25.000 is a tap away'(app) {
    await startDraft(app);
    await app.type('line-1-price', '25.000');
    await app.tap('add-line');
    await app.sees('line-1-price-error', /25000 or 25\.00/);
    await app.sees('total-label', 'Incomplete total');
    await app.isDisabled('paid-and-share');
    await app.tap('line-1');
    await app.tapNamed('25000');
    await app.sees('total', '25,000.00');
    await app.type('line-1-price', '1.5K€');
    await app.sees('line-1-price-error', 'This is not a number.');
  },

  async 'keys in line 1 of 200 change no other line'(app, expect) {
    const lines = Array.from({ length: 200 }, (_, index) => line(`Item ${index + 1}`));
    await stock(app, (deps) => deps.sell({ lines }));
    await app.tap('receipt-row');
    await app.tap('edit');
    await app.counts('line-200', 1);
    await app.typeAfterScrolling('line-1-description', ' typed');
    expect((await saveAndReadCsv(app)).match(/Item [^,]*/g)).toEqual(
      lines.map(({ description }, at) => (at ? description : 'Item 1 typed')),
    );
  },

  async 'a suggestion keeps a typed price, and brings none from another currency'(app) {
    await stock(app, (deps) =>
      deps.sell({ lines: [line('Hammer', 2500), line('Nails', 300)] }, ['paid']),
    );
    await app.tap('new-receipt');
    await app.type('line-1-price', '20');
    await app.type('line-1-description', 'ham');
    await app.tapNamed('Use Hammer 25.00');
    await app.holds('line-1-description', 'Hammer');
    await app.holds('line-1-price', '20');

    await app.tap('add-line');
    await app.tapNamed('Use Hammer 25.00');
    await app.holds('line-2-price', '25.00');
    await app.type('currency', 'EUR');
    await app.type('line-2-description', 'nai');
    await app.tapNamed('Use Nails');
    await app.holds('line-2-price', '');
  },

  async 'a discount typed before its type says which kind it is'(app) {
    await startDraft(app);
    await app.type('discount-value', '30.00');
    await app.isChecked('discount-percent');
    await app.sees('discount-hint', /Taken as a percentage/);
    await app.sees('discount-amount-label', 'Discount (30%)');
    await app.tap('discount-none');
    await app.type('discount-value', '$5');
    await app.isChecked('discount-fixed');
    await seesTotals(app, '20.00', '5.00', '0.00', '15.00');
  },

  async 'another name over a picked or duplicated customer takes none of their details'(
    app,
    expect,
  ) {
    await stock(app, addLena);
    await startDraft(app);
    await app.tap('customer-suggestion');
    await app.holds('customer-address', '48 Market Lane');
    await app.type('customer-name', '');
    await app.counts('customer-address', 0);
    await app.tap('customer-suggestion');
    await app.tap('save');

    await app.tap('duplicate');
    await app.holds('customer-phone', '555 0100');
    await app.type('customer-name', 'Ortiz Tools');
    await app.tap('save-customer');
    expect(await saveAndReadCsv(app)).toContain(',Ortiz Tools,,,,');
    await seesCustomers(app, 'Lena Cafelena@cafe.example · 555 0100', 'Ortiz Tools');
  },

  async 'a saved name that is typed whole brings its details, however quick the next tap'(
    app,
    expect,
  ) {
    await stock(app, addLena);
    await startDraft(app, 'Lena Cafe');
    await app.tap('preview');
    expect(await app.printed('share')).toContain('48 Market Lane');
    await app.back();
    await app.holds('customer-address', '48 Market Lane');
    await app.counts('save-customer', 0);
  },

  async 'saving a namesake asks: update her, or add another'(app) {
    await stock(app, addLena);
    for (const [phone, answer] of [
      ['777', 'customer-update'],
      ['888', 'customer-add-another'],
    ]) {
      await startDraft(app, 'lena cafe');
      await app.type('customer-phone', phone);
      await app.tap('save-customer');
      await app.tap(answer);
      await app.isChecked('save-customer');
      await app.tap('save');
      await app.sees('status', 'Draft');
      await app.back();
    }
    await startDraft(app, 'Lena Cafe');
    await app.lists('customer-suggestion', ['Lena Cafe · lena@cafe.example', 'lena cafe · 888']);
    await app.tap('preview');
    for (let again = 0; again < 3; again++) await app.printed('share');
    await app.back();
    await app.tap('save');
    await seesCustomers(app, 'Lena Cafelena@cafe.example · 777', 'lena cafe888');
  },

  async 'Back during a save ends on the receipt, with no question'(app) {
    await startDraft(app);
    for (const [taps, status] of [
      [['save'], 'Draft'],
      [['issue', 'confirm'], 'Issued'],
    ]) {
      await app.type('notes', status);
      const release = await app.holdWrites();
      for (const id of taps) await app.tap(id);
      await app.counts('confirm', 0);
      await app.back();
      await release();
      await app.sees('status', status);
      await app.counts('leave-save', 0);
      if (status === 'Draft') await app.tap('edit');
    }
    await app.back();
    await app.counts('tab-receipts', 1);
    await app.sees('receipt-row', /Issued/);
  },

  async 'Edit does nothing while a Draft is being marked paid'(app) {
    await saveDraft(app);
    await app.tap('status-paid');
    const release = await app.holdWrites();
    await app.tap('confirm');
    await app.counts('confirm', 0);
    await app.tap('edit');
    await release();
    await app.sees('status', 'Paid');
    await app.counts('save', 0);
  },

  async 'Back while a Settings form saves asks nothing, and goes back once'(app) {
    await app.tap('tab-settings');
    await app.tap('numbering-setting');
    await app.type('prefix', 'A-');
    const release = await app.holdWrites();
    await app.tap('save');
    await app.back();
    await release();
    await app.sees('numbering-setting', /A-0001/);
    await app.counts('leave-save', 0);
    await app.counts('prefix', 0);
  },

  async 'a copy that is left or discarded gives back its number and its place'(app) {
    await saveDraft(app, 'Lena');
    await app.tap('duplicate');
    await app.holds('receipt-number', 'R-0002');
    await app.back();
    await app.tap('duplicate');
    await app.holds('receipt-number', 'R-0002');
    await app.type('notes', 'Changed my mind');
    await app.back();
    await app.tap('leave-discard');
    await app.counts('edit', 1);
    await app.back();
    await app.sees('allowance', '1 of 3 active receipts used');
    await app.counts('receipt-row', 1);
  },

  async 'the title follows the number, and a number that was shared brings a warning'(app) {
    await saveDraft(app);
    await app.printed('share');
    await app.tap('delete');
    await app.tap('confirm');
    await startDraft(app);
    await app.hasTitle('R-0002');
    await app.type('receipt-number', 'R-0001');
    await app.hasTitle('R-0001');
    await app.sees('receipt-number-warning', /shared before/);
  },

  async 'the question names the sale, which can be paid without sharing'(app) {
    await addDrafts(app, 'Earlier');
    await startDraft(app, 'Lena');
    await app.tap('add-cash-received');
    await app.type('cash-received', '19');
    await app.sees('cash-received-error', 'This is less than the total.');
    await app.isDisabled('paid-and-share');
    await app.type('cash-received', '50');
    await app.sees('change', '30.00');
    await app.tap('payment-other');
    await app.type('payment-method', 'Check');
    await app.tap('add-payment-reference');
    await app.type('payment-reference', '1042');
    await app.tap('paid-and-share');
    await app.sees('sale-summary', 'CustomerLenaPayment methodCheck · 1042Total$20.00');
    await app.tap('paid-only');
    await app.sees('status', 'Paid');
    await app.counts('business-skip', 0);

    await app.tap('next-receipt');
    await app.holds('receipt-number', 'R-0003');
    await app.back();
    await changeStatus(app, 'status-refund', 'Refunded');
  },
};
