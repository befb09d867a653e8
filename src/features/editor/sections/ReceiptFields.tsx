import union from 'lodash/union';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip, ChipRow } from '../../../components/Chips';
import { DayField } from '../../../components/forms/DayField';
import { Column, Row } from '../../../components/Layout';
import { useBlockTaps } from '../../../components/TapGuard';
import { useSettings, useStoreQuery } from '../../../context/queries';
import type { Receipt } from '../../../domain/records';
import { t, translateIssue } from '../../../i18n';
import { TemplateChoices } from '../../preview';
import { useEditor, useEditorState } from '../editorContext';
import { EditorField, EditorInput, InputError } from '../EditorInput';
import { FIELDS } from '../state/fields';
import { getCurrency } from '../state/form';
import { LanguageChip } from './LanguageChip';

function NumberField({ id }: { id: string }) {
  const editor = useEditor();
  const number = useEditorState(({ form }) => form.number);
  const { data } = useStoreQuery(['numberUse', id, number], async (store) => ({
    number,
    use: await store.findNumberUse(number, id),
  }));
  useEffect(
    () => editor.setTakenNumber(data?.use === 'taken' ? data.number : null),
    [editor, data],
  );
  return (
    <Column gap="xxs" style={styles.number}>
      <EditorField name="number" testID="receipt-number" keypad="code" />
      {data?.use === 'shared' && (
        <AppText
          kind="caption"
          color="onWarningContainer"
          role="alert"
          testID="receipt-number-warning"
        >
          {t('editor.numberShared')}
        </AppText>
      )}
    </Column>
  );
}

function IssueDateField() {
  const editor = useEditor();
  const day = useEditorState(({ form }) => form.issueDate);
  const error = useEditorState(({ shownErrors }) => shownErrors.get('issueDate'));
  return (
    <DayField
      label={FIELDS.issueDate.label}
      testID="issue-date"
      value={day}
      error={error && translateIssue(error.issue)}
      onChange={(issueDate) => editor.setValues({ issueDate })}
    />
  );
}

const CURRENCY = { name: 'currency', testID: 'currency' } as const;

function CurrencyField() {
  const editor = useEditor();
  const { defaultCurrency } = useSettings();
  const blockTaps = useBlockTaps();
  const typed = useEditorState(({ form }) => getCurrency(form));
  const { data: recent } = useStoreQuery(['currencies'], (store) => store.listRecentCurrencies());
  return (
    <Column gap="xxs">
      <Row style={styles.currencyRow}>
        <EditorInput
          {...CURRENCY}
          label={FIELDS.currency.label}
          keypad="code"
          selectTextOnFocus
          style={styles.currency}
          onBlur={() => editor.setCurrency(getCurrency(editor.getState().form))}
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
                  onPress={blockTaps(() => editor.setCurrency(code))}
                />
              ))}
          </ChipRow>
        </Column>
      </Row>
      <InputError {...CURRENCY} />
    </Column>
  );
}

/** What is usually right as it is prefilled. */
export function ReceiptFields({ receipt }: { receipt: Receipt }) {
  const editor = useEditor();
  const templateId = useEditorState(({ form }) => form.templateId);
  return (
    <>
      <Row gap="sm" wrap style={styles.pair}>
        <NumberField id={receipt.id} />
        <IssueDateField />
      </Row>
      <CurrencyField />
      <Column gap="xxs">
        <TemplateChoices
          value={templateId}
          stored={receipt.templateId}
          onChoose={(id) => editor.setValues({ templateId: id })}
        />
        <LanguageChip />
      </Column>
      <EditorField name="notes" testID="notes" multiline />
    </>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  number: { flexGrow: 1, flexBasis: 130 },
  currencyRow: { alignItems: 'flex-end' },
  currency: { width: '40%' },
});
