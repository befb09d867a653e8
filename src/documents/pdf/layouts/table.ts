import { drawRow, type Cell, type Frame, type Part } from '../boxes';
import { measureText } from '../glyphWidths';
import type { PageLine, PageText } from '../pageText';
import { drawFigure, drawText, type TextStyle } from '../textBoxes';
import type { LayoutParts } from './types';

interface TableStyle {
  size: number;
  headColor: string;
  headFrame: Frame;
  getRowFrame(index: number): Frame;
  quantityFirst?: boolean;
}

/** A sheet's column heads and rows. */
export function drawTable(
  { labels, lines }: PageText,
  { size, headColor, headFrame, getRowFrame, quantityFirst }: TableStyle,
): Pick<LayoutParts, 'columnHeads' | 'rows'> {
  const headStyle: TextStyle = { size: size - 1, bold: true, color: headColor };

  // A column is as wide as its longest figure, and the description has the rest.
  const measureColumn = (column: keyof PageLine) =>
    Math.max(
      measureText(labels[column], headStyle),
      ...lines.map((line) => measureText(line[column], { size })),
    );
  const widths = {
    quantity: measureColumn('quantity'),
    unitPrice: measureColumn('unitPrice'),
    amount: measureColumn('amount'),
  };

  function drawLine(line: PageLine, style: TextStyle, frame: Frame): Part {
    const drawCell = (column: keyof typeof widths): Cell => [
      drawFigure(line[column], { ...style, align: 'end' }),
      widths[column],
    ];
    const first: Cell[] = [[drawText(line.description, style)], drawCell('quantity')];
    if (quantityFirst) first.reverse();
    const cells = [...first, drawCell('unitPrice'), drawCell('amount')];
    return drawRow(cells, { ...frame, gap: size * 2 });
  }

  return {
    columnHeads: drawLine(labels, headStyle, headFrame),
    rows: lines.map((line, index) => drawLine(line, { size }, getRowFrame(index))),
  };
}
