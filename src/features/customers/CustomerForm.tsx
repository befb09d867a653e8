import { useState } from 'react';
import * as z from 'zod/mini';
import { FormPage } from '../../components/forms/FormPage';
import { FormTextField, useZodForm } from '../../components/forms/hookForm';
import type { ScreenProps } from '../../context/routes';
import { useServices } from '../../context/services';
import { EMPTY_CUSTOMER, toCustomerDetails } from '../../domain/receipt';
import { customerDetailsSchema, customerSchema } from '../../domain/records';
import { t } from '../../i18n';

const schema = z.extend(customerDetailsSchema, { name: customerSchema.shape.name });

export function CustomerForm({ route }: ScreenProps<'Customer'>) {
  const { customer } = route.params;
  const { store, device } = useServices();
  const [id] = useState(() => customer?.id ?? device.newId());
  const form = useZodForm(schema, customer ? toCustomerDetails(customer) : EMPTY_CUSTOMER);
  const field = (name: keyof typeof EMPTY_CUSTOMER) => ({
    control: form.control,
    name,
    label: t(`field.${name}`),
    testID: `customer-${name}`,
  });

  return (
    <FormPage
      form={form}
      onSave={(details) => store.saveCustomer(id, details)}
      deletion={
        customer && {
          name: customer.name,
          body: t('customers.deleteBody'),
          run: () => store.deleteCustomer(id),
        }
      }
    >
      <FormTextField {...field('name')} keypad="name" autoFocus={!customer} />
      <FormTextField {...field('email')} keypad="email" />
      <FormTextField {...field('phone')} keypad="phone" />
      <FormTextField {...field('address')} multiline />
    </FormPage>
  );
}
