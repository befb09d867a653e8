import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod/mini';
import { ChipGroup } from '../../components/Chips';
import { FormDayRange, useZodForm } from '../../components/forms/hookForm';
import { Notice } from '../../components/Notice';
import { BottomBar, Page } from '../../components/Page';
import { StatusChips } from '../../components/StatusChips';
import { useStoreQuery } from '../../context/queries';
import type { ScreenProps } from '../../context/routes';
import { useToday } from '../../context/useToday';
import { getPresetRange } from '../../domain/dayRanges';
import { EMPTY_FILTER } from '../../domain/defaults';
import { checkRangeOrder, dayRangeFields } from '../../domain/fields';
import { STATUSES, type Status } from '../../domain/status';
import { t } from '../../i18n';
import { JobProgress } from '../backup';
import { CsvActions, PdfActions } from './ExportActions';
import { ExportSummary } from './ExportSummary';
import { useExports } from './useExports';

const rangeSchema = z.object(dayRangeFields).check(checkRangeOrder('from', 'to'));
const SCOPES = (['list', 'range'] as const).map((value) => ({
  value,
  label: t(`exports.${value}`),
  testID: `export-${value}`,
}));
/** Drafts and voided receipts were never sales. */
const SALES: Status[] = ['issued', 'paid', 'refunded'];

export function ExportScreen({ route }: ScreenProps<'Export'>) {
  const today = useToday();
  const exports = useExports();
  const [scope, setScope] = useState<'list' | 'range'>('list');
  const [statuses, setStatuses] = useState(SALES);
  const { control } = useZodForm(rangeSchema, getPresetRange('thisMonth', today));
  const range = rangeSchema.safeParse(useWatch({ control })).data;

  const isValid = scope === 'list' || (range !== undefined && statuses.length > 0);
  const filter = scope === 'list' ? route.params.filter : { ...EMPTY_FILTER, ...range, statuses };
  const { data: count } = useStoreQuery(['count', filter], (store) => store.countReceipts(filter));
  const actions = { exports, filter, total: isValid ? (count ?? 0) : 0 };

  const footer = exports.progress && (
    <BottomBar>
      <JobProgress job={exports.progress} stopID="export-stop" />
    </BottomBar>
  );

  return (
    <Page footer={footer}>
      <ChipGroup label={t('exports.scope')} options={SCOPES} value={scope} onSelect={setScope} />
      {scope === 'range' && (
        <>
          <FormDayRange control={control} testID="export" />
          <StatusChips
            testID="export"
            value={statuses}
            onSelect={(status) =>
              setStatuses(STATUSES.filter((it) => statuses.includes(it) !== (it === status)))
            }
          />
          {statuses.length === 0 && <Notice tone="error" text={t('exports.noStatus')} />}
        </>
      )}
      {isValid && <ExportSummary filter={filter} total={count} />}
      <CsvActions {...actions} />
      <PdfActions {...actions} />
    </Page>
  );
}
