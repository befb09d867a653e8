import escape from 'lodash/escape';
import { EM, em, TEXT_COLOR, type Box } from './boxes';

export interface PageSize {
  width: number;
  height: number;
  margin: number;
}

/** An engine rounds the page's width to whole pixels, which can stretch its content this much. */
export const SURE_SHARE = 0.995;

const PIXELS_PER_POINT = 4 / 3;
const GUTTER = 12;

/** The colour behind the sheets on a screen. */
export const PREVIEW_BACKGROUND = '#D9DDD9';

const pixels = (points: number) => Math.ceil(points * PIXELS_PER_POINT);

/** The CSS pixels that this many sheets of a given width or height take up on a screen. */
export const screenLength = (points: number, sheets = 1): number =>
  sheets * (pixels(points) + GUTTER) + GUTTER;

const POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:";

// Every length is in ems, and the em is a share of the page's width (cqw). WebKit and Chromium
// print a pixel at different sizes, and this makes their pages alike all the same. The margins are
// padding, so neither platform's own way of setting them is needed. No box is as high as the page,
// which would bring a blank one after it.
function stylesheet({ width, height, margin }: PageSize): string {
  return `@page{size:${width}pt ${height}pt;margin:0}
*{box-sizing:border-box;margin:0;flex:none}
html{-webkit-text-size-adjust:none;text-size-adjust:none;-webkit-print-color-adjust:exact;print-color-adjust:exact}
body{font-family:Helvetica,Roboto,Arial,sans-serif;font-variant-numeric:tabular-nums;font-kerning:none;color:${TEXT_COLOR}}
p{white-space:break-spaces;overflow-wrap:anywhere;tab-size:4;unicode-bidi:plaintext}
section{container-type:inline-size;background:#fff}
section+section{break-before:page}
section>div{font-size:${EM * 1.25}px;font-size:${((100 * EM) / width).toFixed(4)}cqw;display:flex;flex-direction:column;min-height:${em(height * SURE_SHARE - margin)};padding:${em(margin)} ${em(margin)} 0}
@media screen{body{padding:${GUTTER}px;background:${PREVIEW_BACKGROUND}}
section{width:${pixels(width)}px;min-height:${pixels(height)}px;margin:0 auto;box-shadow:0 1px 5px #0004}
section+section{margin-top:${GUTTER}px}}`;
}

/** Hundreds of rows share a few styles, and classes parse much faster than attributes. */
function withClasses(markup: string): { body: string; rules: string } {
  const classes = new Map<string, string>();
  // Users' text can't match, because its quotes are escaped.
  const body = markup.replace(/style="([^"]*)"/g, (_, css: string) => {
    if (!classes.has(css)) classes.set(css, `s${classes.size}`);
    return `class="${classes.get(css)}"`;
  });
  return { body, rules: [...classes].map(([css, name]) => `.${name}{${css}}`).join('') };
}

export function renderHtml(title: string, pages: Box[][], size: PageSize): string {
  const { body, rules } = withClasses(
    pages
      .map((page) => `<section><div>${page.map((box) => box.html).join('')}</div></section>`)
      .join(''),
  );
  return `<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=${screenLength(size.width)}">
<meta name="color-scheme" content="only light">
<meta name="format-detection" content="telephone=no,date=no,address=no,email=no">
<title>${escape(title)}</title><style>${stylesheet(size)}${rules}</style></head><body><main>${body}</main></body></html>`;
}
