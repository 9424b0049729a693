import { checkCycleLength, daysBetween, type Day, type DecisionEntry } from '@journal/core';
import {
  addMonths,
  decidedOn,
  dueOn,
  landingDay,
  markMonth,
  monthOf,
  nearestReviewDays,
  reviewMonths,
  type Month,
} from '@journal/core/calendar';
import { router } from 'expo-router';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View, type HostInstance } from 'react-native';

import { DayHeading, MonthCard, MonthPicker, ReviewDaySteps } from '@/components/calendar';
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
  const { t } = useI18n();
  const decisions = useDecisions();
  const limits = useLimits();
  const today = useToday();
  // Until a day is picked, the selection follows today over midnight.
  const [picked, setPicked] = useState<Day | null>(null);
  const [pickingMonth, setPickingMonth] = useState(false);
  const heading = useRef<HostInstance>(null);
  const selected = picked ?? today;
  const month = monthOf(selected);
  const marks = useMemo(() => markMonth(decisions, month), [decisions, month]);
  const nearest = useMemo(() => nearestReviewDays(decisions, selected), [decisions, selected]);
  // What falls due, then what was decided, which has no cycle to show.
  const entries = useMemo(
    (): DecisionEntry[] => [
      ...dueOn(decisions, selected),
      ...decidedOn(decisions, selected).map((decision) => ({ decision, cycle: undefined })),
    ],
    [decisions, selected],
  );
  const plannable = limits.customCycles && checkCycleLength(daysBetween(today, selected), limits) === null;

  function showMonth(target: Month): void {
    setPickingMonth(false);
    setPicked(landingDay(decisions, target, today));
  }

  // Its button goes away, and would take the focus with it.
  function handleToday(): void {
    setPicked(null);
    moveFocusTo(heading.current);
  }

  function renderEntry({ item: { decision, cycle } }: { item: DecisionEntry }): ReactElement {
    if (cycle) return <CycleRow entry={{ decision, cycle }} />;
    return (
      <Row
        icon="trail-sign-outline"
        title={decision.title}
        meta={t('calendar.decidedThisDay')}
        onPress={() => router.push(`/decision/${decision.id}`)}
      />
    );
  }

  const header = (
    <View className="gap-3 pb-3">
      <JournalNotices />
      <MonthCard
        today={today}
        selected={selected}
        marks={marks}
        onSelect={setPicked}
        onTurn={(months) => showMonth(addMonths(month, months))}
        onPickMonth={() => setPickingMonth(true)}
      />
      <ReviewDaySteps days={nearest} onGo={setPicked} />
      <DayHeading
        day={selected}
        marks={marks.get(selected)}
        ref={heading}
        onToday={selected === today ? undefined : handleToday}
      />
      {entries.length === 0 && (plannable || !nearest.next) && (
        <Row
          icon="add"
          tone="action"
          title={t(plannable ? 'calendar.logForDay' : 'today.logDecision')}
          onPress={() => router.push(plannable ? `/decision/new?due=${selected}` : '/decision/new')}
        />
      )}
    </View>
  );

  return (
    <TabScreen title={t('common.tabs.calendar')} scrolls={false}>
      <List
        data={entries}
        keyExtractor={({ decision, cycle }) => (cycle ?? decision).id}
        ListHeaderComponent={header}
        renderItem={renderEntry}
      />
      {pickingMonth && (
        <MonthPicker
          month={month}
          marked={reviewMonths(decisions)}
          onPick={showMonth}
          onClose={() => setPickingMonth(false)}
        />
      )}
    </TabScreen>
  );
}
