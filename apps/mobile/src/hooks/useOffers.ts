import type { Offer } from '@journal/core';
import { useEffect, useState } from 'react';

import { fetchOffers } from '@/stores/purchaseActions';

type Offers = Offer[] | 'loading' | 'unreachable';

export function useOffers(): [offers: Offers, retry: () => void] {
  const [offers, setOffers] = useState<Offers>('loading');

  useEffect(() => {
    if (offers === 'loading') void fetchOffers().then((answer) => setOffers(answer ?? 'unreachable'));
  }, [offers]);

  return [offers, () => setOffers('loading')];
}
