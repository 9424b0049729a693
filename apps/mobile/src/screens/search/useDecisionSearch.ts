import { isBlank, type Decision, type ListedDecision } from '@journal/core';
import {
  foldedTextOf,
  indexDecisions,
  matchedPassage,
  searchIndex,
  termsOf,
  type MatchedPassage,
} from '@journal/core/search';
import { useMemo } from 'react';

import { useLabels } from '@/hooks/useLabels';
import { useSearchFold } from '@/hooks/useSearchFold';
import { useToday } from '@/hooks/useToday';

interface DecisionSearch {
  /** Null while a query waits for the index. */
  found: readonly ListedDecision[] | null;
  passageOf(decision: Decision): MatchedPassage | null;
}

export function useDecisionSearch(decisions: readonly ListedDecision[], query: string): DecisionSearch {
  const today = useToday();
  const tags = useLabels('tag');
  const emotions = useLabels('emotion');
  const fold = useSearchFold(decisions, ({ decision }, loaded) => foldedTextOf(decision, today, loaded));
  const context = useMemo(() => fold && { fold, today, tags, emotions }, [fold, today, tags, emotions]);
  const index = useMemo(() => context && indexDecisions(decisions, context), [decisions, context]);

  return useMemo((): DecisionSearch => {
    if (isBlank(query) || decisions.length === 0) return { found: decisions, passageOf: () => null };
    if (!context || !index) return { found: null, passageOf: () => null };
    const terms = termsOf(query, context.fold);
    return {
      found: searchIndex(index, terms),
      passageOf: (decision) => matchedPassage(decision, terms, context),
    };
  }, [decisions, query, context, index]);
}
