import fc from 'fast-check';
import { MAX_UNIT_PRICE } from '../src/domain/money';
import { PAPERS } from '../src/domain/paper';
import { LAYOUTS } from '../src/domain/records';
import { createPng, RED_PNG } from '../test/support/images';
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

const createTallText = (count, name) =>
  Array.from({ length: count }, (_, at) => `${name}${at}.`).join('\n');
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
    paymentReference: 'W'.repeat(200),
    lines: [line(createTallText(80, 'a')), line('Q'.repeat(300)), line(createTallText(150, 'b'))],
    customerSnapshot: customer('M'.repeat(200), { address: createTallText(99, 'c') }),
    notes: createTallText(200, 'n'),
    style: {
      footer: createTallText(99, 'f'),
      print: { receiptTitle: 'W'.repeat(200), taxIdLabel: 'W'.repeat(200) },
      business: { ...BUSINESS, name: 'W'.repeat(200), address: createTallText(99, 's') },
    },
  }),
};

const QUICK = [
  ['ordinary', 1],
  ['ordinary', 60],
  ['awkward', 25],
  ['tall', 3],
];
/** These are slow to read back, so each paper has them in one layout only. */
const LONG = [
  ['ordinary', 500],
  ['awkward', 120],
];

const LOGOS = [null, RED_PNG, createPng(500, 100), createPng(100, 500), createPng(512, 8)];

export function listPdfCases(isWhole) {
  const looks = LAYOUTS.flatMap((layout) => PAPERS.map((paper) => ({ layout, paper })));
  return looks.flatMap((style, seed) =>
    [...QUICK, ...(isWhole && seed % LAYOUTS.length === 0 ? LONG : [])].map(([kind, count]) => {
      const { style: more, ...change } = KINDS[kind](count, seed + count);
      return {
        name: `${style.layout} on ${style.paper}, ${count} ${kind}`,
        kind,
        shown: receipt({ ...TERMS, ...change }),
        style: { ...style, ...more, logo: LOGOS[(seed + count) % LOGOS.length] },
      };
    }),
  );
}
