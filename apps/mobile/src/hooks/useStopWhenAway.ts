import { useIsFocused } from 'expo-router';
import { useContext, useEffect, useEffectEvent } from 'react';

import { appPresence } from '@/lib/services';

import { CoveredContext } from './CoveredContext';

/** Calls `stop` when the app is left, the screen is left or covered, or the component goes. */
export function useStopWhenAway(stop: () => void): void {
  const focused = useIsFocused();
  const covered = useContext(CoveredContext);
  const onAway = useEffectEvent(stop);

  useEffect(() => {
    const unsubscribe = appPresence.onChange((presence) => presence !== 'active' && onAway());
    return () => {
      unsubscribe();
      onAway();
    };
  }, [focused, covered]);
}
