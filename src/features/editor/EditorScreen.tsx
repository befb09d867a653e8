import { useQuery } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { QueryFallback } from '../../components/EmptyState';
import { HeaderButton } from '../../components/HeaderButton';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Page';
import { useReceipt } from '../../context/queries';
import type { ScreenProps } from '../../context/routes';
import { useServices } from '../../context/services';
import { useTwoColumns } from '../../design/theme';
import type { ReceiptWithLines } from '../../domain/receipt';
import { t } from '../../i18n';
import { EditorContext, useEditor, useEditorValue, type OpenEditor } from './editorContext';
import { EditorList } from './EditorList';
import { createFocusKeeper } from './focusKeeper';
import { recoveredForm } from './form';
import { LivePage } from './LivePage';
import { createSession } from './session';
import { TotalsPanel } from './TotalsPanel';
import { useEditorActions } from './useEditorActions';
import { useRecovery } from './useRecovery';

type EditorProps = ScreenProps<'Editor'> & { receipt: ReceiptWithLines };

/** Follows what the preview does while it covers the editor: choosing a template, and saving. */
function useFollowPreview({ navigation, route, receipt }: EditorProps) {
  const { session } = useEditor();
  const { templateId } = route.params;

  useEffect(() => {
    if (!templateId) return;
    session.set('templateId', templateId);
    navigation.setParams({ templateId: undefined });
  }, [navigation, session, templateId]);

  useEffect(() => session.followStored(receipt), [session, receipt]);
}

function Form(props: EditorProps) {
  const actions = useEditorActions(props);
  const isValid = useEditorValue(({ reading }) => reading.content !== null);
  const failure = useRecovery(props.receipt.id);
  useFollowPreview(props);
  return (
    <>
      <HeaderButton
        label={t('common.save')}
        testID="save"
        disabled={!isValid}
        busy={actions.isSaving}
        onPress={actions.save}
      />
      <EditorList receipt={props.receipt} actions={actions} />
      {failure && <Notice tone="error" icon="alert" text={failure} />}
      <TotalsPanel actions={actions} />
    </>
  );
}

function Editor({ recovery, ...props }: EditorProps & { recovery: string | null }) {
  const { navigation, receipt } = props;
  const { device, formats } = useServices();
  const isWide = useTwoColumns();
  const [editor] = useState((): OpenEditor => ({
    fields: createFocusKeeper(),
    session: createSession({
      receipt,
      recovered: recovery === null ? undefined : recoveredForm(recovery),
      mark: formats.mark,
      newId: device.newId,
    }),
  }));
  useLayoutEffect(
    () => navigation.setOptions({ title: receipt.number }),
    [navigation, receipt.number],
  );

  return (
    <EditorContext value={editor}>
      <Screen>
        <Column fill style={styles.columns}>
          <Column fill>
            <Form {...props} />
          </Column>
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
  if (!receipt.data || recovery.data === undefined)
    return <QueryFallback queries={[receipt, recovery]} />;
  return <Editor {...props} receipt={receipt.data} recovery={recovery.data} />;
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row' } });
