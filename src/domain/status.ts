export const STATUSES = ['draft', 'issued', 'paid', 'refunded', 'voided'] as const;
export type Status = (typeof STATUSES)[number];
/** A change of status, named by the status that it leads to. */
export type StatusTransition = Exclude<Status, 'draft'>;

const TRANSITIONS: Record<Status, readonly StatusTransition[]> = {
  draft: ['issued', 'paid', 'voided'],
  issued: ['paid', 'voided'],
  paid: ['refunded'],
  refunded: [],
  voided: [],
};

export const getTransitions = (status: Status): readonly StatusTransition[] => TRANSITIONS[status];
export const canTransition = (from: Status, to: Status): boolean =>
  TRANSITIONS[from].includes(to as StatusTransition);
export const needsLines = (status: Status): boolean => status !== 'draft' && status !== 'voided';
export const isTerminal = (status: Status): boolean => TRANSITIONS[status].length === 0;
