import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { usePalette } from '@/theme';

const SIZE = 112;
const CENTRE = SIZE / 2;
const TICKS = 48;

/** Between two distances from the dial's edge. Not a rotated line: a transform's text is slow to parse on a phone. */
function tickEnds(tick: number, outer: number, inner: number): Record<'x1' | 'y1' | 'x2' | 'y2', number> {
  const angle = (tick / TICKS) * 2 * Math.PI;
  const x = (depth: number): number => CENTRE + (CENTRE - depth) * Math.sin(angle);
  const y = (depth: number): number => CENTRE - (CENTRE - depth) * Math.cos(angle);
  return { x1: x(outer), y1: y(outer), x2: x(inner), y2: y(inner) };
}

interface CountdownDialProps {
  daysLeft: number;
  /** How much of the wait is over, from 0 to 1. */
  waited: number;
}

export default function CountdownDial({ daysLeft, waited }: CountdownDialProps): ReactNode {
  const { t } = useI18n();
  const palette = usePalette();
  const hand = Math.floor(waited * TICKS);

  return (
    <View accessible className="items-center justify-center" style={{ width: SIZE, height: SIZE }}>
      <View aria-hidden className="absolute inset-0">
        <Svg width={SIZE} height={SIZE}>
          <Circle cx={CENTRE} cy={CENTRE} r={CENTRE - 17} fill={palette['action-tint']} />
          {Array.from({ length: TICKS }, (_, tick) => (
            <Line
              key={tick}
              {...(tick === hand ? tickEnds(tick, 2, 13) : tickEnds(tick, 5, 11))}
              stroke={tick <= hand ? palette.action : palette['line-strong']}
              strokeWidth={tick === hand ? 3 : 2}
              strokeLinecap="round"
            />
          ))}
        </Svg>
      </View>
      {/* The dial has one size, so its figures do not grow with the text. */}
      <Text
        maxFontSizeMultiplier={1}
        className="font-bold tabular-nums text-action"
        style={{ fontSize: daysLeft > 999 ? 23 : 30, lineHeight: 34 }}
      >
        {daysLeft}
      </Text>
      <Text
        maxFontSizeMultiplier={1.4}
        className="font-medium text-action"
        style={{ fontSize: 12, lineHeight: 14 }}
      >
        {t('today.hero.dayUnit', { count: daysLeft })}
      </Text>
    </View>
  );
}
