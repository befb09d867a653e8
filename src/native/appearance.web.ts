import type { ThemeChoice } from '../domain/records';

// A page has no splash screen.
export const holdSplash = (): void => undefined;
export const dropSplash = holdSplash;

export function applyTheme(choice: ThemeChoice): void {
  document.documentElement.style.colorScheme = choice === 'system' ? '' : choice;
}
