import { idsOfLabel, labelsAmong, type DecisionFields, type ReviewedEntry } from '@journal/core';
import {
  indexTitles,
  lessonForTags,
  lessonForTitle,
  lessonsOf,
  pastTitleTerms,
} from '@journal/core/learning';
import { useEffect, useMemo, useState } from 'react';

import { useDelayedDecisions } from '@/hooks/useJournal';
import { useLabels } from '@/hooks/useLabels';
import { useSearchFold } from '@/hooks/useSearchFold';

/** Without a pause, "car" would match on the way to "career". */
const TYPING_PAUSE_MS = 350;

interface PastLesson {
  /** The field that found it. */
  field: 'title' | 'tagIds';
  lesson: ReviewedEntry;
}

/**
 * The one lesson to show beside a new decision: by its title, else by its tags. While `typingBelowTitle`, the
 * title's lesson neither comes nor goes, because that would move the field being typed in.
 */
export function usePastLesson(
  { title, tagIds }: DecisionFields,
  typingBelowTitle: boolean,
): PastLesson | null {
  const decisions = useDelayedDecisions();
  const lessons = useMemo(() => lessonsOf(decisions), [decisions]);
  const tags = useLabels('tag');
  const fold = useSearchFold(lessons, pastTitleTerms);
  const index = useMemo(() => fold && indexTitles(lessons, fold), [lessons, fold]);
  const [byTitle, setByTitle] = useState<ReviewedEntry | null>(null);
  const byTags = useMemo(
    () => lessonForTags(lessons, labelsAmong(tags, tagIds).flatMap(idsOfLabel)),
    [lessons, tags, tagIds],
  );

  useEffect(() => {
    if (!index || index.lessons.length === 0 || typingBelowTitle) return;
    const timer = setTimeout(() => setByTitle(lessonForTitle(index, title)), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [index, title, typingBelowTitle]);

  if (byTitle) return { field: 'title', lesson: byTitle };
  return byTags && { field: 'tagIds', lesson: byTags };
}
