import { alignCell, drawColumn, drawRow } from '../boxes';
import type { Align, Cell, Frame, MaybePart, Part } from '../boxes';
import { measureText } from '../glyphWidths';
import { drawLogo, isWideLogo, type PageLogo } from '../logo';
import type { Fact, PageText, Party } from '../pageText';
import { MUTED_COLOR } from '../palette';
import { drawFigure, drawText, type TextStyle } from '../textBoxes';

// Small blocks that more than one layout has.

export const drawCaption = (label: string, size: number, align?: Align): Part =>
  drawText(label, { size: size - 1.5, bold: true, color: MUTED_COLOR, align });

export const drawLines = (lines: string[], style: TextStyle): MaybePart =>
  lines.length > 0 && drawText(lines.join('\n'), style);

export const isKnown = ({ name, details }: Party): boolean => name !== '' || details.length > 0;

/** A name and address under a caption. */
export const drawParty = (label: string, party: Party, size: number): MaybePart =>
  isKnown(party) &&
  drawColumn(
    [
      drawCaption(label, size),
      party.name && drawText(party.name, { size: size + 1, bold: true }),
      drawLines(party.details, { size: size - 0.5, color: MUTED_COLOR }),
    ],
    { gap: 1.5 },
  );

/** The seller's details under a wide logo, or beside any other. */
export function drawLetterhead(logo: PageLogo | null, side: number, seller: Part): Part {
  const picture = drawLogo(logo, side, side * 4);
  return isWideLogo(logo)
    ? drawColumn([picture[0], seller], { gap: side / 6 })
    : drawRow([picture, [seller]], { gap: side / 4.5 });
}

/** Labels in one column and their values in the next. */
export const drawFacts =
  (facts: Fact[], labelStyle: TextStyle, valueStyle: TextStyle): Part =>
  (width) => {
    const widest = Math.max(...facts.map(({ label }) => measureText(label, labelStyle))) + 0.5;
    const rows = facts.map(({ label, value }) =>
      drawRow(
        [[drawText(label, labelStyle), Math.min(widest, width / 2)], [drawText(value, valueStyle)]],
        { gap: labelStyle.size * 0.8 },
      ),
    );
    return drawColumn(rows, { gap: labelStyle.size / 4 })(width);
  };

/** A label, which may wrap, and its figure at the end of the line. */
export const drawSum =
  ({ label, value }: Fact, style: TextStyle, frame: Frame = {}): Part =>
  (width) => {
    const figureWidth = Math.min(measureText(value, style), width * 0.6);
    const figure = drawFigure(value, { ...style, align: 'end' });
    return drawRow([[drawText(label, style)], [figure, figureWidth]], { gap: 4, ...frame })(width);
  };

/** The total stays on one line, and its label shrinks with its figure. */
export function drawTotal({ label, value }: Fact, style: TextStyle, frame: Frame = {}): Part {
  const labelWidth = measureText(`${label} `, style);
  const drawLine: Part = (width) => {
    const scale = Math.min(1, width / (labelWidth + measureText(value, style)));
    const fitted = { ...style, size: style.size * scale };
    return drawRow([
      [drawFigure(label, fitted), labelWidth * scale],
      [drawFigure(value, { ...fitted, align: 'end' })],
    ])(width);
  };
  return drawColumn([drawLine], frame);
}

/** A word in a frame that is just wide enough. */
export function drawBadge(word: string, style: TextStyle, frame: Frame, align: Align): MaybePart {
  const { size } = style;
  const font = { ...style, bold: true, align: 'center' } as const;
  const badge = drawColumn([drawFigure(word, font)], {
    padding: [size / 4, 0, size / 4],
    ...frame,
  });
  const cell: Cell = [badge, measureText(word, font) + size * 2];
  return alignCell(cell, align);
}

export const drawNotes = (text: PageText, size: number): MaybePart =>
  text.notes &&
  drawColumn([drawCaption(text.labels.notes, size), drawText(text.notes, { size })], {
    gap: 2,
    padding: [size * 2, 0, 0],
  });

/** It sinks to the foot of the sheet. */
export const drawFooter = ({ footer }: PageText, size: number): MaybePart =>
  footer &&
  drawColumn([drawText(footer, { size, color: MUTED_COLOR, align: 'center' })], {
    padding: [size * 2, 0, 0],
    css: 'flex-grow:1;justify-content:flex-end',
  });
