import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Card, Group } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Notice, Progress } from '../../components/Notice';
import { useConfirm } from '../../components/sheets/Sheet';
import { useSendFile } from '../../components/sheets/useSendFile';
import { useOverlays } from '../../context/overlays';
import { useServices } from '../../context/services';
import { useTask } from '../../context/useTask';
import { countRecords } from '../../documents/backup/format';
import type { OnProgress } from '../../domain/bulkStore';
import { t } from '../../i18n';
import { checkBackup, createBackup, restoreBackup } from '../../services/backup';
import { deleteAllData } from '../../services/deleteAllData';
import { EraseSheet } from './EraseSheet';
import { RestoreSummary } from './RestoreSummary';

type Job = 'backup' | 'restore' | 'erase';

export function DataSettings() {
  const deps = useServices();
  const { showSheet: ask, toast } = useOverlays();
  const confirm = useConfirm();
  const sendFile = useSendFile();
  const [progress, setProgress] = useState<{ label: string; fraction: number } | null>(null);
  const [failure, setFailure] = useState<{ job: Job; message: string } | null>(null);
  const task = useTask<Job>((message, job) => setFailure({ job, message }));

  function showing<T>(label: string, work: (onProgress: OnProgress) => Promise<T>): Promise<T> {
    setProgress({ label, fraction: 0 });
    return work((fraction) => setProgress({ label, fraction })).finally(() => setProgress(null));
  }

  async function backUp() {
    await sendFile(await showing(t('backup.making'), (report) => createBackup(deps, report)));
  }

  async function restore() {
    const file = await deps.device.pickFile();
    if (!file) return;
    const backup = await showing(t('backup.checking'), (report) => checkBackup(deps, file, report));
    const isSure = await confirm({
      title: t('backup.confirmTitle'),
      body: t('backup.confirmBody', { date: deps.formats.dateTime(backup.createdAt) }),
      details: (
        <RestoreSummary backup={countRecords(backup.data)} here={await deps.store.countRecords()} />
      ),
      action: t('backup.confirm'),
      danger: true,
    });
    if (!isSure) return;
    await showing(t('backup.restoring'), (report) => restoreBackup(deps, backup, report));
    toast(t('backup.restored'));
  }

  async function erase() {
    if (!(await ask<true>((close) => <EraseSheet close={close} />))) return;
    await showing(t('erase.working'), () => deleteAllData(deps));
    deps.relaunch();
  }

  const starts = (job: Job, work: () => Promise<void>) => () => {
    setFailure(null);
    task.run(job, work);
  };

  return (
    <Group title={t('settings.data')}>
      <AppText kind="caption" color="textMuted">
        {t('settings.dataNote')}
      </AppText>
      {progress && <Progress {...progress} />}
      {failure && (
        <Notice tone="error" icon="alert" testID={`${failure.job}-error`} text={failure.message} />
      )}
      <Card flush>
        <ListRow
          first
          icon="save"
          title={t('backup.title')}
          caption={[t('backup.hint')]}
          testID="backup"
          onPress={starts('backup', backUp)}
        />
        <ListRow
          icon="restore"
          title={t('backup.restore')}
          caption={[t('backup.restoreHint')]}
          testID="restore"
          onPress={starts('restore', restore)}
        />
        <ListRow
          icon="delete"
          tone="error"
          title={t('erase.title')}
          caption={[t('erase.hint')]}
          testID="delete-all"
          onPress={starts('erase', erase)}
        />
      </Card>
    </Group>
  );
}
