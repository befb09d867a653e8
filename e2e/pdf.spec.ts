import { expect, test } from '@playwright/test';
import { PAGE_SIZES } from '../src/documents/pdf/renderReceipt';
import { createFormats } from '../src/i18n/formats';
import { printInChromium, printInWebKit, readPdf } from '../test/support/pdf';
import { line, receipt, REGION, renderPages } from '../test/support/receipts';
import { pdfCases } from './pdfCases';

// PDF_SET=whole prints every case in both engines. Otherwise a quick set is printed in Chromium.
const isWhole = process.env.PDF_SET === 'whole';
const ENGINES = {
  Chromium: (browser, pages) => printInChromium(browser, pages.html),
  ...(isWhole && { WebKit: (_, pages) => printInWebKit(pages) }),
};

const { amount } = createFormats(REGION.format);
// A PDF's spaces are guessed from gaps, so text is compared without them.
const squeezed = (text) => text.replace(/\s/g, '');
const timesIn = (text, part) => text.split(part).length - 1;

function overlaps(pieces) {
  const sorted = [...pieces].sort((a, b) => a.top - b.top);
  return sorted.flatMap((a, at) =>
    sorted
      .slice(at + 1, at + 40)
      .filter(
        (b) => b.top < a.baseline - 1 && Math.min(a.right, b.right) - Math.max(a.left, b.left) > 3,
      )
      .map((b) => `${a.text} / ${b.text}`),
  );
}

function checkPages(pdf, expected, paper) {
  const margin = PAGE_SIZES[paper].margin - 1.5;
  for (const [index, { text, pieces, width, height }] of pdf.pages.entries()) {
    expect([width, height]).toEqual([
      expect.closeTo(expected.width, -0.4),
      expect.closeTo(expected.height, -0.4),
    ]);
    expect(squeezed(text)).toContain(`Page${index + 1}of${pdf.pages.length}`);
    expect(squeezed(text)).toContain('7/2026');
    expect(squeezed(text).replace(/Receipt7\/2026W*PAID|Page\d+of\d+/g, '')).not.toBe('');
    const outside = pieces.filter(
      (it) =>
        it.left < margin ||
        it.right > width - margin ||
        it.top < margin ||
        it.baseline > height - margin,
    );
    expect(outside).toEqual([]);
    expect(overlaps(pieces)).toEqual([]);
  }
}

function checkTotals(texts, shown) {
  const all = texts.join('');
  const sums = [shown.subtotal, shown.discountAmt, shown.taxAmt].map(amount);
  const totals = `Subtotal${sums[0]}Discount(12.5%)−${sums[1]}Tax(8.25%)${sums[2]}TotalUSD${amount(shown.total)}`;
  expect([timesIn(all, totals), timesIn(all, 'USD')]).toEqual([1, 1]);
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
  expect(timesIn(texts.join(''), ']')).toBe(shown.lines.length);
}

function checkTallText(pdf, texts) {
  const lines = new Set(pdf.pages.flatMap(({ pieces }) => pieces.map(({ top }) => top)));
  expect(lines.size).toBeGreaterThan(50);
  for (const [name, count] of Object.entries({ a: 80, b: 150, c: 99, n: 200, f: 99, s: 99 })) {
    const found = texts.join('').match(new RegExp(`${name}\\d+\\.`, 'g'));
    expect(found).toEqual(Array.from({ length: count }, (_, at) => `${name}${at}.`));
  }
  expect(pdf.text).toMatch(/a0\.\s*\na1\.\s*\na2\./);
  expect(texts.join('').match(/Q(?!ty|uay)/g)).toHaveLength(300);
}

for (const [engine, print] of Object.entries(ENGINES)) {
  for (const { name, kind, shown, style } of pdfCases(isWhole)) {
    test(`${engine}: ${name}`, async ({ browser }) => {
      const expected = renderPages(shown, style);
      const pdf = await readPdf(await print(browser, expected));
      const texts = pdf.pages.map(({ text }) => squeezed(text));
      checkPages(pdf, expected, style.paper);
      checkTotals(texts, shown);
      if (kind === 'tall') return checkTallText(pdf, texts);

      checkRows(texts, shown);
      if (kind !== 'ordinary') return;
      if (shown.lines.length === 1) expect(pdf.pages).toHaveLength(1);
      for (const { pieces, height } of pdf.pages.slice(0, -2)) {
        const lastRow = pieces.findLast(({ text }) => text.includes(']'));
        expect(lastRow.baseline / height).toBeGreaterThan(0.75);
      }
    });
  }

  test(`${engine}: text is printed as typed, in any script`, async ({ browser }) => {
    const typed = ['Pipe <15mm> & "tee"', '抹茶', '₹ 50', 'כבל USB 2m', 'شاي أخضر'];
    const pages = renderPages(
      receipt({ number: '7/2026', lines: typed.map((text) => line(text)) }),
    );
    const pdf = await readPdf(await print(browser, pages));
    for (const text of typed.slice(0, 3)) expect(squeezed(pdf.text)).toContain(squeezed(text));
    expect(pdf.text).not.toMatch(/[\0\ufffd]/);
    if (engine !== 'Chromium') return;

    expect(pdf.title).toBe('Receipt 7/2026');
    // In a right-to-left line, the first word is at the right.
    const findLeft = (word) => pdf.pages[0].pieces.find(({ text }) => text.includes(word)).left;
    expect(findLeft('כבל')).toBeGreaterThan(findLeft('USB'));
  });
}
