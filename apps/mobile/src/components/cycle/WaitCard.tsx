import { statusOf, waitedShare, type Cycle, type Day } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Envelope } from '@/components/envelope';
import { Card, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { TONES, usePalette } from '@/theme';
import type { Skin } from '@/theme/skins';

import { STATUS_TONES, waitInWords } from './cycleWords';

interface WaitCardProps {
  cycle: Cycle;
  today: Day;
  skin: Skin;
}

/** How far an unreviewed cycle has come, beside its envelope. */
export default function WaitCard({ cycle, today, skin }: WaitCardProps): ReactNode {
  const words = useI18n();
  const color = usePalette()[TONES[STATUS_TONES[statusOf(cycle, today)]].color];
  return (
    <Card accessible className="flex-row items-center gap-4 p-3">
      {cycle.letter?.state === 'sealed' && <Envelope skin={skin} width={84} />}
      <View className="flex-1 gap-1">
        <Text variant="strong">{waitInWords(cycle, today, words)}</Text>
        <View className="h-1 overflow-hidden rounded-full bg-line">
          <View
            className="h-1 rounded-full"
            style={{ width: `${Math.max(waitedShare(cycle, today) * 100, 2)}%`, backgroundColor: color }}
          />
        </View>
        <Text variant="caption" className="tabular-nums">
          {words.day(cycle.dueDate, 'weekday')}
        </Text>
      </View>
    </Card>
  );
}
