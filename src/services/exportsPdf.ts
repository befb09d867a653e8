import { createCombinedDocument, renderReceipt } from '../documents/pdf/renderReceipt';
import type { PageSource } from '../documents/pdf/renderReceipt';
import { AppError } from '../domain/errors';
import { LIMITS } from '../domain/limits';
import type { Receipt, ReceiptFilter } from '../domain/records';
import type { ShareResult, ShareTarget } from '../native/files/types';
import { sleep, type Dependencies } from './dependencies';
import { countExport, createExportName, readReceiptPages } from './exports';
import { createSourceLoader } from './pdf';

// Laying a row out takes far longer than writing it to a CSV.
const ROWS_PER_PAGE = 100;
// A share sheet covers the screen, so this is the user's chance to tap Stop.
const BETWEEN_SHEETS_MS = 800;

export interface BatchProgress {
  current: number;
  total: number;
}

/** Hears of each receipt before it is worked on. It stops the job by throwing. */
export type OnBatchProgress = (progress: BatchProgress) => void;

async function* readSources(deps: Dependencies, filter: ReceiptFilter): AsyncIterable<PageSource> {
  const loadSource = await createSourceLoader(deps);
  for await (const page of readReceiptPages(deps, filter, ROWS_PER_PAGE)) {
    for (const receipt of page) yield await loadSource(receipt);
  }
}

/** A Draft's number is never given out again once its page has left the phone. */
async function retireIfDraft({ store }: Dependencies, { status, number }: Receipt) {
  if (status === 'draft') await store.retireNumber(number);
}

/** Shares each PDF in turn, or saves them all to one folder. Says how far it got, and why. */
export async function sendSeparatePdfs(
  deps: Dependencies,
  filter: ReceiptFilter,
  target: ShareTarget,
  onProgress: OnBatchProgress,
): Promise<BatchProgress & { error?: unknown }> {
  const { sharer } = deps.device;
  const total = await countExport(deps, filter);
  const to = target === 'save' ? await sharer.pickFolder() : target;
  let current = 0;
  if (!to) return { current, total };
  try {
    for await (const source of readSources(deps, filter)) {
      if (to === 'share' && current > 0) await sleep(BETWEEN_SHEETS_MS);
      onProgress({ current: current + 1, total });
      await retireIfDraft(deps, source.receipt);
      await sharer.sendPages(renderReceipt(source), to);
      current++;
    }
    return { current, total };
  } catch (error) {
    return { current, total, error };
  }
}

/** Makes one PDF of them all, oldest first. */
export async function sendCombinedPdf(
  deps: Dependencies,
  filter: ReceiptFilter,
  { paper, to }: { paper: 'a4' | 'letter'; to: ShareTarget },
  onProgress: OnBatchProgress,
): Promise<{ result: ShareResult; name: string }> {
  const total = await countExport(deps, filter);
  if (total > LIMITS.receiptsInOnePdf) {
    throw new AppError('tooManyForPdf', String(LIMITS.receiptsInOnePdf));
  }
  const document = createCombinedDocument(paper);
  const receipts: Receipt[] = [];
  for await (const source of readSources(deps, filter)) {
    onProgress({ current: receipts.push(source.receipt), total });
    document.prepend(source);
  }
  for (const receipt of receipts) await retireIfDraft(deps, receipt);
  const name = createExportName(deps, filter, 'pdf');
  const pages = document.render(name);
  return { result: await deps.device.sharer.sendPages(pages, to), name };
}
