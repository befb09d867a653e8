import type { ReceiptPages } from '../../documents/pdf/renderReceipt';

export type ShareTarget = 'share' | 'save';
/** A share sheet never says whether anything was sent, so that is only `handed`. */
export type ShareResult = 'handed' | 'saved' | 'cancelled';

export interface TextFile {
  name: string;
  kind: 'csv' | 'json';
  text: string;
}

export interface FileSharer {
  /** False where saving and sharing open the same thing. */
  savesSeparately: boolean;
  sendText(file: TextFile, to: ShareTarget): Promise<ShareResult>;
  sendPages(pages: ReceiptPages, to: ShareTarget | 'print'): Promise<ShareResult>;
  /** Removes every PDF, export and picked file that was left in the cache. */
  clear(): Promise<void>;
}

export interface PickedFile {
  size: number;
  text(): Promise<string>;
}
