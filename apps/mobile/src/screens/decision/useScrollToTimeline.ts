import { useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Scroller } from '@/components/ui/FormScroll';
import { useReducedMotion } from '@/hooks/useReducedMotion';

interface TimelineScroll {
  scrollRef: RefObject<Scroller | null>;
  /** For the view above the timeline. */
  handleSummaryLayout: (event: LayoutChangeEvent) => void;
  scrollToTimeline: () => void;
}

/** Brings what was just added into view, since a long summary puts the timeline under the fold. */
export function useScrollToTimeline(): TimelineScroll {
  const animated = !useReducedMotion();
  const scrollRef = useRef<Scroller>(null);
  const summaryHeight = useRef(0);
  const [request, setRequest] = useState<{ animated: boolean }>();

  // After the next render, when the page has grown enough to scroll that far.
  useEffect(() => {
    if (request) scrollRef.current?.scrollTo({ y: summaryHeight.current, ...request });
  }, [request]);

  return {
    scrollRef,
    handleSummaryLayout: ({ nativeEvent }) => void (summaryHeight.current = nativeEvent.layout.height),
    scrollToTimeline: () => setRequest({ animated }),
  };
}
