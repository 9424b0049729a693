import { hasLabel, type Label } from '@journal/core';
import { useDeferredValue, useMemo, useRef, useState, type ComponentProps } from 'react';
import type { HostInstance } from 'react-native';

import type { SearchBox, TagFilter } from '@/components/search';
import { useLabels } from '@/hooks/useLabels';
import { moveFocusTo } from '@/lib/device/assistive';

interface SearchFilters {
  /** Lags behind the box while a long list is drawn. */
  query: string;
  tag: Label | undefined;
  box: Omit<ComponentProps<typeof SearchBox>, 'placeholder'>;
  tagFilter: ComponentProps<typeof TagFilter>;
  clear(): void;
}

/** A search box and a choice of the tags that `tagged` use. */
export function useSearchFilters(tagged: readonly { tagIds: string[] }[]): SearchFilters {
  const tags = useLabels('tag');
  const [query, setQuery] = useState('');
  const [tagId, setTagId] = useState<string | null>(null);
  const ref = useRef<HostInstance>(null);
  const usedIds = useMemo(() => [...new Set(tagged.flatMap(({ tagIds }) => tagIds))], [tagged]);
  const tag = tags.find(({ id }) => id === tagId);

  function onClear(): void {
    setQuery('');
    moveFocusTo(ref.current);
  }

  return {
    query: useDeferredValue(query),
    tag,
    box: { ref, query, onChange: setQuery, onClear },
    tagFilter: {
      tags: tags.filter((each) => each === tag || hasLabel(usedIds, each)),
      chosen: tag,
      onChange: setTagId,
    },
    clear() {
      onClear();
      setTagId(null);
    },
  };
}
