/** Why an action did not happen. Each has a message under `refusal` in the strings. */
export type RefusalCode =
  | 'freeLimit'
  | 'proOnly'
  | 'numberTaken'
  | 'numbersUsedUp'
  | 'notDraft'
  | 'forbiddenMove'
  | 'noLines'
  | 'tooManyLines'
  | 'subtotalTooLarge'
  | 'invalid'
  | 'missing'
  | 'starterTemplate'
  | 'templateInUse'
  | 'diskFull'
  | 'readFailed'
  | 'writeFailed'
  | 'fileFailed'
  | 'leftovers'
  | 'databaseNewer'
  | 'databaseUnreadable'
  | 'openElsewhere'
  | 'printFailed'
  | 'printTimeout'
  | 'shareFailed'
  | 'busy'
  | 'nothingToExport'
  | 'photosDenied'
  | 'imageUnreadable'
  | 'backupTooLarge'
  | 'backupUnreadable'
  | 'backupEmpty'
  | 'backupCutOff'
  | 'backupNotJson'
  | 'backupFormat'
  | 'backupNewer'
  | 'backupVersion'
  | 'backupChecksum'
  | 'backupReference'
  | 'backupRecord'
  | 'backupDuplicate'
  | 'backupTotals'
  | 'backupHistory'
  | 'backupCounts'
  | 'backupLogo'
  | 'backupNotMade';

export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    /** The record, value or system message that the refusal names. */
    readonly detail = '',
    /** The refusal behind this one, whose message is shown as its reason. */
    readonly reason?: Refusal,
  ) {
    super(detail ? `${code}: ${detail}` : code);
  }
}

export function found<T>(record: T | null | undefined): T {
  if (record == null) throw new Refusal('missing');
  return record;
}

export const isRefusal = (error: unknown, code: RefusalCode): boolean =>
  error instanceof Refusal && error.code === code;

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

const NO_SPACE = /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|quota/i;

/** Names a failure of the system by what was being done, unless the cause is better known. */
export async function failingAs<T>(code: RefusalCode, work: () => T | Promise<T>): Promise<T> {
  try {
    return await work();
  } catch (error) {
    if (error instanceof Refusal) throw error;
    const message = messageOf(error);
    throw new Refusal(NO_SPACE.test(message) ? 'diskFull' : code, message);
  }
}
