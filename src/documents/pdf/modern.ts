import { blank, placed, row, RULE_COLOR, stack, text } from './boxes';
import type { Cell, Frame, MaybePart, Part } from './boxes';
import { addressBlock, customer, factBlock, factList, itemTable, logo, stamp } from './parts';
import { sumLine, titleRow, totalFact, type LayoutInput, type LayoutParts } from './parts';

// A band of colour with the name and number, open rows, and the totals on a tinted card.

function band(brief: LayoutInput): Part {
  const { words, accent, isRoll } = brief;
  const color = accent.onSolid;
  const side = isRoll ? 32 : 48;
  const picture = logo(brief, side);
  // A logo is drawn for white paper, and could vanish on the accent.
  const tile = picture && stack([picture], { pad: [4, 4, 4], fill: '#FFFFFF', radius: 7 });
  const name = words.businessName
    ? text(words.businessName, { size: isRoll ? 13 : 20, bold: true, color })
    : blank;
  const title = stack([
    text(words.labels.receipt, { size: 10, color, align: 'right' }),
    text(words.number, { size: 16, bold: true, color, align: 'right' }),
  ]);
  return row([[tile, side + 8], [name], [!isRoll && title, 150]], {
    gap: isRoll ? 8 : 14,
    pad: isRoll ? [11, 10, 11] : [22, 22, 22],
    fill: accent.solid,
    radius: isRoll ? 7 : 12,
    css: 'align-items:center',
  });
}

function opening(brief: LayoutInput, size: number): MaybePart[] {
  const { words, isRoll } = brief;
  const seller = addressBlock(words.labels.seller, '', words.businessDetails, size - 0.5);
  const buyer = customer(words, size - 0.5);
  if (isRoll) {
    return [
      Boolean(words.businessName || brief.logoUri) && band(brief),
      titleRow(words, 12, { pad: [11, 0, 8] }),
      stack([factList(words.facts, size), seller, buyer], { gap: 8, pad: [0, 0, 12] }),
    ];
  }
  const facts = stack(
    words.facts.map((fact) => factBlock(fact, size - 0.5)),
    { gap: 7 },
  );
  const cells: Cell[] = [[seller], [buyer], [facts, seller || buyer ? 90 : undefined]];
  return [band(brief), row([...cells, stamp(words, 13)], { gap: 18, pad: [24, 0, 24] })];
}

export function modern(brief: LayoutInput): LayoutParts {
  const { words, accent, isRoll } = brief;
  const size = isRoll ? 9 : 10;
  const [down, side] = isRoll ? [5, 8] : [9, 14];
  const pad: Frame['pad'] = [down, side, down];
  const card = stack(
    [
      ...words.sums.map((sum) => sumLine(sum, { size })),
      sumLine(totalFact(words), { size: size + 5, bold: true, color: accent.ink }),
    ],
    { gap: down - 2, pad: [side, side, side - 2], fill: accent.tint, radius: down + 2 },
  );
  return {
    size,
    opening: opening(brief, size),
    ...itemTable(brief, {
      size,
      headColor: accent.ink,
      headFrame: { pad: [down - 1, side, down - 1], fill: accent.tint, radius: down - 1 },
      rowFrame: () => ({ pad, below: [0.5, RULE_COLOR] }),
    }),
    totals: stack([isRoll ? card : placed(card, 250, 'right')], { pad: [side, 0, 0] }),
  };
}
