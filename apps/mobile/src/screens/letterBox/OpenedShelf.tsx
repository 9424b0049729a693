import type { OpenedEntry, ReplyEntry } from '@journal/core';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { OpenedCard, ReplyCard } from '@/components/letterBox';
import { List } from '@/components/ui';
import { useCaptureBlock } from '@/hooks/useCaptureBlock';
import { useSkin } from '@/hooks/useSkin';
import { useScheme } from '@/theme';

interface OpenedShelfProps {
  entries: readonly (OpenedEntry | ReplyEntry)[];
}

/** Opened letters, each with its reply where the entry has one. */
export default function OpenedShelf({ entries }: OpenedShelfProps): ReactNode {
  const skin = useSkin();
  const paper = skin.paper[useScheme()];
  useCaptureBlock();

  function renderEntry({ item }: { item: OpenedEntry | ReplyEntry }): ReactElement {
    const handleRead = (): void => router.push(`/cycle/${item.cycle.id}/letter`);
    return 'review' in item ? (
      <ReplyCard
        entry={item}
        paper={paper}
        onRead={handleRead}
        onOpenDecision={() => router.push(`/decision/${item.decision.id}`)}
      />
    ) : (
      <OpenedCard
        entry={item}
        skin={skin}
        onRead={handleRead}
        onReplay={() => router.push(`/cycle/${item.cycle.id}/ritual`)}
      />
    );
  }

  return <List data={entries} keyExtractor={({ cycle }) => cycle.id} renderItem={renderEntry} />;
}
