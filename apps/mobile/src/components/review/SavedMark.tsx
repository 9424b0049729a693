import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Appear, IconDisc, Text, type IconName, useArrivalFocus } from '@/components/ui';

interface SavedMarkProps {
  icon?: IconName;
  headline: string;
  detail: string;
  caption?: string;
}

/** A quiet success, since the news is not always good. It takes the focus, so its screen sets `keepsFocus`. */
export default function SavedMark({
  icon = 'checkmark',
  headline,
  detail,
  caption,
}: SavedMarkProps): ReactNode {
  const heading = useArrivalFocus();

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
        {caption !== undefined && (
          <Text variant="caption" className="text-center">
            {caption}
          </Text>
        )}
      </View>
    </View>
  );
}
