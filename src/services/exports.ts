import { formatCsvHeader, formatCsvRows, type CsvRows } from '../documents/csv';
import { createFileName } from '../documents/fileName';
import type { OnProgress } from '../domain/bulkStore';
import { toDay } from '../domain/day';
import { AppError, requireRecord } from '../domain/errors';
import { encodeText, fillTempFile } from '../domain/files';
import type { ReceiptFilter } from '../domain/records';
import type { ReceiptWithHistory } from '../domain/store';
import { t } from '../i18n';
import type { TextFile } from '../native/files/types';
import type { Dependencies } from './dependencies';

// A page of ordinary receipts takes some tens of milliseconds where there is no JIT.
const RECEIPTS_PER_PAGE = 200;

type Pages = AsyncIterable<ReceiptWithHistory[]> | ReceiptWithHistory[][];

/** Refuses an export that is not allowed or would be empty, and gives its size. */
export async function countExport({ store }: Dependencies, filter: ReceiptFilter): Promise<number> {
  if (!(await store.getSettings()).isPro) throw new AppError('proOnly');
  const total = await store.countReceipts(filter);
  if (total === 0) throw new AppError('nothingToExport');
  return total;
}

export async function* readReceiptPages(
  { store }: Dependencies,
  filter: ReceiptFilter,
  size = RECEIPTS_PER_PAGE,
): AsyncIterable<ReceiptWithHistory[]> {
  let page = await store.readReceipts(filter, size);
  while (page.length === size) {
    yield page;
    page = await store.readReceipts(filter, size, page[size - 1]);
  }
  yield page;
}

export function createExportName(deps: Dependencies, filter: ReceiptFilter, extension: string) {
  const label = filter.from && filter.to ? `${filter.from} ${filter.to}` : toDay(deps.now());
  return createFileName(t('exports.fileName'), label, extension);
}

async function writeCsv(
  { store, device }: Dependencies,
  name: string,
  pages: Pages,
  rows: CsvRows,
  onPage?: (size: number) => void,
): Promise<TextFile> {
  const { taxName } = await store.getSettings();
  const content = await fillTempFile(await device.createTempFile(), async (file) => {
    await file.append(encodeText(formatCsvHeader(rows)));
    for await (const page of pages) {
      await file.append(encodeText(page.map((it) => formatCsvRows(it, rows, taxName)).join('')));
      onPage?.(page.length);
    }
  });
  return { name, kind: 'csv', content };
}

export async function createReceiptCsv(deps: Dependencies, id: string): Promise<TextFile> {
  const receipt = requireRecord(await deps.store.getReceipt(id));
  const name = createFileName(t('common.receipt'), receipt.number, 'csv');
  return writeCsv(deps, name, [[receipt]], 'items');
}

export async function createBatchCsv(
  deps: Dependencies,
  filter: ReceiptFilter,
  rows: CsvRows,
  onProgress: OnProgress,
): Promise<TextFile> {
  const total = await countExport(deps, filter);
  let done = 0;
  const name = createExportName(deps, filter, 'csv');
  return writeCsv(deps, name, readReceiptPages(deps, filter), rows, (size) =>
    onProgress(Math.min((done += size) / total, 1)),
  );
}
