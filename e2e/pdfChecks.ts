import { PAGE_SIZES } from '../src/documents/pdf/renderReceipt';
import { expect } from './pdfPrinters';

function findOverlaps(pieces) {
  const sorted = pieces.toSorted((a, b) => a.top - b.top);
  return sorted.flatMap((a, at) =>
    sorted
      .slice(at + 1, at + 40)
      .filter(
        (b) => b.top < a.baseline - 1 && Math.min(a.right, b.right) - Math.max(a.left, b.left) > 3,
      )
      .map((b) => `${a.text} / ${b.text}`),
  );
}

/**
 * The engine made the pages that the app laid out and no more, with all text inside the margins and
 * over no other text. In Indian scripts, vowel signs lie over their letters by design.
 */
export function checkPages(pdf, pages, paper, { allowOverlaps = false } = {}) {
  const margin = PAGE_SIZES[paper].margin - 1.5;
  expect(pdf.pages).toHaveLength(pages.html.match(/<section /g).length);
  for (const { pieces, width, height } of pdf.pages) {
    expect([width, height]).toEqual([
      expect.closeTo(pages.width, -0.4),
      expect.closeTo(pages.height, -0.4),
    ]);
    const outside = pieces.filter(
      (it) =>
        it.left < margin ||
        it.right > width - margin ||
        it.top < margin ||
        it.baseline > height - margin,
    );
    expect(outside).toEqual([]);
    if (!allowOverlaps) expect(findOverlaps(pieces)).toEqual([]);
  }
}
