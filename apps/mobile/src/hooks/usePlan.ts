import type { PlanLimits } from '@journal/core';

import { limitsOf, useEntitlementStore } from '@/stores/billing/entitlementStore';

export function useLimits(): PlanLimits {
  return useEntitlementStore(limitsOf);
}
