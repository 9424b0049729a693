import { loadFold, type Fold } from '@journal/core/search';
import { yieldToUi } from '@journal/storage';
import { chunk } from 'es-toolkit/array/chunk';
import { useEffect, useEffectEvent, useState } from 'react';

const ITEMS_BETWEEN_FRAMES = 100;

type Prepare<Item> = (item: Item, fold: Fold) => unknown;

/**
 * Loads text folding, and runs `prepare` on each item a few at a time, so that a large journal never holds up a
 * keystroke. Null until then, and while there are no items. Only the first items are prepared: later changes are few.
 */
export function useSearchFold<Item>(items: readonly Item[], prepare: Prepare<Item>): Fold | null {
  const current = useEffectEvent(() => ({ items, prepare }));
  const [{ fold, error }, setLoaded] = useState<{ fold?: Fold; error?: unknown }>({});

  const needed = items.length > 0;

  useEffect(() => {
    if (!needed) return;
    const first = current();
    let mounted = true;
    async function load(): Promise<void> {
      const loaded = await loadFold();
      for (const [place, part] of chunk(first.items, ITEMS_BETWEEN_FRAMES).entries()) {
        if (place > 0) await yieldToUi();
        if (!mounted) return;
        for (const item of part) first.prepare(item, loaded);
      }
      setLoaded({ fold: loaded });
    }
    load().catch((reason: unknown) => setLoaded({ error: reason }));
    return () => void (mounted = false);
  }, [needed]);

  if (error) throw error;
  return fold ?? null;
}
