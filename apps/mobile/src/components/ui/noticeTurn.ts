import { createContext, use, useId, useLayoutEffect } from 'react';

export interface NoticeSlot {
  /** Enters a banner in the stack, and gives the way to withdraw it. */
  enter(id: string, rank: number): () => void;
  shows(id: string): boolean;
}

export const NoticeSlotContext = createContext<NoticeSlot | null>(null);
export const NoticeRankContext = createContext(0);

/** Whether a banner may draw itself. Outside a `NoticeStack` it always may. */
export function useNoticeTurn(): boolean {
  const id = useId();
  const slot = use(NoticeSlotContext);
  const rank = use(NoticeRankContext);
  const enter = slot?.enter;
  useLayoutEffect(() => enter?.(id, rank), [enter, id, rank]);
  return slot?.shows(id) ?? true;
}
