import { drawColumn, drawRow, SPACER, type Frame, type MaybePart } from '../boxes';
import { isWideLogo } from '../logo';
import type { Fact } from '../pageText';
import { MUTED_COLOR, RULE_COLOR, TEXT_COLOR } from '../palette';
import { drawHeading, drawText } from '../textBoxes';
import { drawFooter, drawLetterhead, drawLines, drawNotes, drawParty } from './blocks';
import { drawSum, drawTotal } from './blocks';
import { drawSummary } from './summary';
import { drawTable } from './table';
import type { DrawLayout, LayoutInput } from './types';

// A letterhead over a ruled table.

const SIZE = 10;
const INSET = 9;
const PADDING: Frame['padding'] = [6.5, INSET, 6.5];

function drawOpening({ text, palette, logo }: LayoutInput): MaybePart[] {
  const { seller } = text;
  // A wordmark has said the name already.
  const nameSize = isWideLogo(logo) ? 11 : 17;
  const business = drawColumn(
    [
      seller.name && drawHeading(seller.name, { size: nameSize, bold: true, color: palette.ink }),
      drawLines(seller.details, { size: SIZE - 0.5, color: MUTED_COLOR }),
    ],
    { gap: 3 },
  );
  const heading = drawColumn(
    [
      drawHeading(text.title, { size: 24, bold: true, align: 'end' }),
      drawText(text.number, { size: 12, bold: true, align: 'end' }),
      drawText(text.date, { size: SIZE + 0.5, color: MUTED_COLOR, align: 'end' }),
    ],
    { gap: 2 },
  );
  const customer = drawParty(text.labels.customer, text.customer, SIZE);
  return [
    drawRow([[drawLetterhead(logo, 64, business)], [heading, 180]], {
      gap: 16,
      padding: [0, 0, customer ? 16 : 24],
      borderBottom: customer ? [1.5, palette.ink] : undefined,
    }),
    customer && drawRow([[customer, 340], [SPACER]], { padding: [16, 0, 18] }),
  ];
}

export const drawClassic: DrawLayout = (input) => {
  const { text, palette } = input;
  const drawSmallSum = (sum: Fact) => drawSum(sum, { size: SIZE }, { padding: [0, INSET, 0] });
  const totals = drawColumn(
    [
      ...text.aboveTotal.map(drawSmallSum),
      drawTotal(
        text.total,
        { size: SIZE + 4, bold: true },
        {
          padding: [text.aboveTotal.length ? 6.5 : 1, INSET, 6.5],
          borderTop: text.aboveTotal.length ? [0.75, palette.ink] : undefined,
          borderBottom: [2.25, palette.ink],
        },
      ),
      ...text.belowTotal.map(drawSmallSum),
    ],
    { gap: 5.5 },
  );
  return {
    textColor: TEXT_COLOR,
    opening: drawOpening(input),
    ...drawTable(text, {
      size: SIZE,
      headColor: palette.onSolid,
      headFrame: { padding: PADDING, fill: palette.solid },
      getRowFrame: () => ({ padding: PADDING, borderBottom: [0.5, RULE_COLOR] }),
    }),
    summary: drawSummary(input, totals, {
      size: SIZE,
      inset: INSET,
      top: 12,
      totalsWidth: 255,
      badgeRadius: 2,
    }),
    closing: [drawNotes(text, SIZE), drawFooter(text, SIZE)],
  };
};
