import { blank, placed, row, RULE_COLOR, stack, text, type Part } from './boxes';
import { customer, details, factList, itemTable, logo, placedStamp } from './parts';
import { sumLine, totalFact, type LayoutInput, type LayoutParts } from './parts';

// A letterhead over a ruled table, with the totals in a column under the amounts.

function sheetOpening(brief: LayoutInput, size: number): Part[] {
  const { words, accent } = brief;
  const business = stack(
    [
      words.businessName && text(words.businessName, { size: 17, bold: true, color: accent.ink }),
      details(words.businessDetails, size - 0.5),
    ],
    { gap: 3 },
  );
  const title = stack(
    [
      text(words.labels.receipt, { size: 25, bold: true, align: 'right' }),
      text(words.number, { size: 12, align: 'right' }),
    ],
    { gap: 1 },
  );
  const facts = stack([factList(words.facts, size), placedStamp(words, 14, 'right')], { gap: 10 });
  return [
    row([[logo(brief, 64), 64], [business], [title, 150]], {
      gap: 14,
      pad: [0, 0, 16],
      below: [1.5, accent.ink],
    }),
    row([[customer(words, size) || blank], [facts, 200]], { gap: 40, pad: [18, 0, 22] }),
  ];
}

function rollOpening(brief: LayoutInput, size: number): Part[] {
  const { words, accent } = brief;
  const picture = logo(brief, 52);
  const centred = { bold: true, align: 'center' } as const;
  return [
    stack(
      [
        picture && placed(picture, 52, 'center'),
        words.businessName && text(words.businessName, { ...centred, size: 14, color: accent.ink }),
        details(words.businessDetails, size - 0.5, 'center'),
        stack([text(words.title, { ...centred, size: 12 })], { pad: [5, 0, 2] }),
        placedStamp(words, 11, 'center'),
      ],
      { gap: 3, pad: [0, 0, 10], below: [1.5, accent.ink] },
    ),
    stack([factList(words.facts, size), customer(words, size)], { gap: 8, pad: [9, 0, 10] }),
  ];
}

export function classic(brief: LayoutInput): LayoutParts {
  const { words, accent, isRoll } = brief;
  const size = isRoll ? 9 : 10;
  const [down, side] = isRoll ? [4, 4] : [6.5, 9];
  const totals = stack(
    [
      ...words.sums.map((sum) => sumLine(sum, { size }, { pad: [0, side, 0] })),
      sumLine(
        totalFact(words),
        { size: size + 4, bold: true },
        { pad: [down, side, down], above: [0.75, accent.ink], below: [2.25, accent.ink] },
      ),
    ],
    { gap: down - 1, pad: [down + 3, 0, 0] },
  );
  return {
    size,
    opening: (isRoll ? rollOpening : sheetOpening)(brief, size),
    ...itemTable(brief, {
      size,
      headColor: accent.onSolid,
      headFrame: { pad: [down, side, down], fill: accent.solid },
      rowFrame: () => ({ pad: [down, side, down], below: [0.5, RULE_COLOR] }),
    }),
    totals: isRoll ? totals : placed(totals, 230, 'right'),
  };
}
