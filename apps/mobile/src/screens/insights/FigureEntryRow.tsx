import { dayOfDecision, labelsAmong, type DecisionEntry } from '@journal/core';
import type { FigureName } from '@journal/core/insights';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { briefDay } from '@/components/cycle';
import { Row } from '@/components/ui';
import { useLabels } from '@/hooks/useLabels';
import { useToday } from '@/hooks/useToday';
import { cycleNameAmongOthers } from '@/i18n/cycleName';
import { useI18n } from '@/i18n/useI18n';

type Fact =
  | 'decided'
  | 'due'
  | 'opened'
  | 'reviewed'
  | 'confidence'
  | 'remembered'
  | 'satisfaction'
  | 'regret'
  | 'asExpected'
  | 'emotions';

/** What a row says, so that the reader can check its figure. */
const FACTS: Record<FigureName, Fact[]> = {
  decisions: ['decided'],
  openedLetters: ['opened'],
  reviews: ['reviewed', 'satisfaction'],
  onTime: ['due', 'reviewed'],
  overconfidence: ['confidence', 'satisfaction'],
  mismatch: ['confidence', 'satisfaction'],
  regretEmotion: ['regret', 'emotions'],
  satisfaction: ['satisfaction', 'reviewed'],
  regret: ['regret', 'reviewed'],
  asExpected: ['asExpected', 'confidence'],
  judgement: ['satisfaction', 'reviewed'],
  memory: ['confidence', 'remembered'],
};

interface FigureEntryRowProps {
  figure: FigureName;
  entry: DecisionEntry;
  counted: boolean;
}

export default function FigureEntryRow({ figure, entry, counted }: FigureEntryRowProps): ReactNode {
  const words = useI18n();
  const { t } = words;
  const today = useToday();
  const emotions = useLabels('emotion');
  const { decision, cycle } = entry;
  const { review, letter } = cycle ?? {};
  const dated = (fact: 'decided' | 'due' | 'opened' | 'reviewed', day?: string): string | undefined =>
    day && t(`insights.facts.${fact}`, { date: briefDay(day, today, words) });
  const rated = (
    fact: 'confidence' | 'remembered' | 'satisfaction' | 'regret',
    value?: number | null,
  ): string | undefined => (typeof value === 'number' ? t(`insights.facts.${fact}`, { value }) : undefined);

  const facts: Record<Fact, string | null | undefined> = {
    decided: dated('decided', dayOfDecision(decision)),
    due: dated('due', cycle?.dueDate),
    opened: letter?.state === 'opened' ? dated('opened', letter.openedOn) : null,
    reviewed: dated('reviewed', review?.reviewedOn) ?? t('insights.facts.unreviewed'),
    confidence: review && rated('confidence', cycle?.expectation.confidence),
    remembered: rated('remembered', review?.rememberedConfidence),
    satisfaction: rated('satisfaction', review?.satisfaction),
    regret: rated('regret', review?.regret),
    asExpected: review?.asExpected && t(`insights.facts.asExpected.${review.asExpected}`),
    emotions: labelsAmong(emotions, decision.emotionIds)
      .map(({ label }) => label)
      .join(t('insights.separator')),
  };
  const line = FACTS[figure]
    .map((fact) => facts[fact])
    .filter(Boolean)
    .join(' · ');

  return (
    <Row
      icon={figure === 'openedLetters' ? 'mail-open-outline' : 'trail-sign-outline'}
      tone={counted ? 'info' : 'neutral'}
      title={decision.title}
      meta={[line, cycle && cycleNameAmongOthers({ decision, cycle }, words)].filter(Boolean).join('\n')}
      onPress={() => router.push(`/decision/${decision.id}`)}
    />
  );
}
