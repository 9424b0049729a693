import type { ReplyEntry } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Icon, Text, Touchable } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import type { Paper } from '@/theme/skins';

import CycleCaption from './CycleCaption';
import LetterExcerpt from './LetterExcerpt';

interface ReplyCardProps {
  entry: ReplyEntry;
  paper: Paper;
  onRead: () => void;
  onOpenDecision: () => void;
}

/** The letter and its lesson, laid out like a correspondence. */
export default function ReplyCard({ entry, paper, onRead, onOpenDecision }: ReplyCardProps): ReactNode {
  const { t, day } = useI18n();
  const { decision, letter, review } = entry;
  return (
    <Card>
      <Touchable onPress={onOpenDecision} className="-my-2 min-h-11 flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {decision.title}
          </Text>
          <CycleCaption entry={entry} />
        </View>
        <Icon name="chevron-forward" size={18} color="hint" />
      </Touchable>
      <View className="mr-6">
        <LetterExcerpt letter={letter} paper={paper} onPress={onRead} />
      </View>
      <View className="ml-6 gap-1 rounded-hero rounded-br-[3px] bg-action-tint px-4 py-3">
        <Text variant="caption" className="text-action">
          {t('letterBox.youReplied', { date: day(review.reviewedOn) })}
        </Text>
        <Text>{review.lesson}</Text>
      </View>
    </Card>
  );
}
