import union from 'lodash/union';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, ChipGroup, ChipRow } from '../../components/Chips';
import { DayField } from '../../components/forms/DayField';
import { Card, Column, Row } from '../../components/Layout';
import { useSettings, useStoreQuery } from '../../context/queries';
import type { Receipt } from '../../domain/records';
import { t, translateIssue } from '../../i18n';
import { TemplateChoices } from '../preview';
import { useEditor, useEditorValue } from './editorContext';
import { EditorField, EditorMessage, FieldWithMessage } from './EditorField';
import { FIELD_LABELS } from './labels';

export function PaymentChoices({ receipt }: { receipt: Receipt }) {
  const { session } = useEditor();
  const { paymentMethods } = useSettings();
  const method = useEditorValue(({ form }) => form.paymentMethod);
  // A Draft may hold a method that Settings no longer lists.
  const methods = union(paymentMethods, [receipt.paymentMethod, method]).filter(Boolean);
  if (methods.length === 0) return null;
  return (
    <ChipGroup
      label={t('field.paymentMethod')}
      options={methods.map((value) => ({ value, label: value }))}
      value={method}
      onSelect={(chosen) => session.set('paymentMethod', chosen)}
    />
  );
}

function NumberField({ id }: { id: string }) {
  const { session } = useEditor();
  const number = useEditorValue(({ form }) => form.number);
  const { data: taken = null } = useStoreQuery(['numberTaken', id, number], async (store) =>
    (await store.findNumberUse(number, id)) === 'taken' ? number : null,
  );
  useEffect(() => session.setTakenNumber(taken), [session, taken]);
  return (
    <FieldWithMessage
      name="number"
      label={FIELD_LABELS.number}
      testID="receipt-number"
      style={styles.number}
      keypad="code"
    />
  );
}

function IssueDate() {
  const { session } = useEditor();
  const day = useEditorValue(({ form }) => form.issueDate);
  const fault = useEditorValue(({ shown }) => shown.get('issueDate'));
  return (
    <DayField
      label={FIELD_LABELS.issueDate}
      testID="issue-date"
      value={day}
      error={fault && translateIssue(fault.message)}
      onChange={(chosen) => session.set('issueDate', chosen)}
    />
  );
}

const CURRENCY = { name: 'currency', testID: 'currency' } as const;

function CurrencyField() {
  const { session } = useEditor();
  const { defaultCurrency } = useSettings();
  const typed = useEditorValue(({ form }) => form.currency.toUpperCase());
  const { data: recent } = useStoreQuery(['currencies'], (store) => store.listRecentCurrencies());
  return (
    <Column gap="xxs">
      <Row style={styles.currencyRow}>
        <EditorField
          {...CURRENCY}
          label={FIELD_LABELS.currency}
          keypad="code"
          selectTextOnFocus
          style={styles.currency}
          onBlur={() => session.set('currency', typed)}
        />
        <Column fill>
          <ChipRow scrolls>
            {union([defaultCurrency], recent)
              .filter((code) => code !== typed)
              .map((code) => (
                <Chip
                  key={code}
                  label={t('editor.useItem', { item: code })}
                  text={code}
                  onPress={() => session.set('currency', code)}
                />
              ))}
          </ChipRow>
        </Column>
      </Row>
      <EditorMessage {...CURRENCY} />
    </Column>
  );
}

/** What is usually right as it is prefilled. */
export function ReceiptFields({ receipt }: { receipt: Receipt }) {
  const { session } = useEditor();
  const templateId = useEditorValue(({ form }) => form.templateId);
  return (
    <Card>
      <Row gap="sm" wrap style={styles.pair}>
        <NumberField id={receipt.id} />
        <IssueDate />
      </Row>
      <CurrencyField />
      <TemplateChoices
        value={templateId}
        stored={receipt.templateId}
        onChoose={(id) => session.set('templateId', id)}
      />
      <FieldWithMessage name="notes" label={FIELD_LABELS.notes} testID="notes" multiline />
    </Card>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  number: { flexGrow: 1, flexBasis: 130 },
  currencyRow: { alignItems: 'flex-end' },
  currency: { width: '40%' },
});
