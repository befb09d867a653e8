import { useSendFile } from '../../components/sheets/useSendFile';
import { useOverlays } from '../../context/overlays';
import { useServices } from '../../context/services';
import { useTask } from '../../context/useTask';
import type { CsvRows } from '../../documents/csv';
import { isAppError } from '../../domain/errors';
import type { ReceiptFilter } from '../../domain/records';
import { t, translateError } from '../../i18n';
import type { ShareTarget } from '../../native/files/types';
import { createBatchCsv } from '../../services/exports';
import { sendCombinedPdf, sendSeparatePdfs, type BatchProgress } from '../../services/exportsPdf';
import { useProgress, type Report } from '../backup';

const toBatchReport = (report: Report) => (progress: BatchProgress) =>
  report(progress.current / progress.total, t('exports.progress', { ...progress }));

function ignoreStop(error: unknown): void {
  if (!isAppError(error, 'stopped')) throw error;
}

/** Runs one export at a time. Leaving the screen stops it. */
export function useExports() {
  const deps = useServices();
  const { toast } = useOverlays();
  const sendFile = useSendFile();
  const task = useTask<'export'>();
  const { progress, track } = useProgress();
  const run = (work: () => Promise<void>) => task.run('export', () => work().catch(ignoreStop));

  const exportCsv = (filter: ReceiptFilter, rows: CsvRows) =>
    run(async () => {
      const file = await track(t('exports.makingCsv'), (report) =>
        createBatchCsv(deps, filter, rows, report),
      );
      await sendFile(file).finally(file.content.delete);
    });

  const exportOnePdf = (filter: ReceiptFilter, paper: 'a4' | 'letter', to: ShareTarget) =>
    run(async () => {
      const { result, name } = await track(t('common.working'), (report) =>
        sendCombinedPdf(deps, filter, { paper, to }, toBatchReport(report)),
      );
      if (result === 'saved') toast(t('preview.saved', { name }));
    });

  const exportPdfs = (filter: ReceiptFilter, to: ShareTarget) =>
    run(async () => {
      const { error, ...reached } = await track(t('common.working'), (report) =>
        sendSeparatePdfs(deps, filter, to, toBatchReport(report)),
      );
      if (isAppError(error, 'stopped')) toast(t('exports.stopped', reached));
      else if (error)
        toast(t('exports.failedAfter', { ...reached, reason: translateError(error) }));
      else if (to === 'save' && reached.current > 0) toast(t('exports.savedPdfs', reached));
    });

  return { progress, exportCsv, exportOnePdf, exportPdfs };
}

export type Exports = ReturnType<typeof useExports>;
