import { PRODUCT_IDS } from '@journal/core';

import type { Host, StandIns } from './device';

const PRODUCTS = [
  { id: PRODUCT_IDS.lifetime, price: '$29.99' },
  { id: PRODUCT_IDS.subscription, price: '$9.99', period: 'P1Y' },
];

/** Our own StoreKit and Play Billing module, with a store that sells both products. */
export function billing(host: Host): StandIns {
  const { platform, purchases } = host.device;
  let listed: typeof PRODUCTS = [];
  return {
    StoreBilling: {
      async products(...ids: string[]) {
        listed = PRODUCTS.filter(({ id }) => ids.includes(id));
        return listed;
      },
      async purchase(productId: string) {
        // The Kotlin sells only from its last listing, and the Swift asks the store again.
        const isIn = (products: typeof PRODUCTS): boolean => products.some(({ id }) => id === productId);
        if (platform === 'android' && !isIn(listed)) throw new Error(`${productId} was not listed`);
        if (!isIn(PRODUCTS)) return { status: 'refused', purchases: [] };
        await host.cover('prompt');
        const purchase = {
          productId,
          token: `token-${productId}`,
          state: 'purchased',
          acknowledged: false,
        } as const;
        purchases.push({ ...purchase });
        return { status: 'sold', purchases: [purchase] };
      },
      purchases: async () => purchases,
      async acknowledge(token: string) {
        for (const purchase of purchases) if (purchase.token === token) purchase.acknowledged = true;
      },
      sync: async () => true,
    },
  };
}
