import { LABEL_SHELVES, livingItems, type Label, type LabelKind } from '@journal/core';
import { useMemo } from 'react';

import { builtInLabels } from '@/i18n/builtIns';
import { useI18n } from '@/i18n/useI18n';
import { useLibraryStore } from '@/stores/library/libraryStore';

/** The built-in labels in today's language, then the user's own. */
export function useLabels(kind: LabelKind): Label[] {
  const { t } = useI18n();
  const own = useLibraryStore(({ library }) => library[LABEL_SHELVES[kind]]);
  return useMemo(
    () => [
      ...builtInLabels(kind, t),
      ...livingItems(own).map(({ id, name }) => ({ id, label: name, builtIn: false })),
    ],
    [kind, own, t],
  );
}
