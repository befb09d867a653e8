import { LANGUAGES } from '../src/domain/languages';
import { PAPER_KINDS, PAPERS } from '../src/domain/paper';
import { LAYOUTS } from '../src/domain/records';
import { createFormats } from '../src/i18n/formats';
import { sampleItems, SCRIPTS } from '../test/support/items';
import { measureBlankEnd, measureFills } from '../test/support/paperUse';
import { readPdf } from '../test/support/pdf';
import { readMarks } from '../test/support/pdfMarks';
import { customer, receipt, REGION, renderPages } from '../test/support/receipts';
import { listPdfCases } from './pdfCases';
import { checkPages } from './pdfChecks';
import { ENGINES, expect, isWhole, squeeze, test } from './pdfPrinters';

// How receipts fall onto pages. What the pages say is in pdfContent.spec.ts.

const { amount } = createFormats(REGION.format);
const countIn = (text, part) => text.split(part).length - 1;

function checkPageNumbers(texts) {
  if (texts.length === 1) return expect(texts[0]).not.toMatch(/Page\d/);
  for (const [index, text] of texts.entries()) {
    const foot = `PAIDPage${index + 1}of${texts.length}`;
    expect(text.slice(-foot.length)).toBe(foot);
    expect(text.slice(0, -foot.length).replace(/(Receipt|W+)7\/2026W*/, '')).not.toBe('');
    if (index > 0) expect(text).toContain('7/2026');
  }
}

function checkTotals(texts, shown) {
  const all = texts.join('');
  const sums = [shown.subtotal, shown.discountAmt, shown.taxAmt].map(amount);
  const totals = `Subtotal${sums[0]}Discount(12.5%)−${sums[1]}Tax(8.25%)${sums[2]}Total$${amount(shown.total)}`;
  expect([countIn(all, totals), countIn(all, '$'), countIn(all, 'USD')]).toEqual([1, 1, 1]);
  expect(texts.find((text) => text.includes(totals))).toMatch(/Amount.*(\d\]|b149\.).*Subtotal/);
}

function checkRows(texts, shown) {
  for (const [at, { lineTotal, unitPrice }] of shown.lines.entries()) {
    const row = new RegExp(
      `\\[${at}(?:[^[]*)${at}\\][\\d.]*×?${amount(unitPrice)}${amount(lineTotal)}`,
    );
    const holding = texts.filter((text) => row.test(text));
    expect(holding, `row ${at}`).toHaveLength(1);
    expect(holding[0]).toMatch(/Description.*Amount/);
  }
  expect(countIn(texts.join(''), ']')).toBe(shown.lines.length);
}

function checkTallText(pdf, texts) {
  for (const [name, count] of Object.entries({ a: 80, b: 150, c: 99, n: 200, f: 99, s: 99 })) {
    const found = texts.join('').match(new RegExp(`${name}\\d+\\.`, 'g'));
    expect(found).toEqual(Array.from({ length: count }, (_, at) => `${name}${at}.`));
  }
  expect(pdf.text).toMatch(/a0\.\s*\na1\.\s*\na2\./);
  expect(texts.join('').match(/Q(?!ty|uay)/g)).toHaveLength(300);
}

const SCRIPT_BY_LANGUAGE = { ja: 'Japanese', ar: 'Arabic' };
/** A page with every label on it, and enough items for a second sheet. */
const createFullReceipt = (language) =>
  receipt({
    status: 'refunded',
    lines: sampleItems(SCRIPT_BY_LANGUAGE[language] ?? 'Latin', 48).map((item, at) => ({
      ...item,
      untaxed: at % 7 === 0,
    })),
    customerSnapshot: customer('Lena Cafe', { phone: '+971 50 123 4567' }),
    discountType: 'percent',
    discountValue: 1250,
    taxRateBp: 887,
    taxRateExtra: 50,
    taxIncluded: true,
    cashReceived: 9_000_000,
    paymentReference: '1042',
    notes: '12 / 24',
  });

for (const engine of ENGINES) {
  for (const { name, kind, shown, style } of listPdfCases(isWhole)) {
    test(`${engine}: ${name}`, async ({ print }) => {
      const pages = renderPages(shown, style);
      const pdf = await readPdf(await print(engine, pages));
      const texts = pdf.pages.map(({ text }) => squeeze(text));
      checkPages(pdf, pages, style.paper);
      checkPageNumbers(texts);
      checkTotals(texts, shown);
      expect(texts[0]).toContain('7/2026');
      if (kind === 'tall') return checkTallText(pdf, texts);
      checkRows(texts, shown);
      if (shown.lines.length === 1) expect(pdf.pages).toHaveLength(1);
    });
  }

  for (const [at, language] of LANGUAGES.entries()) {
    const papers = isWhole ? PAPERS : [PAPERS[at % PAPERS.length]];
    for (const paper of papers) {
      const layout = LAYOUTS[(at + PAPERS.indexOf(paper)) % LAYOUTS.length];
      test(`${engine}: ${language} on ${paper}, ${layout}`, async ({ print }) => {
        const shown = createFullReceipt(language);
        const pages = renderPages(shown, { layout, paper, print: { language } });
        const pdf = await readPdf(await print(engine, pages));
        checkPages(pdf, pages, paper);
        expect(pdf.pages.length > 1).toBe(PAPER_KINDS[paper] === 'sheet');
        for (const figure of [
          shown.total,
          shown.taxAmt,
          ...shown.lines.map((it) => it.lineTotal),
        ]) {
          expect(pdf.text).toContain(amount(figure));
        }
      });
    }
  }

  for (const [at, script] of SCRIPTS.entries()) {
    test(`${engine}: items in ${script} use the paper well`, async ({ print }) => {
      async function printItems(count, style) {
        const pages = renderPages(receipt({ lines: sampleItems(script, count) }), style);
        const bytes = await print(engine, pages);
        const pdf = await readPdf(bytes);
        checkPages(pdf, pages, style.paper, { allowOverlaps: true });
        return { pdf, bytes };
      }
      const layout = LAYOUTS[at % LAYOUTS.length];
      const sheets = await printItems(60, { paper: 'a4', layout });
      expect(measureFills(sheets.pdf, 'a4')[0]).toBeGreaterThan(0.85);

      const roll = await printItems(40, { paper: at % 2 ? 'roll58' : 'roll', layout });
      expect(measureBlankEnd(roll.pdf)).toBeLessThan(0.1);
      const [{ glyphs }] = await readMarks(roll.bytes);
      expect(glyphs.filter(({ isMissing }) => isMissing)).toEqual([]);
    });
  }

  test(`${engine}: twelve items in Tamil or Arabic are one page`, async ({ print }) => {
    for (const script of ['Tamil', 'Arabic']) {
      const pages = renderPages(receipt({ lines: sampleItems(script, 12) }));
      expect((await readPdf(await print(engine, pages))).pages).toHaveLength(1);
    }
  });
}
