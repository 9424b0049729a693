import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui';
import { cn, TONES, type Tone } from '@/theme';

interface TimelineItemProps {
  icon: IconName;
  tone?: Tone;
  /** No line runs on from the last one. */
  last?: boolean;
  children: ReactNode;
}

export default function TimelineItem({
  icon,
  tone = 'neutral',
  last = false,
  children,
}: TimelineItemProps): ReactNode {
  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <View className={cn('size-7 items-center justify-center rounded-full', TONES[tone].tint)}>
          <Icon name={icon} size={14} color={TONES[tone].color} />
        </View>
        {!last && <View className="my-1 w-px flex-1 bg-line-strong" />}
      </View>
      <View className={cn('flex-1 gap-2', !last && 'pb-6')}>{children}</View>
    </View>
  );
}
