import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Envelope } from '@/components/envelope';
import { Icon, Text, Touchable } from '@/components/ui';
import { useScheme } from '@/theme';
import type { Skin } from '@/theme/skins';

interface LetterCardProps {
  title: string;
  detail: string;
  skin: Skin;
  onPress: () => void;
}

/** The letter that the review answers, folded away. It shows none of its words. */
export default function LetterCard({ title, detail, skin, onPress }: LetterCardProps): ReactNode {
  const paper = skin.paper[useScheme()];
  return (
    <Touchable
      onPress={onPress}
      className="-my-2 min-h-14 flex-row items-center gap-3 rounded-card border px-4 py-2.5"
      style={{ backgroundColor: paper.sheet, borderColor: paper.line }}
    >
      <Envelope skin={skin} width={40} opened />
      <View className="flex-1">
        <Text variant="label" style={{ color: paper.ink }}>
          {title}
        </Text>
        <Text variant="caption" style={{ color: paper.faded }}>
          {detail}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} tint={paper.faded} />
    </Touchable>
  );
}
