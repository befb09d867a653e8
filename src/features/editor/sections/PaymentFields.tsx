import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, ChipGroup, ChipRow, FieldLabel } from '../../../components/Chips';
import { Column, Row } from '../../../components/Layout';
import { useBlockTaps } from '../../../components/TapGuard';
import { useSettings } from '../../../context/queries';
import { MIN_TOUCH_SIZE } from '../../../design/tokens';
import { STARTER_METHODS } from '../../../domain/defaults';
import { isSameName } from '../../../domain/text';
import { t } from '../../../i18n';
import { EditorAmount } from '../EditorAmount';
import { useEditor, useEditorState } from '../editorContext';
import { EditorField } from '../EditorInput';
import { FIELDS } from '../state/fields';

const CASHLESS = [STARTER_METHODS.card, STARTER_METHODS.transfer];

function PaymentMethod() {
  const editor = useEditor();
  const { paymentMethods } = useSettings();
  const blockTaps = useBlockTaps();
  const listed = useEditorState(({ form }) =>
    paymentMethods.find((it) => isSameName(it, form.paymentMethod)),
  );
  // The field stays while its text passes through a listed method, as "Card reader" does.
  const [isTyping, setTyping] = useState(false);
  const chosen = isTyping ? null : (listed ?? null);

  function choose(method: string | null) {
    setTyping(method === null);
    if (method !== chosen) editor.choosePaymentMethod(method ?? '');
    if (method === null) editor.focus('paymentMethod');
  }

  return (
    <>
      <ChipGroup<string | null>
        label={FIELDS.paymentMethod.label}
        options={[
          ...paymentMethods.map((value) => ({ value, label: value })),
          { value: null, label: t('editor.otherMethod'), testID: 'payment-other' },
        ]}
        value={chosen}
        onSelect={(method) =>
          method === null || chosen === null ? blockTaps(() => choose(method))() : choose(method)
        }
      />
      {chosen === null && (
        <EditorField
          name="paymentMethod"
          testID="payment-method"
          hideLabel
          keypad="name"
          placeholder={t('editor.otherMethodHint')}
          onChange={() => setTyping(true)}
        />
      )}
    </>
  );
}

/** A field that waits behind a chip until it is asked for, or holds something. */
function useOptionalField(name: 'paymentReference' | 'cashReceived', testID: string) {
  const editor = useEditor();
  const blockTaps = useBlockTaps();
  const isShown = useEditorState(
    ({ form, activeInput }) => form[name] !== '' || activeInput === name,
  );
  const [wasOpened, setOpened] = useState(false);
  const open = blockTaps(() => {
    setOpened(true);
    editor.focus(name);
  });
  const chip = (
    <Chip icon="add" label={FIELDS[name].label} testID={`add-${testID}`} onPress={open} />
  );
  return { isOpen: wasOpened || isShown, chip, field: { name, testID } };
}

export function PaymentFields() {
  const reference = useOptionalField('paymentReference', 'payment-reference');
  const cash = useOptionalField('cashReceived', 'cash-received');
  const takesCash = useEditorState(
    ({ form }) =>
      form.cashReceived !== '' || !CASHLESS.some((it) => isSameName(it, form.paymentMethod)),
  );

  return (
    <Column gap="xxs">
      <PaymentMethod />
      {takesCash && cash.isOpen && (
        <Row wrap gap="sm" style={styles.cash}>
          <EditorField {...cash.field} keypad="decimal" returnKeyType="done" style={styles.half} />
          <Column accessible gap="xxs" style={styles.half}>
            <FieldLabel>{t('totals.change')}</FieldLabel>
            <Row style={styles.change}>
              <EditorAmount
                kind="title"
                testID="change"
                select={({ change }) => (change !== null && change >= 0 ? change : null)}
              />
            </Row>
          </Column>
        </Row>
      )}
      {reference.isOpen && (
        <EditorField {...reference.field} placeholder={t('editor.referenceHint')} />
      )}
      <ChipRow>
        {takesCash && !cash.isOpen && cash.chip}
        {!reference.isOpen && reference.chip}
      </ChipRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  cash: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexBasis: 110 },
  change: { minHeight: MIN_TOUCH_SIZE },
});
