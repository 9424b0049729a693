import type { StoryEvent } from '@journal/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Passage } from '@/components/decision';
import { InlineButton } from '@/components/form';
import { Text } from '@/components/ui';
import { useI18n, type Words } from '@/i18n/useI18n';
import { cn } from '@/theme';

const SHOWN = 4;

function captionOf(event: StoryEvent, { t, day }: Words): string {
  const parts = [day(event.day)];
  if (event.kind === 'review') {
    parts.push(t('review.cycle.length', { count: event.cycle.lengthDays }));
    if (event.review.interim) parts.push(t('review.interim.label'));
  } else {
    if (event.note.kind === 'changedCourse') parts.push(t('notes.changedCourse'));
    if (event.note.confidence !== null)
      parts.push(t('review.story.confidence', { value: event.note.confidence }));
  }
  return parts.join(' · ');
}

/** The notes and earlier reviews, oldest first. Of many, the earlier ones are folded. */
export default function SinceThen({ events }: { events: readonly StoryEvent[] }): ReactNode {
  const words = useI18n();
  const { t } = words;
  const [unfolded, setUnfolded] = useState(false);
  const earlier = events.length > SHOWN + 1 ? events.length - SHOWN : 0;

  return (
    <>
      <Text level={3} variant="caption" className="font-bold uppercase tracking-widest text-action">
        {t('review.story.since')}
      </Text>
      {earlier > 0 && (
        <InlineButton
          label={unfolded ? t('decision.detail.less') : t('review.story.earlier', { count: earlier })}
          aria-expanded={unfolded}
          onPress={() => setUnfolded(!unfolded)}
          className="-my-3"
        />
      )}
      {events.slice(unfolded ? 0 : earlier).map((event, index, shown) => (
        <View
          key={index - shown.length}
          className={cn('gap-2 border-l-2 pl-3', event.kind === 'review' ? 'border-action' : 'border-line')}
        >
          <Passage
            label={captionOf(event, words)}
            text={event.kind === 'review' ? event.review.actualOutcome : event.note.text}
          />
          {event.kind === 'review' && (
            <Passage label={t('common.fields.lesson')} text={event.review.lesson} />
          )}
        </View>
      ))}
    </>
  );
}
