import {
  withEndedSubscription,
  type Entitlement,
  type Offer,
  type PurchaseKind,
  type PurchaseOutcome,
} from '@journal/core';

import { appPresence, billing, network } from '@/lib/services';

import { adoptEntitlement, useEntitlementStore } from './entitlementStore';

/** `unreachable` is no answer from the store, which changes nothing. */
export type PurchaseEnd = PurchaseOutcome['status'] | 'restored' | 'nothing-to-restore' | 'unreachable';

// The store's sheet closing brings the app to the front, so a check and a purchase often overlap.
// Each takes a number, and an answer to an older question never replaces a newer one.
let lastAsked = 0;
let lastAdopted = 0;

const held = (): Entitlement => useEntitlementStore.getState().entitlement;

async function adoptInOrder(entitlement: Entitlement, asked: number): Promise<void> {
  if (asked < lastAdopted) return;
  lastAdopted = asked;
  await adoptEntitlement(withEndedSubscription(entitlement, held()));
}

/** Silence changes nothing: the last answer stays in force until the next check. */
export async function checkEntitlement(): Promise<void> {
  const asked = ++lastAsked;
  const entitlement = await billing.entitlement().catch(() => null);
  if (entitlement) await adoptInOrder(entitlement, asked);
}

export function sellsForTest(): boolean {
  return billing.store === 'test';
}

/** Null where the store gave no answer. */
export function fetchOffers(): Promise<Offer[] | null> {
  return billing.offers().catch(() => null);
}

export async function buyPro(kind: PurchaseKind): Promise<PurchaseEnd> {
  const outcome = await billing.buy(kind).catch(() => null);
  if (outcome?.status === 'purchased') {
    // A sale reports only what was sold, and buying lifetime leaves a subscription running.
    await adoptInOrder({ subscription: held().subscription, ...outcome.entitlement }, ++lastAsked);
  }
  return outcome?.status ?? 'unreachable';
}

export async function restorePurchases(): Promise<PurchaseEnd> {
  const answer = await billing.restore().catch(() => 'unreachable' as const);
  if (typeof answer === 'string') return answer;
  await adoptInOrder(answer, ++lastAsked);
  return answer.pro ? 'restored' : 'nothing-to-restore';
}

/**
 * Checks now, so data that arrived from another phone is checked too, and again whenever an answer is likelier.
 * That completes a purchase or restore that was cut short, without ever opening the store's sheet unasked.
 */
export function watchBilling(): () => void {
  const check = (): void => void checkEntitlement();
  const stops = [
    billing.onChange(check),
    network.onReconnect(check),
    appPresence.onChange((presence) => presence === 'active' && check()),
  ];
  check();
  return () => {
    for (const stop of stops) stop();
    lastAdopted = ++lastAsked;
  };
}
