import type { ReactNode } from 'react';

import { Text, type TextProps } from '@/components/ui';
import { cn } from '@/theme';

/** Part of a drawing, so it keeps its size. The chart's text version follows the text size. */
export default function ChartLabel({ className, ...props }: TextProps): ReactNode {
  return (
    <Text
      aria-hidden
      variant="caption"
      allowFontScaling={false}
      {...props}
      className={cn('text-center tabular-nums', className)}
      style={{ fontSize: 12, lineHeight: 16 }}
    />
  );
}
