import { UPCOMING_DAYS } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, Button, Section, Text, type Action } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

const GROUP_TONES = { ready: 'accent', overdue: 'notice', upcoming: 'info' } as const;

interface GroupHeadingProps {
  name: keyof typeof GROUP_TONES;
  /** Only Upcoming is ever shown with none. */
  count: number;
  link?: Action;
}

export default function GroupHeading({ name, count, link }: GroupHeadingProps): ReactNode {
  const { t } = useI18n();
  return (
    <View className="gap-2 pt-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="max-w-full">
          <Section
            title={t(`today.sections.${name}`)}
            trailing={count > 0 && <Badge tone={GROUP_TONES[name]} label={String(count)} />}
          />
        </View>
        {link && <Button variant="quiet" size="small" {...link} className="-my-2 max-w-full px-0" />}
      </View>
      {count === 0 && <Text variant="meta">{t('today.nothingNear', { days: UPCOMING_DAYS })}</Text>}
    </View>
  );
}
