import { useLeaveGuard } from '../../components/forms/useLeaveGuard';
import type { ScreenProps } from '../../context/routes';
import { useServices } from '../../context/services';
import { useTask } from '../../context/useTask';
import type { ReceiptContent } from '../../domain/records';
import type { StatusTransition } from '../../domain/status';
import { t } from '../../i18n';
import { loadReceipt } from '../../services/pdf';
import { useConfirmTransition } from '../receipts';
import { useEditor, useEditorValue } from './editorContext';

export interface EditorActions {
  isSaving: boolean;
  save(): void;
  preview(): void;
  issue(): void;
  payAndShare(): void;
}

export function useEditorActions({ navigation, route }: ScreenProps<'Editor'>): EditorActions {
  const { id } = route.params;
  const deps = useServices();
  const { session } = useEditor();
  const confirmTransition = useConfirmTransition();
  const task = useTask<'save' | 'move'>();

  async function commit(transitions: StatusTransition[] = []): Promise<boolean> {
    const { reading } = session.getState();
    if (!reading.content) return false;
    await deps.store.saveDraft(id, reading.content, transitions);
    session.followStored(await loadReceipt(deps, id));
    return true;
  }

  // A screen that is sliding away can still be tapped.
  const whenValid = (act: (content: ReceiptContent) => void) => () => {
    const { content } = session.getState().reading;
    if (content && navigation.isFocused()) act(content);
  };

  const moveTo = (to: StatusTransition, transitions: StatusTransition[], action?: string) =>
    whenValid(({ number }) =>
      task.run('move', async () => {
        if (!(await confirmTransition(to, number, action)) || !(await commit(transitions))) return;
        session.markSettled();
        deps.device.vibrateSuccess();
        navigation.popTo('Detail', { id, shareNow: to === 'paid' });
      }),
    );

  useLeaveGuard(
    useEditorValue((state) => state.isEdited),
    {
      hasChanges: session.hasChanges,
      canSave: () => session.getState().reading.content !== null,
      save: commit,
      onDiscard: session.markSettled,
    },
  );

  return {
    isSaving: task.running === 'save',
    save: whenValid(() =>
      task.run('save', async () => (await commit()) && navigation.popTo('Detail', { id })),
    ),
    preview: whenValid((content) =>
      navigation.navigate('Preview', { id, unsaved: { content, editorKey: route.key } }),
    ),
    issue: moveTo('issued', ['issued']),
    payAndShare: moveTo('paid', ['issued', 'paid'], t('editor.paidAndShare')),
  };
}
