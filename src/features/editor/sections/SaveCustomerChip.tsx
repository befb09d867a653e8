import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chips';
import { CancelButton, Sheet } from '../../../components/sheets/Sheet';
import { useOverlays } from '../../../context/overlays';
import { useStoreQuery } from '../../../context/queries';
import { useServices } from '../../../context/services';
import { useTask } from '../../../context/useTask';
import { CONTACT_FIELDS, findNamesakeHints } from '../../../domain/customers';
import type { Customer } from '../../../domain/records';
import { t } from '../../../i18n';
import { joinFields } from '../../../i18n/bidi';
import { useEditor, useEditorState } from '../editorContext';
import { claimContact, saveAsAnother } from '../state/customer';
import { getCustomer } from '../state/form';
import { useCustomerLookup } from '../useCustomerLookup';

interface NamesakeSheetProps {
  namesakes: Customer[];
  linkedId: string | null;
  close(answer?: Customer | 'another'): void;
}

function NamesakeSheet({ namesakes, linkedId, close }: NamesakeSheetProps) {
  const hints = findNamesakeHints(namesakes);
  // The form holds the linked customer's details, which must not be written into another's record.
  const linked = namesakes.filter(({ id }) => id === linkedId);
  return (
    <Sheet
      title={t('editor.namesakeTitle', { name: namesakes[0]?.name ?? '' })}
      body={t('editor.namesakeBody')}
    >
      {(linked.length ? linked : namesakes).map((customer) => (
        <Button
          key={customer.id}
          kind="tonal"
          label={t('editor.updateCustomer', {
            name: joinFields([customer.name, hints.get(customer.id)]),
          })}
          testID="customer-update"
          onPress={() => close(customer)}
        />
      ))}
      <Button
        kind="tonal"
        label={t('editor.addAnother')}
        testID="customer-add-another"
        onPress={() => close('another')}
      />
      <CancelButton onPress={close} />
    </Sheet>
  );
}

/** Offers to save the customer with the receipt, unless they are saved just as they are. */
export function SaveCustomerChip() {
  const editor = useEditor();
  const { store } = useServices();
  const { showSheet } = useOverlays();
  const lookUp = useCustomerLookup();
  const task = useTask<'ask'>();
  const name = useEditorState(({ form }) => form.customerName);
  const isOn = useEditorState(({ form }) => form.saveCustomer);
  const linkedId = useEditorState(({ form }) => form.customerId);
  const { data: saved } = useStoreQuery(['namesakes', name], () => store.findCustomersByName(name));
  const linked = saved?.find(({ id }) => id === linkedId);
  const isUpToDate = useEditorState(({ form }) => {
    const typed = getCustomer(form);
    return CONTACT_FIELDS.every(
      (field) => !linked || ['', linked[field]].includes(typed[field].trim()),
    );
  });

  async function turnOn() {
    // Ticked at once, so that a quick Save takes it. With a namesake it is taken back for a question.
    if (!linkedId) editor.setValues({ saveCustomer: true });
    const [namesakes] = await Promise.all([store.findCustomersByName(name), lookUp()]);
    if (namesakes.length === 0) return;
    editor.setValues({ saveCustomer: false });
    const answer = await showSheet<Customer | 'another'>((close) => (
      <NamesakeSheet
        namesakes={namesakes}
        linkedId={editor.getState().form.customerId}
        close={close}
      />
    ));
    const { form } = editor.getState();
    if (answer === 'another') editor.setCustomer(saveAsAnother(form, namesakes));
    else if (answer)
      editor.setCustomer(
        claimContact({ ...form, customerId: answer.id, saveCustomer: true }, false),
      );
  }

  if (linkedId && isUpToDate && !isOn) return null;
  return (
    <Chip
      role="checkbox"
      label={
        linked && isOn
          ? t('editor.updateCustomer', { name: linked.name })
          : t('editor.saveCustomer')
      }
      testID="save-customer"
      icon={isOn ? 'check' : 'add'}
      selected={isOn}
      onPress={() => (isOn ? editor.setValues({ saveCustomer: false }) : task.run('ask', turnOn))}
    />
  );
}
