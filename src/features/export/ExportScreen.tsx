import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod/mini';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/Chips';
import { FormDayRange, useZodForm } from '../../components/forms/hookForm';
import { Progress } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useSendFile } from '../../components/sheets/useSendFile';
import { useOverlays } from '../../context/overlays';
import { useStoreQuery } from '../../context/queries';
import type { ScreenProps } from '../../context/routes';
import { useServices } from '../../context/services';
import { useTask } from '../../context/useTask';
import { toDay } from '../../domain/day';
import { EMPTY_FILTER } from '../../domain/defaults';
import { checkRangeOrder, dayRangeFields } from '../../domain/fields';
import type { ReceiptFilter } from '../../domain/records';
import { t } from '../../i18n';
import { createBatchCsv, sharePdfs, type BatchProgress } from '../../services/exports';

const rangeSchema = z.object(dayRangeFields).check(checkRangeOrder('from', 'to'));
const SCOPES = (['list', 'range'] as const).map((value) => ({
  value,
  label: t(`exports.${value}`),
  testID: `export-${value}`,
}));

function Actions({ filter }: { filter: ReceiptFilter }) {
  const deps = useServices();
  const { toast } = useOverlays();
  const sendFile = useSendFile();
  const task = useTask<'csv' | 'pdfs'>();
  const { data: total } = useStoreQuery(['count', filter], (store) => store.countReceipts(filter));
  const [progress, setProgress] = useState<BatchProgress | null>(null);
  const batch = useRef<AbortController>(null);
  useEffect(() => () => batch.current?.abort(), []);

  const shareAll = () =>
    task.run('pdfs', async () => {
      batch.current = new AbortController();
      const reached = await sharePdfs(deps, filter, setProgress, batch.current.signal).finally(() =>
        setProgress(null),
      );
      if (reached.current < reached.total) toast(t('exports.stopped', { ...reached }));
    });

  if (progress) {
    return (
      <>
        <Progress
          label={t('exports.progress', { ...progress })}
          fraction={progress.current / progress.total}
        />
        <Button
          kind="danger"
          label={t('exports.stop')}
          testID="export-stop"
          onPress={() => batch.current?.abort()}
        />
      </>
    );
  }
  return (
    <>
      <AppText kind="strong" testID="export-count">
        {t('exports.matching', { total: total ?? '' })}
      </AppText>
      <Button
        icon="csv"
        label={t('detail.exportCsv')}
        testID="export-batch-csv"
        disabled={!total}
        busy={task.running === 'csv'}
        onPress={() => task.run('csv', async () => sendFile(await createBatchCsv(deps, filter)))}
      />
      <Button
        kind="tonal"
        icon="share"
        label={t('exports.pdfs')}
        testID="export-pdfs"
        disabled={!total}
        onPress={shareAll}
      />
    </>
  );
}

export function ExportScreen({ route }: ScreenProps<'Export'>) {
  const today = toDay(useServices().now());
  const [scope, setScope] = useState<'list' | 'range'>('list');
  const { control } = useZodForm(rangeSchema, { from: `${today.slice(0, 8)}01`, to: today });
  const range = rangeSchema.safeParse(useWatch({ control })).data;
  const filter = scope === 'list' ? route.params.filter : range && { ...EMPTY_FILTER, ...range };

  return (
    <Page>
      <ChipGroup label={t('exports.scope')} options={SCOPES} value={scope} onSelect={setScope} />
      {scope === 'range' && <FormDayRange control={control} testID="export" />}
      {filter && <Actions filter={filter} />}
    </Page>
  );
}
