import { useWindowDimensions } from 'react-native';

/**
 * How much can stay pinned under the form. With less room, the disclaimer and then the buttons
 * move to the form's end.
 */
export function useRoom(): 'ample' | 'snug' | 'tight' {
  const { height, fontScale } = useWindowDimensions();
  const room = height / fontScale;
  return room >= 700 ? 'ample' : room >= 500 ? 'snug' : 'tight';
}
