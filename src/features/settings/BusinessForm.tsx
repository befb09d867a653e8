import { BusinessFields } from '../../components/forms/BusinessFields';
import { FormPage } from '../../components/forms/FormPage';
import { useZodForm } from '../../components/forms/hookForm';
import { useSettings } from '../../context/queries';
import { useServices } from '../../context/services';
import { businessSchema } from '../../domain/records';

export function BusinessForm() {
  const { store } = useServices();
  const form = useZodForm(businessSchema, useSettings().business);
  return (
    <FormPage form={form} onSave={(business) => store.updateSettings({ business })}>
      <BusinessFields control={form.control} />
    </FormPage>
  );
}
