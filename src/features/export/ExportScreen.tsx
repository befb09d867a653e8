import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod/mini';
import { Button } from '../../components/Button';
import { Choices } from '../../components/Chips';
import { DayRange, useCheckedForm } from '../../components/form';
import { Progress } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Txt } from '../../components/Txt';
import { useSendFile } from '../../components/useSendFile';
import { useOverlays } from '../../context/overlays';
import { useStored } from '../../context/queries';
import type { ScreenProps } from '../../context/routes';
import { useServices } from '../../context/services';
import { useTask } from '../../context/useTask';
import { dayOf } from '../../domain/day';
import { NO_FILTER } from '../../domain/defaults';
import { dayRangeFields, inOrder } from '../../domain/fields';
import type { ReceiptFilter } from '../../domain/records';
import { t } from '../../i18n';
import { batchCsv, sharePdfs, type BatchProgress } from '../../services/exports';

const rangeSchema = z.object(dayRangeFields).check(inOrder('from', 'to'));
const SCOPES = (['list', 'range'] as const).map((value) => ({
  value,
  label: t(`exports.${value}`),
  testID: `export-${value}`,
}));

function Actions({ filter }: { filter: ReceiptFilter }) {
  const kit = useServices();
  const { toast } = useOverlays();
  const sendFile = useSendFile();
  const task = useTask<'csv' | 'pdfs'>();
  const { data: total } = useStored(['count', filter], (store) => store.countReceipts(filter));
  const [progress, setProgress] = useState<BatchProgress | null>(null);
  const batch = useRef<AbortController>(null);
  useEffect(() => () => batch.current?.abort(), []);

  const shareAll = () =>
    task.run('pdfs', async () => {
      batch.current = new AbortController();
      const reached = await sharePdfs(kit, filter, setProgress, batch.current.signal).finally(() =>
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
      <Txt kind="strong" testID="export-count">
        {t('exports.matching', { total: total ?? '' })}
      </Txt>
      <Button
        icon="csv"
        label={t('detail.exportCsv')}
        testID="export-batch-csv"
        disabled={!total}
        busy={task.running === 'csv'}
        onPress={() => task.run('csv', async () => sendFile(await batchCsv(kit, filter)))}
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
  const today = dayOf(useServices().now());
  const [scope, setScope] = useState<'list' | 'range'>('list');
  const { control } = useCheckedForm(rangeSchema, { from: `${today.slice(0, 8)}01`, to: today });
  const range = rangeSchema.safeParse(useWatch({ control })).data;
  const filter = scope === 'list' ? route.params.filter : range && { ...NO_FILTER, ...range };

  return (
    <Page>
      <Choices label={t('exports.scope')} choices={SCOPES} value={scope} onChoose={setScope} />
      {scope === 'range' && <DayRange control={control} testID="export" />}
      {filter && <Actions filter={filter} />}
    </Page>
  );
}
