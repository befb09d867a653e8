import debounce from 'lodash/debounce';
import { useEffect, useState } from 'react';
import { Column } from '../../components/Layout';
import { t } from '../../i18n';
import { PagesView } from '../../native/views/PagesView';
import { usePages } from '../preview';
import { useEditor, useEditorValue } from './editorContext';

const AFTER_PAUSE_MS = 250;

/** The page beside the form. While a field is at fault it is the last right one, and faded. */
export function LivePage({ id }: { id: string }) {
  const { session } = useEditor();
  const [content, setContent] = useState(session.getState().reading.content);
  const isStale = useEditorValue(({ shown }) => shown.size > 0);
  const { data: pages } = usePages(id, content ?? undefined);

  useEffect(() => {
    const update = debounce(
      () => setContent((last) => session.getState().reading.content ?? last),
      AFTER_PAUSE_MS,
    );
    const unsubscribe = session.subscribe(update);
    return () => {
      unsubscribe();
      update.cancel();
    };
  }, [session]);

  return (
    <Column fill style={{ opacity: isStale ? 0.4 : 1 }}>
      {pages && <PagesView pages={pages} label={t('editor.livePage')} testID="live-frame" />}
    </Column>
  );
}
