import type { MaybePart, Part } from '../boxes';
import type { PageLogo } from '../logo';
import type { PageText } from '../pageText';
import type { PagePalette } from '../palette';

export interface LayoutInput {
  text: PageText;
  palette: PagePalette;
  logo: PageLogo | null;
}

export interface LayoutParts {
  textColor: string;
  opening: MaybePart[];
  columnHeads: Part;
  rows: Part[];
  /** The totals, the status and the payment details, which are never parted. */
  summary: Part;
  closing: MaybePart[];
}

export type DrawLayout = (input: LayoutInput) => LayoutParts;
