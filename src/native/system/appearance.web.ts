import type { ThemeChoice } from '../../domain/records';

// A page has no splash screen.
export const keepSplashVisible = (): void => undefined;
export const hideSplash = keepSplashVisible;

export function applyTheme(choice: ThemeChoice): void {
  document.documentElement.style.colorScheme = choice === 'system' ? '' : choice;
}
