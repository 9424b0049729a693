import { PURCHASE_KINDS, type Entitlement, type Period, type PurchaseKind } from './billing';
import type { Instant } from '../days';

/** The same in App Store Connect and in the Play Console. */
export const PRODUCT_IDS: Record<PurchaseKind, string> = {
  lifetime: 'pro.lifetime',
  subscription: 'pro.subscription',
};

/** A purchase as the App Store or Google Play lists it. */
export interface StorePurchase {
  productId: string;
  token: string;
  /** `ended` is a refunded or past period. Only the App Store lists those. */
  state: 'purchased' | 'pending' | 'ended';
  acknowledged: boolean;
  /** False for a subscription that the user has cancelled. */
  renews?: boolean;
  /** Google Play never says. */
  expiresAtMs?: number;
}

function subscriptionFrom(purchases: StorePurchase[]): Pick<Entitlement, 'subscription' | 'expiresAt'> {
  const periods = purchases
    .filter(({ productId }) => productId === PRODUCT_IDS.subscription)
    .sort((a, b) => (b.expiresAtMs ?? 0) - (a.expiresAtMs ?? 0));
  const running = periods.find(({ state }) => state === 'purchased');
  const latest = running ?? periods.find(({ state }) => state === 'ended');
  if (!latest) return { expiresAt: null };
  const expiresAt = latest.expiresAtMs ? new Date(latest.expiresAtMs).toISOString() : null;
  if (!running) return { subscription: 'ended', expiresAt };
  return { subscription: running.renews === false ? 'ending' : 'renewing', expiresAt };
}

/** Lifetime wins. A listed subscription counts even past its expiry, which is the store's grace period. */
export function entitlementFrom(purchases: StorePurchase[], checkedAt: Instant): Entitlement {
  const source = PURCHASE_KINDS.find((kind) =>
    purchases.some(({ productId, state }) => productId === PRODUCT_IDS[kind] && state === 'purchased'),
  );
  return { pro: source !== undefined, source: source ?? 'none', ...subscriptionFrom(purchases), checkedAt };
}

export function needsAcknowledging({ state, acknowledged }: StorePurchase): boolean {
  return state !== 'pending' && !acknowledged;
}

const UNITS: Record<string, Period['unit']> = { D: 'day', W: 'week', M: 'month', Y: 'year' };

/** Reads an ISO 8601 period of one unit, such as `P3M`. */
export function readPeriod(text: string): Period | null {
  const [, count, letter = ''] = /^P(\d+)([DWMY])$/.exec(text) ?? [];
  const unit = UNITS[letter];
  return unit ? { unit, count: Number(count) } : null;
}
