import type { DecisionFields, Label } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, Text } from '@/components/ui';
import { useWords } from '@/i18n/useWords';

interface DecisionHeadingProps {
  fields: DecisionFields;
  tags: Label[];
  /** For a version of the decision that is not the current one. */
  minor?: boolean;
}

export default function DecisionHeading({ fields, tags, minor = false }: DecisionHeadingProps): ReactNode {
  const { t } = useWords();
  const own = tags.filter(({ id }) => fields.tagIds.includes(id));
  const important = fields.importance === 'high';

  return (
    <View className="gap-2">
      <Text selectable variant={minor ? 'strong' : 'title'} level={minor ? 3 : 2}>
        {fields.title}
      </Text>
      {(important || own.length > 0) && (
        <View className="flex-row flex-wrap gap-2">
          {important && <Badge tone="accent" icon="flag" label={t('decision.form.important')} />}
          {own.map(({ id, label }) => (
            <Badge key={id} icon="pricetag-outline" label={label} />
          ))}
        </View>
      )}
    </View>
  );
}
