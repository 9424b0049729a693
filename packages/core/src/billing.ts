import type { Instant } from './days';

export type PurchaseKind = 'lifetime' | 'subscription';

export interface Entitlement {
  pro: boolean;
  source: 'none' | PurchaseKind;
  /** For display. Pro ends only on an answer from the store, never by the clock. */
  expiresAt: Instant | null;
  checkedAt: Instant | null;
}

export const NO_ENTITLEMENT: Entitlement = { pro: false, source: 'none', expiresAt: null, checkedAt: null };

export interface Offer {
  kind: PurchaseKind;
  /** In the store's own words and currency; `null` for a test purchase. */
  price: string | null;
}

export type PurchaseOutcome =
  { status: 'purchased'; entitlement: Entitlement } | { status: 'pending' | 'cancelled' | 'refused' };

/** Each call rejects where the store gave no answer. */
export interface Billing {
  readonly store: 'platform' | 'test' | 'none';
  offers(): Promise<Offer[]>;
  buy(kind: PurchaseKind): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  entitlement(): Promise<Entitlement>;
}
