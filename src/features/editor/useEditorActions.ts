import { useLeaveGuard } from '../../components/forms/useLeaveGuard';
import type { ScreenProps } from '../../context/routes';
import { useServices } from '../../context/services';
import { useTask } from '../../context/useTask';
import type { ReceiptContent } from '../../domain/records';
import { useConfirmTransition } from '../receipts';
import { useEditor, useEditorState } from './editorContext';
import { getValidContent, hasChanges } from './state/editorStore';
import { useCustomerLookup } from './useCustomerLookup';
import type { Recovery } from './useRecovery';

export interface EditorActions {
  isSaving: boolean;
  save(): void;
  preview(): void;
  issue(): void;
  payAndShare(): void;
}

type Action = 'save' | 'preview' | 'transition' | 'leave';

export function useEditorActions(
  { navigation, route }: ScreenProps<'Editor'>,
  recovery: Recovery,
): EditorActions {
  const { id } = route.params;
  const { store, device } = useServices();
  const editor = useEditor();
  const confirmTransition = useConfirmTransition();
  const lookUpCustomer = useCustomerLookup();
  const task = useTask<Action>();

  /** The content as it stands once a name that was just typed has brought its details. */
  async function getContent(): Promise<ReceiptContent | null> {
    await lookUpCustomer();
    return getValidContent(editor.getState());
  }

  /** Says whether all that is on the screen is now stored. More may be typed during a save. */
  async function saveDraft(): Promise<boolean> {
    const content = await getContent();
    if (!content) return false;
    const { form } = editor.getState();
    // Written after the save, the recovery row would offer saved work as unsaved.
    recovery.flush();
    await store.saveDraft(id, content);
    if (editor.getState().form === form) editor.markSaved();
    return !hasChanges(editor.getState());
  }

  const leave = useLeaveGuard({
    task,
    isEdited: useEditorState(({ form, savedForm }) => form !== savedForm),
    hasChanges: () => hasChanges(editor.getState()),
    canSave: () => getValidContent(editor.getState()) !== null,
    save: saveDraft,
    onDiscard: editor.markSaved,
  });

  // A screen that is sliding away can still be tapped.
  const action = (name: Action, work: () => Promise<unknown>) => () => {
    if (navigation.isFocused()) task.run(name, work);
  };

  async function finalize(to: 'issued' | 'paid') {
    const content = await getContent();
    if (!content) return;
    const { parsed } = editor.getState();
    const answer = await confirmTransition(to, { ...content, ...parsed.totals }, to === 'paid');
    if (!answer) return;
    // What is stored is what the question named, whatever has reached the form since.
    await store.saveDraft(id, content, to === 'paid' ? ['issued', 'paid'] : ['issued']);
    editor.markSaved();
    device.vibrateSuccess();
    leave(() => navigation.popTo('Detail', { id, shareNow: answer === 'share' }));
  }

  async function preview() {
    const content = await getContent();
    if (content) navigation.navigate('Preview', { id, unsaved: { content, editorKey: route.key } });
  }

  return {
    isSaving: task.running === 'save',
    save: action(
      'save',
      async () => (await saveDraft()) && leave(() => navigation.popTo('Detail', { id })),
    ),
    preview: action('preview', preview),
    issue: action('transition', () => finalize('issued')),
    payAndShare: action('transition', () => finalize('paid')),
  };
}
