import escape from 'lodash/escape';
import { findDirection, hasRightToLeft, isIsolated, isolateText } from '../../i18n/bidi';
import { joinFields, orderDigits } from '../../i18n/bidi';
import { createRigidBox, toEm, type Align, type Part } from './boxes';
import { measureText, type Font } from './glyphWidths';
import { findLineStarts } from './lineBreaks';

export interface TextStyle extends Font {
  color?: string;
  align?: Align;
}

export const LINE_HEIGHT = 1.35;

// CSS's own `start` would follow each text's direction, and not the page's.
const TEXT_ALIGN = { start: 'var(--start)', center: 'center', end: 'var(--end)' };

/**
 * Text of one direction sets that of its paragraph, which prints faster than isolating it. Lines
 * and joined fields are isolated, and follow each other as the page does.
 */
function directText(text: string): { content: string; direction: string } {
  if (!hasRightToLeft(text)) return { content: text, direction: 'ltr' };
  return text.includes('\n') || isIsolated(text)
    ? { content: isolateText(text), direction: 'inherit' }
    : { content: orderDigits(text), direction: findDirection(text) };
}

function renderParagraph(text: string, style: TextStyle, more = ''): string {
  const { size, bold, color, align = 'start' } = style;
  const { content, direction } = directText(text);
  const css =
    `font-size:${toEm(size)};text-align:${TEXT_ALIGN[align]};` +
    (bold ? 'font-weight:700;' : '') +
    (color ? `color:${color};` : '') +
    `direction:${direction};`;
  return `<p style="${css}${more}">${escape(content)}</p>`;
}

/** Text that wraps, and that can go on to the next page. */
export const drawText =
  (text: string, style: TextStyle): Part =>
  (width) => {
    const starts = findLineStarts(text, style, width);
    const lineHeight = style.size * LINE_HEIGHT;
    // A kept space at the end of a line would push it off the middle or the end.
    const spaces = (style.align ?? 'start') === 'start' ? '' : 'white-space:pre-line';
    return {
      height: starts.length * lineHeight,
      html: renderParagraph(text, style, spaces),
      cut(room) {
        const at = starts[Math.floor(room / lineHeight)];
        if (!at) return null;
        const head = text.slice(0, at).replace(/\n$/, '');
        return [drawText(head, style)(width), drawText(text.slice(at), style)(width)];
      },
    };
  };

const fitSize = (text: string, style: TextStyle, width: number) =>
  style.size * Math.min(1, width / measureText(text, style));

/** One line, which shrinks if it must: a figure broken in two would be misread. */
export const drawFigure =
  (text: string, style: TextStyle): Part =>
  (width) => {
    const size = fitSize(text, style, width);
    const html = renderParagraph(text, { ...style, size }, 'white-space:pre');
    return createRigidBox(size * LINE_HEIGHT, html);
  };

const SMALLEST_HEADING = 0.7;

/** Shrinks a little to stay on one line, and wraps if that is not enough. */
export const drawHeading =
  (text: string, style: TextStyle): Part =>
  (width) => {
    const size = Math.max(fitSize(text, style, width - 1), style.size * SMALLEST_HEADING);
    return drawText(text, { ...style, size })(width);
  };

const SEPARATOR = '  ·  ';

/** As many fields on each line as fit whole, so that a phone number or tax ID is never split. */
export const drawFields =
  (fields: string[], style: TextStyle): Part =>
  (width) => {
    const lines: string[][] = [];
    for (const field of fields.flatMap((text) => text.split('\n')).filter(Boolean)) {
      const last = lines.at(-1);
      if (last && measureText([...last, field].join(SEPARATOR), style) <= width) last.push(field);
      else lines.push([field]);
    }
    return drawText(lines.map((line) => joinFields(line, SEPARATOR)).join('\n'), style)(width);
  };
