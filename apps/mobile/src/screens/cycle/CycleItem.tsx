import { statusOf, type CycleEntry } from '@journal/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { briefDay, STATUS_TONES } from '@/components/cycle';
import { KeptByCycle, SavedReview, TimelineHeading, TimelineItem } from '@/components/decision';
import { InlineButton } from '@/components/form';
import { Card, Icon, Text, Touchable } from '@/components/ui';
import { useLabels } from '@/hooks/useLabels';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';

import CycleActions from './CycleActions';

interface CycleItemProps {
  entry: CycleEntry;
  /** The page's own "Open letter" and "Start review" are for this cycle. */
  leads: boolean;
  /** Until the user folds or unfolds it. */
  startsOpen: boolean;
  hideExpectation: boolean;
}

/** A cycle in the timeline, with its review. Folded, it is a heading and the start of the outcome. */
export default function CycleItem({ entry, leads, startsOpen, hideExpectation }: CycleItemProps): ReactNode {
  const words = useI18n();
  const { t } = words;
  const { cycle } = entry;
  const { review } = cycle;
  const today = useToday();
  const emotions = useLabels('emotion');
  const [toggled, setToggled] = useState<boolean>();
  const open = toggled ?? startsOpen;
  const status = statusOf(cycle, today);
  const state = review?.interim ? t('review.interim.label') : t(`common.status.${status}`);
  const date = briefDay(review?.reviewedOn ?? cycle.dueDate, today, words);
  const kept = { entry, emotions, hideExpectation };

  return (
    <TimelineItem icon={review ? 'checkmark' : 'flag'} tone={STATUS_TONES[status]}>
      <Touchable aria-expanded={open} onPress={() => setToggled(!open)} className="-my-2 py-2">
        <TimelineHeading
          title={t('decision.cycle.name', { days: cycle.lengthDays })}
          when={`${state} · ${date}`}
        >
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color="hint" />
        </TimelineHeading>
        {review && !open && (
          <Text variant="meta" numberOfLines={1}>
            {review.actualOutcome}
          </Text>
        )}
      </Touchable>
      {open && review && (
        <Card>
          <KeptByCycle {...kept}>
            <SavedReview review={review} emotions={emotions} />
          </KeptByCycle>
          <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="caption" className="shrink">
              {t('decision.cycle.span', { from: words.day(cycle.startDate), to: words.day(cycle.dueDate) })}
            </Text>
            <InlineButton
              label={t('review.saved.title')}
              onPress={() => router.push(`/cycle/${cycle.id}/review`)}
            />
          </View>
        </Card>
      )}
      {open && !review && <KeptByCycle {...kept} />}
      {open && <CycleActions entry={entry} leads={leads} />}
    </TimelineItem>
  );
}
