import {
  BLANK_DECISION,
  checkCycleLength,
  pickedDay,
  readCycleLength,
  sameFields,
  type NewDecisionDraft,
} from '@journal/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useDraft, type DraftHandle } from '@/hooks/useDraft';
import { useLimits } from '@/hooks/usePlan';
import { useToday } from '@/hooks/useToday';
import { getDraft } from '@/stores/drafts/draftStore';
import { blankDecisionDraft } from '@/stores/journal/decisionActions';
import { decisionById } from '@/stores/journal/journalStore';

import { DEFAULT_CYCLE_DAYS } from '../cycle/CycleSheet';

/** The new decision, with what its link asks for: a review day (`due`), or a change of course (`after`, `note`). */
export function useNewDecisionDraft(): DraftHandle<NewDecisionDraft> {
  const {
    due = '',
    after = '',
    note,
  } = useLocalSearchParams<{ due?: string; after?: string; note?: string }>();
  const today = useToday();
  const limits = useLimits();
  const [start] = useState(() => {
    const linked: Partial<NewDecisionDraft> = {};
    if (pickedDay(due) && !checkCycleLength(readCycleLength(due, today), limits)) linked.cycleDays = due;
    const courseChange = decisionById(after)?.notes.find(({ id }) => id === note);
    if (courseChange) linked.follows = { decisionId: after, noteId: courseChange.id };
    const waiting = getDraft('new');
    return {
      waiting: waiting && { ...waiting, ...linked },
      untouched: { ...blankDecisionDraft(DEFAULT_CYCLE_DAYS), ...linked },
    };
  });
  return useDraft({ ...start, isUntouched: ({ fields }) => sameFields(BLANK_DECISION, fields) });
}
