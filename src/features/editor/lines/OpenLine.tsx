import { memo } from 'react';
import { AccessibilityInfo, PixelRatio, View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { FieldLabel } from '../../../components/Chips';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { Row } from '../../../components/Layout';
import { useBlockTaps } from '../../../components/TapGuard';
import { useServices } from '../../../context/services';
import { createThemedStyles } from '../../../design/theme';
import { space } from '../../../design/tokens';
import { t } from '../../../i18n';
import { EditorAmount } from '../EditorAmount';
import { useEditor, useEditorState } from '../editorContext';
import { EditorInput, InputError } from '../EditorInput';
import { hasTaxRate } from '../state/editorStore';
import { getLineInputLabel } from '../state/errors';
import { getText, isBlank, toInputName, type LinePart } from '../state/form';
import { stepQuantity } from '../state/lines';
import { ItemSuggestions } from './ItemSuggestions';
import { useAddLine } from './useAddLine';

interface LineProps {
  id: string;
  position: number;
}

const LABELS: Record<LinePart, string> = {
  description: t('field.description'),
  quantity: t('field.quantity'),
  price: t('field.unitPrice'),
};

function QuantityButton({ id, position, by }: LineProps & { by: 1 | -1 }) {
  const editor = useEditor();
  const { mark } = useServices().formats;
  const name = toInputName(id, 'quantity');
  const canStep = useEditorState(
    ({ form }) => stepQuantity(getText(form, name), by, mark) !== null,
  );
  const step = by > 0 ? 'more' : 'less';
  return (
    <IconButton
      icon={by > 0 ? 'add' : 'minus'}
      color="onPrimaryContainer"
      background="primaryContainer"
      label={t(`editor.quantityStep.${step}`, { position })}
      testID={`line-${position}-${step}`}
      disabled={!canStep}
      onPress={() => {
        const next = stepQuantity(getText(editor.getState().form, name), by, mark);
        if (next) editor.type(name, next);
      }}
    />
  );
}

function UntaxedSwitch({ id, position }: LineProps) {
  const editor = useEditor();
  const untaxed = useEditorState(({ form }) => Boolean(form.lines[id]?.untaxed));
  if (!useEditorState(hasTaxRate) && !untaxed) return null;
  return (
    <SwitchRow
      label={t('editor.untaxed')}
      testID={`line-${position}-untaxed`}
      value={untaxed}
      onChange={(value) => editor.setLine(id, { untaxed: value })}
    />
  );
}

/** The line that is being edited, and the only one with inputs. */
export const OpenLine = memo(function OpenLine({
  id,
  index,
  count,
}: {
  id: string;
  index: number;
  count: number;
}) {
  const editor = useEditor();
  const styles = useStyles();
  const addLine = useAddLine();
  const blockTaps = useBlockTaps();
  const position = index + 1;

  const field = (part: LinePart) => ({
    name: toInputName(id, part),
    testID: `line-${position}-${part}`,
  });
  const input = (part: LinePart, onNext: () => void) => ({
    ...field(part),
    label: LABELS[part],
    'aria-label': getLineInputLabel(position, part),
    returnKeyType: 'next' as const,
    submitBehavior: 'submit' as const,
    onSubmitEditing: onNext,
  });

  function goToNextLine() {
    const { order, lines } = editor.getState().form;
    const [next, line] = [order[index + 1], lines[id]];
    if (next) editor.focus(toInputName(next, 'description'));
    else if (line && isBlank(line)) editor.focus('customerName');
    else addLine();
  }

  const moveButton = (icon: 'up' | 'down', to: number) => (
    <IconButton
      icon={icon}
      label={t(icon === 'up' ? 'editor.moveUp' : 'editor.moveDown', { position })}
      testID={`line-${position}-${icon}`}
      disabled={to < 0 || to >= count}
      onPress={blockTaps(() => {
        editor.moveLine(id, to);
        AccessibilityInfo.announceForAccessibility(t('editor.moved', { position: to + 1 }));
      })}
    />
  );

  return (
    <View style={[styles.line, index > 0 && styles.divided]}>
      <Row wrap style={styles.head}>
        <FieldLabel>{t('editor.item', { position })}</FieldLabel>
        <Row style={styles.actions}>
          {count > 1 && moveButton('up', index - 1)}
          {count > 1 && moveButton('down', index + 1)}
          <IconButton
            icon="delete"
            label={t('editor.removeLine', { position })}
            testID={`line-${position}-remove`}
            onPress={blockTaps(() => editor.removeLine(id))}
          />
        </Row>
        <EditorAmount
          kind="amount"
          align="right"
          style={styles.total}
          testID={`line-${position}-total`}
          select={({ lineTotals }) => lineTotals.get(id)}
        />
      </Row>
      <EditorInput
        {...input('description', () => editor.focus(toInputName(id, 'quantity')))}
        hideLabel
        multiline
        // react-native-web knows only this older prop. On phones, submitBehavior comes first.
        blurOnSubmit
        placeholder={t('editor.descriptionHint')}
      />
      <InputError {...field('description')} />
      <ItemSuggestions id={id} kind="matching" />
      <Row wrap gap="sm" style={styles.figures}>
        <Row gap="xxs" style={styles.stepper}>
          <QuantityButton id={id} position={position} by={-1} />
          <EditorInput
            {...input('quantity', () => editor.focus(toInputName(id, 'price')))}
            keypad="decimal"
            centered
            style={styles.quantity}
          />
          <QuantityButton id={id} position={position} by={1} />
        </Row>
        <EditorInput {...input('price', goToNextLine)} keypad="decimal" style={styles.price} />
      </Row>
      <InputError {...field('quantity')} />
      <InputError {...field('price')} />
      <UntaxedSwitch id={id} position={position} />
      <ItemSuggestions id={id} kind="mostSold" />
    </View>
  );
});

const useStyles = createThemedStyles((palette) => ({
  line: { gap: space.xxs, paddingHorizontal: space.sm, paddingBottom: space.sm },
  divided: { borderTopWidth: 1, borderColor: palette.border },
  head: { rowGap: 0, marginBottom: -space.xxs },
  actions: { gap: 0 },
  total: { flexGrow: 1 },
  figures: { alignItems: 'flex-end', rowGap: space.xxs, marginTop: space.xxs },
  stepper: { flexGrow: 1, alignItems: 'flex-end' },
  // With large text they keep room for their digits, and the price goes below.
  quantity: { flexGrow: 1, width: 54 * PixelRatio.getFontScale() },
  price: { flexGrow: 2, width: 90 * PixelRatio.getFontScale() },
}));
