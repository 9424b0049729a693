import { useEffect, useRef, type RefObject } from 'react';
import type { HostInstance } from 'react-native';

import { moveFocusTo } from '@/lib/device/assistive';

/** A control that goes away takes the focus with it. Whatever has this ref is given it when `count` falls. */
export function useFocusOnRemoval(count: number): RefObject<HostInstance | null> {
  const target = useRef<HostInstance>(null);
  const before = useRef(count);
  useEffect(() => {
    if (count < before.current) moveFocusTo(target.current);
    before.current = count;
  }, [count]);
  return target;
}
