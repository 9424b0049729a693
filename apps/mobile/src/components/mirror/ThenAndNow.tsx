import { fitsIn, isEditedSince, labelsAmong, type Label, type ReviewedEntry } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RatingDots } from '@/components/rating';
import { Badge, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { usePalette } from '@/theme';
import type { Paper } from '@/theme/skins';

import ExpectedWords from './ExpectedWords';
import Leaf from './Leaf';
import Readings from './Readings';

interface ThenAndNowProps {
  entry: ReviewedEntry;
  paper: Paper;
  emotions: readonly Label[];
  /** Cuts long answers short, for a list. */
  brief?: boolean;
}

const BRIEF_LINES = 8;
// Past this a column of half a phone's width is too long to read.
const COLUMN_CHARACTERS = 240;

/** The expectation on paper, beside the outcome in the app's own type. */
export default function ThenAndNow({ entry, paper, emotions, brief = false }: ThenAndNowProps): ReactNode {
  const { t, day } = useI18n();
  const palette = usePalette();
  const { decision, cycle, review } = entry;
  const { outcome, confidence } = cycle.expectation;
  const lines = brief ? BRIEF_LINES : undefined;
  const wide =
    !brief && !(fitsIn(outcome, COLUMN_CHARACTERS) && fitsIn(review.actualOutcome, COLUMN_CHARACTERS));

  return (
    <View className="overflow-hidden rounded-hero border border-line bg-card">
      <View className="flex-row flex-wrap gap-px" style={{ backgroundColor: paper.line }}>
        <Leaf
          title={t('mirror.then')}
          date={day(cycle.startDate)}
          colors={{ ground: paper.sheet, title: paper.accent, date: paper.faded }}
          wide={wide}
          ratings={
            <RatingDots
              label={t('common.fields.confidence')}
              value={confidence}
              color={paper.accent}
              labelColor={paper.faded}
            />
          }
        >
          <ExpectedWords
            outcome={outcome}
            editedSince={isEditedSince(decision, cycle)}
            paper={paper}
            lines={lines}
          />
        </Leaf>
        <Leaf
          title={t('mirror.now')}
          date={day(review.reviewedOn)}
          colors={{ ground: palette.card, title: palette.action, date: palette.muted }}
          wide={wide}
          ratings={
            <>
              {review.interim && <Badge tone="info" label={t('review.interim.label')} />}
              <RatingDots label={t('common.fields.satisfaction')} value={review.satisfaction} />
              <RatingDots label={t('common.fields.regret')} value={review.regret} color={palette.muted} />
            </>
          }
        >
          <Text numberOfLines={lines}>{review.actualOutcome}</Text>
        </Leaf>
      </View>
      {review.lesson !== '' && (
        <View className="gap-1 border-t border-line p-4">
          <Text variant="caption" className="font-semibold text-action">
            {t('common.fields.lesson')}
          </Text>
          <Text numberOfLines={lines} className="font-medium">
            {review.lesson}
          </Text>
        </View>
      )}
      <Readings cycle={cycle} review={review} emotion={labelsAmong(emotions, [review.emotionId])[0]?.label} />
    </View>
  );
}
