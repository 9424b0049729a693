import type { OpenedEntry } from '@journal/core';
import { quoteOf } from '@journal/core/insights';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { cn } from '@/theme';

interface QuoteChoiceProps {
  entry: OpenedEntry;
  chosen: boolean;
  disabled: boolean;
  onPress: () => void;
}

/** A letter, with the very words that the card would quote. */
export default function QuoteChoice({ entry, chosen, disabled, onPress }: QuoteChoiceProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={chosen}
      disabled={disabled}
      onPress={onPress}
      className={cn(
        'flex-row items-center gap-3 rounded-card border-2 p-3',
        chosen ? 'border-action bg-action-tint' : 'border-line bg-card',
        disabled && 'opacity-50',
      )}
    >
      <Icon name={chosen ? 'checkbox' : 'square-outline'} size={24} color={chosen ? 'action' : 'hint'} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong" numberOfLines={2}>
          {entry.decision.title}
        </Text>
        <Text variant="meta">{quoteOf(entry).text}</Text>
      </View>
    </Touchable>
  );
}
