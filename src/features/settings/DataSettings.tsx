import { useState } from 'react';
import { Card, Group } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Notice, Progress } from '../../components/Notice';
import { useConfirm } from '../../components/Sheet';
import { Txt } from '../../components/Txt';
import { useSendFile } from '../../components/useSendFile';
import { useOverlays } from '../../context/overlays';
import { useServices } from '../../context/services';
import { useTask } from '../../context/useTask';
import { countsOf } from '../../documents/backup/format';
import type { OnProgress } from '../../domain/store';
import { t } from '../../i18n';
import { checkBackup, makeBackup, restoreBackup } from '../../services/backup';
import { eraseEverything } from '../../services/erase';
import { EraseSheet } from './EraseSheet';
import { RestoreSummary } from './RestoreSummary';

type Job = 'backup' | 'restore' | 'erase';

export function DataSettings() {
  const kit = useServices();
  const { ask, toast } = useOverlays();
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
    await sendFile(await showing(t('backup.making'), (report) => makeBackup(kit, report)));
  }

  async function restore() {
    const file = await kit.device.pickFile();
    if (!file) return;
    const backup = await showing(t('backup.checking'), (report) => checkBackup(kit, file, report));
    const isSure = await confirm({
      title: t('backup.confirmTitle'),
      body: t('backup.confirmBody', { date: kit.formats.moment(backup.createdAt) }),
      details: (
        <RestoreSummary backup={countsOf(backup.data)} here={await kit.store.countRecords()} />
      ),
      action: t('backup.confirm'),
      danger: true,
    });
    if (!isSure) return;
    await showing(t('backup.restoring'), (report) => restoreBackup(kit, backup, report));
    toast(t('backup.restored'));
  }

  async function erase() {
    if (!(await ask<true>((close) => <EraseSheet close={close} />))) return;
    await showing(t('erase.working'), () => eraseEverything(kit));
    kit.relaunch();
  }

  const starts = (job: Job, work: () => Promise<void>) => () => {
    setFailure(null);
    task.run(job, work);
  };

  return (
    <Group title={t('settings.data')}>
      <Txt kind="caption" color="soft">
        {t('settings.dataNote')}
      </Txt>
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
