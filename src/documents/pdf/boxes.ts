import escape from 'lodash/escape';
import sum from 'lodash/sum';
import { lineStarts, textWidth, type Font } from './wrapping';

// A page is built from boxes that give both their HTML and their height, so the two can't drift
// apart. All lengths are points of the printed page.

export interface Box {
  height: number;
  html: string;
  /** Two boxes, of which the first fits in `room`, or null if nothing of it does. */
  cut(room: number): [Box, Box] | null;
}

/** A box that is yet to be told its width. */
export type Part = (width: number) => Box;
/** Anything falsy is left out, with its gap. */
export type MaybePart = Part | false | null | undefined | '';

/** The page's font size, which the stylesheet ties to the page's width. */
export const EM = 10;
export const em = (points: number): string => `${Number((points / EM).toFixed(3))}em`;

export const TEXT_COLOR = '#1A1D1B';
export const MUTED_COLOR = '#4D534F';
export const RULE_COLOR = '#C4C9C5';

export interface TextStyle extends Font {
  color?: string;
  align?: 'left' | 'center' | 'right';
}

const LEADING = 1.35;
const rigid = (height: number, html: string): Box => ({ height, html, cut: () => null });
const NOTHING = rigid(0, '<div style=""></div>');

function paragraph(content: string, { size, bold, color, align }: TextStyle, css = ''): string {
  const look = `${bold ? 'font-weight:700;' : ''}${color ? `color:${color};` : ''}`;
  const font = `font-size:${em(size)};line-height:${LEADING};text-align:${align ?? 'left'};`;
  return `<p style="${font}${look}${css}">${escape(content)}</p>`;
}

/** Text that wraps, and that can go on to the next page. */
export const text =
  (content: string, style: TextStyle): Part =>
  (width) => {
    const starts = lineStarts(content, style, width);
    const lineHeight = style.size * LEADING;
    return {
      height: starts.length * lineHeight,
      html: paragraph(content, style),
      cut(room) {
        const at = starts[Math.floor(room / lineHeight)];
        if (!at) return null;
        const head = content.slice(0, at).replace(/\n$/, '');
        return [text(head, style)(width), text(content.slice(at), style)(width)];
      },
    };
  };

/** One line, which shrinks if it must: a figure broken in two would be misread. */
export const figure =
  (content: string, style: TextStyle): Part =>
  (width) => {
    const size = style.size * Math.min(1, width / textWidth(content, style));
    const html = paragraph(content, { ...style, size }, 'white-space:pre');
    return rigid(size * LEADING, html);
  };

export const image =
  (uri: string, alt: string, side: number): Part =>
  () => {
    const css = `display:block;width:${em(side)};height:${em(side)};object-fit:contain`;
    return rigid(side, `<img style="${css}" alt="${escape(alt)}" src="${escape(uri)}">`);
  };

type Rule = [thickness: number, color: string];

export interface Frame {
  /** Top, sides and bottom. */
  pad?: [number, number, number];
  gap?: number;
  fill?: string;
  above?: Rule;
  below?: Rule;
  around?: Rule;
  radius?: number;
  /** Further CSS, which must leave the size alone. */
  css?: string;
}

// Engines round a border up to a whole pixel, which is at most a point.
const thickness = (rule?: Rule) => (rule ? Math.max(rule[0], 1) : 0);
const border = (side: string, rule?: Rule) =>
  rule ? `border${side}:${em(rule[0])} solid ${rule[1]};` : '';

function measureEdges({ pad = [0, 0, 0], above, below, around, fill, radius, css = '' }: Frame) {
  const [top, sides, bottom] = pad;
  return {
    across: 2 * (sides + thickness(around)),
    down: top + bottom + thickness(above) + thickness(below) + 2 * thickness(around),
    css:
      `padding:${pad.map(em).join(' ')};` +
      border('', around) +
      border('-top', above) +
      border('-bottom', below) +
      (fill ? `background:${fill};` : '') +
      (radius ? `border-radius:${em(radius)};` : '') +
      css,
  };
}

function stacked(boxes: Box[], frame: Frame): Box {
  const { gap = 0 } = frame;
  const edges = measureEdges(frame);
  return {
    height: edges.down + sum(boxes.map((box) => box.height)) + gap * Math.max(boxes.length - 1, 0),
    html: `<div style="display:flex;flex-direction:column;gap:${em(gap)};${edges.css}">${boxes.map((box) => box.html).join('')}</div>`,
    cut(room) {
      let left = room - edges.down;
      for (const [index, box] of boxes.entries()) {
        if (box.height <= left) {
          left -= box.height + gap;
          continue;
        }
        const pieces = box.cut(left);
        const head = [...boxes.slice(0, index), ...(pieces ? [pieces[0]] : [])];
        const tail = [pieces?.[1] ?? box, ...boxes.slice(index + 1)];
        return head.length ? [stacked(head, frame), stacked(tail, frame)] : null;
      }
      return null;
    },
  };
}

export const layOutParts = (parts: MaybePart[], width: number): Box[] =>
  parts.flatMap((part) => (part ? [part(width)] : []));

/** Parts one above another. */
export const stack =
  (parts: MaybePart[], frame: Frame = {}): Part =>
  (width) =>
    stacked(layOutParts(parts, width - measureEdges(frame).across), frame);

function sideBySide(cells: Box[], widths: string[], down: number, css: string): Box {
  // Every box's HTML starts with a styled element, which takes the width.
  const sized = cells.map(({ html }, at) => html.replace('style="', `style="width:${widths[at]};`));
  return {
    height: down + Math.max(0, ...cells.map((cell) => cell.height)),
    html: `<div style="${css}">${sized.join('')}</div>`,
    cut(room) {
      const left = room - down;
      const pieces = cells.map((cell) => (cell.height <= left ? [cell] : cell.cut(left)));
      if (pieces.includes(null) || pieces.every((piece) => piece?.length === 1)) return null;
      const half = (index: number) =>
        sideBySide(
          pieces.map((piece) => piece?.[index] ?? NOTHING),
          widths,
          down,
          css,
        );
      return [half(0), half(1)];
    },
  };
}

/** A part and its width. Parts without a width share what is left. */
export type Cell = [part: MaybePart, width?: number];

/** Parts side by side. */
export const row =
  (given: Cell[], frame: Frame = {}): Part =>
  (width) => {
    const { gap = 0 } = frame;
    const edges = measureEdges(frame);
    const cells = given.flatMap(([part, fixed]) => (part ? [{ part, fixed }] : []));
    const taken = sum(cells.map(({ fixed = 0 }) => fixed)) + gap * (cells.length - 1);
    const inner = width - edges.across;
    const share = (inner - taken) / cells.filter(({ fixed }) => !fixed).length;
    return sideBySide(
      cells.map(({ part, fixed }) => part(fixed ?? share)),
      cells.map(({ fixed }) => `${((100 * (fixed ?? share)) / inner).toFixed(3)}%`),
      edges.down,
      `display:flex;gap:${em(gap)};align-items:flex-start;${edges.css}`,
    );
  };

/** An empty cell that keeps its width. */
export const blank: Part = () => NOTHING;

/** A part of a given width, set to one side or in the middle. */
export const placed = (part: Part, width: number, side: 'left' | 'center' | 'right'): Part =>
  row([[side !== 'left' && blank], [part, width], [side !== 'right' && blank]]);
