import type { RuleContext } from '@journal/core';

import { clock, newId } from '@/lib/services';

import { currentLimits } from '../billing/entitlementStore';
import { useDeviceStore } from '../deviceStore';

/** Reads the clock itself, so that a rule never acts on a day that a screen still shows. */
export function ruleContext(): RuleContext {
  return { now: clock.now(), limits: currentLimits(), deviceId: useDeviceStore.getState().deviceId, newId };
}
