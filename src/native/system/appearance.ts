import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { ThemeChoice } from '../../domain/records';

export const keepSplashVisible = (): void => void preventAutoHideAsync();
export const hideSplash = hide;

/** Makes the system's own parts, such as pickers and the keyboard, follow the app's theme. */
export function applyTheme(choice: ThemeChoice, background: string): void {
  Appearance.setColorScheme(choice === 'system' ? 'auto' : choice);
  void setBackgroundColorAsync(background);
}
