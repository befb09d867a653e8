import memoize from 'lodash/memoize';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, useTheme } from 'react-native-paper';
// On a line of its own, or Paper's Babel plugin would bundle all of Paper for it.
import type { MD3Theme } from 'react-native-paper';
import { PALETTES, type Palette } from './palettes';
import { TWO_COLUMNS_FROM, typeScale } from './tokens';

export interface ReceiptTheme extends MD3Theme {
  palette: Palette;
}

function createTheme(base: MD3Theme): ReceiptTheme {
  const { light, dark } = Platform.OS === 'ios' ? PALETTES.ios : PALETTES.material;
  const [palette, opposite] = base.dark ? [dark, light] : [light, dark];
  return {
    ...base,
    palette,
    fonts: { ...base.fonts, labelLarge: { ...base.fonts.labelLarge, ...typeScale.strong } },
    colors: {
      ...base.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: palette.primaryContainer,
      onPrimaryContainer: palette.onPrimaryContainer,
      background: palette.background,
      onBackground: palette.text,
      surface: palette.surface,
      onSurface: palette.text,
      surfaceVariant: palette.surfaceVariant,
      onSurfaceVariant: palette.textMuted,
      outline: palette.outline,
      outlineVariant: palette.border,
      error: palette.error,
      inverseSurface: opposite.surfaceVariant,
      inverseOnSurface: opposite.text,
      inversePrimary: opposite.primary,
    },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme);
export const DARK_THEME = createTheme(MD3DarkTheme);

export const usePalette = (): Palette => useTheme<ReceiptTheme>().palette;

/** Makes a hook for styles that depend on the palette. Each palette's are built once. */
export function createThemedStyles<T extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (palette: Palette) => T,
): () => T {
  const getStyles = memoize((palette: Palette) => StyleSheet.create(build(palette)) as T);
  return function useStyles() {
    return getStyles(usePalette());
  };
}

export const useTwoColumns = (): boolean => useWindowDimensions().width >= TWO_COLUMNS_FROM;

/** Large text makes any screen shorter. */
export function useScreenHeight(): 'tall' | 'medium' | 'short' {
  const { height, fontScale } = useWindowDimensions();
  const usable = height / fontScale;
  return usable >= 700 ? 'tall' : usable >= 500 ? 'medium' : 'short';
}
