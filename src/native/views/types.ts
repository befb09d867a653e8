import type { StyleProp, TextStyle, ViewStyle } from 'react-native';
import type { ReceiptPages } from '../../documents/pdf/renderReceipt';
import type { Day } from '../../domain/day';

// The props of the views that have a twin for web.

export interface DayInputProps {
  /** Empty if no day is chosen. */
  value: Day;
  /** The value, or a placeholder, as the app words it. */
  shown: string;
  label: string;
  testID: string;
  style: StyleProp<ViewStyle>;
  textStyle: StyleProp<TextStyle>;
  onChange(day: Day): void;
}

/** How far a page grows to fill a wide screen. */
export const MAX_FIT = 1.3;

export interface PagesViewProps {
  pages: ReceiptPages;
  label: string;
  testID: string;
  /** For web, where a frame can't be pinched. 1 fits the width. */
  zoom?: number;
}
