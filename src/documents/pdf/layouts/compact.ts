import { drawColumn, drawRow, type Frame, type MaybePart } from '../boxes';
import { isWideLogo } from '../logo';
import type { Fact } from '../pageText';
import { MUTED_COLOR, TEXT_COLOR } from '../palette';
import { drawFields, drawHeading, drawText } from '../textBoxes';
import { drawCaption, drawFooter, drawLetterhead, drawNotes, isKnown } from './blocks';
import { drawSum, drawTotal } from './blocks';
import { drawSummary } from './summary';
import { drawTable } from './table';
import type { DrawLayout, LayoutInput } from './types';

// Small type and striped rows, quantity first, for long lists.

const SIZE = 8.5;
const INSET = 6;
const PADDING: Frame['padding'] = [3, INSET, 3];

const drawDetails = (details: string[]) =>
  details.length > 0 && drawFields(details, { size: SIZE, color: MUTED_COLOR });

function drawOpening({ text, palette, logo }: LayoutInput): MaybePart[] {
  const { seller, customer } = text;
  const nameSize = isWideLogo(logo) ? 10 : 13;
  const business = drawColumn([
    seller.name && drawText(seller.name, { size: nameSize, bold: true, color: palette.ink }),
    drawDetails(seller.details),
  ]);
  const heading = drawColumn([
    drawHeading(text.titleWithNumber, { size: 13, bold: true, align: 'end' }),
    drawText(text.date, { size: SIZE, color: MUTED_COLOR, align: 'end' }),
  ]);
  return [
    drawRow([[drawLetterhead(logo, 38, business)], [heading, 160]], {
      gap: 12,
      padding: [0, 0, 10],
    }),
    isKnown(customer) &&
      drawColumn(
        [
          drawCaption(text.labels.customer, SIZE + 0.5),
          customer.name && drawText(customer.name, { size: SIZE + 1.5, bold: true }),
          drawDetails(customer.details),
        ],
        { padding: [2, 0, 10] },
      ),
  ];
}

export const drawCompact: DrawLayout = (input) => {
  const { text, palette } = input;
  const drawSmallSum = (sum: Fact) => drawSum(sum, { size: SIZE }, { padding: [0, INSET, 0] });
  const totals = drawColumn(
    [
      ...text.aboveTotal.map(drawSmallSum),
      drawTotal(text.total, { size: 12, bold: true }, { padding: PADDING, fill: palette.tint }),
      ...text.belowTotal.map(drawSmallSum),
    ],
    { gap: 3 },
  );
  const summary = drawSummary(input, totals, {
    size: SIZE,
    inset: INSET,
    top: 7,
    totalsWidth: 220,
    badgeRadius: 0,
  });
  return {
    textColor: TEXT_COLOR,
    opening: drawOpening(input),
    ...drawTable(text, {
      size: SIZE,
      quantityFirst: true,
      headColor: TEXT_COLOR,
      headFrame: {
        padding: [4, INSET, 4],
        borderTop: [2.25, palette.ink],
        borderBottom: [0.75, palette.ink],
      },
      getRowFrame: (index) => ({ padding: PADDING, fill: index % 2 ? palette.tint : undefined }),
    }),
    summary: drawColumn([summary], { borderTop: [0.75, palette.ink] }),
    closing: [drawNotes(text, SIZE), drawFooter(text, SIZE)],
  };
};
