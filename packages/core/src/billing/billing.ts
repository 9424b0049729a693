import type { Instant } from '../days';

export const PURCHASE_KINDS = ['lifetime', 'subscription'] as const;
export type PurchaseKind = (typeof PURCHASE_KINDS)[number];

export interface Entitlement {
  pro: boolean;
  source: 'none' | PurchaseKind;
  /** For display. Pro ends only on an answer from the store, never by the clock. */
  expiresAt: Instant | null;
  /** When the store first gave this answer. */
  checkedAt: Instant | null;
}

export const NO_ENTITLEMENT: Entitlement = { pro: false, source: 'none', expiresAt: null, checkedAt: null };

/** True where two answers differ only in when they were given. */
export function isSameStanding(a: Entitlement, b: Entitlement): boolean {
  return a.pro === b.pro && a.source === b.source && a.expiresAt === b.expiresAt;
}

export interface Period {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

export interface Offer {
  kind: PurchaseKind;
  /** In the store's own words and currency; `null` for a test purchase. */
  price: string | null;
  /** How often a subscription is charged. */
  period: Period | null;
}

export type PurchaseOutcome =
  { status: 'purchased'; entitlement: Entitlement } | { status: 'pending' | 'cancelled' | 'refused' };

/** Each call rejects where the store gave no answer. */
export interface Billing {
  readonly store: 'platform' | 'test';
  /** Empty where the device has no store to buy from. */
  offers(): Promise<Offer[]>;
  buy(kind: PurchaseKind): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  entitlement(): Promise<Entitlement>;
  /** Called when the store has news, such as an approval or a refund. */
  onChange(listener: () => void): () => void;
}
