import { useRef, type RefObject } from 'react';
import type { HostInstance } from 'react-native';

import type { Scroller } from '@/components/ui/FormScroll';
import { useReducedMotion } from '@/hooks/useReducedMotion';

const MARGIN = 8;

interface ScrollToTop {
  /** For the `Screen`. */
  scrollRef: RefObject<Scroller | null>;
  onScroll: (offset: number) => void;
  /** For one of its sections. */
  sectionRef: RefObject<HostInstance | null>;
  showTop: () => void;
}

/** Scrolls back to a section's top, and only if that has left the screen. */
export function useScrollToTop(): ScrollToTop {
  const animated = !useReducedMotion();
  const scrollRef = useRef<Scroller>(null);
  const sectionRef = useRef<HostInstance>(null);
  const offset = useRef(0);

  function showTop(): void {
    sectionRef.current?.measure((_x, top) => {
      if (top < offset.current) scrollRef.current?.scrollTo({ y: top - MARGIN, animated });
    });
  }

  return { scrollRef, onScroll: (y) => void (offset.current = y), sectionRef, showTop };
}
