import { useWatch } from 'react-hook-form';
import { FormPage } from '../../components/forms/FormPage';
import { FormTextField, useZodForm } from '../../components/forms/hookForm';
import { Notice } from '../../components/Notice';
import { useSettings } from '../../context/queries';
import { useServices } from '../../context/services';
import { t } from '../../i18n';
import { numberingSchema } from './schemas';
import { useNextNumber } from './useNextNumber';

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
