import { isEditedSince, type CycleEntry, type Rating } from '@journal/core';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View, type HostInstance } from 'react-native';

import { ExpectedWords } from '@/components/mirror';
import { RatingDots } from '@/components/rating';
import { RatingScale, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { announce, moveFocusTo } from '@/lib/device/assistive';
import { haptic } from '@/lib/device/haptics';
import type { Paper } from '@/theme/skins';

import FaceDownCard from './FaceDownCard';
import TurnOver from './TurnOver';

interface ExpectationRevealProps {
  entry: CycleEntry;
  paper: Paper;
  revealed: boolean;
  remembered: Rating;
  onRemember: (remembered: Rating) => void;
  onReveal: () => void;
}

/** Asks what the user remembers while the expectation lies face down, then shows what they wrote. */
export default function ExpectationReveal({
  entry,
  paper,
  revealed,
  remembered,
  onRemember,
  onReveal,
}: ExpectationRevealProps): ReactNode {
  const { t } = useI18n();
  const { outcome, confidence } = entry.cycle.expectation;
  const [beganFaceDown] = useState(!revealed);
  // The card takes over the room of the question, so that the scale below does not jump under a finger.
  const [minHeight, setMinHeight] = useState(0);
  const heading = useRef<HostInstance>(null);
  const tapped = useRef(false);

  useEffect(() => {
    if (!revealed || !beganFaceDown) return;
    if (tapped.current) moveFocusTo(heading.current);
    else announce(t('review.expected.shown'));
  }, [revealed, beganFaceDown, t]);

  function handleReveal(): void {
    tapped.current = true;
    haptic('light');
    onReveal();
  }

  if (!revealed) {
    return (
      <View
        key="down"
        className="gap-4"
        onLayout={({ nativeEvent }) => setMinHeight(nativeEvent.layout.height)}
      >
        <RatingScale
          name={t('review.remembered.name')}
          question={t('review.remembered.question')}
          ends={[t('decision.form.unsure'), t('decision.form.sure')]}
          value={remembered}
          onChange={onRemember}
        />
        <FaceDownCard paper={paper} onPress={handleReveal} />
      </View>
    );
  }

  return (
    <View key="up" style={{ minHeight }}>
      <TurnOver plays={beganFaceDown}>
        <View
          className="grow gap-3 rounded-hero border p-5"
          style={{ backgroundColor: paper.sheet, borderColor: paper.line }}
        >
          <Text
            ref={heading}
            level={3}
            variant="caption"
            className="font-bold uppercase tracking-widest"
            style={{ color: paper.accent }}
          >
            {t('review.expected.title')}
          </Text>
          <View className="grow justify-center gap-1">
            <ExpectedWords
              outcome={outcome}
              editedSince={isEditedSince(entry.decision, entry.cycle)}
              paper={paper}
              large
            />
          </View>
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
        </View>
      </TurnOver>
    </View>
  );
}
