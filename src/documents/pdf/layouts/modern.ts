import { drawColumn, drawRow, SPACER, type MaybePart, type Part } from '../boxes';
import { drawLogo, isWideLogo } from '../logo';
import type { Fact } from '../pageText';
import { RULE_COLOR, TEXT_COLOR } from '../palette';
import { drawHeading, drawText } from '../textBoxes';
import { drawFooter, drawNotes, drawParty, drawSum, drawTotal } from './blocks';
import { drawSummary } from './summary';
import { drawTable } from './table';
import type { DrawLayout, LayoutInput } from './types';

// A band of colour with the name, number and date, open rows, and the totals on a tinted card.

const SIZE = 10;
const INSET = 18;
const TILE_PADDING = 6;

function drawBand({ text, palette, logo }: LayoutInput): Part {
  const color = palette.onSolid;
  const [picture, width = 0] = drawLogo(logo, 46, 200);
  // A logo is drawn for white paper, and could vanish on the accent.
  const tile =
    picture &&
    drawColumn([picture], {
      padding: [TILE_PADDING, TILE_PADDING, TILE_PADDING],
      fill: '#FFFFFF',
      radius: 8,
    });
  const name =
    !isWideLogo(logo) &&
    text.seller.name &&
    drawHeading(text.seller.name, { size: 20, bold: true, color });
  const heading = drawColumn([
    drawText(text.title, { size: 11, color, align: 'end' }),
    drawHeading(text.number, { size: 17, bold: true, color, align: 'end' }),
    drawText(text.date, { size: SIZE, color, align: 'end' }),
  ]);
  return drawRow([[tile, width + 2 * TILE_PADDING], [name || SPACER], [heading, 150]], {
    gap: 14,
    padding: [INSET, INSET, INSET],
    fill: palette.solid,
    radius: 12,
    css: 'align-items:center',
  });
}

function drawOpening(input: LayoutInput): MaybePart[] {
  const { labels, seller, customer } = input.text;
  const isNamedInBand = !isWideLogo(input.logo) && seller.details.length === 0;
  const from = !isNamedInBand && drawParty(labels.seller, seller, SIZE);
  const to = drawParty(labels.customer, customer, SIZE);
  const space = from || to ? 20 : 8;
  return [drawBand(input), drawRow([[from], [to]], { gap: 28, padding: [space, INSET, space] })];
}

export const drawModern: DrawLayout = (input) => {
  const { text, palette } = input;
  const drawSmallSum = (sum: Fact) => drawSum(sum, { size: SIZE });
  const card = drawColumn(
    [
      ...text.aboveTotal.map(drawSmallSum),
      drawTotal(text.total, { size: SIZE + 5, bold: true, color: palette.ink }),
      ...text.belowTotal.map(drawSmallSum),
    ],
    { gap: 7, padding: [12, INSET, 12], fill: palette.tint, radius: 10 },
  );
  return {
    textColor: TEXT_COLOR,
    opening: drawOpening(input),
    ...drawTable(text, {
      size: SIZE,
      headColor: palette.ink,
      headFrame: { padding: [8, INSET, 8], fill: palette.tint, radius: 8 },
      getRowFrame: () => ({ padding: [8, INSET, 8], borderBottom: [0.5, RULE_COLOR] }),
    }),
    summary: drawSummary(input, card, {
      size: SIZE,
      inset: INSET,
      top: 14,
      totalsWidth: 270,
      badgeRadius: 12,
    }),
    closing: [
      text.notes && drawColumn([drawNotes(text, SIZE)], { padding: [0, INSET, 0] }),
      drawFooter(text, SIZE),
    ],
  };
};
