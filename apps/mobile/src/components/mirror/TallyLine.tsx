import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useLargeText } from '@/hooks/useLargeText';
import { cn } from '@/theme';

interface TallyLineProps {
  /** The line of column headings has none. */
  label?: string;
  children: ReactNode;
}

/** A line of the table. At large text its label moves above the cells. */
export default function TallyLine({ label, children }: TallyLineProps): ReactNode {
  return (
    <View aria-hidden={label === undefined} className="flex-row flex-wrap items-center gap-1">
      <View className={cn('grow', useLargeText() ? 'basis-full' : 'basis-[4rem]')}>
        {label !== undefined && (
          <Text aria-hidden variant="caption">
            {label}
          </Text>
        )}
      </View>
      <View className="shrink grow-[3] basis-[11rem] flex-row items-end gap-1">{children}</View>
    </View>
  );
}
