import {
  groupByStatus,
  newestDecisionsFirst,
  prepareSearch,
  searchDecisions,
  STATUS_FILTERS,
  type StatusFilter,
} from '@journal/core';
import { router } from 'expo-router';
import { useDeferredValue, useMemo, useRef, useState, type ReactNode } from 'react';
import { View, type HostInstance } from 'react-native';

import { CycleSummary } from '@/components/cycle';
import { PillStrip, SearchBox } from '@/components/decision';
import { EmptyState, List, PillGroup, Screen } from '@/components/ui';
import { useDecisions } from '@/hooks/useJournal';
import { useLabels } from '@/hooks/useLabels';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';
import { moveFocusTo } from '@/lib/device/assistive';
import JournalNotices from '@/screens/shell/JournalNotices';
import { goBack } from '@/screens/shell/navigation';
import { useJournalStore } from '@/stores/journal/journalStore';

export default function AllDecisionsRoute(): ReactNode {
  const { t } = useI18n();
  const today = useToday();
  const decisions = useDecisions();
  const incomplete = useJournalStore((state) => state.faults.length > 0);
  const tags = useLabels('tag');
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<StatusFilter>('all');
  const [tagId, setTagId] = useState<string | null>(null);
  const searchBox = useRef<HostInstance>(null);
  const searched = useDeferredValue(query);

  const sorted = useMemo(() => newestDecisionsFirst(decisions), [decisions]);
  const usedTagIds = useMemo(() => new Set(decisions.flatMap((decision) => decision.tagIds)), [decisions]);
  const groups = useMemo(() => {
    const tagged = tagId === null ? sorted : sorted.filter((decision) => decision.tagIds.includes(tagId));
    return groupByStatus(searchDecisions(tagged, searched), today);
  }, [sorted, tagId, searched, today]);
  const tagOptions = tags.filter(({ id }) => usedTagIds.has(id) || id === tagId);

  function handleClear(): void {
    setQuery('');
    moveFocusTo(searchBox.current);
  }

  function handleShowAll(): void {
    handleClear();
    setStatus('all');
    setTagId(null);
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
              count: groups[id].length,
            }))}
            selected={[status]}
            onPress={setStatus}
          />
        </PillStrip>
        {tagOptions.length > 0 && (
          <PillStrip>
            <PillGroup
              label={t('common.fields.tags')}
              options={tagOptions}
              selected={tagId === null ? [] : [tagId]}
              onPress={(id) => setTagId(id === tagId ? null : id)}
            />
          </PillStrip>
        )}
      </View>
    </View>
  );

  const empty =
    decisions.length > 0 ? (
      <EmptyState
        icon="search-outline"
        message={t('today.all.noMatch')}
        detail={t('today.all.noMatchDetail')}
        action={{ label: t('today.all.showAll'), onPress: handleShowAll }}
      />
    ) : (
      <EmptyState
        icon="albums-outline"
        message={t('today.empty.message')}
        action={{ label: t('today.logDecision'), onPress: () => router.push('/decision/new') }}
      />
    );

  return (
    <Screen title={t('today.all.title')} scrolls={false} onBack={goBack}>
      <View className="px-4 pb-1">
        <SearchBox
          ref={searchBox}
          onClear={handleClear}
          query={query}
          onChange={setQuery}
          onFocus={() => prepareSearch(decisions)}
        />
      </View>
      {/* A new search starts from the top. */}
      <List
        key={searched === '' ? 'all' : 'found'}
        data={groups[status]}
        keyExtractor={({ decision }) => decision.id}
        renderItem={({ item }) => (
          <CycleSummary
            entry={item}
            today={today}
            onPress={() => router.push(`/decision/${item.decision.id}`)}
          />
        )}
        ListHeaderComponent={filters}
        ListEmptyComponent={incomplete && decisions.length === 0 ? null : empty}
      />
    </Screen>
  );
}
