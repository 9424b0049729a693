import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useLargeText } from '@/hooks/useLargeText';
import { useI18n } from '@/i18n/useI18n';
import { cn, TONES, usePalette, type Tone } from '@/theme';

export interface Working {
  /** Names the figure, where a row explains several. */
  result?: string;
  formula: string;
}

interface FigureRowProps {
  label: string;
  value: string;
  /** What the figure is made of, such as "2 of 5". */
  counts: string;
  /** How full its bar is, from 0 to 1. Without it there is no bar. */
  fill?: number;
  tone?: Tone;
  /** Shown on a tap. */
  working: Working[];
}

export default function FigureRow({
  label,
  value,
  counts,
  fill,
  tone = 'action',
  working,
}: FigureRowProps): ReactNode {
  const { t } = useI18n();
  const palette = usePalette();
  const large = useLargeText();
  const [open, setOpen] = useState(false);

  return (
    <View>
      <Touchable
        aria-expanded={open}
        accessibilityHint={t('insights.workingHint')}
        onPress={() => setOpen(!open)}
        className="gap-2 px-4 py-3"
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <View className={cn('shrink grow', large ? 'basis-full' : 'basis-[8rem]')}>
            <Text variant="strong">{label}</Text>
            <View className="flex-row items-center gap-1">
              <Text variant="meta" className="shrink tabular-nums">
                {counts}
              </Text>
              <Icon name={open ? 'chevron-up' : 'information-circle-outline'} size={15} color="hint" />
            </View>
          </View>
          <Text variant="heading" className="shrink tabular-nums">
            {value}
          </Text>
        </View>
        {fill !== undefined && (
          <View className="h-1.5 overflow-hidden rounded-full bg-line">
            <View
              className="h-full rounded-full"
              style={{ width: `${fill * 100}%`, backgroundColor: palette[TONES[tone].color] }}
            />
          </View>
        )}
      </Touchable>
      {open && (
        <View className="mx-4 mb-3 gap-3 rounded-input bg-sunken p-3">
          {working.map(({ result, formula }) => (
            <View key={formula}>
              {result !== undefined && <Text variant="label">{result}</Text>}
              <Text variant="meta">{formula}</Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
