import { formatCsv } from '../documents/csv';
import { createFileName } from '../documents/fileName';
import { toDay } from '../domain/day';
import { AppError } from '../domain/errors';
import type { ReceiptWithLines } from '../domain/receipt';
import type { ReceiptFilter } from '../domain/records';
import { t } from '../i18n';
import type { TextFile } from '../native/files/types';
import { sleep, type Dependencies } from './dependencies';
import { loadReceipt, sendPdf } from './pdf';

// A share sheet covers the screen, so this is the user's chance to tap Stop.
const BETWEEN_FILES_MS = 800;

export async function createReceiptCsv(deps: Dependencies, id: string): Promise<TextFile> {
  const receipt = await loadReceipt(deps, id);
  const name = createFileName(t('common.receipt'), receipt.number, 'csv');
  return { name, kind: 'csv', text: formatCsv([receipt]) };
}

async function readBatch(
  { store }: Dependencies,
  filter: ReceiptFilter,
): Promise<ReceiptWithLines[]> {
  if (!(await store.getSettings()).isPro) throw new AppError('proOnly');
  const receipts = await store.readReceipts(filter, -1);
  if (receipts.length === 0) throw new AppError('nothingToExport');
  return receipts;
}

export async function createBatchCsv(deps: Dependencies, filter: ReceiptFilter): Promise<TextFile> {
  const label = filter.from && filter.to ? `${filter.from} ${filter.to}` : toDay(deps.now());
  const name = createFileName(t('exports.fileName'), label, 'csv');
  return { name, kind: 'csv', text: formatCsv(await readBatch(deps, filter)) };
}

export interface BatchProgress {
  current: number;
  total: number;
}

/** Shares each PDF in turn, and says how far it got. */
export async function sharePdfs(
  deps: Dependencies,
  filter: ReceiptFilter,
  onProgress: (progress: BatchProgress) => void,
  stop: AbortSignal,
): Promise<BatchProgress> {
  const receipts = await readBatch(deps, filter);
  const total = receipts.length;
  for (const [done, receipt] of receipts.entries()) {
    onProgress({ current: done + 1, total });
    if (done > 0) await sleep(BETWEEN_FILES_MS);
    if (stop.aborted) return { current: done, total };
    await sendPdf(deps, receipt, 'share');
  }
  return { current: total, total };
}
