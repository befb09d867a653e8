import { EMPTY_FILTER } from './defaults';
import type { ReceiptFilter } from './records';

export const FREE_ACTIVE_LIMIT = 3;
export const ACTIVE_FILTER: ReceiptFilter = {
  ...EMPTY_FILTER,
  statuses: ['draft', 'issued', 'paid'],
};

export const hasFreeSlot = (activeCount: number): boolean => activeCount < FREE_ACTIVE_LIMIT;
