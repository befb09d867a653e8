import type { ListName, RecordTypes, Settings } from './records';

export interface RecordCounts {
  receipts: number;
  customers: number;
  templates: number;
}

/** Hears how far a long job has come, from 0 to 1. It stops the job by throwing. */
export type OnProgress = (fraction: number) => void;

/** All the records, with each list a page at a time and in the order of writing. */
export interface RecordSource {
  settings: Settings;
  readPages<Name extends ListName>(name: Name): AsyncIterable<RecordTypes[Name][]>;
}

export interface Snapshot extends RecordSource {
  sizes: Record<ListName, number>;
}

/** What a restore would replace. */
export interface CurrentRecords {
  counts: RecordCounts;
  lastChangeAt: string | null;
  /** How many of the receipts are not among the staged ones. */
  receiptsLost: number;
}

/** Records that wait in a database file of their own. */
export interface StagedRecords {
  counts: RecordCounts;
  /** Null if the current records can't be read. */
  compare(): Promise<CurrentRecords | null>;
  /** Puts them in the place of everything but `isPro`. */
  commit(): Promise<void>;
  /** Never fails, and does nothing after a commit. */
  discard(): Promise<void>;
}

export interface RecentChanges {
  receipts: number;
  firstAt: string | null;
}

/** The part of the Store that works on all the records at once. */
export interface BulkStore {
  /** Gives the records as they stand now, while writes go on. */
  readSnapshot<T>(work: (snapshot: Snapshot) => Promise<T>): Promise<T>;
  /** Refuses records that contradict each other. It works over a damaged database too. */
  stageRecords(source: RecordSource): Promise<StagedRecords>;
  /** Leaves a fresh install's records, with `isPro` as it was. It needs no free space. */
  eraseAll(): Promise<void>;
  /** Counts, up to `limit`, the receipts that were made or changed after this time, or ever. */
  countChanges(since: string | null, limit: number): Promise<RecentChanges>;
}
