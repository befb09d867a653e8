import debounce from 'lodash/debounce';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useOverlays } from '../../context/overlays';
import { useServices } from '../../context/services';
import { t, translateError } from '../../i18n';
import { useEditor } from './editorContext';
import { hasChanges } from './state/editorStore';

const WITHIN_MS = 350;

/**
 * Keeps what is typed in the Draft's recovery row, and tidies up when the editor closes.
 * Returns a message for as long as the row can't be written.
 */
export function useRecovery(id: string): string | null {
  const { store } = useServices();
  const editor = useEditor();
  const { toast } = useOverlays();
  const [failure, setFailure] = useState<string | null>(null);

  useEffect(() => {
    let { form } = editor.getState();
    const keep = debounce(
      () => {
        store.saveRecovery(id, hasChanges(editor.getState()) ? JSON.stringify(form) : null).then(
          () => setFailure(null),
          (error) => setFailure(t('editor.recoveryFailed', { reason: translateError(error) })),
        );
      },
      WITHIN_MS,
      { maxWait: WITHIN_MS },
    );
    const unsubscribe = editor.subscribe(() => {
      if (editor.getState().form === form) return;
      form = editor.getState().form;
      keep();
    });
    const background = AppState.addEventListener('change', () => keep.flush());

    return () => {
      unsubscribe();
      background.remove();
      editor.close();
      // Changes are left only if a crash took the screen down, and then they must be kept.
      if (hasChanges(editor.getState())) return keep.flush();
      keep.cancel();
      store.abandonEdit(id).catch((error) => toast(translateError(error)));
    };
  }, [id, editor, store, toast]);

  return failure;
}
