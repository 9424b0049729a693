import { groupToday, type CycleEntry, type TodayGroups } from '@journal/core';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { briefDay } from '@/components/cycle';
import { deferred } from '@/components/shell/deferred';
import {
  CREATE_BUTTON_CLEARANCE,
  CreateButton,
  EmptyJournal,
  GroupHeading,
  TodayHero,
} from '@/components/today';
import { List, MenuGroup, MenuRow } from '@/components/ui';
import { useDecisions } from '@/hooks/useJournal';
import { useSkin } from '@/hooks/useSkin';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';
import CycleRow from '@/screens/cycle/CycleRow';
import DecisionDraftRow from '@/screens/decision/DecisionDraftRow';
import { hrefOfCycle } from '@/screens/shell/navigation';
import TabScreen from '@/screens/shell/TabScreen';
import TodayNotices from '@/screens/today/TodayNotices';
import { useJournalStore } from '@/stores/journal/journalStore';

const Recollection = deferred(async () => (await import('@/screens/lessons/Recollection')).default);

const SECTIONS = ['ready', 'overdue', 'upcoming'] as const;

/** A section's heading, or a row. */
type Line = (typeof SECTIONS)[number] | CycleEntry;

function linesOf(groups: TodayGroups): Line[] {
  return SECTIONS.flatMap((name): Line[] =>
    groups[name].length > 0 || (name === 'upcoming' && groups.later) ? [name, ...groups[name]] : [],
  );
}

const handleCreate = (): void => router.push('/decision/new');
const handleShowAll = (): void => router.push('/decisions');

export default function TodayRoute(): ReactNode {
  const words = useI18n();
  const { t } = words;
  const today = useToday();
  const skin = useSkin();
  const decisions = useDecisions();
  // A large journal is first drawn from what is due soon, and counts of the whole of it must wait.
  const partial = useJournalStore((state) => state.partial);
  const complete = useJournalStore((state) => state.faults.length === 0) && !partial;
  const groups = useMemo(() => groupToday(decisions, today), [decisions, today]);
  const lines = useMemo(() => linesOf(groups), [groups]);
  const later = partial ? null : groups.later;
  const empty = decisions.length === 0;
  const [heroBottom, setHeroBottom] = useState(0);
  const [pageHeight, setPageHeight] = useState(Infinity);
  // With large text or on a small phone, the floating button would lie over the hero.
  const docked = heroBottom > pageHeight - CREATE_BUTTON_CLEARANCE;
  const createButton = <CreateButton docked={docked} onPress={handleCreate} />;

  function renderLine({ item }: { item: Line }): ReactElement {
    if (typeof item !== 'string') return <CycleRow entry={item} />;
    const link = item === lines[0] ? { label: t('today.all.title'), onPress: handleShowAll } : undefined;
    return <GroupHeading name={item} count={groups[item].length} link={link} />;
  }

  // While a record is unread, neither "No decisions yet" nor "All caught up" is known to be true.
  const header = (
    <View className="gap-3 pb-3">
      <View className="gap-3" onLayout={({ nativeEvent }) => setHeroBottom(nativeEvent.layout.height)}>
        <TodayNotices decisions={decisions} reviewDue={groups.due.length > 0} />
        {empty && <DecisionDraftRow />}
        {empty && complete && (
          <EmptyJournal skin={skin} onCreate={handleCreate} onPractice={() => router.push('/practice')} />
        )}
        {!empty && (complete || lines.length > 0) && (
          <TodayHero
            groups={groups}
            today={today}
            skin={skin}
            onOpen={(entry) => router.push(hrefOfCycle(entry, today))}
            onReviewAll={() => router.push('/batch')}
            onCreate={handleCreate}
          />
        )}
      </View>
      {!empty && <DecisionDraftRow />}
      {!empty && !partial && groups.due.length === 0 && <Recollection />}
    </View>
  );

  // All decisions is linked beside the first heading, so that it is never at the end of a long list.
  const footer = (later || lines.length === 0) && (
    <View className="pt-3">
      <MenuGroup>
        {later && (
          <MenuRow
            icon="calendar-outline"
            tone="info"
            label={t('today.later', {
              count: later.count,
              date: briefDay(later.first.cycle.dueDate, today, words),
            })}
            onPress={handleShowAll}
          />
        )}
        {lines.length === 0 && (
          <MenuRow icon="albums-outline" label={t('today.all.title')} onPress={handleShowAll} />
        )}
      </MenuGroup>
    </View>
  );

  return (
    <TabScreen title={t('common.tabs.today')} scrolls={false} trailing={docked && createButton}>
      <View className="flex-1" onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}>
        <List
          data={lines}
          keyExtractor={(line) => (typeof line === 'string' ? line : line.cycle.id)}
          getItemType={(line) => typeof line}
          renderItem={renderLine}
          ListHeaderComponent={header}
          ListFooterComponent={footer || null}
          clearance={CREATE_BUTTON_CLEARANCE}
        />
      </View>
      {!docked && createButton}
    </TabScreen>
  );
}
