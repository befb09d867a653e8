import debounce from 'lodash/debounce';
import { useEffect, useState } from 'react';
import { Column } from '../../components/Layout';
import { t } from '../../i18n';
import { PagesView } from '../../native/views/PagesView';
import { usePages } from '../preview';
import { useEditor, useEditorState } from './editorContext';
import { getValidContent } from './state/editorStore';

const AFTER_PAUSE_MS = 250;

/** The page beside the form. While a field has an error it is the last valid one, and faded. */
export function LivePage({ id }: { id: string }) {
  const editor = useEditor();
  const [content, setContent] = useState(getValidContent(editor.getState()));
  const isStale = useEditorState(({ shownErrors }) => shownErrors.size > 0);
  const { data: pages } = usePages(id, content ?? undefined);

  useEffect(() => {
    const update = debounce(
      () => setContent((last) => getValidContent(editor.getState()) ?? last),
      AFTER_PAUSE_MS,
    );
    const unsubscribe = editor.subscribe(update);
    return () => {
      unsubscribe();
      update.cancel();
    };
  }, [editor]);

  return (
    <Column fill style={{ opacity: isStale ? 0.4 : 1 }}>
      {pages && <PagesView pages={pages} label={t('editor.livePage')} testID="live-frame" />}
    </Column>
  );
}
