import { readJudgement, readMemory, type ReviewedEntry } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text, type IconName } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

interface ReadingsProps extends Pick<ReviewedEntry, 'cycle' | 'review'> {
  emotion?: string;
}

/** What the optional answers say, in words that describe and never advise. */
export default function Readings({ cycle, review, emotion }: ReadingsProps): ReactNode {
  const { t } = useI18n();
  const remembered = review.rememberedConfidence;
  const memory = readMemory(cycle, remembered);
  const lines: [IconName, string][] = [];
  if (review.asExpected) lines.push(['git-compare-outline', t(`mirror.asExpected.${review.asExpected}`)]);
  if (review.soundness) {
    const result = readJudgement(review)?.result ?? 'unrated';
    lines.push(['compass-outline', t(`mirror.judgement.${review.soundness}.${result}`)]);
  }
  if (memory) {
    lines.push([
      'time-outline',
      t(`mirror.memory.${memory}`, { remembered, recorded: cycle.expectation.confidence }),
    ]);
  }
  if (emotion !== undefined) lines.push(['heart-outline', t('mirror.feeling', { emotion })]);
  if (lines.length === 0) return null;

  return (
    <View className="gap-2.5 border-t border-line p-4">
      {lines.map(([icon, line]) => (
        <View key={icon} className="flex-row gap-2.5">
          <View className="pt-0.5">
            <Icon name={icon} size={16} />
          </View>
          <Text variant="meta" className="flex-1">
            {line}
          </Text>
        </View>
      ))}
    </View>
  );
}
