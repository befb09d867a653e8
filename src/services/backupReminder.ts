import type { Store } from '../domain/store';
import type { Preferences } from '../native/system/types';

const DAY_MS = 86_400_000;
const DUE_AFTER_RECEIPTS = 20;
const DUE_AFTER_DAYS = 30;
const DISMISSED_FOR_DAYS = 7;

/** Whether enough has changed since the last backup to remind the user. */
export async function isBackupDue(
  store: Store,
  { lastBackupAt, reminderDismissedAt }: Pick<Preferences, 'lastBackupAt' | 'reminderDismissedAt'>,
  now: Date,
): Promise<boolean> {
  const countDaysSince = (time: string) => (now.getTime() - Date.parse(time)) / DAY_MS;
  // A clock that was set back must not silence it for good.
  if (reminderDismissedAt && Math.abs(countDaysSince(reminderDismissedAt)) < DISMISSED_FOR_DAYS) {
    return false;
  }
  const { receipts, firstAt } = await store.countChanges(lastBackupAt, DUE_AFTER_RECEIPTS);
  return (
    receipts >= DUE_AFTER_RECEIPTS ||
    (firstAt !== null && countDaysSince(firstAt) >= DUE_AFTER_DAYS)
  );
}
