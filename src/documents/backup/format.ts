import type { RecordCounts } from '../../domain/bulkStore';
import type { AllRecords } from '../../domain/records';

export const BACKUP_FORMAT = 'receipt-backup';
export const BACKUP_VERSION = 2;

export interface Backup {
  createdAt: string;
  data: AllRecords;
  /** Each logo's PNG in base64, under its name. */
  logos: Record<string, string>;
}

/** SHA-256 in lower-case hex. */
export interface Hasher {
  hashText(text: string): Promise<string>;
  hashBase64(base64: string): Promise<string>;
}

function withSortedKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  const sorted: Record<string, unknown> = {};
  for (const key of Object.keys(value).sort()) sorted[key] = value[key as keyof typeof value];
  return sorted;
}

/** Sorted keys and no spaces, so that the checksum survives an editor's reformatting. */
export const toCanonicalJson = (value: unknown): string => JSON.stringify(value, withSortedKeys);

export const countRecords = ({ receipts, customers, templates }: AllRecords): RecordCounts => ({
  receipts: receipts.length,
  customers: customers.length,
  templates: templates.length,
});

export const listTemplateStyles = ({ templates, receipts }: AllRecords) => [
  ...templates,
  ...receipts.flatMap(({ templateSnapshot }) => templateSnapshot ?? []),
];

export const listLogoNames = (data: AllRecords): string[] => [
  ...new Set(listTemplateStyles(data).flatMap(({ logoPath }) => logoPath ?? [])),
];

export async function writeBackup({ createdAt, data, logos }: Backup, hasher: Hasher) {
  const body = toCanonicalJson(data);
  const head = JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    counts: countRecords(data),
    checksum: await hasher.hashText(body),
  });
  // The data is spliced in as it was hashed, which spares serialising it twice.
  return `${head.slice(0, -1)},"data":${body},"logos":${JSON.stringify(logos)}}`;
}
