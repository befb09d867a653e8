import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow } from '../../../components/Chips';
import { Column } from '../../../components/Layout';
import { useBlockTaps } from '../../../components/TapGuard';
import { useStoreQuery } from '../../../context/queries';
import { space } from '../../../design/tokens';
import { hasContact } from '../../../domain/customers';
import type { CustomerSuggestion } from '../../../domain/store';
import { t } from '../../../i18n';
import { joinFields } from '../../../i18n/bidi';
import { useEditor, useEditorState } from '../editorContext';
import { EditorField } from '../EditorInput';
import { getSetAsideContact, keepContact, pickCustomer } from '../state/customer';
import { getCustomer } from '../state/form';
import { useCustomerLookup } from '../useCustomerLookup';
import { SaveCustomerChip } from './SaveCustomerChip';

function CustomerSuggestions() {
  const editor = useEditor();
  const blockTaps = useBlockTaps();
  const typed = useEditorState(({ form }) => form.customerName);
  const linkedId = useEditorState(({ form }) => form.customerId);
  const isTyping = useEditorState(({ activeInput }) => activeInput === 'customerName');
  const { data = [] } = useStoreQuery(['customerSuggestions', typed], (store) =>
    store.suggestCustomers(typed),
  );

  const lookUp = useEffectEvent(useCustomerLookup());
  // A failure here is met again, and shown, when the receipt is saved.
  useEffect(() => void lookUp().catch(() => undefined), [typed]);

  const others = data.filter(({ customerId, details }) =>
    customerId ? customerId !== linkedId : details.name !== typed,
  );
  // Namesakes stay on offer until one of them is chosen.
  const isUndecided = !linkedId && others.some(({ hint }) => hint);
  if (others.length === 0 || !(isTyping || isUndecided || typed.trim() === '')) return null;

  const pick = ({ customerId, details }: CustomerSuggestion) =>
    editor.setCustomer(pickCustomer(editor.getState().form, details, customerId));
  return (
    <ChipRow scrolls>
      {others.map((suggestion) => {
        const text = joinFields([suggestion.details.name, suggestion.hint]);
        return (
          <Chip
            key={suggestion.customerId ?? suggestion.details.name}
            testID="customer-suggestion"
            icon={suggestion.customerId ? 'customer' : undefined}
            label={t('editor.useItem', { item: text })}
            text={text}
            onPress={blockTaps(() => pick(suggestion))}
          />
        );
      })}
    </ChipRow>
  );
}

export function CustomerFields() {
  const editor = useEditor();
  const blockTaps = useBlockTaps();
  const hasName = useEditorState(({ form }) => form.customerName.trim() !== '');
  const setAside = useEditorState(getSetAsideContact);
  // Whatever would be printed is in view, and a field doesn't vanish as it is emptied.
  const isInUse = useEditorState(
    ({ form, activeInput }) =>
      hasContact(getCustomer(form)) || /^customer(?!Name)/.test(activeInput ?? ''),
  );
  const [wasOpened, setOpened] = useState(false);
  const isOpen = wasOpened || isInUse;

  return (
    <Column gap="xxs">
      <EditorField
        name="customerName"
        testID="customer-name"
        keypad="name"
        placeholder={t('editor.optional')}
      />
      <CustomerSuggestions />
      {isOpen && (
        <Column gap="xs" style={styles.contact}>
          <EditorField name="customerEmail" testID="customer-email" keypad="email" />
          <EditorField name="customerPhone" testID="customer-phone" keypad="phone" />
          <EditorField name="customerAddress" testID="customer-address" multiline />
        </Column>
      )}
      {hasName && (
        <ChipRow>
          <SaveCustomerChip />
          {!isOpen && (
            <Chip
              icon="add"
              label={t('editor.customerDetails')}
              testID="customer-details"
              onPress={blockTaps(() => setOpened(true))}
            />
          )}
          {setAside && (
            <Chip
              icon="retry"
              label={t('editor.keepContact', { name: setAside.name })}
              testID="customer-keep-details"
              onPress={blockTaps(() =>
                editor.setCustomer(keepContact(editor.getState().form, setAside)),
              )}
            />
          )}
        </ChipRow>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ contact: { marginTop: space.xxs } });
