export const PAPERS = ['a4', 'letter', 'roll', 'roll58'] as const;
export type Paper = (typeof PAPERS)[number];

/** A sheet has a fixed height. A roll is cut to the length of its content. */
export type PaperKind = 'sheet' | 'roll';

export const PAPER_KINDS: Record<Paper, PaperKind> = {
  a4: 'sheet',
  letter: 'sheet',
  roll: 'roll',
  roll58: 'roll',
};
