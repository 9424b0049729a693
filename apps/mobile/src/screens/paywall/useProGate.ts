import { use, useEffect, useRef } from 'react';

import { ScreenPlaceContext } from '@/hooks/ScreenPlaceContext';
import { useEntitlementStore } from '@/stores/billing/entitlementStore';

import { useRefusalHandler } from '../shell/useRefusalHandler';

/** Runs an action at once or, where it is `locked`, opens the Paywall and runs it if the user comes back with Pro. */
export function useProGate(): (locked: boolean, action: () => void) => void {
  const { report } = useRefusalHandler();
  const place = use(ScreenPlaceContext);
  const wanted = useRef<(() => void) | null>(null);

  useEffect(
    () =>
      place.onTop(() => {
        if (useEntitlementStore.getState().entitlement.pro) wanted.current?.();
        wanted.current = null;
      }),
    [place],
  );

  return (locked, action) => {
    if (!locked) return action();
    wanted.current = action;
    report({ code: 'needs-pro' });
  };
}
