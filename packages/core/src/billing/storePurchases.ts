import { NO_ENTITLEMENT, PURCHASE_KINDS, type Entitlement, type Period, type PurchaseKind } from './billing';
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
  /** `ended` is a refunded or past period that the App Store still wants acknowledged. */
  state: 'purchased' | 'pending' | 'ended';
  acknowledged: boolean;
  /** Google Play never says. */
  expiresAtMs?: number;
}

/** Lifetime wins. A listed subscription counts even past its expiry, which is the store's grace period. */
export function entitlementFrom(purchases: StorePurchase[], checkedAt: Instant): Entitlement {
  for (const source of PURCHASE_KINDS) {
    const held = purchases.find(
      ({ productId, state }) => productId === PRODUCT_IDS[source] && state === 'purchased',
    );
    if (!held) continue;
    const expiresAt = held.expiresAtMs ? new Date(held.expiresAtMs).toISOString() : null;
    return { pro: true, source, expiresAt, checkedAt };
  }
  return { ...NO_ENTITLEMENT, checkedAt };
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
