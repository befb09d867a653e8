import type { Control } from 'react-hook-form';
import type { Business } from '../domain/records';
import { t } from '../i18n';
import { BoundText } from './form';

export const BusinessFields = ({ control }: { control: Control<Business, unknown, Business> }) => (
  <>
    <BoundText
      control={control}
      name="name"
      label={t('settings.businessName')}
      testID="business-name"
      keypad="name"
    />
    <BoundText
      control={control}
      name="address"
      label={t('field.address')}
      testID="business-address"
      multiline
    />
    <BoundText
      control={control}
      name="taxId"
      label={t('settings.taxId')}
      testID="business-tax-id"
      keypad="code"
    />
    <BoundText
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
