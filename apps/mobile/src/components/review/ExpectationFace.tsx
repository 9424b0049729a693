import { isEditedSince, type CycleEntry, type Rating } from '@journal/core';
import type { ReactNode, Ref } from 'react';
import { View, type HostInstance } from 'react-native';

import { useFold } from '@/components/decision';
import { ExpectedWords } from '@/components/mirror';
import { RatingDots } from '@/components/rating';
import { Text, Touchable } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import type { Paper } from '@/theme/skins';

interface ExpectationFaceProps {
  heading: Ref<HostInstance>;
  entry: CycleEntry;
  paper: Paper;
  remembered: Rating;
  /** Given in a correction, which may clear the remembered confidence but not change it. */
  onForget?: () => void;
}

const LINK = 'min-h-11 min-w-11 justify-center self-start';

/** The top of the turned card: the expectation in the letter's hand, and how sure the user was. */
export default function ExpectationFace({
  heading,
  entry,
  paper,
  remembered,
  onForget,
}: ExpectationFaceProps): ReactNode {
  const { t } = useI18n();
  const { outcome, confidence } = entry.cycle.expectation;
  const fold = useFold(outcome);
  const accent = { color: paper.accent };

  return (
    <View className="gap-3 p-4 pb-5" style={{ backgroundColor: paper.sheet }}>
      <Text
        ref={heading}
        level={3}
        variant="caption"
        className="font-bold uppercase tracking-widest"
        style={accent}
      >
        {t('review.expected.title')}
      </Text>
      <View className="gap-1">
        <ExpectedWords
          outcome={outcome}
          editedSince={isEditedSince(entry.decision, entry.cycle)}
          paper={paper}
          large={!fold.toggle}
          lines={fold.lines && fold.lines + 1}
        />
        {fold.toggle && (
          <Touchable
            aria-expanded={fold.toggle['aria-expanded']}
            onPress={fold.toggle.onPress}
            className={`-my-2.5 ${LINK}`}
          >
            <Text variant="label" style={accent}>
              {fold.toggle.label}
            </Text>
          </Touchable>
        )}
      </View>
      {(confidence ?? remembered) !== null && (
        <View className="flex-row flex-wrap gap-x-8 gap-y-2">
          <RatingDots
            label={t('common.fields.confidence')}
            value={confidence}
            color={paper.accent}
            labelColor={paper.faded}
          />
          <RatingDots
            label={t('review.remembered.name')}
            value={remembered}
            color={paper.faded}
            labelColor={paper.faded}
          />
        </View>
      )}
      {onForget && remembered !== null && (
        <Touchable onPress={onForget} className={`-my-3 ${LINK}`}>
          <Text variant="label" style={accent}>
            {t('review.remembered.clear')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
