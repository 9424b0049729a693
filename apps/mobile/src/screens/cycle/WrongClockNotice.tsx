import { addDays, firstMisdated, misdatedOn, type Decision } from '@journal/core';
import { useMemo, useState, type ReactNode } from 'react';

import { Banner, Text } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';
import { countCyclesFromToday } from '@/stores/journal/decisionActions';
import { confirmToday } from '@/stores/latestDayStore';

import ActionSheet from '../shell/ActionSheet';

/** Offers to count from today the cycles that begin in the future, one decision at a time. */
export default function WrongClockNotice({ decisions }: { decisions: readonly Decision[] }): ReactNode {
  const { t, day } = useI18n();
  const today = useToday();
  const decision = useMemo(() => firstMisdated(decisions, today), [decisions, today]);
  const [askingId, setAskingId] = useState<string>();
  const cycles = decision?.cycles.filter(misdatedOn(today)) ?? [];
  if (!decision || !cycles[0]) return null;

  return (
    <>
      <Banner
        icon="time-outline"
        message={t('decision.clock.misdated', { title: decision.title, date: day(cycles[0].startDate) })}
        action={{ label: t('decision.clock.recount'), onPress: () => setAskingId(decision.id) }}
      />
      {askingId === decision.id && (
        // If it is today's date that is wrong, counting again would open a letter early. So it asks.
        <ActionSheet
          title={t('decision.clock.checkTitle', { date: day(today) })}
          confirm={t('decision.clock.recountConfirm')}
          action={() => countCyclesFromToday(decision.id)}
          onDone={() => void confirmToday()}
          onClose={() => setAskingId(undefined)}
        >
          <Text>{t('decision.clock.recountBody')}</Text>
          {cycles.map(({ id, lengthDays, dueDate }) => (
            <Text key={id} variant="label">
              {t('decision.clock.recountLine', {
                days: lengthDays,
                from: day(dueDate),
                to: day(addDays(today, lengthDays)),
              })}
            </Text>
          ))}
        </ActionSheet>
      )}
    </>
  );
}
