import type { Label } from '@journal/core';
import type { ReactNode } from 'react';

import PillStrip from '@/components/decision/PillStrip';
import { PillGroup } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

interface TagFilterProps {
  tags: Label[];
  chosen: Label | undefined;
  onChange: (id: string | null) => void;
}

/** One tag or none. A second tap on the chosen one clears it. */
export default function TagFilter({ tags, chosen, onChange }: TagFilterProps): ReactNode {
  const { t } = useI18n();
  if (tags.length === 0) return null;
  return (
    <PillStrip>
      <PillGroup
        label={t('common.fields.tags')}
        options={tags}
        selected={chosen ? [chosen.id] : []}
        onPress={(id) => onChange(id === chosen?.id ? null : id)}
      />
    </PillStrip>
  );
}
