import xor from 'lodash/xor';
import { useWatch } from 'react-hook-form';
import * as z from 'zod/mini';
import { Button } from '../../components/Button';
import { FormDayRange, FormTextField, useZodForm } from '../../components/forms/hookForm';
import { Row } from '../../components/Layout';
import { CancelButton, Sheet, useConfirm } from '../../components/sheets/Sheet';
import { SheetSaveButton } from '../../components/sheets/SheetSaveButton';
import { StatusChips } from '../../components/StatusChips';
import { useOverlays } from '../../context/overlays';
import { useServices } from '../../context/services';
import { useProGate } from '../../context/useProGate';
import { useTask } from '../../context/useTask';
import { savedViewSchema, type ReceiptFilter } from '../../domain/records';
import { isSameName } from '../../domain/text';
import { t } from '../../i18n';
import { criteriaSchema, toCriteriaForm, type Criteria } from './filterForm';
import { ProFilters } from './ProFilters';

const nameSchema = z.pick(savedViewSchema, { name: true });

function ViewNameSheet({ filter, close }: { filter: ReceiptFilter; close(saved?: true): void }) {
  const { store } = useServices();
  const confirm = useConfirm();
  const form = useZodForm(nameSchema, { name: '' });
  const save = form.handleSubmit(async ({ name }) => {
    const isTaken = (await store.listViews()).some((view) => isSameName(view.name, name));
    const question = {
      title: t('filter.replaceTitle', { name }),
      body: t('filter.replaceBody'),
      action: t('filter.replace'),
      danger: true,
    };
    if (isTaken && !(await confirm(question))) return;
    await store.saveView(name, filter, isTaken);
    close(true);
  });
  return (
    <Sheet title={t('filter.saveView')}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('filter.viewName')}
        testID="view-name"
        autoFocus
      />
      <SheetSaveButton save={save} testID="confirm" messageTestID="view" />
      <CancelButton onPress={close} />
    </Sheet>
  );
}

interface FilterSheetProps {
  filter: ReceiptFilter;
  onApply(criteria: Criteria): void;
  close(): void;
}

export function FilterSheet({ filter, onApply, close }: FilterSheetProps) {
  const { mark } = useServices().formats;
  const { showSheet } = useOverlays();
  const gate = useProGate();
  const task = useTask<'view'>();
  const form = useZodForm(criteriaSchema(mark), toCriteriaForm(filter, mark));
  const statuses = useWatch({ control: form.control, name: 'statuses' });

  // The list changes at once, behind the sheet as it slides away.
  const apply = (criteria: Criteria) => {
    onApply(criteria);
    close();
  };

  const saveView = form.handleSubmit(async (criteria) => {
    const view = { ...criteria, query: filter.query };
    if (await showSheet<true>((done) => <ViewNameSheet filter={view} close={done} />))
      apply(criteria);
  });

  return (
    <Sheet title={t('filter.title')} testID="filter-sheet">
      <StatusChips
        testID="filter"
        value={statuses}
        onSelect={(status) => form.setValue('statuses', xor(statuses, [status]))}
      />
      <FormDayRange control={form.control} testID="filter" />
      <ProFilters form={form} />
      <Row wrap>
        <Button
          kind="tonal"
          grow
          label={t('filter.saveView')}
          testID="save-view"
          {...gate(() => task.run('view', saveView))}
        />
        <Button
          grow
          label={t('filter.apply')}
          testID="filter-apply"
          onPress={() => void form.handleSubmit(apply)()}
        />
      </Row>
      <CancelButton onPress={close} />
    </Sheet>
  );
}
