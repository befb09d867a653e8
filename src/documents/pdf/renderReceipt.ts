import { colorField } from '../../domain/fields';
import { PAPER_KINDS, type Paper } from '../../domain/paper';
import type { ReceiptWithLines } from '../../domain/receipt';
import type { Business, Layout, PrintSettings, TemplateStyle } from '../../domain/records';
import { createFormats } from '../../i18n/formats';
import { pageLabels } from '../../i18n/pageLabels';
import { createFileName } from '../fileName';
import { figure, layOutParts, MUTED_COLOR, stack, text, type Box, type Frame } from './boxes';
import { classic } from './classic';
import { compact } from './compact';
import { renderHtml, screenLength, SURE_SHARE, type PageSize } from './html';
import { modern } from './modern';
import { createPageText } from './pageText';
import { paginate, sumHeights, type Flow } from './paginate';
import { caption, createPalette, titleRow, type LayoutInput, type LayoutParts } from './parts';

const LAYOUT_BUILDERS: Record<Layout, (brief: LayoutInput) => LayoutParts> = {
  classic,
  compact,
  modern,
};

// Whole points, because Android takes no fractions. 14,400 is the longest page that PDF readers open.
export const PAGE_SIZES: Record<Paper, PageSize> = {
  a4: { width: 595, height: 842, margin: 42 },
  letter: { width: 612, height: 792, margin: 42 },
  roll: { width: 227, height: 14_400, margin: 12 },
  roll58: { width: 164, height: 14_400, margin: 12 },
};

export interface PageSource {
  receipt: ReceiptWithLines;
  business: Business;
  style: TemplateStyle;
  /** The logo's PNG in base64. */
  logo: string | null;
  paper: Paper;
  print: PrintSettings;
}

export interface ReceiptPages {
  html: string;
  title: string;
  fileName: string;
  /** Of one page, in points. */
  width: number;
  height: number;
  /** Of all the sheets on a screen, in CSS pixels. */
  screenWidth: number;
  screenHeight: number;
}

function buildFlow(brief: LayoutInput, style: TemplateStyle, width: number): Flow {
  const { words, isRoll } = brief;
  const { size, opening, columnHeads, rows, totals } = LAYOUT_BUILDERS[style.layout](brief);
  const pad: Frame['pad'] = [isRoll ? 10 : 18, 0, 0];

  const notes =
    words.notes &&
    stack([caption(words.labels.notes, size), text(words.notes, { size })], { gap: 2, pad });
  const footer =
    style.footer &&
    stack([text(style.footer, { size, color: MUTED_COLOR, align: 'center' })], {
      pad,
      css: 'flex-grow:1;justify-content:flex-end',
    });

  return {
    opening: layOutParts(opening, width),
    columnHeads: columnHeads(width),
    rows: layOutParts(rows, width),
    totals: totals(width),
    closing: layOutParts([notes, footer], width),
    runningHead: titleRow(words, 11, { pad: [0, 0, 10] })(width),
  };
}

/** One page as long as its content or, past the longest page, the same number of equal ones. */
function paginateRoll(flow: Flow, longest: number): { pages: Box[][]; capacity: number } {
  const fewest = paginate(flow, longest);
  for (let capacity = sumHeights(fewest.flat()) / fewest.length; ; capacity += 40) {
    if (capacity >= longest) return { pages: fewest, capacity: longest };
    const pages = fewest.length === 1 ? fewest : paginate(flow, capacity);
    if (pages.length === fewest.length) return { pages, capacity };
  }
}

function layOutPages({ receipt, business, style, logo, paper, print }: PageSource) {
  const labels = pageLabels;
  const formats = createFormats(print.format);
  const isRoll = PAPER_KINDS[paper] === 'roll';
  const size = PAGE_SIZES[paper];
  const width = size.width - 2 * size.margin;
  const words = createPageText(receipt, business, labels, formats);
  const accent = createPalette(colorField.parse(style.accentColor));
  const logoUri = logo && `data:image/png;base64,${logo}`;
  const flow = buildFlow({ words, accent, logoUri, isRoll }, style, width);

  const pageLine = (number: number, count: number) =>
    stack([figure(labels.page(number, count), { size: 8, color: MUTED_COLOR, align: 'center' })], {
      pad: [6, 0, 0],
      css: 'margin-top:auto',
    })(width);
  const frame = 2 * size.margin + pageLine(1, 1).height;
  const full = size.height * SURE_SHARE - frame;
  const { pages, capacity } = isRoll
    ? paginateRoll(flow, full)
    : { pages: paginate(flow, full), capacity: full };
  // A page that is wider than it is high would be turned on its side.
  const height = Math.max(Math.round((capacity + frame) / SURE_SHARE), size.width + 1);

  const numbered = pages.map((page, index) => [...page, pageLine(index + 1, pages.length)]);
  return { pages: numbered, size: { ...size, height }, title: words.title };
}

function toDocument(
  { pages, size, title }: ReturnType<typeof layOutPages>,
  fileName: string,
): ReceiptPages {
  return {
    html: renderHtml(title, pages, size),
    title,
    fileName,
    width: size.width,
    height: size.height,
    screenWidth: screenLength(size.width),
    screenHeight: screenLength(size.height, pages.length),
  };
}

/** The receipt as HTML that is already broken into pages. The preview and the PDF are both this. */
export const renderReceipt = (source: PageSource): ReceiptPages =>
  toDocument(layOutPages(source), createFileName(pageLabels.receipt, source.receipt.number, 'pdf'));

/** Several receipts in one document, each from a new sheet. A roll has no one page size. */
export function renderReceipts(
  sources: readonly Omit<PageSource, 'paper'>[],
  paper: 'a4' | 'letter',
  fileName: string,
): ReceiptPages {
  const pages = sources.flatMap((source) => layOutPages({ ...source, paper }).pages);
  return toDocument(
    { pages, size: PAGE_SIZES[paper], title: fileName.replace(/\.pdf$/, '') },
    fileName,
  );
}
