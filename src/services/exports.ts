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

// This many take some tens of milliseconds to write out where there is no JIT.
const ROWS_PER_PAGE = 2000;
const FIRST_PAGE_SIZE = 10;

type Pages = AsyncIterable<ReceiptWithHistory[]> | ReceiptWithHistory[][];

/** Refuses an export that is not allowed or would be empty, and gives its size. */
export async function countExport({ store }: Dependencies, filter: ReceiptFilter): Promise<number> {
  if (!(await store.getSettings()).isPro) throw new AppError('proOnly');
  const total = await store.countReceipts(filter);
  if (total === 0) throw new AppError('nothingToExport');
  return total;
}

/** A receipt can have 500 lines, so each page's size follows the lines of the page before. */
export async function* readReceiptPages(
  { store }: Dependencies,
  filter: ReceiptFilter,
  rowsPerPage = ROWS_PER_PAGE,
): AsyncIterable<ReceiptWithHistory[]> {
  let last: ReceiptWithHistory | undefined;
  for (let size = FIRST_PAGE_SIZE; ;) {
    const page = await store.readReceipts(filter, size, last);
    yield page;
    if (page.length < size) return;
    last = page.at(-1);
    const rows = page.reduce((sum, { lines }) => sum + lines.length + 2, 0);
    size = Math.ceil((size * rowsPerPage) / rows);
  }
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
