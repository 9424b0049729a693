import { dayOfDecision, type DecisionEntry } from '@journal/core';
import type { MatchedPassage } from '@journal/core/search';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CycleSummary } from '@/components/cycle';
import { SnippetText } from '@/components/search';
import { Text } from '@/components/ui';
import { useCaptureBlock } from '@/hooks/useCaptureBlock';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';

interface DecisionRowProps {
  entry: DecisionEntry;
  /** What a search matched. */
  passage: MatchedPassage | null;
}

export default function DecisionRow({ entry, passage }: DecisionRowProps): ReactNode {
  const { t, day } = useI18n();
  const today = useToday();
  useCaptureBlock(passage?.kind === 'letter');
  const decided = t('learning.decidedOn', { date: day(dayOfDecision(entry.decision), 'short') });
  const sourceOf = ({ kind }: MatchedPassage): string =>
    t(kind === 'note' || kind === 'letter' ? `learning.sources.${kind}` : `common.fields.${kind}`);
  const found = passage ? [sourceOf(passage), passage.before + passage.match + passage.after] : [];

  return (
    <CycleSummary
      showsResult
      entry={entry}
      today={today}
      spoken={[decided, ...found].join(', ')}
      onPress={() => router.push(`/decision/${entry.decision.id}`)}
    >
      <Text variant="caption">{decided}</Text>
      {passage && <SnippetText source={sourceOf(passage)} snippet={passage} />}
    </CycleSummary>
  );
}
