import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { line, receipt, SALE } from '../../../test/support/receipts';
import { toContent } from '../../domain/receipt';
import { recoveredForm } from './form';
import { faultSummary } from './labels';
import { createSession, PAUSE_MS } from './session';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function open(change = {}, mark = '.', recovered = undefined) {
  let ids = 100;
  const session = createSession({
    receipt: receipt(change),
    recovered,
    mark,
    newId: () => String(ids++),
  });
  /** Types a key at a time, and returns every message that was shown on the way. */
  const type = (name, text) => {
    session.setActive(name);
    return [...text].flatMap((_, index) => {
      session.set(name, text.slice(0, index + 1));
      return faultSummary(session.getState()) || [];
    });
  };
  return { session, type, reading: () => session.getState().reading };
}

test('half-typed text shows no error on the way to a right value', () => {
  const { type, reading } = open();
  expect(type('lines.line0.description', 'Tea')).toEqual([]);
  expect(type('lines.line0.quantity', '0.25')).toEqual([]);
  expect(type('lines.line0.price', '$1,234,567.50')).toEqual([]);
  expect(type('taxRate', '.5')).toEqual([]);
  expect(type('currency', 'eur')).toEqual([]);
  expect(reading().content).toMatchObject({ currency: 'EUR', taxRateBp: 50 });
  expect(reading().totals.subtotal).toBe(30864188);
});

test('half-typed text blocks saving at once, and is pointed out after a pause or on leaving', () => {
  const { session, type, reading } = open(SALE);
  const shown = () => session.getState().shown.get('lines.line0.quantity');
  type('lines.line0.quantity', '0');
  expect([reading().content, shown()]).toEqual([null, undefined]);
  vi.advanceTimersByTime(PAUSE_MS);
  expect(shown()).toMatchObject({ message: 'zero', isGentle: true });
  session.setActive('notes');
  expect(shown().isGentle).toBe(false);
});

test('a field at fault is left out of the totals, and named', () => {
  const { type, reading } = open(SALE);
  expect(type('taxRate', '8.87501')).toEqual(['Not counted: Tax rate. Use at most four decimals.']);
  expect(reading().totals).toMatchObject({ taxAmt: 0, total: 2295 });
  expect(type('lines.line1.price', 'x')).toEqual(['Not counted: Item 2 unit price, Tax rate.']);
  expect(reading().totals.subtotal).toBe(2000);
});

test('a blank line is ignored, and one with a price needs a description', () => {
  const { session, type, reading } = open();
  type('lines.line0.quantity', 'x');
  expect(reading().content.lines).toEqual([]);
  type('lines.line0.quantity', '2');
  type('lines.line0.price', '5');
  session.setActive('notes');
  expect(faultSummary(session.getState())).toBe('To fix: Item 1 description. Add a description.');
  expect(reading().totals.total).toBe(1000);
});

test('the line that takes the subtotal past its limit is the one at fault', () => {
  const { type } = open({ lines: [line('Tea'), line('Gold', 9_999_999_999)] });
  expect(type('lines.line1.quantity', '999999').at(-1)).toMatch(/Item 2 .*past 9999999999999\.99/);
});

test.each(['.', ','])('opening and saving changes nothing, with the mark %s', (mark) => {
  const sale = {
    ...SALE,
    taxRateBp: 950,
    lines: [line('Flour', 123_450, 200), line('Nails', 1, 1_250_000)],
  };
  expect(open(sale, mark).reading().content).toEqual(toContent(receipt(sale)));
});

test('lines move, and removed ones come back in their places', () => {
  const { session, reading } = open({ lines: ['a', 'b', 'c'].map((name) => line(name)) });
  const order = () =>
    reading()
      .content.lines.map((it) => it.description)
      .join('');
  session.moveLine('line2', 0);
  session.removeLine('line0');
  session.removeLine('line2');
  expect(order()).toBe('b');
  session.set('paymentMethod', 'Card');
  session.set('paymentMethod', 'Cash');
  session.undoRemoval();
  session.undoRemoval();
  expect(order()).toBe('cab');
  session.moveLine('line2', 2);
  expect(session.hasChanges()).toBe(false);
});

test('new lines share no text, and there is no 501st', () => {
  const { session } = open({ lines: Array(498).fill(line('Tea')) });
  const [first, second] = [session.addLine(), session.addLine()];
  session.set(`lines.${first}.price`, '5');
  expect(session.textOf(`lines.${second}.price`)).toBe('');
  expect(session.addLine()).toBeNull();
});

test('what is typed during a save still counts as a change', () => {
  const { session } = open(SALE);
  session.set('notes', 'ab');
  session.followStored(receipt({ ...SALE, notes: 'a' }));
  expect(session.hasChanges()).toBe(true);
  session.followStored(receipt({ ...SALE, notes: 'ab' }));
  expect(session.hasChanges()).toBe(false);
});

test('recovered text comes back as typed, faults and all', () => {
  const { session, type } = open(SALE);
  type('lines.line1.price', '1.2.3');
  const back = open(SALE, '.', recoveredForm(JSON.stringify(session.getState().form))).session;
  expect(back.textOf('lines.line1.price')).toBe('1.2.3');
  expect(back.hasChanges()).toBe(true);
  expect(faultSummary(back.getState())).toContain('Item 2 unit price');
});
