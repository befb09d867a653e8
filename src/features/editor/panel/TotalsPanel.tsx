import { StyleSheet } from 'react-native';
import { Button, IconButton, Touchable } from '../../../components/Button';
import { useKeyboardOpen } from '../../../components/forms/keyboard';
import { Notice } from '../../../components/Notice';
import { BottomBar } from '../../../components/Page';
import { useBlockTaps } from '../../../components/TapGuard';
import { useScreenHeight } from '../../../design/theme';
import { space } from '../../../design/tokens';
import { t } from '../../../i18n';
import { useEditor, useEditorState } from '../editorContext';
import { getMainErrors, summarizeErrors } from '../state/errors';
import type { EditorActions } from '../useEditorActions';
import { DisclaimerLink } from './DisclaimerLink';
import { LiveTotals } from './LiveTotals';
import { SendButtons } from './SendButtons';

/** Stays until it is used or closed, whatever is typed meanwhile. */
function UndoBar() {
  const editor = useEditor();
  const blockTaps = useBlockTaps();
  const last = useEditorState(({ removed }) => removed.at(-1));
  const description = useEditorState(({ form }) => last && form.lines[last.id]?.description.trim());
  if (!last) return null;
  const item = description || t('editor.item', { position: last.index + 1 });
  return (
    <Notice
      key={last.id}
      tone="quiet"
      oneLine
      testID="removed"
      text={t('editor.removed', { item })}
    >
      <Button
        kind="plain"
        label={t('common.undo')}
        testID="undo"
        style={styles.undo}
        onPress={blockTaps(() => editor.undoRemoval(last.id))}
      />
      <IconButton
        icon="close"
        label={t('common.close')}
        style={styles.close}
        onPress={blockTaps(editor.dismissUndo)}
      />
    </Notice>
  );
}

/** Why the buttons are off. A tap goes to the field. */
function ErrorSummary({ isBrief }: { isBrief: boolean }) {
  const editor = useEditor();
  const summary = useEditorState(({ shownErrors, form }) =>
    summarizeErrors(shownErrors, form.order, isBrief),
  );
  const isPending = useEditorState(({ shownErrors }) =>
    [...shownErrors.values()].every((it) => it.isPending),
  );
  if (!summary) return null;

  function goToError() {
    const [error] = getMainErrors(editor.getState().shownErrors);
    if (error) editor.focus(error.name);
  }
  return (
    <Touchable label={summary} testID="editor-fault" style={styles.summary} onPress={goToError}>
      <Notice tone={isPending ? 'quiet' : 'error'} icon="alert" text={summary} />
    </Touchable>
  );
}

export function TotalsPanel({ actions }: { actions: EditorActions }) {
  const height = useScreenHeight();
  const isTyping = useKeyboardOpen();
  const hasNotice = useEditorState(
    ({ removed, shownErrors }) => removed.length + shownErrors.size > 0,
  );
  const isCompact = height === 'short' || (height === 'medium' && isTyping);
  const hasRoom = !isCompact && !isTyping && (height === 'tall' || !hasNotice);
  return (
    <BottomBar>
      <UndoBar />
      <ErrorSummary isBrief={height !== 'tall'} />
      <LiveTotals isCompact={isCompact} />
      {!isCompact && <SendButtons actions={actions} />}
      {hasRoom && <DisclaimerLink />}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  // The target reaches past the notice, which is as high as when it can't be tapped.
  summary: { marginVertical: -7, paddingVertical: 7 },
  undo: { paddingHorizontal: space.xs },
  close: { marginLeft: -space.xs, marginRight: -space.sm },
});
