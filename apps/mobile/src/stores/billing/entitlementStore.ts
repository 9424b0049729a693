import { isSameEntitlement, NO_ENTITLEMENT, PLANS, type Entitlement, type PlanLimits } from '@journal/core';
import { ENTITLEMENT_SLOT, openSlot } from '@journal/storage';
import { create } from 'zustand';

import { disk } from '@/lib/services';

interface EntitlementState {
  entitlement: Entitlement;
}

const slot = openSlot(disk, ENTITLEMENT_SLOT);

export const useEntitlementStore = create<EntitlementState>(() => ({ entitlement: NO_ENTITLEMENT }));

export function limitsOf({ entitlement }: EntitlementState): PlanLimits {
  return PLANS[entitlement.pro ? 'pro' : 'basic'];
}

export function currentLimits(): PlanLimits {
  return limitsOf(useEntitlementStore.getState());
}

/** Reads the last answer from storage, so the first screen never waits for the store. */
export async function loadEntitlement(): Promise<void> {
  useEntitlementStore.setState({ entitlement: await slot.read() });
}

/** The store's answer applies even where the disk is full: the store is asked again at the next start. */
export async function adoptEntitlement(entitlement: Entitlement): Promise<void> {
  await slot
    .update((stored) => (isSameEntitlement(stored, entitlement) ? stored : entitlement))
    .catch(() => undefined);
  // Most checks only confirm, and a change here has every reminder and widget planned again.
  useEntitlementStore.setState((state) =>
    isSameEntitlement(state.entitlement, entitlement) ? state : { entitlement },
  );
}
