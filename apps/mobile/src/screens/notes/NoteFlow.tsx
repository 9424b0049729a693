import type { Decision, Note } from '@journal/core';
import { useState, type ReactNode } from 'react';

import { Sheet, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { showToast } from '@/stores/toastStore';

import { logNextDecision } from './logNextDecision';
import NoteSheet from './NoteSheet';

interface NoteFlowProps {
  decision: Decision;
  /** The note to correct. Without it, a new one is written. */
  note?: Note;
  onSaved?: () => void;
  onClose: () => void;
}

/** The note sheet and, after a change of course, the offer to log the new decision. */
export default function NoteFlow({ decision, note, onSaved, onClose }: NoteFlowProps): ReactNode {
  const { t } = useI18n();
  const [courseChangeId, setCourseChangeId] = useState<string>();

  function handleSaved(saved: Note | undefined): void {
    onSaved?.();
    if (saved?.kind === 'changedCourse' && note?.kind !== 'changedCourse') return setCourseChangeId(saved.id);
    showToast(t('notes.saved'));
    onClose();
  }

  function handleLog(noteId: string): void {
    onClose();
    logNextDecision(decision.id, noteId);
  }

  if (!courseChangeId)
    return <NoteSheet decision={decision} note={note} onSaved={handleSaved} onClose={onClose} />;
  return (
    <Sheet
      visible
      title={t('notes.offerTitle')}
      primary={{ label: t('notes.logNext'), onPress: () => handleLog(courseChangeId) }}
      secondary={{ label: t('common.notNow'), onPress: onClose }}
      onClose={onClose}
    >
      <Text>{t('notes.offerBody')}</Text>
    </Sheet>
  );
}
