import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { useOverlays } from '../../context/overlays';
import { useServices } from '../../context/services';
import { t, translateError } from '../../i18n';
import { useEditor } from './editorContext';
import { hasChanges } from './state/editorStore';

const WITHIN_MS = 350;

export interface Recovery {
  /** A message for as long as the row can't be written. */
  failure: string | null;
  /** Writes now what is waiting to be written. */
  flush(): void;
}

/** Keeps what is typed in the Draft's recovery row, and tidies up when the editor closes. */
export function useRecovery(id: string): Recovery {
  const { store } = useServices();
  const editor = useEditor();
  const { toast } = useOverlays();
  const [failure, setFailure] = useState<string | null>(null);

  const keep = useMemo(() => {
    function write() {
      const state = editor.getState();
      store.saveRecovery(id, hasChanges(state) ? JSON.stringify(state.form) : null).then(
        () => setFailure(null),
        (error) => setFailure(t('editor.recoveryFailed', { reason: translateError(error) })),
      );
    }
    return debounce(write, WITHIN_MS, { maxWait: WITHIN_MS });
  }, [id, editor, store]);

  useEffect(() => {
    const unsubscribe = editor.subscribe(({ form }, before) => {
      if (form !== before.form) keep();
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
  }, [id, editor, store, toast, keep]);

  return { failure, flush: keep.flush };
}
