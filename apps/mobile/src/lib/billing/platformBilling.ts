import {
  entitlementFrom,
  needsAcknowledging,
  PRODUCT_IDS,
  PURCHASE_KINDS,
  readPeriod,
  type Billing,
  type Clock,
  type Entitlement,
  type Offer,
  type StorePurchase,
} from '@journal/core';

import type { NativeStore } from './nativeStore';

const ANSWER_MS = 15_000;
const SIGN_IN_MS = 120_000;

function within<T>(ms: number, answer: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The store did not answer in time')), ms);
    void answer.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** The App Store or Google Play. */
export function createPlatformBilling(store: NativeStore, clock: Clock): Billing {
  function receive(purchases: StorePurchase[]): Entitlement {
    // Play refunds what is not acknowledged in three days. One that fails here is listed again next time.
    for (const { token } of purchases.filter(needsAcknowledging))
      store.acknowledge(token).catch(() => undefined);
    return entitlementFrom(purchases, clock.now().instant);
  }

  async function entitlement(): Promise<Entitlement> {
    return receive(await within(ANSWER_MS, store.purchases()));
  }

  async function offers(): Promise<Offer[]> {
    const products = await within(ANSWER_MS, store.products(PRODUCT_IDS.lifetime, PRODUCT_IDS.subscription));
    return PURCHASE_KINDS.flatMap((kind) =>
      products
        .filter(({ id }) => id === PRODUCT_IDS[kind])
        .map(({ price, period = '' }) => ({ kind, price, period: readPeriod(period) })),
    );
  }

  return {
    store: 'platform',
    offers,
    entitlement,
    async buy(kind) {
      if (!(await offers()).some((offer) => offer.kind === kind)) return { status: 'refused' };
      // No time limit: the user is in the store's own sheet.
      const { status, purchases } = await store.purchase(PRODUCT_IDS[kind]);
      if (status !== 'sold' && status !== 'owned') return { status };
      const held = status === 'sold' ? receive(purchases) : await entitlement();
      const paid = held.source === kind || held.source === 'lifetime';
      return paid ? { status: 'purchased', entitlement: held } : { status: 'pending' };
    },
    async restore() {
      if (store.sync) await within(SIGN_IN_MS, store.sync());
      return entitlement();
    },
    onChange(listener) {
      const subscription = store.addListener('onChange', listener);
      return () => subscription.remove();
    },
  };
}
