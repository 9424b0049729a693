import { useIsFocused, usePathname } from 'expo-router';
import { use, useEffect, useEffectEvent } from 'react';

import { takeBackButton } from '@/lib/device/backButton';

import { CoveredContext } from './CoveredContext';

/** While `active` and in view, Android's Back and a browser's call `onBack` instead of leaving the route. */
export function useBackButton(active: boolean, onBack: () => void): void {
  const focused = useIsFocused();
  const covered = use(CoveredContext);
  const path = usePathname();
  const handleBack = useEffectEvent(onBack);
  const takes = active && focused && !covered;

  useEffect(() => (takes ? takeBackButton(() => handleBack(), path) : undefined), [takes, path]);
}
