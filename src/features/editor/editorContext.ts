import { createContext } from 'react';
import { useStore } from 'zustand';
import { useRequiredContext } from '../../context/services';
import type { EditorState, EditorStore } from './state/editorStore';

export const EditorContext = createContext<EditorStore | null>(null);
export const useEditor = (): EditorStore => useRequiredContext(EditorContext);

/** Redraws only when the selected value changes, so `select` must not build a new object. */
export const useEditorState = <T>(select: (state: EditorState) => T): T =>
  useStore(useEditor(), select);
