import {
  groupByStatus,
  hasLabel,
  listDecisions,
  STATUS_FILTERS,
  withYearHeadings,
  type StatusFilter,
} from '@journal/core';
import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { PillStrip } from '@/components/decision';
import { SearchBox, Searching, TagFilter, YearHeading } from '@/components/search';
import { EmptyState, List, PillGroup, Screen } from '@/components/ui';
import { useDecisions } from '@/hooks/useJournal';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';
import DecisionRow from '@/screens/search/DecisionRow';
import { useDecisionSearch } from '@/screens/search/useDecisionSearch';
import { useSearchFilters } from '@/screens/search/useSearchFilters';
import JournalNotices from '@/screens/shell/JournalNotices';
import { goBack } from '@/screens/shell/navigation';
import { useJournalStore } from '@/stores/journal/journalStore';

export default function AllDecisionsRoute(): ReactNode {
  const { t } = useI18n();
  const today = useToday();
  const decisions = useDecisions();
  const incomplete = useJournalStore((state) => state.faults.length > 0);
  const [status, setStatus] = useState<StatusFilter>('all');
  const { query, tag, box, tagFilter, clear } = useSearchFilters(decisions);

  const listed = useMemo(
    () => listDecisions(tag ? decisions.filter(({ tagIds }) => hasLabel(tagIds, tag)) : decisions, today),
    [decisions, tag, today],
  );
  const { found, passageOf } = useDecisionSearch(listed, query);
  const groups = useMemo(() => groupByStatus(found ?? []), [found]);
  const lines = useMemo(() => withYearHeadings(groups[status], ({ day }) => day), [groups, status]);

  function handleShowAll(): void {
    clear();
    setStatus('all');
  }

  const filters = (
    <View className="gap-2 pb-2">
      <JournalNotices />
      <View>
        <PillStrip>
          <PillGroup
            role="radio"
            label={t('today.all.status')}
            options={STATUS_FILTERS.map((id) => ({
              id,
              label: t(`today.all.filters.${id}`),
              count: found ? groups[id].length : undefined,
            }))}
            selected={[status]}
            onPress={setStatus}
          />
        </PillStrip>
        <TagFilter {...tagFilter} />
      </View>
    </View>
  );

  const noMatch = (
    <EmptyState
      icon="search-outline"
      message={t('today.all.noMatch')}
      detail={t('today.all.noMatchDetail')}
      action={{ label: t('today.all.showAll'), onPress: handleShowAll }}
    />
  );
  const noDecisions = incomplete ? null : (
    <EmptyState
      icon="albums-outline"
      message={t('today.empty.message')}
      action={{ label: t('today.logDecision'), onPress: () => router.push('/decision/new') }}
    />
  );
  const empty = decisions.length > 0 ? noMatch : noDecisions;

  return (
    <Screen title={t('today.all.title')} scrolls={false} onBack={goBack}>
      <SearchBox {...box} placeholder={t('today.all.searchHint')} />
      {/* A new search starts from the top. */}
      <List
        key={query === '' ? 'all' : 'found'}
        data={lines}
        keyExtractor={(line) => (typeof line === 'string' ? line : line.decision.id)}
        getItemType={(line) => typeof line}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <YearHeading year={item} />
          ) : (
            <DecisionRow entry={item} passage={passageOf(item.decision)} />
          )
        }
        ListHeaderComponent={filters}
        ListEmptyComponent={found ? empty : <Searching />}
      />
    </Screen>
  );
}
