import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Button';
import { FieldMessage } from '../../../components/forms/TextField';
import { useBlockTaps } from '../../../components/TapGuard';
import { useServices } from '../../../context/services';
import { createThemedStyles } from '../../../design/theme';
import { space } from '../../../design/tokens';
import type { Hundredths } from '../../../domain/money';
import { parseNumber } from '../../../domain/parseNumber';
import { t, translateIssue } from '../../../i18n';
import { useEditor } from '../editorContext';
import type { ShownError } from '../state/errors';
import { isBlank, parseLineInput, type LineForm } from '../state/form';

export interface ClosedLineProps {
  id: string;
  index: number;
  line: LineForm;
  total: Hundredths | undefined;
  error: ShownError | undefined;
}

/** One row for a line that is not being edited. A tap opens it. */
export const ClosedLine = memo(function ClosedLine(props: ClosedLineProps) {
  const { id, index, line, total, error } = props;
  const styles = useStyles();
  const editor = useEditor();
  const { formats } = useServices();
  const blockTaps = useBlockTaps();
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
      style={[styles.row, index > 0 && styles.divided]}
      onPress={blockTaps(() => (error ? editor.focus(error.name) : editor.openLine(id)))}
    >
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

const useStyles = createThemedStyles((palette) => ({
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
  divided: { borderTopWidth: 1, borderColor: palette.border },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
}));
