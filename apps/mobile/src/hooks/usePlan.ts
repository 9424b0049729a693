import type { PlanLimits } from '@journal/core';

import { limitsOf, useEntitlementStore } from '@/stores/entitlementStore';

export function useLimits(): PlanLimits {
  return useEntitlementStore(limitsOf);
}
