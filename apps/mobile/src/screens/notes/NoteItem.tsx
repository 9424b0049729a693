import type { Note } from '@journal/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { briefDay } from '@/components/cycle';
import { Passage, TimelineHeading, TimelineItem } from '@/components/decision';
import { InlineButton } from '@/components/form';
import { RatingDots } from '@/components/rating';
import { IconButton, Text } from '@/components/ui';
import { useDecision } from '@/hooks/useJournal';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';
import { selectDraft, useDraftStore } from '@/stores/drafts/draftStore';
import { deleteNote } from '@/stores/journal/noteActions';

import { logNextDecision } from './logNextDecision';
import ActionSheet from '../shell/ActionSheet';

interface NoteItemProps {
  decisionId: string;
  note: Note;
  hideConfidence: boolean;
  /** False while the same offer is up in a sheet. */
  offersNext: boolean;
  onCorrect: () => void;
}

export default function NoteItem({
  decisionId,
  note,
  hideConfidence,
  offersNext,
  onCorrect,
}: NoteItemProps): ReactNode {
  const words = useI18n();
  const { t } = words;
  const today = useToday();
  const next = useDecision(note.nextDecisionId ?? '');
  // A correction that was left overnight can still be reached, and is then saved as a new note.
  const begunCorrection = useDraftStore((state) => selectDraft(state, 'note', note.id) !== undefined);
  const [deleting, setDeleting] = useState(false);
  const changedCourse = note.kind === 'changedCourse';
  const date = briefDay(note.writtenOn, today, words);
  const tool = { size: 17, color: 'hint', className: '-my-2' } as const;

  return (
    <TimelineItem
      icon={changedCourse ? 'shuffle' : 'chatbox-outline'}
      tone={changedCourse ? 'notice' : 'neutral'}
    >
      <TimelineHeading title={t(changedCourse ? 'notes.changedCourse' : 'notes.label')} when={date}>
        {(note.writtenOn === today || begunCorrection) && (
          <IconButton
            {...tool}
            icon="create-outline"
            label={t('notes.correct', { date })}
            onPress={onCorrect}
          />
        )}
        <IconButton
          {...tool}
          icon="trash-outline"
          label={t('notes.remove', { date })}
          onPress={() => setDeleting(true)}
          className="-my-2 -mr-3"
        />
      </TimelineHeading>
      <Passage text={note.text} />
      {!hideConfidence && <RatingDots inline label={t('common.fields.confidence')} value={note.confidence} />}
      {next && (
        <InlineButton
          icon="arrow-forward"
          label={t('notes.ledTo', { title: next.title })}
          onPress={() => router.push(`/decision/${next.id}`)}
          className="-my-2"
        />
      )}
      {changedCourse && !next && offersNext && (
        <InlineButton
          icon="add"
          label={t('notes.logNext')}
          onPress={() => logNextDecision(decisionId, note.id)}
          className="-my-2"
        />
      )}
      {deleting && (
        <ActionSheet
          title={t('notes.removeTitle')}
          confirm={t('notes.removeConfirm')}
          danger
          action={() => deleteNote(decisionId, note)}
          onDone={() => setDeleting(false)}
          onClose={() => setDeleting(false)}
        >
          <Text numberOfLines={4}>{note.text}</Text>
        </ActionSheet>
      )}
    </TimelineItem>
  );
}
