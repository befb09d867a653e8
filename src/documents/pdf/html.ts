import escape from 'lodash/escape';
import { EM, toEm, type Box } from './boxes';
import { LINE_HEIGHT } from './textBoxes';

export interface PageSize {
  width: number;
  height: number;
  margin: number;
}

/** One page. A document's pages can differ in language. */
export interface PrintedPage {
  boxes: Box[];
  language: string;
  direction: string;
  color: string;
}

/** An engine rounds the page's width to whole pixels, which can stretch its content this much. */
export const SURE_SHARE = 0.995;

const PIXELS_PER_POINT = 4 / 3;
const GUTTER = 12;

/** The colour behind the sheets on a screen. */
export const PREVIEW_BACKGROUND = '#D9DDD9';

const toPixels = (points: number) => Math.ceil(points * PIXELS_PER_POINT);

/** The CSS pixels that this many sheets of a given width or height take up on a screen. */
export const getScreenLength = (points: number, sheets = 1): number =>
  sheets * (toPixels(points) + GUTTER) + GUTTER;

const POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:";
// The Noto fonts keep Linux from falling back on one that was not measured, or has half a script.
const FONTS =
  "Helvetica,Roboto,'Noto Sans Arabic','Noto Sans Hebrew','Noto Sans Tamil',Arial,'Noto Sans',sans-serif";

// Every length is in ems, and the em is a share of the page's width (cqw). WebKit and Chromium
// print a pixel at different sizes, and this makes their pages alike all the same. The margins are
// padding, so neither platform's own way of setting them is needed. No box is as high as the page,
// which would bring a blank one after it. A ligature would hide "Office" from a search, and
// `tabular-nums` would hide the 6 and 8 of Roboto, whose digits are of one width already.
function createStylesheet({ width, height, margin }: PageSize): string {
  return `@page{size:${width}pt ${height}pt;margin:0}
*{box-sizing:border-box;margin:0;flex:none}
html{-webkit-text-size-adjust:none;text-size-adjust:none;-webkit-print-color-adjust:exact;print-color-adjust:exact}
body{font-family:${FONTS};font-variant-ligatures:no-common-ligatures;font-kerning:none;line-height:${LINE_HEIGHT}}
p{white-space:break-spaces;overflow-wrap:anywhere;tab-size:4}
section{container-type:inline-size;--start:left;--end:right}
section[dir=rtl]{--start:right;--end:left}
section+section{break-before:page}
section>div{font-size:${EM * 1.25}px;font-size:${((100 * EM) / width).toFixed(4)}cqw;display:flex;flex-direction:column;min-height:${toEm(height * SURE_SHARE - margin)};padding:${toEm(margin)} ${toEm(margin)} 0}
@media screen{body{padding:${GUTTER}px;background:${PREVIEW_BACKGROUND}}
section{width:${toPixels(width)}px;min-height:${toPixels(height)}px;margin:0 auto;background:#fff;box-shadow:0 1px 5px #0004}
section+section{margin-top:${GUTTER}px}}`;
}

/** Hundreds of rows share a few styles, and classes parse much faster than attributes. */
function extractClasses(markup: string): { body: string; rules: string } {
  const classes = new Map<string, string>();
  // Users' text can't match, because its quotes are escaped.
  const body = markup.replace(/style="([^"]*)"/g, (_, css: string) => {
    if (!classes.has(css)) classes.set(css, `s${classes.size}`);
    return `class="${classes.get(css)}"`;
  });
  return { body, rules: [...classes].map(([css, name]) => `.${name}{${css}}`).join('') };
}

const renderPage = ({ boxes, language, direction, color }: PrintedPage) =>
  `<section lang="${language}" dir="${direction}"><div style="color:${color}">${boxes.map((box) => box.html).join('')}</div></section>`;

export function renderHtml(title: string, pages: PrintedPage[], size: PageSize, css = ''): string {
  const { body, rules } = extractClasses(pages.map(renderPage).join(''));
  // Without a minimum scale, a web view would not shrink a sheet to a thumbnail's width.
  return `<!doctype html><html lang="${pages[0]?.language ?? 'en'}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=${getScreenLength(size.width)},minimum-scale=0.1">
<meta name="color-scheme" content="only light">
<meta name="format-detection" content="telephone=no,date=no,address=no,email=no">
<title>${escape(title)}</title><style>${createStylesheet(size)}${rules}${css}</style></head><body><main>${body}</main></body></html>`;
}
