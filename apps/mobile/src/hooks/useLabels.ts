import { BUILT_IN_EMOTIONS, BUILT_IN_TAGS, type Label, type LabelKind } from '@journal/core';
import { useMemo } from 'react';

import { useWords } from '@/i18n/useWords';
import { useLibraryStore } from '@/stores/libraryStore';

/** The built-in labels in today's language, then the user's own. */
export function useLabels(kind: LabelKind): Label[] {
  const { t } = useWords();
  const own = useLibraryStore(({ library }) => (kind === 'tag' ? library.tags : library.emotions));
  return useMemo(() => {
    const builtIn =
      kind === 'tag'
        ? BUILT_IN_TAGS.map((id) => ({ id, label: t(`labels.tags.${id}`), builtIn: true }))
        : BUILT_IN_EMOTIONS.map((id) => ({ id, label: t(`labels.emotions.${id}`), builtIn: true }));
    return [
      ...builtIn,
      ...own.filter((label) => !label.deleted).map(({ id, name }) => ({ id, label: name, builtIn: false })),
    ];
  }, [kind, own, t]);
}
