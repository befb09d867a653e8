import memoize from 'lodash/memoize';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, useTheme } from 'react-native-paper';
// On a line of its own, or Paper's Babel plugin would bundle all of Paper for it.
import type { MD3Theme } from 'react-native-paper';
import { PALETTES, type Palette } from './palettes';
import { TWO_COLUMNS_FROM } from './tokens';

export interface ReceiptTheme extends MD3Theme {
  palette: Palette;
}

function themeOf(base: MD3Theme): ReceiptTheme {
  const { light, dark } = Platform.OS === 'ios' ? PALETTES.ios : PALETTES.material;
  const [palette, opposite] = base.dark ? [dark, light] : [light, dark];
  return {
    ...base,
    palette,
    colors: {
      ...base.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: palette.mint,
      onPrimaryContainer: palette.onMint,
      background: palette.page,
      onBackground: palette.text,
      surface: palette.card,
      onSurface: palette.text,
      surfaceVariant: palette.tile,
      onSurfaceVariant: palette.soft,
      outline: palette.outline,
      error: palette.danger,
      inverseSurface: opposite.tile,
      inverseOnSurface: opposite.text,
      inversePrimary: opposite.primary,
    },
  };
}

export const LIGHT_THEME = themeOf(MD3LightTheme);
export const DARK_THEME = themeOf(MD3DarkTheme);

export const usePalette = (): Palette => useTheme<ReceiptTheme>().palette;

/** Makes a hook for styles that depend on the palette. Each palette's are built once. */
export function themedStyles<T extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (palette: Palette) => T,
): () => T {
  const stylesOf = memoize((palette: Palette) => StyleSheet.create(build(palette)) as T);
  return function useStyles() {
    return stylesOf(usePalette());
  };
}

export const useTwoColumns = (): boolean => useWindowDimensions().width >= TWO_COLUMNS_FROM;
