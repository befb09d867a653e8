import { createContext, type ReactNode } from 'react';
import { useRequiredContext } from './services';

export type SheetContent<T> = (close: (answer?: T) => void) => ReactNode;

export interface Overlays {
  /**
   * Shows a sheet, over any that is open. The answer comes only when it has closed, so that what
   * follows is not opened under it. It is undefined if the sheet was dismissed.
   */
  showSheet<T = never>(content: SheetContent<T>): Promise<T | undefined>;
  toast(message: string): void;
  /** Says whether the user has Pro by the time that the sheet closes. */
  openUpgrade(reason?: 'limit'): Promise<boolean>;
}

export const OverlaysContext = createContext<Overlays | null>(null);
export const useOverlays = (): Overlays => useRequiredContext(OverlaysContext);
