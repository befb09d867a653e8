import { StyleSheet, View } from 'react-native';
import { AppText, type AppTextProps } from '../../components/AppText';
import { Button, Touchable } from '../../components/Button';
import { useKeyboardOpen } from '../../components/forms/keyboard';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { BottomBar } from '../../components/Page';
import type { Totals } from '../../domain/totals';
import { t } from '../../i18n';
import { useEditor, useEditorValue } from './editorContext';
import { typedCurrency } from './form';
import { faultSummary, foremostFaults } from './labels';
import { LiveAmount } from './LiveAmount';
import { useRoom } from './room';
import { SendButtons } from './SendButtons';
import type { EditorActions } from './useEditorActions';

export const Disclaimer = () => (
  <AppText kind="fine" color="textMuted">
    {t('disclaimer.text')}
  </AppText>
);

const Figure = ({ of, ...text }: { of: keyof Totals } & AppTextProps) => (
  <AppText {...text}>
    <LiveAmount of={({ totals }) => totals[of]} />
  </AppText>
);

const Part = ({ label, of, testID }: { label: string; of: keyof Totals; testID: string }) => (
  <View accessible>
    <AppText kind="caption" color="textMuted">
      {label}
    </AppText>
    <Figure of={of} kind="amount" testID={testID} style={styles.part} />
  </View>
);

function Total({ kind }: Pick<AppTextProps, 'kind'>) {
  const currency = useEditorValue(({ form, shown }) =>
    shown.has('currency') ? '' : typedCurrency(form),
  );
  const isPartial = useEditorValue(({ shown }) => [...shown.values()].some((it) => it.isLeftOut));
  return (
    <View accessible style={styles.total}>
      <AppText
        kind="caption"
        color={isPartial ? 'onWarningContainer' : 'textMuted'}
        align="right"
        testID="total-label"
      >
        {isPartial ? t('totals.partial') : `${t('totals.total')} ${currency}`}
      </AppText>
      <Figure
        of="total"
        kind={kind}
        color={isPartial ? 'textMuted' : 'primary'}
        align="right"
        testID="total"
      />
    </View>
  );
}

/** Why the buttons are off, or what Undo would bring back. A tap goes to the field. */
function Status({ isBrief }: { isBrief: boolean }) {
  const { session, fields } = useEditor();
  const summary = useEditorValue((state) => faultSummary(state, isBrief));
  const isGentle = useEditorValue(({ shown }) => [...shown.values()].every((it) => it.isGentle));
  const hasNoItems = useEditorValue(({ reading }) => reading.lineTotals.size === 0);
  const removed = useEditorValue((state) => state.removed.at(-1));

  function goToFault() {
    const [fault] = foremostFaults(session.getState());
    if (fault) void fields.reveal(fault.name);
  }

  return (
    <>
      {removed && (
        <Notice tone="quiet" text={t('editor.removed', { position: removed.index + 1 })}>
          <Button
            kind="plain"
            label={t('common.undo')}
            testID="undo"
            onPress={session.undoRemoval}
          />
        </Notice>
      )}
      {summary ? (
        <Touchable label={summary} testID="editor-fault" style={styles.fault} onPress={goToFault}>
          <Notice tone={isGentle ? 'quiet' : 'error'} icon="alert" text={summary} />
        </Touchable>
      ) : (
        hasNoItems && !isBrief && <Notice tone="quiet" icon="info" text={t('editor.needsItem')} />
      )}
    </>
  );
}

export function TotalsPanel({ actions }: { actions: EditorActions }) {
  const room = useRoom();
  const isTyping = useKeyboardOpen();
  const isCramped = room === 'tight' || (room === 'snug' && isTyping);
  return (
    <BottomBar>
      <Status isBrief={isCramped} />
      <Row gap="sm" wrap style={styles.figures}>
        <Part label={t('totals.subtotal')} of="subtotal" testID="subtotal" />
        <Part label={t('totals.discount')} of="discountAmt" testID="discount-amount" />
        <Part label={t('totals.tax')} of="taxAmt" testID="tax-amount" />
        <Total kind={room === 'tight' ? 'amount' : 'total'} />
      </Row>
      {!isCramped && <SendButtons actions={actions} />}
      {room === 'ample' && !isTyping && <Disclaimer />}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'stretch', rowGap: 0 },
  part: { fontSize: 15, fontWeight: '600', marginTop: 'auto' },
  total: { flexGrow: 1, flexShrink: 1 },
  // The target reaches past the notice, which is as high as when it can't be tapped.
  fault: { marginVertical: -7, paddingVertical: 7 },
});
