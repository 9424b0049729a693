import { eventsBefore, hasReasoning, type CycleEntry, type Label } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { cn } from '@/theme';

import KeptReasoning from './KeptReasoning';
import SinceThen from './SinceThen';

interface CycleStoryProps {
  entry: CycleEntry;
  emotions: Label[];
  /** For each of its two parts. */
  className?: string;
}

/** The reasoning that a review judges, then what has happened since. A part with nothing in it is left out. */
export default function CycleStory({ entry, emotions, className }: CycleStoryProps): ReactNode {
  const events = eventsBefore(entry);
  const part = cn('gap-3', className);
  return (
    <>
      {hasReasoning(entry) && (
        <View className={part}>
          <KeptReasoning entry={entry} emotions={emotions} />
        </View>
      )}
      {events.length > 0 && (
        <View className={part}>
          <SinceThen events={events} />
        </View>
      )}
    </>
  );
}
