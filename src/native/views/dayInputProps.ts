import type { StyleProp, TextStyle, ViewStyle } from 'react-native';
import type { Day } from '../../domain/day';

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
