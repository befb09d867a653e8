import type { Control } from 'react-hook-form';
import type { Business } from '../../domain/records';
import { t } from '../../i18n';
import { FormTextField } from './hookForm';

export const BusinessFields = ({ control }: { control: Control<Business, unknown, Business> }) => (
  <>
    <FormTextField
      control={control}
      name="name"
      label={t('settings.businessName')}
      testID="business-name"
      keypad="name"
    />
    <FormTextField
      control={control}
      name="address"
      label={t('field.address')}
      testID="business-address"
      multiline
    />
    <FormTextField
      control={control}
      name="taxId"
      label={t('settings.taxId')}
      testID="business-tax-id"
      keypad="code"
    />
    <FormTextField
      control={control}
      name="contact"
      label={t('settings.contact')}
      placeholder={t('settings.contactHint')}
      testID="business-contact"
      autoCapitalize="none"
      multiline
    />
  </>
);
