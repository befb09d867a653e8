import type { ReceiptPages } from '../../documents/pdf/renderReceipt';
import type { ReadableFile, TempFile } from '../../domain/files';

export type ShareTarget = 'share' | 'save';
/** A PDF can also be printed. */
export type SendTarget = ShareTarget | 'print';
/** A share sheet never says whether anything was sent, so that is only `handed`. */
export type ShareResult = 'handed' | 'downloaded' | 'saved' | 'cancelled';

export interface TextFile {
  name: string;
  kind: 'csv' | 'json';
  content: TempFile;
}

export interface PickedFolder {
  uri: string;
}

export interface FileSharer {
  /** False where saving and sharing open the same thing. */
  savesSeparately: boolean;
  sendText(file: TextFile, to: ShareTarget): Promise<ShareResult>;
  sendPages(pages: ReceiptPages, to: SendTarget | PickedFolder): Promise<ShareResult>;
  /** For saving many files with one question. Null after a cancel, and unless `savesSeparately`. */
  pickFolder(): Promise<PickedFolder | null>;
  /** Removes the PDFs, exports and picked files in the cache, but for those shared since then. */
  clear(keepSharedSince?: Date): Promise<void>;
}

export interface PickedFile extends ReadableFile {
  /** Removes the app's copy of it, and never fails. */
  release(): void;
}
