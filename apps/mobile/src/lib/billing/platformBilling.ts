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
import { withTimeout } from 'es-toolkit/promise/withTimeout';

import type { NativeStore } from './nativeStore';

const STORE_TIMEOUT_MS = 15_000;
const SIGN_IN_TIMEOUT_MS = 120_000;

/** The App Store or Google Play. */
export function createPlatformBilling(store: NativeStore, clock: Clock): Billing {
  function acknowledgeAndRead(purchases: StorePurchase[]): Entitlement {
    // Play refunds what is not acknowledged in three days. A purchase whose acknowledgement fails is listed again next time.
    for (const { token } of purchases.filter(needsAcknowledging))
      store.acknowledge(token).catch(() => undefined);
    return entitlementFrom(purchases, clock.now().instant);
  }

  async function entitlement(): Promise<Entitlement> {
    return acknowledgeAndRead(await withTimeout(() => store.purchases(), STORE_TIMEOUT_MS));
  }

  async function offers(): Promise<Offer[]> {
    const products = await withTimeout(
      () => store.products(PRODUCT_IDS.lifetime, PRODUCT_IDS.subscription),
      STORE_TIMEOUT_MS,
    );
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
      const held = status === 'sold' ? acknowledgeAndRead(purchases) : await entitlement();
      const paid = held.source === kind || held.source === 'lifetime';
      return paid ? { status: 'purchased', entitlement: held } : { status: 'pending' };
    },
    async restore() {
      const signedIn = await withTimeout(async () => store.sync?.() ?? true, SIGN_IN_TIMEOUT_MS);
      return signedIn ? entitlement() : 'cancelled';
    },
    onChange(listener) {
      const subscription = store.addListener('onChange', listener);
      return () => subscription.remove();
    },
  };
}
