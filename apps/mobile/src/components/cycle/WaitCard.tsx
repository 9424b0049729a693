import { checkCanReview, statusOf, waitedShare, type Cycle, type Day } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Envelope } from '@/components/envelope';
import { Card, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { TONES, usePalette } from '@/theme';
import type { Skin } from '@/theme/skins';

import { STATUS_TONES, waitInWords } from './cycleWords';

/** In per cent, so that a wait that has just begun still shows. */
const SHORTEST_BAR = 2;

interface WaitCardProps {
  cycle: Cycle;
  today: Day;
  skin: Skin;
  /** Under the bar. */
  children?: ReactNode;
}

/** How far an unreviewed cycle has come, beside its envelope, and what its review still waits for. */
export default function WaitCard({ cycle, today, skin, children }: WaitCardProps): ReactNode {
  const words = useI18n();
  const backgroundColor = usePalette()[TONES[STATUS_TONES[statusOf(cycle, today)]].color];
  const waited = Math.max(waitedShare(cycle, today) * 100, SHORTEST_BAR);
  const locked = checkCanReview(cycle, today);

  return (
    <Card className="gap-4">
      <View accessible className="flex-row flex-wrap items-center justify-center gap-4">
        {cycle.letter?.state === 'sealed' && (
          <View className="-rotate-3">
            <Envelope skin={skin} width={96} />
          </View>
        )}
        <View className="grow basis-[8rem] gap-1.5">
          <Text variant="subheading">{waitInWords(cycle, today, words)}</Text>
          <View className="h-1 overflow-hidden rounded-full bg-line">
            <View className="h-1 rounded-full" style={{ width: `${waited}%`, backgroundColor }} />
          </View>
          <Text variant="meta" className="tabular-nums">
            {locked ? words.refusal(locked) : words.day(cycle.dueDate, 'weekday')}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}
