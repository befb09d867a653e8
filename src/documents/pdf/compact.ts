import {
  blank,
  figure,
  row,
  stack,
  text,
  TEXT_COLOR,
  type Cell,
  type Frame,
  type MaybePart,
  type Part,
} from './boxes';
import { caption, customer, details, factBlock, itemTable, logo, stamp, titleRow } from './parts';
import { sumLine, totalFact, type LayoutInput, type LayoutParts } from './parts';

// Small type and striped rows, quantity first, with the totals in one strip.

const SIZE = 8.5;
const SIDE = 6;

function opening(brief: LayoutInput): MaybePart[] {
  const { words, accent, isRoll } = brief;
  const business = stack([
    words.businessName && text(words.businessName, { size: 12, bold: true, color: accent.ink }),
    details(
      isRoll || !words.businessDetails.length
        ? words.businessDetails
        : [words.businessDetails.join('  ·  ')],
      SIZE - 0.5,
    ),
  ]);
  const picture: Cell = [logo(brief, 34), 34];
  const facts = words.facts.map((fact): Cell => [factBlock(fact, SIZE), isRoll ? undefined : 100]);
  const buyer = customer(words, SIZE);
  const rule: Frame = { pad: [7, 0, 10], above: [2.25, accent.ink] };

  if (isRoll) {
    return [
      Boolean(words.businessName || brief.logoUri) &&
        row([picture, [business]], { gap: 8, pad: [0, 0, 8] }),
      stack([titleRow(words, 12, {}), row(facts, { gap: 8 }), buyer], { ...rule, gap: 6 }),
    ];
  }
  const title = text(words.title, { size: 12, bold: true, align: 'right' });
  return [
    row([picture, [business], [title, 140]], { gap: 8, pad: [0, 0, 8] }),
    row([...facts, [buyer || blank], stamp(words, 11)], { ...rule, gap: 12 }),
  ];
}

function totals({ words, accent, isRoll }: LayoutInput): Part {
  const total = totalFact(words);
  const frame: Frame = { pad: [6, SIDE, 6], above: [1.5, accent.ink] };
  if (isRoll) {
    const sums = words.sums.map((sum) => sumLine(sum, { size: SIZE }));
    return stack([...sums, sumLine(total, { size: 12, bold: true })], { ...frame, gap: 2 });
  }
  const cell = (label: string, value: string, size: number, bold = false) =>
    stack([caption(label, SIZE + 0.5, 'right'), figure(value, { size, bold, align: 'right' })]);
  return row(
    [
      [blank],
      ...words.sums.map(({ label, value }): Cell => [cell(label, value, SIZE + 1.5), 92]),
      [cell(total.label, total.value, 14, true), 140],
    ],
    { ...frame, gap: 8, below: [0.75, accent.ink] },
  );
}

export const compact = (brief: LayoutInput): LayoutParts => ({
  size: SIZE,
  opening: opening(brief),
  ...itemTable(brief, {
    size: SIZE,
    quantityFirst: true,
    headColor: TEXT_COLOR,
    headFrame: { pad: [3, SIDE, 3], above: [0.75, TEXT_COLOR], below: [0.75, TEXT_COLOR] },
    rowFrame: (index) => ({ pad: [3, SIDE, 3], fill: index % 2 ? brief.accent.tint : undefined }),
  }),
  totals: totals(brief),
});
