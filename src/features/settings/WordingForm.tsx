import { useWatch } from 'react-hook-form';
import * as z from 'zod/mini';
import { AppText } from '../../components/AppText';
import { FormPage } from '../../components/forms/FormPage';
import { FormTextField, MARK_CHANGED, useZodForm } from '../../components/forms/hookForm';
import { LanguageChips } from '../../components/LanguageChips';
import { useSettings } from '../../context/queries';
import { useServices } from '../../context/services';
import { optionalText } from '../../domain/fields';
import { LANGUAGES } from '../../domain/languages';
import { t } from '../../i18n';
import { getDefaultWording } from '../../i18n/print';

const schema = z.object({
  language: z.enum(LANGUAGES),
  receiptTitle: optionalText(),
  taxIdLabel: optionalText(),
});

/** The language of the printed page, and the seller's own words on it. */
export function WordingForm() {
  const { store } = useServices();
  const { language, receiptTitle, taxIdLabel } = useSettings();
  const form = useZodForm(schema, { language, receiptTitle, taxIdLabel });
  const { control } = form;
  const chosen = useWatch({ control, name: 'language' });
  const defaults = getDefaultWording(chosen);

  return (
    <FormPage form={form} onSave={store.updateSettings}>
      <LanguageChips
        value={chosen}
        onSelect={(value) => form.setValue('language', value, MARK_CHANGED)}
      />
      <FormTextField
        control={control}
        name="receiptTitle"
        label={t('settings.receiptTitle')}
        placeholder={defaults.receiptTitle}
        hint={t('settings.receiptTitleHint')}
        testID="receipt-title"
      />
      <FormTextField
        control={control}
        name="taxIdLabel"
        label={t('settings.taxIdLabel')}
        placeholder={defaults.taxIdLabel}
        hint={t('settings.taxIdLabelHint')}
        testID="tax-id-label"
        autoCorrect={false}
      />
      <AppText kind="caption" color="textMuted">
        {t('settings.wordingNote')}
      </AppText>
    </FormPage>
  );
}
