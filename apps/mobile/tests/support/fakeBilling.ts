import { PRODUCT_IDS } from '@journal/core';
import { openSlot, TEST_PURCHASE_SLOT } from '@journal/storage';

import { createPlatformBilling } from '@/lib/billing/platformBilling';

const listeners = new Set();
let seededSale;

const freshState = () => ({
  /** `up`, `down` (every call rejects) or `silent` (no call ever ends). */
  line: 'up',
  /** How the store's sheet will end: `sold`, `cancelled`, `refused`, `pending` (App Store) or `unpaid` (Play). */
  sheet: 'sold',
  listed: [
    { id: PRODUCT_IDS.subscription, price: '€14,99', period: 'P1Y' },
    { id: PRODUCT_IDS.lifetime, price: '€39,99' },
  ],
  account: [],
  signIns: 0,
});

function reach(answer) {
  return async (...args) => {
    if (fakeStore.line === 'down') throw new Error('The store is unreachable');
    return fakeStore.line === 'silent' ? new Promise(() => {}) : answer(...args);
  };
}

export const purchaseOf = (kind, changes) => ({
  productId: PRODUCT_IDS[kind] ?? kind,
  token: `token-${kind}`,
  state: 'purchased',
  acknowledged: false,
  ...changes,
});

/** Stands in for modules/store-billing. The account outlives the app's data, as a store's does. */
export const fakeStore = {
  ...freshState(),
  products: reach(() => fakeStore.listed),
  purchases: reach(async () => {
    const seeded = await seededSale.read();
    const earlier = seeded.pro ? [purchaseOf(seeded.source, { acknowledged: true })] : [];
    return [...earlier, ...fakeStore.account.map((purchase) => ({ ...purchase }))];
  }),
  purchase: reach((productId) => {
    const { sheet, account } = fakeStore;
    if (account.some((held) => held.productId === productId)) return { status: 'owned', purchases: [] };
    if (sheet !== 'sold' && sheet !== 'unpaid') return { status: sheet, purchases: [] };
    const purchase = purchaseOf(productId, { state: sheet === 'sold' ? 'purchased' : 'pending' });
    account.push(purchase);
    return { status: 'sold', purchases: [{ ...purchase }] };
  }),
  acknowledge: reach((token) => {
    fakeStore.account.find((purchase) => purchase.token === token).acknowledged = true;
  }),
  sync: reach(() => {
    fakeStore.signIns++;
    return fakeStore.sheet !== 'cancelled';
  }),
  addListener(_event, listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
  /** An approval, renewal or refund that the store reports by itself. */
  announce(account) {
    fakeStore.account = account;
    for (const listener of [...listeners]) listener();
  },
};

/** The phone's real billing over the fake store, which also knows of the Pro that `seed` puts on the disk. */
export function createFakeBilling(disk, clock) {
  seededSale = openSlot(disk, TEST_PURCHASE_SLOT);
  return createPlatformBilling(fakeStore, clock);
}

export function resetBilling() {
  Object.assign(fakeStore, freshState());
}
