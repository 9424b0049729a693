import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useLargeText } from '@/hooks/useLargeText';
import { useI18n } from '@/i18n/useI18n';
import { cn, type Tone } from '@/theme';

import FigureBar from './FigureBar';

interface FigureRowProps {
  label: string;
  value: string;
  /** What the figure is made of, such as "2 of 5". */
  counts: string;
  /** How full its bar is, from 0 to 1. Without it there is no bar. */
  fill?: number;
  tone?: Tone;
  /** Given where a tap opens further rows in place, and not the figure's decisions. */
  expanded?: boolean;
  onPress: () => void;
}

export default function FigureRow({
  label,
  value,
  counts,
  fill,
  tone = 'action',
  expanded,
  onPress,
}: FigureRowProps): ReactNode {
  const { t } = useI18n();
  const large = useLargeText();
  const leads = expanded === undefined;

  return (
    <Touchable
      aria-expanded={expanded}
      accessibilityHint={leads ? t('insights.figureHint') : undefined}
      onPress={onPress}
      className="gap-2 px-4 py-3"
    >
      <View className="flex-row items-center gap-1">
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
          <View className={cn('shrink grow', large ? 'basis-full' : 'basis-[8rem]')}>
            <Text variant="strong">{label}</Text>
            <Text variant="meta" className="tabular-nums">
              {counts}
            </Text>
          </View>
          <Text variant="heading" className="shrink tabular-nums">
            {value}
          </Text>
        </View>
        <View className="-mr-1">
          <Icon
            name={leads ? 'chevron-forward' : `chevron-${expanded ? 'up' : 'down'}`}
            size={18}
            color="hint"
          />
        </View>
      </View>
      {fill !== undefined && <FigureBar fill={fill} tone={tone} />}
    </Touchable>
  );
}
