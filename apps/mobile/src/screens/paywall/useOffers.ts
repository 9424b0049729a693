import type { Offer } from '@journal/core';
import { useEffect, useState } from 'react';

import { network } from '@/lib/services';
import { fetchOffers } from '@/stores/billing/purchaseActions';

type Offers = Offer[] | 'loading' | 'unreachable' | 'no-store';

export function useOffers(): [offers: Offers, retry: () => void] {
  const [offers, setOffers] = useState<Offers>('loading');

  useEffect(() => {
    if (offers === 'unreachable') return network.onReconnect(() => setOffers('loading'));
    if (offers !== 'loading') return;
    void fetchOffers().then((answer) =>
      setOffers(answer?.length === 0 ? 'no-store' : (answer ?? 'unreachable')),
    );
  }, [offers]);

  return [offers, () => setOffers('loading')];
}
