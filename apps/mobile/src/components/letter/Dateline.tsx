import type { Day } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useI18n } from '@/i18n/useI18n';
import type { Paper } from '@/theme/skins';

import SerifText from './SerifText';

const HOURGLASS = 'M59 14h10M59 30h10M60.5 14c0 6 7 10 7 16M67.5 14c0 6-7 10-7 16';

interface DatelineProps {
  /** Left blank where it is not known. */
  day?: Day;
  paper: Paper;
}

/** The day of writing, beside a postmark. */
export default function Dateline({ day, paper }: DatelineProps): ReactNode {
  const words = useI18n();
  return (
    <View className="flex-row items-center justify-between gap-3">
      <SerifText color={paper.faded} className="shrink text-[0.9375rem] tracking-wide">
        {day ? words.day(day) : ''}
      </SerifText>
      <View aria-hidden className="-mr-1 -rotate-6 opacity-60">
        <Svg width={86} height={44} viewBox="0 0 86 44">
          <G fill="none" stroke={paper.accent} strokeLinecap="round">
            {[15, 22, 29].map((y) => (
              <Path key={y} d={`M1 ${y}q5-4 10 0t10 0t10 0t10 0`} />
            ))}
            <Circle cx={64} cy={22} r={20} strokeWidth={1.2} />
            <Circle cx={64} cy={22} r={16} strokeDasharray="0.5 3" />
            <Path d={HOURGLASS} strokeWidth={1.2} />
          </G>
        </Svg>
      </View>
    </View>
  );
}
