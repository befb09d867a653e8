import { receiptsCsv } from '../documents/csv';
import { fileNameOf } from '../documents/fileName';
import { dayOf } from '../domain/day';
import type { ReceiptWithLines } from '../domain/receipt';
import type { ReceiptFilter } from '../domain/records';
import { Refusal } from '../domain/refusal';
import { t } from '../i18n';
import type { TextFile } from '../native/ports';
import { pause, type Kit } from './kit';
import { sendPdf, storedReceipt } from './pdf';

// A share sheet covers the screen, so this is the user's chance to tap Stop.
const BETWEEN_FILES_MS = 800;

export async function receiptCsv(kit: Kit, id: string): Promise<TextFile> {
  const receipt = await storedReceipt(kit, id);
  const name = fileNameOf(t('page.receipt'), receipt.number, 'csv');
  return { name, kind: 'csv', text: receiptsCsv([receipt]) };
}

async function batchOf({ store }: Kit, filter: ReceiptFilter): Promise<ReceiptWithLines[]> {
  if (!(await store.getSettings()).isPro) throw new Refusal('proOnly');
  const receipts = await store.readReceipts(filter);
  if (receipts.length === 0) throw new Refusal('nothingToExport');
  return receipts;
}

export async function batchCsv(kit: Kit, filter: ReceiptFilter): Promise<TextFile> {
  const label = filter.from && filter.to ? `${filter.from} ${filter.to}` : dayOf(kit.now());
  const name = fileNameOf(t('exports.fileName'), label, 'csv');
  return { name, kind: 'csv', text: receiptsCsv(await batchOf(kit, filter)) };
}

export interface BatchProgress {
  current: number;
  total: number;
}

/** Shares each PDF in turn, and says how far it got. */
export async function sharePdfs(
  kit: Kit,
  filter: ReceiptFilter,
  onProgress: (progress: BatchProgress) => void,
  stop: AbortSignal,
): Promise<BatchProgress> {
  const receipts = await batchOf(kit, filter);
  const total = receipts.length;
  for (const [done, receipt] of receipts.entries()) {
    onProgress({ current: done + 1, total });
    if (done > 0) await pause(BETWEEN_FILES_MS);
    if (stop.aborted) return { current: done, total };
    await sendPdf(kit, receipt, 'share');
  }
  return { current: total, total };
}
