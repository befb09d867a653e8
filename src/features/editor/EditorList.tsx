import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useMemo, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AllowanceBanner } from '../../components/AllowanceBanner';
import { Button } from '../../components/Button';
import { useFocusInView } from '../../components/forms/keyboard';
import { Card, Column } from '../../components/Layout';
import { pageStyles } from '../../components/Page';
import { space } from '../../design/tokens';
import type { Receipt } from '../../domain/records';
import { t } from '../../i18n';
import { Adjustments } from './Adjustments';
import { CustomerFields } from './CustomerFields';
import { useEditor, useEditorValue } from './editorContext';
import { parseLineField } from './form';
import { LineCard } from './LineCard';
import { PaymentChoices, ReceiptFields } from './ReceiptFields';
import { useRoom } from './room';
import { SendButtons } from './SendButtons';
import { Disclaimer } from './TotalsPanel';
import { useAddLine } from './useAddLine';
import type { EditorActions } from './useEditorActions';

const Header = () => (
  <View style={[pageStyles.column, styles.header]}>
    <AllowanceBanner />
  </View>
);

const OtherFields = memo(function OtherFields({ receipt }: { receipt: Receipt }) {
  return (
    <>
      <Card>
        <CustomerFields />
        <PaymentChoices receipt={receipt} />
      </Card>
      <Adjustments />
      <ReceiptFields receipt={receipt} />
    </>
  );
});

interface EditorListProps {
  receipt: Receipt;
  actions: EditorActions;
}

function Footer({ receipt, actions }: EditorListProps) {
  const room = useRoom();
  const addLine = useAddLine();
  return (
    <Column gap="sm" style={[pageStyles.column, styles.footer]}>
      <Button
        kind="tonal"
        icon="add"
        label={t('editor.addLine')}
        testID="add-line"
        onPress={addLine}
      />
      <OtherFields receipt={receipt} />
      {room === 'tight' && <SendButtons actions={actions} />}
      {room !== 'ample' && <Disclaimer />}
    </Column>
  );
}

// Spares a browser work on each key: the list's layout stays within it, and it needs no transform.
const SCROLLER = Platform.select({
  web: { style: { position: 'absolute', inset: 0, contain: 'strict', transform: 'none' } },
});
const keyOf = (id: string) => id;
const STAY_PUT = { disabled: true };

/** The form: its lines, of which only those near the screen are drawn, and all else below them. */
export function EditorList(props: EditorListProps) {
  const { session, fields } = useEditor();
  const order = useEditorValue((state) => state.order);
  const activeLine = useEditorValue(({ active }) => parseLineField(active)?.id);
  const list = useRef<FlashListRef<string>>(null);

  // The line being typed in is of a type of its own, so that its cell is never given to another
  // line, and it keeps the focus when scrolled away. New data makes the list take note.
  const typeOf = useCallback((id: string) => (id === activeLine ? 'active' : 'line'), [activeLine]);
  const data = useMemo(() => (activeLine ? [...order] : order), [order, activeLine]);

  const renderLine = useCallback<ListRenderItem<string>>(
    ({ item, index }) => (
      <View style={pageStyles.column}>
        <LineCard key={item} id={item} index={index} count={order.length} />
      </View>
    ),
    // On the whole order, because FlashList doesn't redraw a line whose index alone has changed.
    [order],
  );

  useEffect(() => {
    fields.onScrollRequest((name) => {
      const index = session.getState().order.indexOf(parseLineField(name)?.id ?? '');
      if (index >= 0)
        return list.current?.scrollToIndex({ index, viewPosition: 0.3, animated: false });
      // The other fields are always drawn, and the focus scrolls to them. The date takes no focus.
      if (name === 'issueDate') list.current?.scrollToEnd();
    });
  }, [fields, session]);

  const viewport = useFocusInView((by) =>
    list.current?.scrollToOffset({
      offset: list.current.getAbsoluteLastScrollOffset() + by,
      animated: true,
    }),
  );

  return (
    <View {...viewport} style={styles.viewport}>
      <FlashList
        ref={list}
        testID="editor-list"
        overrideProps={SCROLLER}
        data={data}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderLine}
        ListHeaderComponent={Header}
        ListFooterComponent={<Footer {...props} />}
        maintainVisibleContentPosition={STAY_PUT}
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  header: { paddingVertical: space.xs },
  footer: { paddingBottom: space.xl },
});
