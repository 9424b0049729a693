import { useFocusEffect } from 'expo-router';
import { use, useCallback, useRef, type RefObject } from 'react';
import type { HostInstance } from 'react-native';

import { CoveredContext } from '@/hooks/CoveredContext';
import { moveFocusTo } from '@/lib/device/assistive';

/** For a screen's heading: the control that led here is hidden now, and the focus would be lost with it. */
export function useArrivalFocus(wanted = true): RefObject<HostInstance | null> {
  const heading = useRef<HostInstance>(null);
  const takesFocus = !use(CoveredContext) && wanted;
  useFocusEffect(
    useCallback(() => {
      if (takesFocus) moveFocusTo(heading.current);
    }, [takesFocus]),
  );
  return heading;
}
