import { resolvePrintSettings } from '../domain/receipt';
import type { RegionFormat } from '../domain/records';
import type { Sql } from '../native/database/types';
import { readSettings } from './common';

/** Receipts of version 1 kept no print settings. They take those under which they were printed. */
export async function fillPrintSnapshots(sql: Sql, format: RegionFormat): Promise<void> {
  const unset = { printSnapshot: null, language: null };
  const snapshot = resolvePrintSettings(unset, await readSettings(sql), format);
  await sql.all(
    `UPDATE receipts SET printSnapshot = ? WHERE status <> 'draft' AND printSnapshot IS NULL`,
    [JSON.stringify(snapshot)],
  );
}
