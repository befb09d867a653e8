import { memo } from 'react';
import { AccessibilityInfo, PixelRatio, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/Button';
import { FieldLabel } from '../../components/Chips';
import { Card, Row } from '../../components/Layout';
import { space } from '../../design/tokens';
import { t } from '../../i18n';
import { useEditor } from './editorContext';
import { EditorField, EditorMessage } from './EditorField';
import { isBlank, lineField, type LineText } from './form';
import { ItemSuggestions } from './ItemSuggestions';
import { LINE_LABELS, lineFieldLabel } from './labels';
import { LiveAmount } from './LiveAmount';
import { useAddLine } from './useAddLine';

interface LineCardProps {
  id: string;
  index: number;
  count: number;
}

export const LineCard = memo(function LineCard({ id, index, count }: LineCardProps) {
  const { session, fields } = useEditor();
  const addLine = useAddLine();
  const position = index + 1;

  const field = (part: keyof LineText) => ({
    name: lineField(id, part),
    testID: `line-${position}-${part}`,
  });
  const input = (part: keyof LineText, onNext: () => void) => ({
    ...field(part),
    label: LINE_LABELS[part],
    'aria-label': lineFieldLabel(position, part),
    returnKeyType: 'next' as const,
    submitBehavior: 'submit' as const,
    onSubmitEditing: onNext,
  });

  function toNextLine() {
    const { order, form } = session.getState();
    const [next, line] = [order[index + 1], form.lines[id]];
    if (next) fields.focus(lineField(next, 'description'));
    else if (line && isBlank(line)) fields.focus('customer.name');
    else addLine();
  }

  const mover = (icon: 'up' | 'down', to: number) => (
    <IconButton
      icon={icon}
      label={t(icon === 'up' ? 'editor.moveUp' : 'editor.moveDown', { position })}
      testID={`line-${position}-${icon}`}
      disabled={to < 0 || to >= count}
      onPress={() => {
        session.moveLine(id, to);
        AccessibilityInfo.announceForAccessibility(t('editor.moved', { position: to + 1 }));
      }}
    />
  );

  return (
    <Card style={styles.card}>
      <Row>
        <FieldLabel>{t('editor.item', { position })}</FieldLabel>
        <AppText kind="amount" align="right" fill testID={`line-${position}-total`}>
          <LiveAmount of={({ lineTotals }) => lineTotals.get(id)} />
        </AppText>
      </Row>
      <Row gap="xxs" style={styles.top}>
        <EditorField
          {...input('description', () => fields.focus(lineField(id, 'quantity')))}
          hideLabel
          multiline
          // react-native-web knows only this older prop. On phones, submitBehavior comes first.
          blurOnSubmit
          placeholder={t('editor.descriptionHint')}
          style={styles.description}
        />
        <IconButton
          icon="delete"
          label={t('editor.removeLine', { position })}
          testID={`line-${position}-remove`}
          style={styles.edge}
          onPress={() => session.removeLine(id)}
        />
      </Row>
      <EditorMessage {...field('description')} />
      <ItemSuggestions id={id} />
      <Row wrap style={styles.figures}>
        <EditorField
          {...input('quantity', () => fields.focus(lineField(id, 'price')))}
          keypad="decimal"
          style={styles.quantity}
        />
        <EditorField {...input('price', toNextLine)} keypad="decimal" style={styles.price} />
        {count > 1 && (
          <Row style={[styles.edge, styles.movers]}>
            {mover('up', index - 1)}
            {mover('down', index + 1)}
          </Row>
        )}
      </Row>
      <EditorMessage {...field('quantity')} />
      <EditorMessage {...field('price')} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.xxs, paddingTop: space.xs, marginBottom: space.xs },
  top: { alignItems: 'flex-start' },
  description: { flex: 1 },
  edge: { marginRight: -space.xs },
  figures: { alignItems: 'flex-end', marginTop: space.xxs },
  // With large text they keep their width, and the arrows go below.
  quantity: { flex: 2, minWidth: 60 * PixelRatio.getFontScale() },
  price: { flex: 3, minWidth: 90 * PixelRatio.getFontScale() },
  movers: { gap: 0, marginLeft: -space.xs },
});
