export type BillingError = 'unavailable' | 'cancelled' | 'refused' | 'pending';

export type BillingAnswer = { ok: true; price?: string; isPro?: boolean } | { error: BillingError };

/** The one lifetime product. Methods answer and never reject. */
export interface Billing {
  /** True where no real store is behind it and nothing is charged. */
  readonly isSandbox: boolean;
  getPrice(): Promise<BillingAnswer>;
  buy(): Promise<BillingAnswer>;
  restore(): Promise<BillingAnswer>;
  isProActive(): Promise<BillingAnswer>;
  /** Calls back when a pending payment settles or a purchase is refunded. Returns its undoing. */
  onChange(listener: () => void): () => void;
}
