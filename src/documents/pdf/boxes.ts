import sum from 'lodash/sum';

// A page is built from boxes that give both their HTML and their height, so the two can't drift
// apart. All lengths are points of the printed page.

export interface Box {
  height: number;
  /** Starts with an element that has a `style`. */
  html: string;
  /** Two boxes, of which the first fits in `room`, or null if nothing of it does. */
  cut(room: number): [Box, Box] | null;
}

/** A box that is yet to be told its width. */
export type Part = (width: number) => Box;
/** Anything falsy is left out, with its gap. */
export type MaybePart = Part | false | null | undefined | '';

/** The start is the left, except on a right-to-left page. */
export type Align = 'start' | 'center' | 'end';

/** The page's font size, which the stylesheet ties to the page's width. */
export const EM = 10;
export const toEm = (points: number): string => `${Math.round((points / EM) * 1000) / 1000}em`;

export const createRigidBox = (height: number, html: string): Box => ({
  height,
  html,
  cut: () => null,
});
const EMPTY_BOX = createRigidBox(0, '<div style=""></div>');

/** An empty cell that keeps its width. */
export const SPACER: Part = () => EMPTY_BOX;

export type Border = [thickness: number, color: string, line?: 'dashed'];

export interface Frame {
  padding?: [top: number, sides: number, bottom: number];
  gap?: number;
  fill?: string;
  border?: Border;
  borderTop?: Border;
  borderBottom?: Border;
  radius?: number;
  /** Further CSS, which must leave the size alone. */
  css?: string;
}

// Engines round a border up to a whole pixel, which is at most a point.
const measureBorder = (border?: Border) => (border ? Math.max(border[0], 1) : 0);
const formatBorder = (side: string, border?: Border) =>
  border ? `border${side}:${toEm(border[0])} ${border[2] ?? 'solid'} ${border[1]};` : '';

function measureFrame(frame: Frame) {
  const { padding, gap, border, borderTop, borderBottom, fill, radius, css = '' } = frame;
  const [top, sides, bottom] = padding ?? [0, 0, 0];
  return {
    across: 2 * (sides + measureBorder(border)),
    down: top + bottom + sum([borderTop, borderBottom, border, border].map(measureBorder)),
    css:
      (padding ? `padding:${padding.map(toEm).join(' ')};` : '') +
      (gap ? `gap:${toEm(gap)};` : '') +
      formatBorder('', border) +
      formatBorder('-top', borderTop) +
      formatBorder('-bottom', borderBottom) +
      (fill ? `background:${fill};` : '') +
      (radius ? `border-radius:${toEm(radius)};` : '') +
      css,
  };
}

function stackBoxes(boxes: Box[], frame: Frame): Box {
  const { gap = 0 } = frame;
  const edges = measureFrame(frame);
  return {
    height: edges.down + sum(boxes.map((box) => box.height)) + gap * Math.max(boxes.length - 1, 0),
    html: `<div style="display:flex;flex-direction:column;${edges.css}">${boxes.map((box) => box.html).join('')}</div>`,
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
        return head.length ? [stackBoxes(head, frame), stackBoxes(tail, frame)] : null;
      }
      return null;
    },
  };
}

export const layOutParts = (parts: MaybePart[], width: number): Box[] =>
  parts.flatMap((part) => (part ? [part(width)] : []));

/** Parts one above another. */
export const drawColumn =
  (parts: MaybePart[], frame: Frame = {}): Part =>
  (width) =>
    stackBoxes(layOutParts(parts, width - measureFrame(frame).across), frame);

function joinCells(cells: Box[], widths: string[], down: number, css: string): Box {
  const sized = cells.map(({ html }, at) => html.replace('style="', `style="width:${widths[at]};`));
  return {
    height: down + Math.max(0, ...cells.map((cell) => cell.height)),
    html: `<div style="${css}">${sized.join('')}</div>`,
    cut(room) {
      const left = room - down;
      const pieces = cells.map((cell) => (cell.height <= left ? [cell] : cell.cut(left)));
      if (pieces.includes(null) || pieces.every((piece) => piece?.length === 1)) return null;
      const takeHalf = (index: number) =>
        joinCells(
          pieces.map((piece) => piece?.[index] ?? EMPTY_BOX),
          widths,
          down,
          css,
        );
      return [takeHalf(0), takeHalf(1)];
    },
  };
}

/** A part and its width. Parts without a width share what is left. */
export type Cell = [part: MaybePart, width?: number];

/** Parts side by side. */
export const drawRow =
  (given: Cell[], frame: Frame = {}): Part =>
  (width) => {
    const { gap = 0 } = frame;
    const edges = measureFrame(frame);
    const cells = given.flatMap(([part, fixed]) => (part ? [{ part, fixed }] : []));
    const taken = sum(cells.map(({ fixed = 0 }) => fixed)) + gap * (cells.length - 1);
    const inner = width - edges.across;
    const share = (inner - taken) / cells.filter(({ fixed }) => !fixed).length;
    return joinCells(
      cells.map(({ part, fixed }) => part(fixed ?? share)),
      cells.map(({ fixed }) => `${Math.floor((1e5 * (fixed ?? share)) / inner) / 1000}%`),
      edges.down,
      `display:flex;align-items:flex-start;${edges.css}`,
    );
  };

/** A cell's part, set to one side or in the middle. */
export const alignCell = (cell: Cell, align: Align): MaybePart =>
  cell[0] && drawRow([[align !== 'start' && SPACER], cell, [align !== 'end' && SPACER]]);
