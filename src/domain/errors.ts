/** Why an action did not happen. Each has a message under `errors` in the strings. */
export type AppErrorCode =
  | 'freeLimit'
  | 'proOnly'
  | 'numberTaken'
  | 'nameTaken'
  | 'cashTooLow'
  | 'numbersUsedUp'
  | 'notDraft'
  | 'forbiddenTransition'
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
  | 'databaseDamaged'
  | 'databaseMissing'
  | 'databaseUnreadable'
  | 'openElsewhere'
  | 'printFailed'
  | 'printTimeout'
  | 'shareFailed'
  | 'busy'
  | 'stopped'
  | 'nothingToExport'
  | 'tooManyForPdf'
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

export class AppError extends Error {
  constructor(
    readonly code: AppErrorCode,
    /** The record, value or system message that the message names. */
    readonly detail = '',
    /** If this is an `AppError` too, its message is shown in place of `detail`. */
    cause?: unknown,
  ) {
    super(detail ? `${code}: ${detail}` : code, { cause });
  }
}

export function requireRecord<T>(record: T | null | undefined): T {
  if (record == null) throw new AppError('missing');
  return record;
}

export const isAppError = (error: unknown, code: AppErrorCode): boolean =>
  error instanceof AppError && error.code === code;

/** Whether a check of a backup, or of the records for one, failed. */
export const isBackupRefusal = (error: unknown): boolean =>
  error instanceof AppError && error.code.startsWith('backup');

export const getErrorMessage = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

/** Causes that have a message of their own, whatever the action was. */
const KNOWN_CAUSES: [RegExp, AppErrorCode][] = [
  [/disk is full|SQLITE_FULL|ENOSPC|no space|enough space|quota/i, 'diskFull'],
  [/image is malformed|malformed database|not a database/i, 'databaseDamaged'],
];

export const findKnownCause = (error: unknown): AppErrorCode | undefined =>
  KNOWN_CAUSES.find(([pattern]) => pattern.test(getErrorMessage(error)))?.[1];

/** Turns a system error into an `AppError` with the code of its cause, or else with this one. */
export async function wrapErrors<T>(code: AppErrorCode, work: () => T | Promise<T>): Promise<T> {
  try {
    return await work();
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError(findKnownCause(error) ?? code, getErrorMessage(error), error);
  }
}
