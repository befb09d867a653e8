import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { customer, line, receipt, SALE } from '../../../../test/support/receipts';
import { toContent } from '../../../domain/receipt';
import { getSetAsideContact, pickCustomer, saveAsAnother } from './customer';
import { createEditorStore, getValidContent, hasChanges, PAUSE_MS } from './editorStore';
import { summarizeErrors } from './errors';
import { getCustomer, getText } from './form';
import { stepQuantity } from './lines';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function open(change = {}, mark = '.', recovery = null) {
  let ids = 100;
  const editor = createEditorStore({
    receipt: receipt(change),
    recovery,
    mark,
    newId: () => String(ids++),
  });
  const state = editor.getState;
  const summary = () => summarizeErrors(state().shownErrors, state().form.order);
  /** Types a key at a time, and returns every message that was shown on the way. */
  const type = (name, text) => {
    editor.onFocus(name);
    return [...text].flatMap((_, index) => {
      editor.type(name, text.slice(0, index + 1));
      return summary() || [];
    });
  };
  return {
    ...{ editor, state, summary, type },
    content: () => getValidContent(state()),
    totals: () => state().parsed.totals,
  };
}

test('half-typed text shows no error on the way to a right value', () => {
  const { type, content, totals } = open();
  expect(type('lines.line0.description', 'Tea')).toEqual([]);
  expect(type('lines.line0.quantity', '0.25')).toEqual([]);
  expect(type('lines.line0.price', '$1,234,567.50')).toEqual([]);
  expect(type('taxRate', '.5')).toEqual([]);
  expect(type('currency', 'eur')).toEqual([]);
  expect(type('cashReceived', '400000')).toEqual([]);
  expect(content()).toMatchObject({ currency: 'EUR', taxRateBp: 50, cashReceived: 40_000_000 });
  expect(totals().subtotal).toBe(30864188);
});

test('half-typed text blocks saving at once, and is pointed out after a pause or on leaving', () => {
  const { editor, state, type, content } = open(SALE);
  const shown = () => state().shownErrors.get('lines.line0.quantity');
  type('lines.line0.quantity', '0');
  expect([content(), shown()]).toEqual([null, undefined]);
  vi.advanceTimersByTime(PAUSE_MS);
  expect(shown()).toMatchObject({ issue: 'zero', isPending: true });
  editor.onFocus('notes');
  expect(shown().isPending).toBe(false);
});

test('a field with an error is left out of the totals, and named', () => {
  const { type, totals } = open(SALE);
  expect(type('taxRate', '8.87501')).toEqual(['Not counted: Tax rate. Use at most four decimals.']);
  expect(totals()).toMatchObject({ taxAmt: 0, total: 2295 });
  expect(type('lines.line1.price', 'x')).toEqual(['Not counted: Item 2 unit price, Tax rate.']);
  expect(totals().subtotal).toBe(2000);
});

test('a blank line is ignored, and one with a price needs a description', () => {
  const { editor, type, content, totals, summary } = open();
  type('lines.line0.quantity', 'x');
  expect(content().lines).toEqual([]);
  type('lines.line0.quantity', '2');
  type('lines.line0.price', '5');
  editor.onFocus('notes');
  expect(summary()).toBe('To fix: Item 1 description. Add a description.');
  expect(totals().total).toBe(1000);
});

test('the line that takes the subtotal past its limit has the error', () => {
  const { type } = open({ lines: [line('Tea'), line('Gold', 9_999_999_999)] });
  expect(type('lines.line1.quantity', '999999').at(-1)).toMatch(/Item 2 .*past 9999999999999\.99/);
});

const EVERY_CHOICE = {
  ...SALE,
  taxRateBp: 950,
  taxRateExtra: 25,
  taxIncluded: true,
  paymentReference: '1042',
  cashReceived: 100_000,
  language: 'de',
  lines: [line('Flour', 123_450, 200), { ...line('Nails', 1, 1_250_000), untaxed: true }],
};

test.each(['.', ','])('opening and saving changes nothing, with the mark %s', (mark) => {
  expect(open(EVERY_CHOICE, mark).content()).toEqual(toContent(receipt(EVERY_CHOICE)));
});

test('lines move, and removed ones come back in their places, whatever is typed meanwhile', () => {
  const { editor, state, content, type } = open({
    lines: ['a', 'b', 'c'].map((name) => line(name)),
  });
  const order = () =>
    content()
      .lines.map((it) => it.description)
      .join('');
  editor.moveLine('line2', 0);
  editor.removeLine('line0');
  editor.removeLine('line0');
  editor.removeLine('line2');
  expect(order()).toBe('b');
  type('lines.line1.description', 'b');
  editor.undoRemoval('line2');
  editor.undoRemoval('line2');
  expect(order()).toBe('cb');
  editor.undoRemoval('line0');
  expect(order()).toBe('cab');
  editor.moveLine('line2', 2);
  expect(hasChanges(state())).toBe(false);
});

test('new lines share no text, and there is no 501st', () => {
  const { editor, state } = open({ lines: Array(498).fill(line('Tea')) });
  expect([editor.addLine(), editor.addLine(), editor.addLine()]).toEqual([true, true, false]);
  const [first, second] = state().form.order.slice(-2);
  editor.type(`lines.${first}.price`, '5');
  expect(getText(state().form, `lines.${second}.price`)).toBe('');
});

test('what is typed during a save still counts as a change', () => {
  const { editor, state } = open(SALE);
  editor.type('notes', 'ab');
  editor.followStored(receipt({ ...SALE, notes: 'a' }));
  expect(hasChanges(state())).toBe(true);
  editor.followStored(receipt({ ...SALE, notes: 'ab' }));
  expect(hasChanges(state())).toBe(false);
});

describe('recovery', () => {
  test('brings text back as typed, errors and all', () => {
    const { state, type } = open(EVERY_CHOICE);
    type('lines.line1.price', '1.2.3');
    const back = open(SALE, '.', JSON.stringify(state().form));
    expect(back.state().form).toEqual(state().form);
    expect(hasChanges(back.state())).toBe(true);
    expect(back.summary()).toContain('Item 2 unit price');
  });

  test('keeps the work in a row that lacks a field, or has one that is no longer valid', () => {
    const row = {
      notes: 'Half typed',
      discountType: 'coupon',
      lines: { a: { description: 'Tea', quantity: '2', price: '3' } },
      order: ['a'],
    };
    expect(open(EVERY_CHOICE, '.', JSON.stringify(row)).content()).toEqual({
      ...toContent(receipt(EVERY_CHOICE)),
      notes: 'Half typed',
      lines: [line('Tea', 300, 2000)],
    });
  });
});

test.each([
  ['none', '30.00', 'percent', true],
  ['none', '$5', 'fixed', false],
  ['none', '5 €', 'fixed', false],
  ['none', '5%', 'percent', false],
  ['fixed', '5', 'fixed', false],
  ['fixed', '5%', 'percent', false],
])('with the type %s, a discount of %s is %s', (chosen, text, discountType, isGuessed) => {
  const { editor, state, type, content } = open();
  editor.chooseDiscountType(chosen);
  type('discountValue', text);
  expect([content().discountType, state().isDiscountTypeGuessed]).toEqual([
    discountType,
    isGuessed,
  ]);
});

test('cash below the total is an error, and it goes when the sale is paid another way', () => {
  const { editor, type, content, summary } = open(SALE);
  type('cashReceived', '24.83');
  editor.onFocus('notes');
  expect(summary()).toBe('To fix: Cash received. This is less than the total.');
  type('cashReceived', '30');
  editor.choosePaymentMethod('Cash');
  expect(content().cashReceived).toBe(3000);
  editor.choosePaymentMethod('Card');
  expect(content().cashReceived).toBeNull();
});

test('a check’s number goes when the sale is paid another way', () => {
  const { editor, type, content } = open({ ...SALE, paymentMethod: 'Cash' });
  type('paymentReference', '101');
  editor.choosePaymentMethod('Check');
  expect(content().paymentReference).toBe('101');
  editor.choosePaymentMethod('Card');
  expect(content().paymentReference).toBe('');
});

test.each([
  ['1', 1, '2'],
  ['1', -1, null],
  ['1,5', -1, '0,5'],
  ['', 1, '1'],
  ['x', 1, null],
  ['999999', 1, null],
])('the quantity %j stepped by %i is %j', (text, by, next) => {
  expect(stepQuantity(text, by, ',')).toBe(next);
});

describe('a suggestion', () => {
  const LABOUR = { description: 'Labour', unitPrice: 9000, untaxed: true };
  const NAILS = { description: 'Nails', unitPrice: null, untaxed: false };
  function openLine() {
    const opened = open({ currency: 'USD' });
    const take = (item) => opened.editor.takeSuggestion('line0', item);
    return { ...opened, take, first: () => opened.state().form.lines.line0 };
  }

  test('replaces the price and tax of another suggestion, but not the user’s own', () => {
    const { editor, type, take, first } = openLine();
    take(LABOUR);
    expect(first()).toMatchObject({ price: '90.00', untaxed: true });
    take(NAILS);
    expect(first()).toMatchObject({ price: '', untaxed: false });
    type('lines.line0.price', '20');
    editor.setLine('line0', { untaxed: true });
    take(LABOUR);
    take(NAILS);
    expect(first()).toMatchObject({ description: 'Nails', price: '20', untaxed: true });
  });

  test('takes its price and tax away when another item is typed over it', () => {
    const { editor, type, take, first } = openLine();
    take(LABOUR);
    editor.type('lines.line0.description', 'Labour, 2 hours');
    expect(first()).toMatchObject({ price: '90.00', untaxed: true });
    type('lines.line0.description', 'Copper pipe');
    expect(first()).toMatchObject({ price: '', untaxed: false });

    take(LABOUR);
    type('lines.line0.price', '100');
    expect(first()).toMatchObject({ price: '100', untaxed: true });
    type('lines.line0.description', 'Copper pipe');
    expect(first()).toMatchObject({ price: '100', untaxed: false });
  });

  test('gives its price in its own currency alone', () => {
    const { editor, type, take, first, content } = openLine();
    take(LABOUR);
    expect(type('currency', 'usd')).toEqual([]);
    type('currency', 'JPY');
    expect([first().price, content()]).toEqual(['', null]);
    editor.setCurrency('USD');
    expect(first().price).toBe('90.00');
  });
});

test('Other needs a method to be typed', () => {
  const { editor, type, content } = open({ ...SALE, paymentMethod: 'Cash' });
  editor.choosePaymentMethod('');
  expect(content()).toBeNull();
  type('paymentMethod', 'Voucher');
  expect(content().paymentMethod).toBe('Voucher');
});

describe('a customer’s details', () => {
  const LENA = customer('Lena Cafe', { phone: '555', address: 'Market Lane' });
  const SAVED = { ...LENA, email: null, id: 'lena' };

  test.each(['Ortiz Tools', 'Lena Cafe 2', 'Lena Café'])(
    'go when %j is typed over a picked name',
    (name) => {
      const { editor, state, type } = open();
      editor.setCustomer(pickCustomer(state().form, LENA, 'lena'));
      type('customerEmail', 'new@x.example');
      type('customerName', name);
      expect(getCustomer(state().form)).toEqual(customer(name));
      expect([state().form.customerId, getSetAsideContact(state())]).toEqual([null, null]);
    },
  );

  test('go when a loaded name is cleared, and come back with it', () => {
    const { editor, state, type } = open({ customerSnapshot: LENA });
    editor.type('customerName', '');
    expect(getCustomer(state().form)).toEqual(customer(''));
    expect(getSetAsideContact(state())).toEqual(LENA);
    type('customerName', 'lena cafe');
    expect(getCustomer(state().form)).toEqual({ ...LENA, name: 'lena cafe' });
  });

  test.each(['Lena Cafes', ''])('typed under %j outlast a saved name on the way', (first) => {
    const { editor, state, type } = open();
    type('customerName', first);
    type('customerEmail', 'new@x.example');
    editor.type('customerName', 'Lena Cafe');
    editor.applyCustomerLookup('Lena Cafe', [SAVED]);
    expect(state().form.customerPhone).toBe('555');
    editor.type('customerName', 'Lena Cafet');
    expect(getCustomer(state().form)).toEqual(customer('Lena Cafet', { email: 'new@x.example' }));
    expect(state().form.customerId).toBeNull();
  });

  test('that were just typed outlast a correction of the name, but not another name', () => {
    const { editor, state, type } = open();
    type('customerName', 'Lnea Cafe');
    type('customerPhone', '555');
    for (const name of ['Lena Cafe', 'Lnea Cafe Ltd']) {
      editor.type('customerName', name);
      expect(state().form.customerPhone).toBe('555');
    }
    type('customerName', 'Ortiz Cafe');
    expect(state().form.customerPhone).toBe('');
  });

  test('come with a saved name that is typed whole, unless the answer is late', () => {
    const { editor, state, type } = open();
    type('customerName', 'Lena Cafe X');
    editor.applyCustomerLookup('Lena Cafe', [SAVED]);
    expect(state().form.customerPhone).toBe('');
    type('customerName', 'Lena Cafe');
    editor.applyCustomerLookup('Lena Cafe', [SAVED]);
    expect([getCustomer(state().form), state().form.customerId]).toEqual([LENA, 'lena']);
  });

  test('of a namesake are not saved with another customer', () => {
    const { editor, state, type } = open();
    editor.setCustomer(pickCustomer(state().form, LENA, 'lena'));
    type('customerPhone', '777');
    const { form } = saveAsAnother(state().form, [SAVED]);
    expect([getCustomer(form), form.customerId]).toEqual([
      customer('Lena Cafe', { phone: '777' }),
      null,
    ]);
  });
});
