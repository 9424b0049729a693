import type { CycleEntry } from '@journal/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SealedTile } from '@/components/letterBox';
import { List } from '@/components/ui';
import { useSkin } from '@/hooks/useSkin';
import { useToday } from '@/hooks/useToday';
import { cn } from '@/theme';

interface SealedShelfProps {
  entries: readonly CycleEntry[];
}

export default function SealedShelf({ entries }: SealedShelfProps): ReactNode {
  const skin = useSkin();
  const today = useToday();
  return (
    <List
      data={entries}
      numColumns={2}
      keyExtractor={({ cycle }) => cycle.id}
      renderItem={({ item: { decision, cycle }, index }) => (
        <View className={cn('grow', index % 2 === 0 ? 'pr-1.5' : 'pl-1.5')}>
          <SealedTile
            skin={skin}
            dueDate={cycle.dueDate}
            today={today}
            onPress={() => router.push(`/decision/${decision.id}`)}
          />
        </View>
      )}
    />
  );
}
