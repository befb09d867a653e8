import { drawColumn, drawRow, type Frame, type Part } from '../boxes';
import { MUTED_COLOR, WARNING_COLOR } from '../palette';
import { drawFields } from '../textBoxes';
import { drawBadge, drawFacts } from './blocks';
import type { LayoutInput } from './types';

interface SummaryStyle {
  size: number;
  /** The table's padding at its sides, which the summary lines up with. */
  inset: number;
  /** The space under the table. */
  top: number;
  totalsWidth: number;
  badgeRadius: number;
}

/** Only Paid is filled, so that the others differ from it on a black-and-white printer too. */
function drawStatus({ text, palette }: LayoutInput, size: number, radius: number) {
  const isEnded = text.status === 'refunded' || text.status === 'voided';
  const outline = isEnded ? WARNING_COLOR : palette.ink;
  const isPaid = text.status === 'paid';
  const frame: Frame = isPaid
    ? { fill: palette.solid, radius }
    : { border: [1.25, outline], radius };
  const color = isPaid ? palette.onSolid : outline;
  return drawBadge(text.statusName, { size, color }, frame, 'start');
}

/** A sheet's totals under the amounts, with the status and payment details beside them. */
export function drawSummary(input: LayoutInput, totals: Part, style: SummaryStyle): Part {
  const { payment, finePrint } = input.text;
  const { size, inset, top, totalsWidth, badgeRadius } = style;
  const details = { size: size - 0.5 };
  const status = drawColumn(
    [
      drawStatus(input, size + 1, badgeRadius),
      payment.length > 0 && drawFacts(payment, { ...details, color: MUTED_COLOR }, details),
    ],
    { gap: size * 0.7, padding: [0, inset, 0] },
  );
  const notes = drawFields(finePrint, { size: size - 1.5, color: MUTED_COLOR, align: 'end' });
  const figures = drawColumn(
    [totals, finePrint.length > 0 && drawColumn([notes], { padding: [0, inset, 0] })],
    { gap: size / 2 },
  );
  return drawRow([[status], [figures, totalsWidth]], { gap: size, padding: [top, 0, 0] });
}
