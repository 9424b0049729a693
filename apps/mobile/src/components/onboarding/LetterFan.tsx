import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Envelope } from '@/components/envelope';
import { Appear, Breathing } from '@/components/ui';
import { CLASSIC_SKIN, SKINS } from '@/theme/skins';

const BEHIND = [
  { rotate: '-13deg', x: -0.16, y: -0.17 },
  { rotate: '9deg', x: 0.17, y: -0.13 },
];

interface LetterFanProps {
  /** Of the envelope in front. */
  width: number;
}

export default function LetterFan({ width }: LetterFanProps): ReactNode {
  const others = SKINS.filter((skin) => skin !== CLASSIC_SKIN);

  return (
    <View aria-hidden style={{ marginTop: width * 0.24, marginBottom: width * 0.06 }}>
      {BEHIND.map(({ rotate, x, y }, index) => (
        <Appear key={rotate} delay={160 + index * 120} style={{ position: 'absolute', left: width * 0.05 }}>
          <View style={{ transform: [{ translateX: x * width }, { translateY: y * width }, { rotate }] }}>
            <Envelope skin={others[index] ?? CLASSIC_SKIN} width={width * 0.9} />
          </View>
        </Appear>
      ))}
      <Breathing>
        <View style={{ transform: [{ rotate: '-2deg' }] }}>
          <Envelope skin={CLASSIC_SKIN} width={width} />
        </View>
      </Breathing>
    </View>
  );
}
