import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, type ReactNode } from 'react';
import { View, type HostInstance } from 'react-native';

import { Appear, IconDisc, Text, type IconName } from '@/components/ui';
import { moveFocusTo } from '@/lib/assistive';

interface SavedMarkProps {
  icon?: IconName;
  headline: string;
  detail: string;
}

/** A quiet success, since the news is not always good. It takes the focus, so its screen sets `keepsFocus`. */
export default function SavedMark({ icon = 'checkmark', headline, detail }: SavedMarkProps): ReactNode {
  const heading = useRef<HostInstance>(null);
  useFocusEffect(useCallback(() => moveFocusTo(heading.current), []));

  return (
    <View className="items-center gap-3">
      <Appear springs>
        <IconDisc icon={icon} tone="action" />
      </Appear>
      <View className="max-w-full gap-0.5">
        <Text ref={heading} variant="title" level={2} className="text-center">
          {headline}
        </Text>
        <Text variant="meta" className="text-center">
          {detail}
        </Text>
      </View>
    </View>
  );
}
