import type { ReactNode } from 'react';
import type { SheetContent } from '../../context/overlays';

export interface OpenSheet {
  key: number;
  node: ReactNode;
  dismiss(): void;
}

export interface SheetState {
  /** The last is on top. It stays while the frame slides away. */
  sheets: OpenSheet[];
  isOpen: boolean;
}

/** The sheets that share the one modal, and when each gets its answer. */
export function createSheetStack() {
  let state: SheetState = { sheets: [], isOpen: false };
  let closing: Promise<void> | null = null;
  let finishClosing = () => {};
  let nextKey = 0;
  const listeners = new Set<() => void>();

  function set(next: SheetState) {
    state = next;
    listeners.forEach((listener) => listener());
  }

  function remove(key: number): Promise<void> {
    const others = state.sheets.filter((sheet) => sheet.key !== key);
    if (others.length > 0) {
      set({ ...state, sheets: others });
      return Promise.resolve();
    }
    set({ ...state, isOpen: false });
    return (closing = new Promise((resolve) => (finishClosing = resolve)));
  }

  return {
    getState: () => state,

    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    async show<T>(content: SheetContent<T>): Promise<T | undefined> {
      if (closing) await closing;
      const key = nextKey++;
      const answer = await new Promise<T | undefined>((close) => {
        const sheet = { key, node: content(close), dismiss: () => close(undefined) };
        set({ sheets: [...state.sheets, sheet], isOpen: true });
      });
      await remove(key);
      return answer;
    },

    onClosed() {
      closing = null;
      set({ sheets: [], isOpen: false });
      finishClosing();
    },
  };
}
