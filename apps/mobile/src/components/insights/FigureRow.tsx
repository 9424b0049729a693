import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useWords } from '@/i18n/useWords';
import { TONES, usePalette, type Tone } from '@/theme';

interface FigureRowProps {
  label: string;
  value: string;
  /** What the figure is made of, such as "2 of 5". */
  counts: string;
  /** How full its bar is, from 0 to 1. Without it there is no bar. */
  fill?: number;
  tone?: Tone;
  /** How it is worked out, a paragraph each. Shown on a tap. */
  working: string[];
}

export default function FigureRow({
  label,
  value,
  counts,
  fill,
  tone = 'action',
  working,
}: FigureRowProps): ReactNode {
  const { t } = useWords();
  const palette = usePalette();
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
          <View className="shrink grow basis-32">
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
        <View className="mx-4 mb-3 gap-2 rounded-input bg-sunken p-3">
          {working.map((line) => (
            <Text key={line} variant="meta" className="text-ink">
              {line}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}
