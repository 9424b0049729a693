import type { DayMarks } from '@journal/core/calendar';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui';
import { usePalette, type ColorName } from '@/theme';

const COLORS: Record<keyof DayMarks, ColorName> = { waiting: 'info', sealed: 'accent', reviewed: 'action' };

interface DayMarkProps {
  kind: keyof DayMarks;
  /** On the selected day's fill. */
  inverted?: boolean;
}

/** A dot, an envelope or a tick: each kind has a shape of its own as well as a colour. */
export default function DayMark({ kind, inverted = false }: DayMarkProps): ReactNode {
  const palette = usePalette();
  const color = inverted ? 'on-action' : COLORS[kind];
  if (kind === 'waiting') {
    return <View style={{ width: 7, height: 7, borderRadius: 4, backgroundColor: palette[color] }} />;
  }
  return <Icon name={kind === 'sealed' ? 'mail' : 'checkmark-sharp'} size={11} color={color} />;
}
