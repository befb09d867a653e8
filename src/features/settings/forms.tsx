import { useWatch } from 'react-hook-form';
import { BusinessFields } from '../../components/forms/BusinessFields';
import { FormPage } from '../../components/forms/FormPage';
import { FormTextField, useZodForm } from '../../components/forms/hookForm';
import { Notice } from '../../components/Notice';
import { useSettings } from '../../context/queries';
import { useServices } from '../../context/services';
import { formatPlainTaxRate } from '../../domain/money';
import { businessSchema } from '../../domain/records';
import { getDefaultTaxRate } from '../../domain/taxRate';
import { t } from '../../i18n';
import { defaultsSchema, numberingSchema } from './schemas';
import { useNextNumber } from './useNextNumber';

export function BusinessForm() {
  const { store } = useServices();
  const form = useZodForm(businessSchema, useSettings().business);
  return (
    <FormPage form={form} onSave={(business) => store.updateSettings({ business })}>
      <BusinessFields control={form.control} />
    </FormPage>
  );
}

export function NumberingForm() {
  const { store } = useServices();
  const { prefix, nextNumber, padding } = useSettings();
  const form = useZodForm(numberingSchema, {
    prefix,
    nextNumber: String(nextNumber),
    padding: String(padding),
  });
  const { control } = form;
  const number = useNextNumber(numberingSchema.safeParse(useWatch({ control })).data);
  return (
    <FormPage form={form} onSave={store.updateSettings}>
      <FormTextField
        control={control}
        name="prefix"
        label={t('settings.prefix')}
        testID="prefix"
        keypad="code"
      />
      <FormTextField
        control={control}
        name="nextNumber"
        label={t('settings.nextNumber')}
        testID="next-number"
        keypad="whole"
      />
      <FormTextField
        control={control}
        name="padding"
        label={t('settings.padding')}
        testID="padding"
        keypad="whole"
      />
      {number ? (
        <Notice tone="good" text={t('settings.nextIs', { number })} testID="next-example" />
      ) : null}
    </FormPage>
  );
}

export function DefaultsForm() {
  const { store, formats } = useServices();
  const settings = useSettings();
  const { defaultCurrency, paymentMethods } = settings;
  const form = useZodForm(defaultsSchema(formats.mark), {
    defaultCurrency,
    taxRate: formatPlainTaxRate(getDefaultTaxRate(settings), formats.mark),
    paymentMethods: paymentMethods.join('\n'),
  });
  const { control } = form;
  return (
    <FormPage form={form} onSave={store.updateSettings}>
      <FormTextField
        control={control}
        name="defaultCurrency"
        label={t('settings.defaultCurrency')}
        testID="default-currency"
        keypad="code"
      />
      <FormTextField
        control={control}
        name="taxRate"
        label={t('settings.defaultTax')}
        testID="default-tax"
        keypad="decimal"
        suffix="%"
      />
      <FormTextField
        control={control}
        name="paymentMethods"
        label={t('settings.paymentMethods')}
        hint={t('settings.paymentMethodsHint')}
        testID="payment-methods"
        multiline
      />
    </FormPage>
  );
}
