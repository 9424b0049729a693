import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Appear, IconDisc, Text, type IconName } from '@/components/ui';

interface SavedMarkProps {
  icon?: IconName;
  headline: string;
  detail: string;
}

/** A quiet success: the news in a review is not always good. */
export default function SavedMark({ icon = 'checkmark', headline, detail }: SavedMarkProps): ReactNode {
  return (
    <View className="items-center gap-3">
      <Appear springs>
        <IconDisc icon={icon} tone="action" />
      </Appear>
      <View className="max-w-full gap-0.5">
        <Text variant="title" level={2} className="text-center">
          {headline}
        </Text>
        <Text variant="meta" className="text-center">
          {detail}
        </Text>
      </View>
    </View>
  );
}
