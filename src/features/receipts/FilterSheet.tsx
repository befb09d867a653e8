import xor from 'lodash/xor';
import { useWatch } from 'react-hook-form';
import * as z from 'zod/mini';
import { Button } from '../../components/Button';
import { Choices } from '../../components/Chips';
import { BoundText, DayRange, useCheckedForm } from '../../components/form';
import { Row } from '../../components/Layout';
import { CancelButton, Sheet } from '../../components/Sheet';
import { SheetSave } from '../../components/SheetSave';
import { useOverlays } from '../../context/overlays';
import { useServices } from '../../context/services';
import { useProGate, useTask } from '../../context/useTask';
import { savedViewSchema, type ReceiptFilter } from '../../domain/records';
import { STATUSES } from '../../domain/status';
import { t } from '../../i18n';
import { criteriaSchema, typedCriteria, type Criteria } from './filterForm';
import { ProFilters } from './ProFilters';

const STATUS_CHOICES = STATUSES.map((value) => ({
  value,
  label: t(`status.${value}`),
  testID: `filter-${value}`,
}));
const nameSchema = z.pick(savedViewSchema, { name: true });

function ViewNameSheet({ filter, close }: { filter: ReceiptFilter; close(saved?: true): void }) {
  const { store } = useServices();
  const form = useCheckedForm(nameSchema, { name: '' });
  const save = form.handleSubmit(async ({ name }) => {
    await store.saveView(name, filter);
    close(true);
  });
  return (
    <Sheet title={t('filter.saveView')}>
      <BoundText
        control={form.control}
        name="name"
        label={t('filter.viewName')}
        testID="view-name"
        autoFocus
      />
      <SheetSave save={save} testID="confirm" messageTestID="view" />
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
  const { ask } = useOverlays();
  const gate = useProGate();
  const task = useTask<'view'>();
  const form = useCheckedForm(criteriaSchema(mark), typedCriteria(filter, mark));
  const statuses = useWatch({ control: form.control, name: 'statuses' });

  // The list changes at once, behind the sheet as it slides away.
  const apply = (criteria: Criteria) => {
    onApply(criteria);
    close();
  };

  const saveView = form.handleSubmit(async (criteria) => {
    const view = { ...criteria, query: filter.query };
    if (await ask<true>((done) => <ViewNameSheet filter={view} close={done} />)) apply(criteria);
  });

  return (
    <Sheet title={t('filter.title')} testID="filter-sheet">
      <Choices
        label={t('filter.status')}
        choices={STATUS_CHOICES}
        value={statuses}
        onChoose={(status) => form.setValue('statuses', xor(statuses, [status]))}
      />
      <DayRange control={form.control} testID="filter" />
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
