import { daysBetween, type Day } from '@journal/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Envelope } from '@/components/envelope';
import { Text, Touchable } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { cn } from '@/theme';
import type { Skin } from '@/theme/skins';

const USUAL_WIDTH = 147;

interface SealedTileProps {
  skin: Skin;
  dueDate: Day;
  today: Day;
  onPress: () => void;
}

/** An envelope and its day. It is given nothing else, so it can show nothing else. */
export default function SealedTile({ skin, dueDate, today, onPress }: SealedTileProps): ReactNode {
  const { t, day } = useI18n();
  const [width, setWidth] = useState(USUAL_WIDTH);
  const ready = dueDate <= today;
  const status = ready ? t('letterBox.ready') : t('common.daysLeft', { count: daysBetween(today, dueDate) });

  return (
    <Touchable
      aria-label={[t('letterBox.sealedLetter'), day(dueDate), status].join(', ')}
      onPress={onPress}
      className={cn('grow gap-3 rounded-card border bg-card p-3', ready ? 'border-accent' : 'border-line')}
    >
      <View
        className="items-center pt-1"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        <Envelope skin={skin} width={width} />
      </View>
      <View>
        <Text variant="strong" className="text-center tabular-nums">
          {day(dueDate)}
        </Text>
        <Text variant="meta" className={cn('text-center tabular-nums', ready && 'font-medium text-accent')}>
          {status}
        </Text>
      </View>
    </Touchable>
  );
}
