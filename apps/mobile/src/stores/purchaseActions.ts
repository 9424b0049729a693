import type { Offer, PurchaseKind, PurchaseOutcome } from '@journal/core';

import { billing } from '@/lib/services';

import { adoptEntitlement } from './entitlementStore';

/** `unreachable` is no answer from the store, which changes nothing. */
export type PurchaseEnd = PurchaseOutcome['status'] | 'restored' | 'nothing-to-restore' | 'unreachable';

export function sellsForTest(): boolean {
  return billing.store === 'test';
}

/** Null where the store gave no answer. */
export function fetchOffers(): Promise<Offer[] | null> {
  return billing.offers().catch(() => null);
}

export async function buyPro(kind: PurchaseKind): Promise<PurchaseEnd> {
  const outcome = await billing.buy(kind).catch(() => null);
  if (outcome?.status === 'purchased') await adoptEntitlement(outcome.entitlement);
  return outcome?.status ?? 'unreachable';
}

export async function restorePurchases(): Promise<PurchaseEnd> {
  const entitlement = await billing.restore().catch(() => null);
  if (!entitlement) return 'unreachable';
  await adoptEntitlement(entitlement);
  return entitlement.pro ? 'restored' : 'nothing-to-restore';
}

export function watchBilling(): () => void {
  return () => undefined;
}
