import { useEffect, useRef, useState, type RefObject } from 'react';
import type { HostInstance } from 'react-native';

import type { Scroller } from '@/components/ui/FormScroll';
import { useReducedMotion } from '@/hooks/useReducedMotion';

interface TimelineScroll {
  scrollRef: RefObject<Scroller | null>;
  /** For the view above the timeline. */
  summaryRef: RefObject<HostInstance | null>;
  scrollToTimeline: () => void;
}

/** Brings what was just added into view, since a long summary puts the timeline under the fold. */
export function useScrollToTimeline(): TimelineScroll {
  const animated = !useReducedMotion();
  const scrollRef = useRef<Scroller>(null);
  const summaryRef = useRef<HostInstance>(null);
  const [request, setRequest] = useState<{ animated: boolean }>();

  // After the next render, because what was added can make both the summary and the page taller.
  useEffect(() => {
    if (!request) return;
    summaryRef.current?.measure((_x, _y, _width, height) =>
      scrollRef.current?.scrollTo({ y: height, ...request }),
    );
  }, [request]);

  return { scrollRef, summaryRef, scrollToTimeline: () => setRequest({ animated }) };
}
