import { labelsAmong, type DecisionFields, type Label } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

interface DecisionBadgesProps {
  fields: DecisionFields;
  tags: Label[];
}

export default function DecisionBadges({ fields, tags }: DecisionBadgesProps): ReactNode {
  const { t } = useI18n();
  const own = labelsAmong(tags, fields.tagIds);
  const important = fields.importance === 'high';
  if (!important && own.length === 0) return null;

  return (
    <View className="mt-1 flex-row flex-wrap gap-2">
      {important && <Badge tone="accent" icon="flag" label={t('decision.form.important')} />}
      {own.map(({ id, label }) => (
        <Badge key={id} icon="pricetag-outline" label={label} />
      ))}
    </View>
  );
}
