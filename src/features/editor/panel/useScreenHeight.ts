import { useWindowDimensions } from 'react-native';

/** How much can stay pinned under the form. Large text makes any screen shorter. */
export function useScreenHeight(): 'tall' | 'medium' | 'short' {
  const { height, fontScale } = useWindowDimensions();
  const usable = height / fontScale;
  return usable >= 700 ? 'tall' : usable >= 500 ? 'medium' : 'short';
}
