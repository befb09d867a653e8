import { useConfirm } from '../../components/sheets/Sheet';
import { useSendFile } from '../../components/sheets/useSendFile';
import { useOverlays } from '../../context/overlays';
import { useServices } from '../../context/services';
import { t } from '../../i18n';
import { checkBackup, createBackup, recordBackup, restoreBackup } from '../../services/backup';
import type { CheckedBackup } from '../../services/backup';
import { deleteAllData } from '../../services/deleteAllData';
import { EraseSheet } from './EraseSheet';
import { resetLists, waitForTabs, type Origin } from './origin';
import { RestoreSummary } from './RestoreSummary';
import { useRefreshPreferences } from './usePreferences';
import { useProgress } from './useProgress';

export type Job = 'backup' | 'restore' | 'erase';

/** The steps and questions of each job. */
export function useDataActions() {
  const deps = useServices();
  const { showSheet, toast } = useOverlays();
  const confirm = useConfirm();
  const sendFile = useSendFile();
  const refreshPreferences = useRefreshPreferences();
  const { progress, track } = useProgress();

  // A share sheet ends the same way whether the file was sent or not.
  const askIfSaved = () =>
    confirm({
      title: t('backup.savedTitle'),
      body: t('backup.savedBody'),
      action: t('backup.savedYes'),
      cancel: t('backup.savedNo'),
    });

  async function backUp(origin: Origin) {
    const file = await track(t('backup.making'), (report) => createBackup(deps, report));
    await waitForTabs(origin);
    const result = await sendFile(file).finally(file.content.delete);
    if (result === 'cancelled' || (result === 'handed' && !(await askIfSaved()))) return;
    await recordBackup(deps, file.createdAt);
    refreshPreferences();
  }

  async function askToRestore({ createdAt, records }: CheckedBackup): Promise<boolean> {
    const current = await track(t('backup.checking'), (report) => {
      report(1);
      return records.compare();
    });
    return confirm({
      title: t('backup.confirmTitle'),
      body: t('backup.confirmBody', { date: deps.formats.dateTime(createdAt) }),
      details: <RestoreSummary createdAt={createdAt} backup={records.counts} current={current} />,
      action: t('backup.confirm'),
      danger: true,
    });
  }

  async function restore(origin: Origin) {
    const file = await deps.device.pickFile();
    if (!file) return;
    const backup = await track(t('backup.checking'), (report) =>
      checkBackup(deps, file, report).finally(file.release),
    );
    try {
      await waitForTabs(origin);
      if (!(await askToRestore(backup))) return;
      await track(t('backup.restoring'), () => restoreBackup(deps, backup), false);
    } finally {
      void backup.records.discard();
    }
    refreshPreferences();
    resetLists(origin);
    toast(t('backup.restored'));
  }

  async function erase() {
    if (!(await showSheet<true>((close) => <EraseSheet close={close} />))) return;
    await track(t('erase.working'), () => deleteAllData(deps), false);
    deps.relaunch();
  }

  const actions: Record<Job, (origin: Origin) => Promise<void>> = {
    backup: backUp,
    restore,
    erase,
  };
  return { progress, actions };
}
