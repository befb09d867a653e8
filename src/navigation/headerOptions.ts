import { Platform } from 'react-native';
import type { Palette } from '../design/palettes';

export const getHeaderOptions = (palette: Palette) => ({
  headerStyle: { backgroundColor: palette.header },
  headerTintColor: palette.headerAction,
  headerShadowVisible: false,
  headerTitleStyle: {
    color: palette.onHeader,
    fontSize: Platform.OS === 'ios' ? 17 : 20,
    fontWeight: '700' as const,
  },
});
