import fc from 'fast-check';
import { MAX_UNIT_PRICE } from '../src/domain/money';
import { PAPERS } from '../src/domain/paper';
import { LAYOUTS } from '../src/domain/records';
import { RED_PNG } from '../test/support/images';
import { BUSINESS, customer, line, receipt } from '../test/support/receipts';

const ORDINARY = 'copper pipe fitting labour per hour valve with sealant 15 mm chrome'.split(' ');
const AWKWARD = [
  ...ORDINARY,
  ...'CAPITALS WWWWMMMMWWWW ЖЩЮШФЫ @@@@ ŒÆ 抹茶ラテと焼き菓子の詰め合わせ、税込。 12345678901234567890'.split(
    ' ',
  ),
  'W'.repeat(70),
  'https://shop.example/a-long/path-with/many-many-hyphens-in-it?and=a&query=string',
  '茶'.repeat(60),
  'tab\there\t\t',
  'line\nbreak',
  ' '.repeat(30),
  '\u2e3b\u2e3b\u2e3b',
];

/** Each description starts and ends with a mark of its own, by which it is found in the PDF. */
function sampleLines(count, words, seed) {
  const sample = fc.record({
    words: fc.array(fc.constantFrom(...words), { maxLength: 7 }),
    price: fc.integer({ min: 1, max: words === AWKWARD ? MAX_UNIT_PRICE : 99_999 }),
    milli: fc.integer({ min: 1, max: 99_999 }),
  });
  return fc
    .sample(fc.noBias(sample), { seed, numRuns: count })
    .map((it, at) => line([`[${at}`, ...it.words, `${at}]`].join(' '), it.price, it.milli));
}

const tall = (count, name) => Array.from({ length: count }, (_, at) => `${name}${at}.`).join('\n');
const TERMS = {
  status: 'paid',
  number: '7/2026',
  discountType: 'percent',
  discountValue: 1250,
  taxRateBp: 825,
  customerSnapshot: customer('Lena Cafe', { address: '48 Market Lane\nPortland' }),
  notes: 'Guaranteed for a year.',
};

const KINDS = {
  ordinary: (count, seed) => ({ lines: sampleLines(count, ORDINARY, seed) }),
  awkward: (count, seed) => ({ lines: sampleLines(count, AWKWARD, seed) }),
  // Every text that can be taller than a page is, and the others are at their limits.
  tall: () => ({
    number: `7/2026${'W'.repeat(34)}`,
    paymentMethod: 'W'.repeat(200),
    lines: [line(tall(80, 'a')), line('Q'.repeat(300)), line(tall(150, 'b'))],
    customerSnapshot: customer('M'.repeat(200), { address: tall(99, 'c') }),
    notes: tall(200, 'n'),
    style: {
      footer: tall(99, 'f'),
      business: { ...BUSINESS, name: 'W'.repeat(200), address: tall(99, 's') },
    },
  }),
};

const WHOLE = [
  ...[1, 16, 60, 500].map((count) => ['ordinary', count]),
  ...[25, 120].map((count) => ['awkward', count]),
  ['tall', 3],
];
const QUICK = [
  ['ordinary', 1],
  ['ordinary', 60],
  ['awkward', 25],
  ['tall', 3],
];

export function pdfCases(isWhole) {
  const looks = LAYOUTS.flatMap((layout) => PAPERS.map((paper) => ({ layout, paper })));
  return looks.flatMap((style, seed) =>
    (isWhole ? WHOLE : QUICK).map(([kind, count]) => {
      const { style: more, ...change } = KINDS[kind](count, seed + count);
      return {
        name: `${style.layout} on ${style.paper}, ${count} ${kind}`,
        kind,
        shown: receipt({ ...TERMS, ...change }),
        style: { ...style, ...more, logo: seed % 2 ? RED_PNG : null },
      };
    }),
  );
}
