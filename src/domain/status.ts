export const STATUSES = ['draft', 'issued', 'paid', 'refunded', 'voided'] as const;
export type Status = (typeof STATUSES)[number];
/** A status that a receipt can move to. */
export type Move = Exclude<Status, 'draft'>;

const MOVES: Record<Status, readonly Move[]> = {
  draft: ['issued', 'paid', 'voided'],
  issued: ['paid', 'voided'],
  paid: ['refunded'],
  refunded: [],
  voided: [],
};

export const movesFrom = (status: Status): readonly Move[] => MOVES[status];
export const canMove = (from: Status, to: Status): boolean => MOVES[from].includes(to as Move);
export const needsLines = (status: Status): boolean => status !== 'draft' && status !== 'voided';
