import { LABEL_SHELVES, livingItems, mergeSameNames, type Label, type LabelKind } from '@journal/core';
import { useMemo } from 'react';

import { builtInLabels } from '@/i18n/builtIns';
import { useI18n } from '@/i18n/useI18n';
import { useLibraryStore } from '@/stores/library/libraryStore';

export function useOwnLabels(kind: LabelKind): Label[] {
  const own = useLibraryStore(({ library }) => library[LABEL_SHELVES[kind]]);
  return useMemo(() => livingItems(own).map(({ id, name }) => ({ id, label: name, builtIn: false })), [own]);
}

/** The built-in labels in today's language, then the user's own, each name once. Match ids with `hasLabel`. */
export function useLabels(kind: LabelKind): Label[] {
  const { t } = useI18n();
  const own = useOwnLabels(kind);
  return useMemo(() => mergeSameNames([...builtInLabels(kind, t), ...own]), [kind, own, t]);
}
