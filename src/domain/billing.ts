export type BillingError = 'unavailable' | 'cancelled' | 'refused' | 'pending';

export type BillingResult = { ok: true; price?: string; isPro?: boolean } | { error: BillingError };

/** The one lifetime product. Methods answer and never reject. */
export interface Billing {
  /** True where no real store is behind it and nothing is charged. */
  readonly isSandbox: boolean;
  getPrice(): Promise<BillingResult>;
  buy(): Promise<BillingResult>;
  restore(): Promise<BillingResult>;
  isProActive(): Promise<BillingResult>;
  /** Calls back when a pending payment settles or a purchase is refunded. Returns an unsubscribe function. */
  onChange(listener: () => void): () => void;
}
