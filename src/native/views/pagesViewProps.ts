import type { ReceiptPages } from '../../documents/pdf/renderReceipt';

/** How far a page grows to fill a wide screen. */
export const MAX_FIT = 1.3;

export interface PagesViewProps {
  pages: ReceiptPages;
  label: string;
  testID: string;
  /** A picture of the top of the pages, which leaves every touch to what is around it. */
  isStatic?: boolean;
  /** For web, where a frame can't be pinched. 1 fits the width. */
  zoom?: number;
}
