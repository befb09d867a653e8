import { useQuery } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { QueryFallback } from '../../components/EmptyState';
import { HeaderButton } from '../../components/HeaderButton';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Page';
import { useReceipt } from '../../context/queries';
import { useStackNavigation, type ScreenProps } from '../../context/routes';
import { useServices } from '../../context/services';
import { useTwoColumns } from '../../design/theme';
import type { ReceiptWithLines } from '../../domain/receipt';
import { t } from '../../i18n';
import { EditorContext, useEditor, useEditorState } from './editorContext';
import { EditorForm } from './EditorForm';
import { LivePage } from './LivePage';
import { TotalsPanel } from './panel/TotalsPanel';
import { createEditorStore, getValidContent } from './state/editorStore';
import { useEditorActions, type EditorActions } from './useEditorActions';
import { useRecovery } from './useRecovery';

type EditorProps = ScreenProps<'Editor'> & { receipt: ReceiptWithLines };

/** Follows what the preview does while it covers the editor: choosing a template, and saving. */
function useFollowPreview({ navigation, route, receipt }: EditorProps) {
  const editor = useEditor();
  const { templateId } = route.params;

  useEffect(() => {
    if (!templateId) return;
    editor.setValues({ templateId });
    navigation.setParams({ templateId: undefined });
  }, [navigation, editor, templateId]);

  useEffect(() => editor.followStored(receipt), [editor, receipt]);
}

function EditorHeader({ actions }: { actions: EditorActions }) {
  const navigation = useStackNavigation();
  const title = useEditorState(({ parsed }) => parsed.content.number || t('common.receipt'));
  const isValid = useEditorState((state) => getValidContent(state) !== null);
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
  return (
    <HeaderButton
      label={t('common.save')}
      testID="save"
      disabled={!isValid}
      busy={actions.isSaving}
      onPress={actions.save}
    />
  );
}

function EditorBody(props: EditorProps) {
  const recovery = useRecovery(props.receipt.id);
  const actions = useEditorActions(props, recovery);
  useFollowPreview(props);
  return (
    <Column fill>
      <EditorHeader actions={actions} />
      <EditorForm receipt={props.receipt} actions={actions} />
      {recovery.failure && <Notice tone="error" icon="alert" text={recovery.failure} />}
      <TotalsPanel actions={actions} />
    </Column>
  );
}

function Editor({ recovery, ...props }: EditorProps & { recovery: string | null }) {
  const { receipt } = props;
  const { device, formats } = useServices();
  const isWide = useTwoColumns();
  const [editor] = useState(() =>
    createEditorStore({ receipt, recovery, mark: formats.mark, newId: device.newId }),
  );

  return (
    <EditorContext value={editor}>
      <Screen>
        <Column fill style={styles.columns}>
          <EditorBody {...props} />
          {isWide && <LivePage id={receipt.id} />}
        </Column>
      </Screen>
    </EditorContext>
  );
}

export function EditorScreen(props: ScreenProps<'Editor'>) {
  const { id } = props.route.params;
  const { store } = useServices();
  const receipt = useReceipt(id);
  // Only the editor's start needs it, so it is not read again after each write.
  const recovery = useQuery({ queryKey: ['recovery', id], queryFn: () => store.getRecovery(id) });
  if (receipt.data?.id !== id || recovery.data === undefined)
    return <QueryFallback queries={[receipt, recovery]} />;
  return <Editor key={id} {...props} receipt={receipt.data} recovery={recovery.data} />;
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row' } });
