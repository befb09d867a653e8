import type { BillingError, BillingResult } from '../domain/billing';
import type { Dependencies } from './dependencies';

const STORE_TIMEOUT_MS = 15_000;

export type PurchaseOutcome = 'unlocked' | 'notOwned' | BillingError;

export interface Purchases {
  /** Null if the store can't be reached. */
  price(): Promise<string | null>;
  /** `onLate` hears an answer that comes after the timeout. It is applied all the same. */
  buy(onLate: (outcome: PurchaseOutcome) => void): Promise<PurchaseOutcome>;
  restore(onLate: (outcome: PurchaseOutcome) => void): Promise<PurchaseOutcome>;
  /** Brings the cached `isPro` in line with the store, if the store gives a definite answer. */
  refresh(): Promise<void>;
}

export function createPurchases({ store, device }: Dependencies): Purchases {
  const { billing } = device;
  let grants = 0;

  function withTimeout<T>(
    answer: Promise<T>,
    otherwise: T,
    onLate?: (late: T) => void,
  ): Promise<T> {
    return new Promise((resolve, reject) => {
      let hasTimedOut = false;
      let timer: ReturnType<typeof setTimeout> | undefined;
      // The app is not in front while the user is in the store's payment sheet. Each return starts
      // the time again, since the store needs a moment to answer after a payment.
      const restart = () => {
        clearTimeout(timer);
        if (hasTimedOut || !device.isForeground()) return;
        timer = setTimeout(() => {
          hasTimedOut = true;
          resolve(otherwise);
        }, STORE_TIMEOUT_MS);
      };
      const unsubscribe = device.onForegroundChange(restart);
      restart();
      answer
        .then((value) => (hasTimedOut ? onLate?.(value) : resolve(value)), reject)
        .finally(() => {
          clearTimeout(timer);
          unsubscribe();
        });
    });
  }

  async function apply(ask: () => Promise<BillingResult>): Promise<PurchaseOutcome> {
    const grantsBefore = grants;
    const answer = await ask();
    if ('error' in answer) return answer.error;
    if (answer.isPro) grants++;

    const { isPro } = await store.getSettings();
    if (answer.isPro) {
      if (!isPro) await store.setPro(true);
      return 'unlocked';
    }
    if (isPro) {
      // Offline, a store can list nothing. Its "no" counts only if it can also name the price.
      if ('error' in (await billing.getPrice())) return 'unavailable';
      // A purchase that went through meanwhile is newer than this answer.
      if (grants === grantsBefore) await store.setPro(false);
    }
    return 'notOwned';
  }

  return {
    async price() {
      const answer = await withTimeout(billing.getPrice(), { error: 'unavailable' });
      return ('ok' in answer && answer.price) || null;
    },
    buy: (onLate) => withTimeout(apply(billing.buy), 'unavailable', onLate),
    restore: (onLate) => withTimeout(apply(billing.restore), 'unavailable', onLate),
    // If the answer can't be stored now, it is asked for again when the app next comes to the front.
    refresh: () => apply(billing.isProActive).then(() => undefined, console.warn),
  };
}
