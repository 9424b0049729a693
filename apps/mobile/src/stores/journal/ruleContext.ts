import type { RuleContext } from '@journal/core';

import { clock, newId } from '@/lib/services';

import { currentLimits } from '../billing/entitlementStore';

// Forty random bits. Revisions store it, so it is kept short.
const EDIT_ID_LENGTH = 10;

/** Reads the clock itself, so that a rule never acts on a day that a screen still shows. */
export function ruleContext(): RuleContext {
  return { now: clock.now(), limits: currentLimits(), editId: newId().slice(-EDIT_ID_LENGTH), newId };
}
