import type { AllRecords } from './records';

export interface RecordCounts {
  receipts: number;
  customers: number;
  templates: number;
}

/** Hears how far a long job has come, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

/** The part of the Store that works on all the records at once. */
export interface BulkStore {
  countRecords(): Promise<RecordCounts>;
  readAll(onProgress?: OnProgress): Promise<AllRecords>;
  /** Replaces everything but `isPro`. */
  replaceAll(records: AllRecords, onProgress?: OnProgress): Promise<void>;
  /** Leaves a fresh install's records, with `isPro` as it was. */
  eraseAll(): Promise<void>;
  /** Rewrites the file, so that no deleted row can be read from it. */
  compact(): Promise<void>;
}
