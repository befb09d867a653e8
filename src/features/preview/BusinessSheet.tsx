import * as z from 'zod/mini';
import { Button } from '../../components/Button';
import { BusinessFields } from '../../components/forms/BusinessFields';
import { useZodForm } from '../../components/forms/hookForm';
import { Sheet } from '../../components/sheets/Sheet';
import { SheetSaveButton } from '../../components/sheets/SheetSaveButton';
import { useSettings } from '../../context/queries';
import { useServices } from '../../context/services';
import { requiredText } from '../../domain/fields';
import { businessSchema } from '../../domain/records';
import { t } from '../../i18n';

const schema = z.object({ ...businessSchema.shape, name: requiredText() });

/** Takes the business details on the spot. It closes with true if the user wants to go on. */
export function BusinessSheet({ close }: { close(goOn?: true): void }) {
  const { store } = useServices();
  const form = useZodForm(schema, useSettings().business);
  const save = form.handleSubmit(async (business) => {
    await store.updateSettings({ business });
    close(true);
  });

  return (
    <Sheet title={t('preview.addBusiness')} body={t('preview.addBusinessBody')}>
      <BusinessFields control={form.control} />
      <SheetSaveButton save={save} testID="business-save" messageTestID="business" />
      <Button
        kind="plain"
        label={t('preview.skipBusiness')}
        testID="business-skip"
        onPress={() => close(true)}
      />
    </Sheet>
  );
}
