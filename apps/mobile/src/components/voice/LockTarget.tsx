import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Appear, Icon } from '@/components/ui';
import type { Paper } from '@/theme/skins';

/** Floats above the held button, where a slide locks the recording. It is wide enough to hide what lies there. */
export default function LockTarget({ paper }: { paper: Paper }): ReactNode {
  return (
    <Appear style={{ position: 'absolute', bottom: 64, left: -2, pointerEvents: 'none' }}>
      <View
        className="items-center justify-center rounded-full shadow-md"
        style={{ width: 52, height: 76, gap: 4, backgroundColor: paper.ink }}
      >
        <Icon name="lock-open-outline" size={22} tint={paper.sheet} />
        <Icon name="chevron-up" size={16} tint={paper.sheet} />
      </View>
    </Appear>
  );
}
