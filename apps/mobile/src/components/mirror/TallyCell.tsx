import type { ReactNode } from 'react';

import { Text, Touchable } from '@/components/ui';
import { cn } from '@/theme';

interface TallyCellProps {
  /** What is counted, for a screen reader. */
  name: string;
  count: number;
  caption?: string;
  onPress: () => void;
}

// One colour for every cell: no corner of the table is the right one.
export default function TallyCell({ name, count, caption, onPress }: TallyCellProps): ReactNode {
  const tone = count > 0 ? 'text-info' : 'text-muted';
  return (
    <Touchable
      disabled={count === 0}
      onPress={onPress}
      aria-label={`${name}: ${count}`}
      className={cn(
        'min-h-11 flex-1 items-center justify-center rounded-input p-1.5',
        count > 0 ? 'bg-info-tint' : 'bg-sunken',
      )}
    >
      <Text variant={count > 0 ? 'strong' : 'body'} className={cn('tabular-nums', tone)}>
        {count}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" className={cn('max-w-full text-center', tone)}>
          {caption}
        </Text>
      )}
    </Touchable>
  );
}
