import { hasLabel, isBlank, withYearHeadings } from '@journal/core';
import { foldedLessonOf, indexLessons } from '@journal/core/learning';
import { searchIndex, termsOf } from '@journal/core/search';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { LessonQuote } from '@/components/lessons';
import { SearchBox, Searching, TagFilter, YearHeading } from '@/components/search';
import { EmptyState, List, Screen } from '@/components/ui';
import { useLabels } from '@/hooks/useLabels';
import { useSearchFold } from '@/hooks/useSearchFold';
import { useI18n } from '@/i18n/useI18n';
import EmptyPage from '@/screens/insights/EmptyPage';
import { useLessons } from '@/screens/lessons/useLessons';
import { useSearchFilters } from '@/screens/search/useSearchFilters';
import { goBack } from '@/screens/shell/navigation';

export default function LessonsRoute(): ReactNode {
  const { t } = useI18n();
  const lessons = useLessons();
  const tags = useLabels('tag');
  const decisions = useMemo(() => lessons.map(({ decision }) => decision), [lessons]);
  const { query, tag, box, tagFilter, clear } = useSearchFilters(decisions);
  const fold = useSearchFold(lessons, foldedLessonOf);

  const listed = useMemo(
    () => (tag ? lessons.filter(({ decision }) => hasLabel(decision.tagIds, tag)) : lessons),
    [lessons, tag],
  );
  const index = useMemo(() => fold && indexLessons(listed, tags, fold), [listed, tags, fold]);
  const lines = useMemo(() => {
    const found = isBlank(query) ? listed : index && fold && searchIndex(index, termsOf(query, fold));
    return found && withYearHeadings(found, ({ review }) => review.reviewedOn);
  }, [listed, index, fold, query]);
  const title = t('learning.lessons.title');

  if (lessons.length === 0) {
    return (
      <EmptyPage
        title={title}
        icon="bulb-outline"
        message={t('learning.lessons.empty')}
        detail={t('learning.lessons.emptyDetail')}
      />
    );
  }

  const noMatch = (
    <EmptyState
      icon="search-outline"
      message={t('today.all.noMatch')}
      action={{ label: t('today.all.showAll'), onPress: clear }}
    />
  );

  return (
    <Screen title={title} scrolls={false} onBack={() => goBack('/insights')}>
      <SearchBox {...box} placeholder={t('learning.lessons.searchHint')} />
      {/* A new search starts from the top. */}
      <List
        key={query === '' ? 'all' : 'found'}
        data={lines}
        keyExtractor={(line) => (typeof line === 'string' ? line : line.cycle.id)}
        getItemType={(line) => typeof line}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <YearHeading year={item} />
          ) : (
            <LessonQuote lesson={item} onPress={() => router.push(`/cycle/${item.cycle.id}/review`)} />
          )
        }
        ListHeaderComponent={<TagFilter {...tagFilter} />}
        ListHeaderComponentStyle={{ paddingBottom: 8 }}
        ListEmptyComponent={lines ? noMatch : <Searching />}
      />
    </Screen>
  );
}
