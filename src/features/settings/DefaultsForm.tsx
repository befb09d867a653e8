import { useWatch } from 'react-hook-form';
import { Chip, ChipRow } from '../../components/Chips';
import { FormPage } from '../../components/forms/FormPage';
import { FormTextField, MARK_CHANGED, useZodForm } from '../../components/forms/hookForm';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { Column } from '../../components/Layout';
import { useSettings } from '../../context/queries';
import { useServices } from '../../context/services';
import { formatPlainTaxRate } from '../../domain/money';
import { getDefaultTaxRate } from '../../domain/taxRate';
import { t } from '../../i18n';
import { getDefaultWording } from '../../i18n/print';
import { defaultsSchema } from './schemas';

const COMMON_TAX_NAMES = ['VAT', 'GST', 'HST', 'Sales tax'];

/** What each new receipt starts with. */
export function DefaultsForm() {
  const { store, formats } = useServices();
  const settings = useSettings();
  const { defaultCurrency, taxName, defaultTaxIncluded, defaultNotes } = settings;
  const form = useZodForm(defaultsSchema(formats.mark), {
    ...{ defaultCurrency, taxName, defaultTaxIncluded, defaultNotes },
    taxRate: formatPlainTaxRate(getDefaultTaxRate(settings), formats.mark),
    paymentMethods: settings.paymentMethods.join('\n'),
  });
  const { control, setValue } = form;
  const isIncluded = useWatch({ control, name: 'defaultTaxIncluded' });

  return (
    <FormPage form={form} onSave={store.updateSettings}>
      <FormTextField
        control={control}
        name="defaultCurrency"
        label={t('settings.defaultCurrency')}
        testID="default-currency"
        keypad="code"
      />
      <Column gap="xxs">
        <FormTextField
          control={control}
          name="taxRate"
          label={t('settings.defaultTax')}
          testID="default-tax"
          keypad="decimal"
          suffix="%"
        />
        <SwitchRow
          label={t('field.taxIncluded', { taxName: t('field.taxInSentence') })}
          testID="default-tax-included"
          value={isIncluded}
          onChange={(value) => setValue('defaultTaxIncluded', value, MARK_CHANGED)}
        />
      </Column>
      <Column gap="xxs">
        <FormTextField
          control={control}
          name="taxName"
          label={t('settings.taxName')}
          placeholder={getDefaultWording(settings.language).taxName}
          testID="tax-name"
          autoCorrect={false}
        />
        <ChipRow>
          {COMMON_TAX_NAMES.map((name) => (
            <Chip key={name} label={name} onPress={() => setValue('taxName', name, MARK_CHANGED)} />
          ))}
        </ChipRow>
      </Column>
      <FormTextField
        control={control}
        name="paymentMethods"
        label={t('settings.paymentMethods')}
        hint={t('settings.paymentMethodsHint')}
        testID="payment-methods"
        multiline
      />
      <FormTextField
        control={control}
        name="defaultNotes"
        label={t('settings.defaultNotes')}
        hint={t('settings.defaultNotesHint')}
        testID="default-notes"
        multiline
      />
    </FormPage>
  );
}
