import { PRODUCT_IDS } from '@journal/core';

import type { Host, StandIns } from './device';

/** Our own StoreKit and Play Billing module, with a store that sells both products. */
export function billing(host: Host): StandIns {
  const { purchases } = host.device;
  return {
    StoreBilling: {
      products: async () => [
        { id: PRODUCT_IDS.lifetime, price: '$29.99' },
        { id: PRODUCT_IDS.subscription, price: '$9.99', period: 'P1Y' },
      ],
      async purchase(productId: string) {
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
      async sync() {},
    },
  };
}
