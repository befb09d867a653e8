import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Button';
import { FieldMessage } from '../../../components/forms/TextField';
import { useBlockTaps } from '../../../components/TapGuard';
import { useServices } from '../../../context/services';
import { space } from '../../../design/tokens';
import { parseNumber } from '../../../domain/parseNumber';
import { t, translateIssue } from '../../../i18n';
import { useEditor, useEditorState } from '../editorContext';
import type { EditorState } from '../state/editorStore';
import { BLANK_LINE, isBlank, LINE_PARTS, parseLineInput, toInputName } from '../state/form';

function findError({ shownErrors }: EditorState, id: string) {
  if (shownErrors.size === 0) return undefined;
  return LINE_PARTS.map((part) => shownErrors.get(toInputName(id, part))).find(Boolean);
}

/** One row for a line that is not being edited. A tap opens it. */
export const ClosedLine = memo(function ClosedLine({ id, index }: { id: string; index: number }) {
  const editor = useEditor();
  const { formats } = useServices();
  const blockTaps = useBlockTaps();
  const line = useEditorState(({ form }) => form.lines[id] ?? BLANK_LINE);
  const total = useEditorState(({ parsed }) => parsed.lineTotals.get(id));
  const error = useEditorState((state) => findError(state, id));
  const testID = `line-${index + 1}`;

  // The figures as they were understood, or as typed if they weren't.
  function show(text: string, kind: 'quantity' | 'amount') {
    const parsed = parseNumber(text, kind, formats.mark);
    return 'value' in parsed && parsed.value !== null
      ? formats[kind](parsed.value)
      : text.trim() || '–';
  }
  const title =
    line.description.trim() || t(isBlank(line) ? 'editor.blankLine' : 'editor.noDescription');
  const caption = [
    !isBlank(line) && `${show(line.quantity, 'quantity')} × ${show(line.price, 'amount')}`,
    line.untaxed && t('totals.untaxed'),
  ].filter(Boolean);
  const amount = total === undefined ? '–' : formats.amount(total);
  const message = error && translateIssue(error.issue);

  return (
    <Touchable
      label={[t('editor.item', { position: index + 1 }), title, ...caption, amount, message]
        .filter(Boolean)
        .join(', ')}
      testID={testID}
      style={styles.row}
      onPress={blockTaps(() => (error ? editor.focus(error.name) : editor.openLine(id)))}
    >
      {index > 0 && <Divider bold style={styles.divider} />}
      <View style={styles.words}>
        <AppText
          kind="strong"
          color={line.description.trim() ? 'text' : 'textMuted'}
          numberOfLines={1}
        >
          {title}
        </AppText>
        {caption.length > 0 && (
          <AppText kind="caption" color="textMuted">
            {caption.join(' · ')}
          </AppText>
        )}
        {error && (
          <FieldMessage testID={`${testID}-${parseLineInput(error.name)?.part}`} text={message} />
        )}
      </View>
      <AppText kind="amount" align="right" testID={`${testID}-total`}>
        {amount}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
  },
  divider: { position: 'absolute', top: 0, left: space.sm, right: 0 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
