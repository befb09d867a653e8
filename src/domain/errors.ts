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

export const getErrorMessage = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

const NO_SPACE = /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|quota/i;

/** Turns a system error into an `AppError` with this code, or `diskFull` if that is its cause. */
export async function wrapErrors<T>(code: AppErrorCode, work: () => T | Promise<T>): Promise<T> {
  try {
    return await work();
  } catch (error) {
    if (error instanceof AppError) throw error;
    const message = getErrorMessage(error);
    throw new AppError(NO_SPACE.test(message) ? 'diskFull' : code, message, error);
  }
}
