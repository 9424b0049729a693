import type { Refusal, Result } from '@journal/core';
import { router } from 'expo-router';

import { useI18n } from '@/i18n/useI18n';
import { showToast } from '@/stores/toastStore';

import { leadsToPaywall } from './navigation';

interface RefusalHandler {
  /** Opens the Paywall for a limit of Basic, and shows anything else as a toast. */
  report(refusal: Refusal): void;
  /** For an action whose success needs nothing more from the screen. */
  watch(action: Promise<Result<unknown>>): void;
}

export function useRefusalHandler(): RefusalHandler {
  const words = useI18n();

  function report(refusal: Refusal): void {
    if (leadsToPaywall(refusal)) router.push({ pathname: '/paywall', params: { reason: refusal.code } });
    else showToast(words.refusal(refusal), 'problem');
  }

  return { report, watch: (action) => void action.then((result) => result.ok || report(result.refusal)) };
}
