import type { ReactNode } from 'react';
import { TextWidget } from 'react-native-android-widget';

import type { Hex } from '../widgetView';

interface WidgetLineProps {
  text: string;
  size: number;
  color: Hex;
  ritual: boolean;
  lines?: number;
}

// A widget cannot grow or scroll, so only its small text follows the system's text size.
const LARGEST_SCALED = 14;

export default function WidgetLine({ text, size, color, ritual, lines = 1 }: WidgetLineProps): ReactNode {
  return (
    <TextWidget
      text={text}
      maxLines={lines}
      truncate="END"
      allowFontScaling={size <= LARGEST_SCALED}
      style={{
        color,
        fontSize: size,
        fontWeight: '600',
        ...(ritual && { textAlign: 'center' }),
      }}
    />
  );
}
