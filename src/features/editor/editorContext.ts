import { createContext, useSyncExternalStore } from 'react';
import { useRequiredContext } from '../../context/services';
import type { FocusKeeper } from './focusKeeper';
import type { EditorState, Session } from './session';

export interface OpenEditor {
  session: Session;
  fields: FocusKeeper;
}

export const EditorContext = createContext<OpenEditor | null>(null);
export const useEditor = (): OpenEditor => useRequiredContext(EditorContext);

/** Redraws only when the picked value changes, so `pick` must not build a new object. */
export function useEditorValue<T>(pick: (state: EditorState) => T): T {
  const { session } = useEditor();
  return useSyncExternalStore(session.subscribe, () => pick(session.getState()));
}
