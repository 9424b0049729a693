import type { Template } from '@journal/core';
import { useMemo } from 'react';

import { useI18n } from '@/i18n/useI18n';
import { listTemplates } from '@/stores/library/libraryActions';
import { useLibraryStore } from '@/stores/library/libraryStore';

export function useTemplates(): Template[] {
  const { t } = useI18n();
  const own = useLibraryStore(({ library }) => library.templates);
  return useMemo(() => listTemplates(own, t), [own, t]);
}
