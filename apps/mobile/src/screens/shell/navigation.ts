import { nextStepOf, type CycleEntry, type Day, type Refusal } from '@journal/core';
import { router, type Href } from 'expo-router';

/** A deep link has no screen beneath it, so it goes to `fallback`. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** Where a row or a reminder leads: the letter first, then the review, else the decision. */
export function hrefOfCycle({ decision, cycle }: CycleEntry, today: Day): Href {
  const step = nextStepOf(cycle, today);
  return step === 'ritual' || step === 'review' ? `/cycle/${cycle.id}/${step}` : `/decision/${decision.id}`;
}

export function leadsToPaywall({ code }: Refusal<string>): boolean {
  return code === 'needs-pro' || code === 'decision-cap';
}
