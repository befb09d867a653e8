import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, Tap } from '../../components/Button';
import { useKeyboardOpen } from '../../components/keyboard';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { BottomBar } from '../../components/Page';
import { Txt, type TxtProps } from '../../components/Txt';
import { space } from '../../design/tokens';
import type { Totals } from '../../domain/totals';
import { t } from '../../i18n';
import { useEditor, useEditorValue } from './editorContext';
import { faultSummary } from './labels';
import { LiveAmount } from './LiveAmount';
import type { EditorActions } from './useEditorActions';

/** Whether the screen is tall enough to keep the disclaimer pinned under the totals. */
export function useRoomyPanel(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= 700;
}

export const Disclaimer = () => (
  <Txt kind="fine" color="soft">
    {t('disclaimer.text')}
  </Txt>
);

const Figure = ({ of, ...text }: { of: keyof Totals } & TxtProps) => (
  <Txt {...text}>
    <LiveAmount of={({ totals }) => totals[of]} />
  </Txt>
);

const Part = ({ label, of, testID }: { label: string; of: keyof Totals; testID: string }) => (
  <View accessible>
    <Txt kind="caption" color="soft">
      {label}
    </Txt>
    <Figure of={of} kind="amount" testID={testID} style={styles.part} />
  </View>
);

function Total() {
  const currency = useEditorValue(({ form, shown }) =>
    shown.has('currency') ? '' : form.currency.trim().toUpperCase(),
  );
  const isPartial = useEditorValue(({ shown }) => [...shown.values()].some((it) => it.isLeftOut));
  return (
    <View accessible style={styles.total}>
      <Txt kind="caption" color={isPartial ? 'onPeach' : 'soft'} align="right" testID="total-label">
        {isPartial ? t('totals.partial') : `${t('totals.total')} ${currency}`}
      </Txt>
      <Figure
        of="total"
        kind="total"
        color={isPartial ? 'soft' : 'primary'}
        align="right"
        testID="total"
      />
    </View>
  );
}

/** Why the buttons are off, or what Undo would bring back. A tap goes to the field. */
function Status() {
  const { session, fields } = useEditor();
  const summary = useEditorValue(faultSummary);
  const isGentle = useEditorValue(({ shown }) => [...shown.values()].every((it) => it.isGentle));
  const hasNoItems = useEditorValue(({ reading }) => reading.lineTotals.size === 0);
  const removed = useEditorValue((state) => state.removed.at(-1));

  function goToFault() {
    const faults = [...session.getState().shown.values()];
    const fault = faults.find(({ isLeftOut }) => isLeftOut) ?? faults[0];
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
        <Tap label={summary} testID="editor-fault" style={styles.fault} onPress={goToFault}>
          <Notice tone={isGentle ? 'quiet' : 'error'} icon="alert" text={summary} />
        </Tap>
      ) : (
        hasNoItems && <Notice tone="quiet" icon="info" text={t('editor.needsItem')} />
      )}
    </>
  );
}

function SendButtons({ actions }: { actions: EditorActions }) {
  const isValid = useEditorValue(({ reading }) => reading.content !== null);
  const canIssue = useEditorValue(({ reading }) => Boolean(reading.content?.lines.length));
  return (
    <Row wrap>
      <Button
        kind="tonal"
        label={t('preview.title')}
        testID="preview"
        disabled={!isValid}
        grow
        onPress={actions.preview}
      />
      <Button
        kind="tonal"
        label={t('move.issued.action')}
        testID="issue"
        disabled={!canIssue}
        grow
        onPress={actions.issue}
      />
      <Button
        label={t('editor.paidAndShare')}
        testID="paid-and-share"
        disabled={!canIssue}
        grow
        style={styles.main}
        onPress={actions.payAndShare}
      />
    </Row>
  );
}

export function TotalsPanel({ actions }: { actions: EditorActions }) {
  const isRoomy = useRoomyPanel();
  const isTyping = useKeyboardOpen();
  return (
    <BottomBar>
      <Status />
      <Row gap="sm" wrap style={styles.figures}>
        <Part label={t('totals.subtotal')} of="subtotal" testID="subtotal" />
        <Part label={t('totals.discount')} of="discountAmt" testID="discount-amount" />
        <Part label={t('totals.tax')} of="taxAmt" testID="tax-amount" />
        <Total />
      </Row>
      {(isRoomy || !isTyping) && <SendButtons actions={actions} />}
      {isRoomy && !isTyping && <Disclaimer />}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start', rowGap: 0 },
  part: { fontSize: 15, fontWeight: '600', marginTop: space.xs },
  total: { flexGrow: 1, flexShrink: 1 },
  // The target reaches past the notice, which is as high as when it can't be tapped.
  fault: { marginVertical: -7, paddingVertical: 7 },
  main: { flexGrow: 2 },
});
