import { timelineOf, type Cycle, type Decision, type Note, type TimelineEvent } from '@journal/core';
import { router } from 'expo-router';
import { Fragment, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { briefDay } from '@/components/cycle';
import { TimelineHeading, TimelineItem } from '@/components/decision';
import { InlineButton } from '@/components/form';
import { useFocusOnRemoval } from '@/hooks/useFocusOnRemoval';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';

import CycleItem from '../cycle/CycleItem';
import NoteItem from '../notes/NoteItem';

/** A decision can hold thousands of notes. */
const PAGE = 20;

interface DecisionTimelineProps {
  decision: Decision;
  /** The unreviewed cycle that comes next. */
  leading: Cycle | undefined;
  addedId: string | undefined;
  hideExpectation: boolean;
  writingNote: boolean;
  onCorrectNote: (note: Note) => void;
}

export default function DecisionTimeline({
  decision,
  leading,
  addedId,
  hideExpectation,
  writingNote,
  onCorrectNote,
}: DecisionTimelineProps): ReactNode {
  const words = useI18n();
  const { t } = words;
  const today = useToday();
  const events = useMemo(() => timelineOf(decision), [decision]);
  const list = useFocusOnRemoval(events.length);
  const [shown, setShown] = useState(PAGE);
  const latestReview = events.find((event) => event.kind === 'cycle' && event.cycle.review);
  const openIds = [leading?.id ?? latestReview?.key, addedId];

  function draw(event: TimelineEvent): ReactNode {
    const when = briefDay(event.day, today, words);
    switch (event.kind) {
      case 'cycle':
        return (
          <CycleItem
            entry={{ decision, cycle: event.cycle }}
            leads={event.cycle === leading}
            startsOpen={openIds.includes(event.cycle.id)}
            hideExpectation={hideExpectation}
          />
        );
      case 'note':
        return (
          <NoteItem
            decisionId={decision.id}
            note={event.note}
            hideConfidence={hideExpectation}
            offersNext={!writingNote}
            onCorrect={() => onCorrectNote(event.note)}
          />
        );
      case 'letter': {
        const { letter, cycle } = event;
        const opened =
          letter.state === 'opened' &&
          t('decision.cycle.opened', { date: briefDay(letter.openedOn, today, words) });
        return (
          <TimelineItem icon={opened ? 'mail-open' : 'mail'} tone="accent">
            <TimelineHeading
              title={t('decision.cycle.stops.sealed')}
              when={opened ? `${when} · ${opened}` : when}
            />
            {opened && (
              <InlineButton
                label={t('decision.cycle.readAgain')}
                onPress={() => router.push(`/cycle/${cycle.id}/letter`)}
                className="-my-3"
              />
            )}
          </TimelineItem>
        );
      }
      case 'decided':
        return (
          <TimelineItem icon="git-branch-outline" tone="action" last>
            <TimelineHeading title={t('decision.cycle.stops.decided')} when={when} />
          </TimelineItem>
        );
    }
  }

  return (
    <View>
      <View ref={list} role="list">
        {events.slice(0, shown).map((event) => (
          <Fragment key={event.key}>{draw(event)}</Fragment>
        ))}
      </View>
      {events.length > shown && (
        <InlineButton
          icon="chevron-down"
          label={t('decision.detail.earlier')}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </View>
  );
}
