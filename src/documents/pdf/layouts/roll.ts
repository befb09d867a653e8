import type { Layout } from '../../../domain/records';
import { alignCell, drawColumn, drawRow } from '../boxes';
import type { Align, Border, Frame, MaybePart, Part } from '../boxes';
import { measureText } from '../glyphWidths';
import { drawLogo, isWideLogo } from '../logo';
import type { Fact, PageLine } from '../pageText';
import { drawFields, drawFigure, drawHeading, drawText } from '../textBoxes';
import { drawBadge, drawLines, drawSum, drawTotal, isKnown } from './blocks';
import type { LayoutInput, LayoutParts } from './types';

// A thermal printer has only black dots: grey would come out speckled, and a fill would smear.

const BLACK = '#000000';

interface RollStyle {
  size: number;
  align: Align;
  rule: Border;
  /** The space above and below a rule. */
  space: number;
  rowGap: number;
  totalFrame: Frame;
  badgeRadius: number;
}

const ROLL_STYLES: Record<Layout, RollStyle> = {
  classic: {
    size: 9,
    align: 'center',
    rule: [0.8, BLACK, 'dashed'],
    space: 6,
    rowGap: 3,
    totalFrame: {},
    badgeRadius: 0,
  },
  compact: {
    size: 8.5,
    align: 'start',
    rule: [0.8, BLACK],
    space: 4,
    rowGap: 2,
    totalFrame: {},
    badgeRadius: 0,
  },
  modern: {
    size: 9,
    align: 'start',
    rule: [1.6, BLACK],
    space: 7,
    rowGap: 5,
    totalFrame: { padding: [4, 6, 4], border: [1.6, BLACK], radius: 6 },
    badgeRadius: 10,
  },
};

/** A label and its value share a line if they fit on one. */
const drawFact =
  (fact: Fact, size: number): Part =>
  (width) => {
    const [label, value] = [
      drawText(fact.label, { size }),
      drawText(fact.value, { size, align: 'end' }),
    ];
    const labelWidth = measureText(`${fact.label} `, { size });
    const fits = labelWidth + measureText(fact.value, { size }) <= width;
    return (fits ? drawRow([[label, labelWidth], [value]]) : drawColumn([label, value]))(width);
  };

function drawOpening({ text, logo }: LayoutInput, style: RollStyle): MaybePart[] {
  const { size, align, rule, space } = style;
  const { seller, customer, labels } = text;
  const nameSize = size + (isWideLogo(logo) ? 1 : 4);
  const drawPicture: Part = (width) =>
    drawColumn([alignCell(drawLogo(logo, 48, width), align)], { padding: [0, 0, 3] })(width);
  return [
    (logo || isKnown(seller)) &&
      drawColumn(
        [
          logo && drawPicture,
          seller.name && drawHeading(seller.name, { size: nameSize, bold: true, align }),
          drawLines(seller.details, { size: size - 0.5, align }),
        ],
        { gap: 1, padding: [0, 0, space], borderBottom: rule },
      ),
    drawColumn(
      [
        drawHeading(text.titleWithNumber, { size: size + 2, bold: true, align }),
        drawText(text.date, { size, align }),
      ],
      { padding: [space, 0, space] },
    ),
    isKnown(customer) &&
      drawColumn(
        [
          drawText(labels.customer, { size: size - 0.5 }),
          customer.name && drawText(customer.name, { size, bold: true }),
          drawLines(customer.details, { size: size - 0.5 }),
        ],
        { padding: [0, 0, space] },
      ),
  ];
}

/** One of a thing takes one line. Any other quantity has its figures under the description. */
const drawLine =
  ({ description, quantity, unitPrice, amount }: PageLine, { size, rowGap }: RollStyle): Part =>
  (width) => {
    const amountWidth = measureText(amount, { size });
    const name = drawText(description, { size });
    const drawWithAmount = (part: Part, frame: Frame = {}) =>
      drawRow([[part], [drawFigure(amount, { size, align: 'end' }), amountWidth]], {
        gap: 4,
        ...frame,
      });
    const frame: Frame = { padding: [rowGap, 0, 0] };
    if (quantity === '1') return drawWithAmount(name, frame)(width);

    const times = `${quantity} × ${unitPrice}`;
    const figures = drawFigure(times, { size });
    const fits = measureText(times, { size }) + amountWidth + 4 <= width;
    const below = fits
      ? [drawWithAmount(figures)]
      : [figures, drawFigure(amount, { size, align: 'end' })];
    return drawColumn([name, ...below], frame)(width);
  };

function drawSummary({ text }: LayoutInput, style: RollStyle): Part {
  const { size, align, rule, space, rowGap, totalFrame, badgeRadius } = style;
  const drawSmallSum = (sum: Fact) => drawSum(sum, { size });
  const badgeFrame: Frame = { border: [1.6, BLACK], radius: badgeRadius };
  const totals = drawColumn(
    [
      ...text.aboveTotal.map(drawSmallSum),
      drawTotal(text.total, { size: size + 4, bold: true }, totalFrame),
      ...text.belowTotal.map(drawSmallSum),
    ],
    { gap: rowGap - 1, padding: [space, 0, 0], borderTop: rule },
  );
  const payment = drawColumn(text.payment.map((fact) => drawFact(fact, size)));
  return drawColumn(
    [
      totals,
      drawBadge(text.statusName, { size: size + 1 }, badgeFrame, align),
      text.payment.length > 0 && payment,
      text.finePrint.length > 0 && drawFields(text.finePrint, { size: size - 0.5, align }),
    ],
    { gap: space, padding: [space, 0, 0] },
  );
}

export function drawRoll(input: LayoutInput, layout: Layout): LayoutParts {
  const { text } = input;
  const style = ROLL_STYLES[layout];
  const { size, align, rule, space } = style;
  const drawClosing = (words: string, wordsAlign: Align) =>
    words &&
    drawColumn([drawText(words, { size: size - 0.5, align: wordsAlign })], {
      padding: [space, 0, 0],
    });
  return {
    textColor: BLACK,
    opening: drawOpening(input, style),
    columnHeads: drawSum(
      { label: text.labels.description, value: text.labels.amount },
      { size: size - 0.5, bold: true },
      { padding: [space - 1, 0, 1], borderTop: rule },
    ),
    rows: text.lines.map((line) => drawLine(line, style)),
    summary: drawSummary(input, style),
    closing: [drawClosing(text.notes, 'start'), drawClosing(text.footer, align)],
  };
}
