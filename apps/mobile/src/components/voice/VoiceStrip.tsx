import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { Paper } from '@/theme/skins';

/** The rounded slip of paper that the player and the recorder share. */
export default function VoiceStrip({ paper, children }: PropsWithChildren<{ paper: Paper }>): ReactNode {
  return (
    <View
      className="flex-row items-center border"
      style={{
        minHeight: 66,
        gap: 10,
        padding: 8,
        borderRadius: 33,
        borderColor: paper.line,
        backgroundColor: paper.sheet,
      }}
    >
      {children}
    </View>
  );
}
