import { BUILT_IN_TAGS, type CycleEntry } from '@journal/core';
import type { ReactNode } from 'react';

import { WritingArea } from '@/components/compose';
import { useLimits } from '@/hooks/usePlan';
import { useI18n } from '@/i18n/useI18n';
import { writeLetterText } from '@/stores/drafts/letterDraftActions';
import type { Paper } from '@/theme/skins';

import type { ReportProblem } from './composeProblem';
import { useLetterDraft } from './useLetterDraft';

const PROMPTS = ['afraid', 'wrong', 'forgiven', 'givingUp', 'today', 'kind'] as const;

interface DraftTextProps extends CycleEntry {
  paper: Paper;
  onProblem: ReportProblem;
}

/** The only part of Compose that a keystroke redraws. */
export default function DraftText({ decision, cycle, paper, onProblem }: DraftTextProps): ReactNode {
  const { t } = useI18n();
  const text = useLetterDraft(cycle.id, 'text');
  const { letterCharacters: limit } = useLimits();
  const tag = BUILT_IN_TAGS.find((id) => decision.tagIds.includes(id));
  const prompts = [
    ...(tag ? [t(`compose.tagPrompts.${tag}`)] : []),
    ...PROMPTS.map((name) => t(`compose.prompts.${name}`)),
  ];

  function handleChange(next: string): void {
    void writeLetterText(cycle.id, next);
    onProblem(null);
  }

  return (
    <WritingArea
      text={text}
      limit={limit}
      prompts={prompts}
      paper={paper}
      onChange={handleChange}
      onOverflow={(count) => onProblem(t('compose.didNotFit', { count, limit: limit.toLocaleString('en') }))}
    />
  );
}
