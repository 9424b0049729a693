import type { Template } from '@journal/core';
import { useMemo } from 'react';

import { useWords } from '@/i18n/useI18n';
import { listTemplates } from '@/stores/library/libraryActions';
import { useLibraryStore } from '@/stores/library/libraryStore';

export function useTemplates(): Template[] {
  const { t } = useWords();
  const own = useLibraryStore(({ library }) => library.templates);
  return useMemo(() => listTemplates(own, t), [own, t]);
}
