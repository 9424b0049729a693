import { useEffect, useState } from 'react';

import { appPresence } from '@/lib/services';

/** False in the app switcher and in the background. */
export function useAppActive(): boolean {
  const [active, setActive] = useState(true);
  useEffect(() => appPresence.onChange((presence) => setActive(presence === 'active')), []);
  return active;
}
