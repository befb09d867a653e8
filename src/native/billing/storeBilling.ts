import type { Billing, BillingError, BillingResult } from '../../domain/billing';

const PRO_PRODUCT_ID = 'pro_lifetime';

type Reply =
  | 'ok'
  | 'alreadyOwned'
  | 'pending'
  | 'cancelled'
  | 'unverified'
  | 'unknownProduct'
  | 'unreachable'
  | 'failed';

interface Purchase {
  productId: string;
  state: 'purchased' | 'pending' | 'unverified';
  token: string;
  /** Acknowledged on Google Play, or finished on the App Store. */
  isSettled: boolean;
}

/** What the Swift and the Kotlin both offer. A call rejects if the store can't be reached. */
export interface StoreModule {
  price(productId: string): Promise<string | null>;
  purchase(productId: string): Promise<Reply>;
  purchases(): Promise<Purchase[]>;
  settle(token: string): Promise<void>;
  /** iOS only. It asks the user to sign in. */
  sync?(): Promise<Reply>;
  addListener(event: 'onPurchasesChanged', listener: () => void): { remove(): void };
}

const ERRORS: Record<Reply, BillingError | null> = {
  ok: null,
  alreadyOwned: null,
  pending: 'pending',
  cancelled: 'cancelled',
  unverified: 'refused',
  failed: 'refused',
  unknownProduct: 'unavailable',
  unreachable: 'unavailable',
};

const UNAVAILABLE: BillingResult = { error: 'unavailable' };

async function queryOwnership(store: StoreModule): Promise<BillingResult> {
  const ours = (await store.purchases()).filter(({ productId }) => productId === PRO_PRODUCT_ID);
  const paid = ours.find(({ state }) => state === 'purchased');
  if (!paid && ours.some(({ state }) => state === 'pending')) return { error: 'pending' };
  // Google refunds what is not acknowledged in three days. A failure is retried at the next check.
  if (paid && !paid.isSettled) void store.settle(paid.token).catch(() => undefined);
  return { ok: true, isPro: paid !== undefined };
}

async function queryOwnershipAfter(store: StoreModule, reply: Reply): Promise<BillingResult> {
  const error = ERRORS[reply];
  return error ? { error } : queryOwnership(store);
}

/** Billing through the phone's own store. With no module, every answer is "unavailable". */
export function createStoreBilling(module: StoreModule | null): Billing {
  const withStore = (ask: (store: StoreModule) => Promise<BillingResult>) => async () =>
    module ? ask(module).catch(() => UNAVAILABLE) : UNAVAILABLE;

  return {
    isSandbox: false,
    getPrice: withStore(async (store) => {
      const price = await store.price(PRO_PRODUCT_ID);
      return price ? { ok: true, price } : UNAVAILABLE;
    }),
    buy: withStore(async (store) => {
      const answer = await queryOwnershipAfter(store, await store.purchase(PRO_PRODUCT_ID));
      // The store took the order but doesn't list it yet.
      return 'ok' in answer && !answer.isPro ? { error: 'pending' } : answer;
    }),
    restore: withStore(async (store) => queryOwnershipAfter(store, (await store.sync?.()) ?? 'ok')),
    isProActive: withStore(queryOwnership),
    onChange(listener) {
      const subscription = module?.addListener('onPurchasesChanged', listener);
      return () => subscription?.remove();
    },
  };
}
