import type { Label } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, MenuGroup } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

export default function BuiltInLabels({ labels }: { labels: Label[] }): ReactNode {
  const { t } = useI18n();

  return (
    <MenuGroup title={t('library.builtIn')} footnote={t('library.builtInNote')}>
      <View className="flex-row flex-wrap gap-2 p-4">
        {labels.map(({ id, label }) => (
          <Badge key={id} label={label} />
        ))}
      </View>
    </MenuGroup>
  );
}
