import type { Rating } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, RatingScale, Text, Touchable } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import type { Paper } from '@/theme/skins';

interface FaceDownCardProps {
  paper: Paper;
  /** False while the ratings are put away. */
  asks: boolean;
  remembered: Rating;
  onRemember: (remembered: Rating) => void;
  onTurn: () => void;
}

/** The back of the card carries the one question that only makes sense before it is turned. */
export default function FaceDownCard({
  paper,
  asks,
  remembered,
  onRemember,
  onTurn,
}: FaceDownCardProps): ReactNode {
  const { t } = useI18n();
  const hint = t(asks ? 'review.remembered.fixed' : 'review.expected.hint');

  return (
    <View className="rounded-hero border" style={{ backgroundColor: paper.sheet, borderColor: paper.line }}>
      {asks && (
        <View className="border-b px-4 pb-3 pt-4" style={{ borderColor: paper.line }}>
          <RatingScale
            name={t('review.remembered.name')}
            question={t('review.remembered.question')}
            ends={[t('decision.form.unsure'), t('decision.form.sure')]}
            colors={paper}
            value={remembered}
            onChange={onRemember}
          />
        </View>
      )}
      {/* The hint is outside the button, so that the button is named by its label alone. */}
      <Touchable
        aria-label={t('review.expected.reveal')}
        onPress={onTurn}
        className="flex-row items-center justify-center gap-2 px-4 pb-8 pt-3.5"
      >
        <Icon name="eye-outline" tint={paper.accent} />
        <Text variant="strong" className="shrink" style={{ color: paper.accent }}>
          {t('review.expected.reveal')}
        </Text>
      </Touchable>
      <View pointerEvents="none" className="-mt-[30px] px-4 pb-3.5">
        <Text variant="caption" className="text-center" style={{ color: paper.faded }}>
          {hint}
        </Text>
      </View>
    </View>
  );
}
