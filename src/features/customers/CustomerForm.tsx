import { useState } from 'react';
import * as z from 'zod/mini';
import { BoundText, useCheckedForm } from '../../components/form';
import { FormPage } from '../../components/FormPage';
import type { ScreenProps } from '../../context/routes';
import { useServices } from '../../context/services';
import { NO_PARTY, partyOf } from '../../domain/receipt';
import { customerSchema, partySchema } from '../../domain/records';
import { t } from '../../i18n';

const schema = z.extend(partySchema, { name: customerSchema.shape.name });

export function CustomerForm({ route }: ScreenProps<'Customer'>) {
  const { customer } = route.params;
  const { store, device } = useServices();
  const [id] = useState(() => customer?.id ?? device.newId());
  const form = useCheckedForm(schema, customer ? partyOf(customer) : NO_PARTY);
  const field = (name: keyof typeof NO_PARTY) => ({
    control: form.control,
    name,
    label: t(`field.${name}`),
    testID: `customer-${name}`,
  });

  return (
    <FormPage
      form={form}
      onSave={(party) => store.saveCustomer(id, party)}
      deletion={
        customer && {
          name: customer.name,
          body: t('customers.deleteBody'),
          run: () => store.deleteCustomer(id),
        }
      }
    >
      <BoundText {...field('name')} keypad="name" autoFocus={!customer} />
      <BoundText {...field('email')} keypad="email" />
      <BoundText {...field('phone')} keypad="phone" />
      <BoundText {...field('address')} multiline />
    </FormPage>
  );
}
