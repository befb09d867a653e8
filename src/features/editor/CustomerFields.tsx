import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow } from '../../components/Chips';
import { Column } from '../../components/Layout';
import { useStoreQuery } from '../../context/queries';
import type { CustomerSuggestion } from '../../domain/store';
import { t } from '../../i18n';
import { useEditor, useEditorValue } from './editorContext';
import { FieldWithMessage } from './EditorField';
import { FIELD_LABELS } from './labels';

function CustomerSuggestions() {
  const { session } = useEditor();
  const typed = useEditorValue(({ form }) => form.customer.name);
  const [taken, setTaken] = useState<string | null>(null);
  const { data = [] } = useStoreQuery(['customerSuggestions', typed], (store) =>
    store.suggestCustomers(typed),
  );

  function take({ customerId, details: details }: CustomerSuggestion) {
    session.set('customer', details);
    session.set('customerId', customerId);
    session.set('saveCustomer', false);
    setTaken(details.name);
  }

  if (data.length === 0 || typed === taken) return null;
  return (
    <ChipRow scrolls>
      {data.map((suggestion) => (
        <Chip
          key={suggestion.customerId ?? suggestion.details.name}
          testID="customer-suggestion"
          icon={suggestion.customerId ? 'customer' : undefined}
          label={t('editor.useItem', { item: suggestion.details.name })}
          text={suggestion.details.name}
          onPress={() => take(suggestion)}
        />
      ))}
    </ChipRow>
  );
}

function SaveCustomer() {
  const { session } = useEditor();
  const isOn = useEditorValue(({ form }) => form.saveCustomer);
  const isLinked = useEditorValue(({ form }) => form.customerId !== null);
  if (isLinked) return null;
  return (
    <Chip
      role="checkbox"
      label={t('editor.saveCustomer')}
      testID="save-customer"
      icon={isOn ? 'check' : 'add'}
      selected={isOn}
      onPress={() => session.set('saveCustomer', !isOn)}
    />
  );
}

const contact = (part: 'name' | 'email' | 'phone' | 'address') => ({
  name: `customer.${part}` as const,
  label: FIELD_LABELS[`customer.${part}`],
  testID: `customer-${part}`,
});

export function CustomerFields() {
  const { session } = useEditor();
  const hasName = useEditorValue(({ form }) => form.customer.name.trim() !== '');
  const isAtName = useEditorValue(({ active }) => active === 'customer.name');
  // Whatever would be printed is in view, so that one customer's address can't pass to the next.
  const hasContact = useEditorValue(({ form: { customer }, active }) =>
    Boolean(
      customer.email ||
      customer.phone ||
      customer.address ||
      /^customer\.(?!name)/.test(active ?? ''),
    ),
  );
  const [wasOpened, setOpened] = useState(false);
  const isOpen = wasOpened || hasContact;

  return (
    <Column gap="xxs">
      <FieldWithMessage
        {...contact('name')}
        keypad="name"
        placeholder={t('editor.optional')}
        // Another name is another customer.
        onTyped={() => session.set('customerId', null)}
      />
      {(isAtName || !hasName) && <CustomerSuggestions />}
      {isOpen && (
        <>
          <FieldWithMessage {...contact('email')} keypad="email" style={styles.next} />
          <FieldWithMessage {...contact('phone')} keypad="phone" style={styles.next} />
          <FieldWithMessage {...contact('address')} multiline style={styles.next} />
        </>
      )}
      {hasName && (
        <ChipRow>
          <SaveCustomer />
          {!isOpen && (
            <Chip
              icon="add"
              label={t('editor.customerDetails')}
              testID="customer-details"
              onPress={() => setOpened(true)}
            />
          )}
        </ChipRow>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ next: { marginTop: 4 } });
