import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useEntitlementStore } from '@/stores/billing/entitlementStore';

import { useRefusalHandler } from '../shell/useRefusalHandler';

/** Runs an action at once or, where it is `locked`, opens the Paywall and runs it if the user comes back with Pro. */
export function useProGate(): (locked: boolean, action: () => void) => void {
  const { report } = useRefusalHandler();
  const focused = useIsFocused();
  const wanted = useRef<(() => void) | null>(null);

  useEffect(() => {
    if (!focused) return;
    if (useEntitlementStore.getState().entitlement.pro) wanted.current?.();
    wanted.current = null;
  }, [focused]);

  return (locked, action) => {
    if (!locked) return action();
    wanted.current = action;
    report({ code: 'needs-pro' });
  };
}
