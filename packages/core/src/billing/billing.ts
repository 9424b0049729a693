import { momentIn, type Day, type Instant } from '../days';

export const PURCHASE_KINDS = ['lifetime', 'subscription'] as const;
export type PurchaseKind = (typeof PURCHASE_KINDS)[number];

export interface Entitlement {
  pro: boolean;
  source: 'none' | PurchaseKind;
  /** Absent where the store knows of none. A lifetime owner can have one too. */
  subscription?: 'renewing' | 'ending' | 'ended';
  /** The end of the subscription's period, for display. Pro ends only on an answer from the store. */
  expiresAt: Instant | null;
  /** When the store first gave this answer. */
  checkedAt: Instant | null;
}

export const NO_ENTITLEMENT: Entitlement = { pro: false, source: 'none', expiresAt: null, checkedAt: null };

/** True where two answers differ only in when they were given. */
export function isSameEntitlement(a: Entitlement, b: Entitlement): boolean {
  return (
    a.pro === b.pro &&
    a.source === b.source &&
    a.subscription === b.subscription &&
    a.expiresAt === b.expiresAt
  );
}

/** Google Play simply stops listing a subscription, so only the earlier answer shows that one has ended. */
export function withEndedSubscription(answer: Entitlement, earlier: Entitlement): Entitlement {
  const hadOne = earlier.subscription !== undefined || earlier.source === 'subscription';
  return hadOne && !answer.pro && !answer.subscription ? { ...answer, subscription: 'ended' } : answer;
}

/** `unneeded` is a subscription that goes on charging a lifetime owner. */
export type SubscriptionNotice =
  { kind: 'renewing' | 'ending' | 'ended'; day: Day | null } | { kind: 'unneeded'; day: null };

/** What there is to say about the user's subscription, or null. */
export function subscriptionNotice(
  { source, subscription, expiresAt }: Entitlement,
  { today, zone }: { today: Day; zone: string },
): SubscriptionNotice | null {
  if (source === 'lifetime') return subscription === 'renewing' ? { kind: 'unneeded', day: null } : null;
  const kind = subscription ?? (source === 'subscription' ? 'renewing' : null);
  if (!kind) return null;
  const day = expiresAt ? momentIn(zone, Date.parse(expiresAt)).day : null;
  // In the store's grace period, or offline, a running subscription's date can already have passed.
  const fitsState = day !== null && (kind === 'ended' ? day <= today : day >= today);
  return { kind, day: fitsState ? day : null };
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
  /** The store may ask the user to sign in, which they can cancel. */
  restore(): Promise<Entitlement | 'cancelled'>;
  entitlement(): Promise<Entitlement>;
  /** Called when the store has news, such as an approval or a refund. */
  onChange(listener: () => void): () => void;
}
