import { useWatch } from 'react-hook-form';
import { BusinessFields } from '../../components/BusinessFields';
import { BoundText, useCheckedForm } from '../../components/form';
import { FormPage } from '../../components/FormPage';
import { Notice } from '../../components/Notice';
import { useSettings } from '../../context/queries';
import { useServices } from '../../context/services';
import { plainRate } from '../../domain/money';
import { businessSchema } from '../../domain/records';
import { t } from '../../i18n';
import { defaultsSchema, numberingSchema } from './schemas';
import { useNextNumber } from './useNextNumber';

export function BusinessForm() {
  const { store } = useServices();
  const form = useCheckedForm(businessSchema, useSettings().business);
  return (
    <FormPage form={form} onSave={(business) => store.updateSettings({ business })}>
      <BusinessFields control={form.control} />
    </FormPage>
  );
}

export function NumberingForm() {
  const { store } = useServices();
  const { prefix, nextNumber, padding } = useSettings();
  const form = useCheckedForm(numberingSchema, {
    prefix,
    nextNumber: String(nextNumber),
    padding: String(padding),
  });
  const { control } = form;
  const number = useNextNumber(numberingSchema.safeParse(useWatch({ control })).data);
  return (
    <FormPage form={form} onSave={store.updateSettings}>
      <BoundText
        control={control}
        name="prefix"
        label={t('settings.prefix')}
        testID="prefix"
        keypad="code"
      />
      <BoundText
        control={control}
        name="nextNumber"
        label={t('settings.nextNumber')}
        testID="next-number"
        keypad="whole"
      />
      <BoundText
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
  const { defaultCurrency, defaultTaxBp, paymentMethods } = useSettings();
  const form = useCheckedForm(defaultsSchema(formats.mark), {
    defaultCurrency,
    defaultTaxBp: plainRate(defaultTaxBp, formats.mark),
    paymentMethods: paymentMethods.join('\n'),
  });
  const { control } = form;
  return (
    <FormPage form={form} onSave={store.updateSettings}>
      <BoundText
        control={control}
        name="defaultCurrency"
        label={t('settings.defaultCurrency')}
        testID="default-currency"
        keypad="code"
      />
      <BoundText
        control={control}
        name="defaultTaxBp"
        label={t('settings.defaultTax')}
        testID="default-tax"
        keypad="decimal"
        suffix="%"
      />
      <BoundText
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
