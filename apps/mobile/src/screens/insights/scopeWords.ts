import { labelsAmong, MEMORY_READINGS, RESULT_READINGS, SOUNDNESS_ANSWERS } from '@journal/core';
import {
  HALVES,
  parsePeriod,
  RATING_STEPS,
  type FigureContext,
  type FigureScope,
} from '@journal/core/insights';

import { periodName } from '@/components/insights';
import type { Words } from '@/i18n/useI18n';

/** Such as "Confidence 5 · Recent". A link may hold anything, so only known values are named. */
export function scopeWords(scope: FigureScope, { tags, emotions }: FigureContext, words: Words): string {
  const { t } = words;
  const name = <Value>(
    values: readonly Value[],
    given: string | undefined,
    say: (value: Value) => string,
  ): string[] => values.filter((value) => String(value) === given).map(say);
  const period = parsePeriod(String(scope.period));

  return [
    ...(period ? [periodName(period, words)] : []),
    ...[...labelsAmong(tags, [scope.tag ?? null]), ...labelsAmong(emotions, [scope.emotion ?? null])].map(
      ({ label }) => label,
    ),
    ...name(['high'], scope.confidence, () => t('insights.highConfidence')),
    ...name(RATING_STEPS, scope.confidence, (value) => t('insights.facts.confidence', { value })),
    ...name(RATING_STEPS, scope.satisfaction, (value) => t('insights.facts.satisfaction', { value })),
    ...name(HALVES, scope.half, (half) => t(`insights.asExpected.${half}`)),
    ...name(SOUNDNESS_ANSWERS, scope.soundness, (answer) => t(`mirror.tally.soundness.${answer}`)),
    ...name(RESULT_READINGS, scope.result, (result) => t(`mirror.tally.result.${result}`)),
    ...name(MEMORY_READINGS, scope.memory, (memory) => t(`mirror.tally.memory.${memory}`)),
  ].join(' · ');
}
