import { useLayoutEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import type { ThemeChoice } from '../domain/records';
import { applyTheme } from '../native/system/appearance';
import { DARK_THEME, LIGHT_THEME } from './theme';

export function AppThemeProvider({
  choice,
  children,
}: {
  choice: ThemeChoice;
  children: ReactNode;
}) {
  const system = useColorScheme();
  const theme = (choice === 'system' ? system : choice) === 'dark' ? DARK_THEME : LIGHT_THEME;

  useLayoutEffect(() => applyTheme(choice, theme.palette.background), [choice, theme]);

  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}
