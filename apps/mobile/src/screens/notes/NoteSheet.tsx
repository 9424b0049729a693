import {
  BLANK_NOTE,
  correctableNote,
  noteFieldsOf,
  sameNoteFields,
  type Decision,
  type Note,
  type NoteDraft,
  type Refusal,
} from '@journal/core';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, type HostInstance } from 'react-native';

import { ConfidenceScale } from '@/components/decision';
import { LongField } from '@/components/form';
import { Banner, MenuGroup, Sheet, SwitchRow } from '@/components/ui';
import { useBusy } from '@/hooks/useBusy';
import { useDraft } from '@/hooks/useDraft';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';
import { haptic } from '@/lib/device/haptics';
import { showField } from '@/lib/device/showField';
import { getDraft } from '@/stores/drafts/draftStore';
import { saveNote } from '@/stores/journal/noteActions';

interface NoteSheetProps {
  decision: Decision;
  /** The note to correct. Without it, a new one is written. */
  note?: Note;
  onSaved: (note: Note | undefined) => void;
  onClose: () => void;
}

/** It is open for as long as it is drawn. Closing it keeps what was typed as a draft. */
export default function NoteSheet({ decision, note, onSaved, onClose }: NoteSheetProps): ReactNode {
  const words = useI18n();
  const { t } = words;
  const today = useToday();
  const [busy, run] = useBusy();
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const input = useRef<HostInstance>(null);
  const start = noteFieldsOf(note ?? BLANK_NOTE);
  const { draft, unsaved, changeFields } = useDraft<NoteDraft>({
    waiting: getDraft('note', note?.id ?? decision.id),
    untouched: {
      kind: 'note',
      decisionId: decision.id,
      fields: start,
      corrects: note ? { id: note.id, revision: note.revision } : null,
    },
    isUntouched: ({ fields }) => sameNoteFields(fields, start),
  });
  const { fields, corrects } = draft;
  const changedCourse = fields.kind === 'changedCourse';
  const tooLate = !busy && corrects !== null && !correctableNote(decision, corrects, today);
  const failure = refusal && !refusal.field ? words.refusal(refusal) : null;

  async function handleSave(): Promise<void> {
    const saved = await saveNote(draft);
    haptic(saved.ok ? 'success' : 'warning');
    if (!saved.ok) {
      if (saved.refusal.field && input.current) showField(input.current);
      return setRefusal(saved.refusal);
    }
    Keyboard.dismiss();
    onSaved(saved.value.notes.findLast((each) => sameNoteFields(each, fields)));
  }

  function handleType(text: string): void {
    setRefusal(null);
    changeFields({ text });
  }

  return (
    <Sheet
      visible
      title={t(note ? 'notes.correctTitle' : 'notes.add')}
      primary={{ label: t('notes.save'), busy, onPress: () => run(handleSave) }}
      error={failure ?? (unsaved ? t('common.draftUnsaved') : null)}
      onClose={onClose}
    >
      {tooLate && <Banner tone="info" icon="information-circle-outline" message={t('notes.tooLate')} />}
      <LongField
        ref={input}
        autoFocus
        label={t('notes.label')}
        note={words.day(today)}
        placeholder={t(changedCourse ? 'notes.courseHint' : 'notes.hint')}
        value={fields.text}
        error={refusal?.field ? words.refusal(refusal) : null}
        onChangeText={handleType}
        // A sheet does not follow the caret, so the box scrolls by itself.
        className="max-h-48"
      />
      <ConfidenceScale
        name={t('notes.confidence')}
        value={fields.confidence}
        onChange={(confidence) => changeFields({ confidence })}
      />
      <MenuGroup>
        <SwitchRow
          icon="shuffle"
          tone="notice"
          label={t('notes.changedCourse')}
          detail={t('notes.stillWaits')}
          on={changedCourse}
          onChange={(on) => changeFields({ kind: on ? 'changedCourse' : 'note' })}
        />
      </MenuGroup>
    </Sheet>
  );
}
