import { daysBetween, type Label, type MirrorPair } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { cycleName } from '@/i18n/cycleName';
import { useI18n } from '@/i18n/useI18n';
import { cn } from '@/theme';
import type { Paper } from '@/theme/skins';

import ThenAndNow from './ThenAndNow';

interface MirrorRowProps {
  pair: MirrorPair;
  paper: Paper;
  emotions: readonly Label[];
  onOpen: (cycleId: string) => void;
}

/** One reviewed cycle. The first of a decision carries its title, and the rest follow under it. */
export default function MirrorRow({ pair, paper, emotions, onOpen }: MirrorRowProps): ReactNode {
  const words = useI18n();
  const { t, day } = words;
  const { decision, cycle, review, position } = pair;
  const count = daysBetween(cycle.startDate, review.reviewedOn);
  const after = t('mirror.after', { days: t('common.days', { count }) });

  return (
    <View className={cn(position === 1 && 'pt-4')}>
      {position === 1 && (
        <Text variant="subheading" level={2} className="-mb-2">
          {decision.title}
        </Text>
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="meta" className="shrink py-3 tabular-nums">
          {decision.cycles.length > 1 ? cycleName(cycle, words) : after}
        </Text>
        <Touchable
          aria-label={t('mirror.openNamed', { title: decision.title, date: day(review.reviewedOn) })}
          onPress={() => onOpen(cycle.id)}
          className="min-h-11 flex-row items-center gap-0.5"
        >
          <Text variant="label" className="text-action">
            {t('mirror.open')}
          </Text>
          <Icon name="chevron-forward" size={16} color="action" />
        </Touchable>
      </View>
      <ThenAndNow entry={pair} paper={paper} emotions={emotions} brief />
    </View>
  );
}
