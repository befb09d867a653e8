import { colorField } from '../../domain/fields';
import { PAPER_KINDS, type Paper } from '../../domain/paper';
import type { ReceiptWithLines } from '../../domain/receipt';
import type { Business, Layout, PrintSettings, TemplateStyle } from '../../domain/records';
import { createFileName } from '../fileName';
import { drawColumn, drawRow, layOutParts } from './boxes';
import { getScreenLength, renderHtml, SURE_SHARE, type PageSize, type PrintedPage } from './html';
import { drawClassic } from './layouts/classic';
import { drawCompact } from './layouts/compact';
import { drawModern } from './layouts/modern';
import { drawRoll } from './layouts/roll';
import type { DrawLayout } from './layouts/types';
import { createLogo, createSharedLogoRules } from './logo';
import { createPageText, type PageText } from './pageText';
import { paginate, paginateRoll, type Flow } from './paginate';
import { createPalette } from './palette';
import { drawFigure, drawText } from './textBoxes';

const SHEET_LAYOUTS: Record<Layout, DrawLayout> = {
  classic: drawClassic,
  compact: drawCompact,
  modern: drawModern,
};

// Whole points, because Android takes no fractions. 14,400 is the longest page that PDF readers
// open. Between a roll's margins lies what its printer can reach: 72 mm of 80, and 48 mm of 58.
export const PAGE_SIZES: Record<Paper, PageSize> = {
  a4: { width: 595, height: 842, margin: 42 },
  letter: { width: 612, height: 792, margin: 42 },
  roll: { width: 227, height: 14_400, margin: 12 },
  roll58: { width: 164, height: 14_400, margin: 14 },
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

/** The status is repeated, so that no page of a voided receipt can pass for a valid one. */
const drawPageFoot = (text: PageText, number: number, last: number) =>
  drawRow(
    [
      [drawFigure(text.statusName, { size: 8, bold: true })],
      [drawFigure(text.formatPageNumber(number, last), { size: 8, align: 'end' })],
    ],
    { padding: [6, 0, 0], css: 'margin-top:auto' },
  );

function layOutReceipt(source: PageSource, sharedLogoIndex?: number) {
  const { receipt, business, style, logo, paper, print } = source;
  const isRoll = PAPER_KINDS[paper] === 'roll';
  const size = PAGE_SIZES[paper];
  const width = size.width - 2 * size.margin;
  const text = createPageText(receipt, business, style.footer, print);
  const input = {
    text,
    palette: createPalette(colorField.parse(style.accentColor)),
    logo: logo ? createLogo(logo, text.labels.logo, sharedLogoIndex) : null,
  };
  const parts = isRoll ? drawRoll(input, style.layout) : SHEET_LAYOUTS[style.layout](input);
  const runningTitle = drawText(text.titleWithNumber, { size: 11, bold: true });
  const flow: Flow = {
    opening: layOutParts(parts.opening, width),
    columnHeads: parts.columnHeads(width),
    rows: layOutParts(parts.rows, width),
    summary: parts.summary(width),
    closing: layOutParts(parts.closing, width),
    runningHead: drawColumn([runningTitle], { padding: [0, 0, 10] })(width),
  };

  // A single page has no foot.
  const inside = size.height * SURE_SHARE - 2 * size.margin;
  const footHeight = paginate(flow, inside).length > 1 ? drawPageFoot(text, 1, 1)(width).height : 0;
  const full = inside - footHeight;
  const { pages, capacity } = isRoll
    ? paginateRoll(flow, full)
    : { pages: paginate(flow, full), capacity: full };
  const needed = Math.round((capacity + footHeight + 2 * size.margin) / SURE_SHARE);

  return {
    text,
    // A page that is wider than it is high would be turned on its side.
    size: { ...size, height: Math.max(needed, size.width + 1) },
    pages: pages.map((boxes, index): PrintedPage => ({
      boxes: footHeight ? [...boxes, drawPageFoot(text, index + 1, pages.length)(width)] : boxes,
      language: text.language,
      direction: text.direction,
      color: parts.textColor,
    })),
  };
}

const createDocument = (
  names: Pick<ReceiptPages, 'title' | 'fileName'>,
  pages: PrintedPage[],
  size: PageSize,
  css?: string,
): ReceiptPages => ({
  ...names,
  html: renderHtml(names.title, pages, size, css),
  width: size.width,
  height: size.height,
  screenWidth: getScreenLength(size.width),
  screenHeight: getScreenLength(size.height, pages.length),
});

/** The receipt as HTML that is already broken into pages. The preview and the PDF are both this. */
export function renderReceipt(source: PageSource): ReceiptPages {
  const { text, pages, size } = layOutReceipt(source);
  const title = `${text.title} ${text.number}`;
  const fileName = createFileName(text.title, text.number, 'pdf');
  return createDocument({ title, fileName }, pages, size);
}

/**
 * Several receipts in one document, each from a new sheet. A roll has no one page size. They are
 * added from the last, and one at a time so that the caller can let the screen draw in between.
 */
export function createCombinedDocument(paper: 'a4' | 'letter') {
  const logos: string[] = [];
  const pages: PrintedPage[] = [];
  return {
    prepend(source: Omit<PageSource, 'paper'>): void {
      if (source.logo && !logos.includes(source.logo)) logos.push(source.logo);
      pages.unshift(...layOutReceipt({ ...source, paper }, logos.indexOf(source.logo ?? '')).pages);
    },
    render(fileName: string): ReceiptPages {
      const names = { title: fileName.replace(/\.pdf$/, ''), fileName };
      return createDocument(names, pages, PAGE_SIZES[paper], createSharedLogoRules(logos));
    },
  };
}
