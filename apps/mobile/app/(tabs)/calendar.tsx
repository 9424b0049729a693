import { checkCycleLength, daysBetween, type Day } from '@journal/core';
import { addMonths, dueOn, landingDay, markMonth, monthOf, nextReviewDay } from '@journal/core/calendar';
import { router } from 'expo-router';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { View, type HostInstance } from 'react-native';

import { DayHeading, MonthCard } from '@/components/calendar';
import { List, Row } from '@/components/ui';
import { useDecisions } from '@/hooks/useJournal';
import { useLimits } from '@/hooks/usePlan';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';
import { moveFocusTo } from '@/lib/device/assistive';
import CycleRow from '@/screens/cycle/CycleRow';
import JournalNotices from '@/screens/shell/JournalNotices';
import TabScreen from '@/screens/shell/TabScreen';

export default function CalendarRoute(): ReactNode {
  const { t, day } = useI18n();
  const decisions = useDecisions();
  const limits = useLimits();
  const today = useToday();
  // Until a day is picked, the selection follows today over midnight.
  const [picked, setPicked] = useState<Day | null>(null);
  const selected = picked ?? today;
  const month = monthOf(selected);
  const marks = useMemo(() => markMonth(decisions, month), [decisions, month]);
  const entries = useMemo(() => dueOn(decisions, selected), [decisions, selected]);

  const heading = useRef<HostInstance>(null);

  // The control that jumps goes away, and would take the focus with it.
  function jumpTo(target: Day | null): void {
    setPicked(target);
    moveFocusTo(heading.current);
  }

  const next = entries.length === 0 ? nextReviewDay(decisions, selected) : null;
  const plannable = checkCycleLength(daysBetween(today, selected), limits) === null && limits.customCycles;
  const emptyDay = (
    <>
      {(plannable || !next) && (
        <Row
          icon="add"
          tone="action"
          title={t(plannable ? 'calendar.logForDay' : 'today.logDecision')}
          onPress={() => router.push(plannable ? `/decision/new?due=${selected}` : '/decision/new')}
        />
      )}
      {next && (
        <Row
          icon="arrow-forward"
          tone="info"
          title={t('calendar.nextReviewDay')}
          meta={day(next, 'weekday')}
          onPress={() => jumpTo(next)}
        />
      )}
    </>
  );

  const header = (
    <View className="gap-3 pb-3">
      <JournalNotices />
      <MonthCard
        today={today}
        selected={selected}
        marks={marks}
        onSelect={setPicked}
        onTurn={(months) => setPicked(landingDay(decisions, addMonths(month, months), today))}
      />
      <DayHeading
        day={selected}
        marks={marks.get(selected)}
        ref={heading}
        onToday={selected === today ? undefined : () => jumpTo(null)}
      />
      {entries.length === 0 && emptyDay}
    </View>
  );

  return (
    <TabScreen title={t('common.tabs.calendar')} scrolls={false}>
      <List
        data={entries}
        keyExtractor={({ cycle }) => cycle.id}
        ListHeaderComponent={header}
        renderItem={({ item }) => <CycleRow entry={item} />}
      />
    </TabScreen>
  );
}
