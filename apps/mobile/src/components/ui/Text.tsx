import type { ReactNode, Ref } from 'react';
import { Text as NativeText, type HostInstance, type TextProps as NativeTextProps } from 'react-native';

import { cn } from '@/theme';

const VARIANTS = {
  display: 'text-3xl font-bold text-ink',
  title: 'text-2xl font-bold text-ink',
  heading: 'text-xl font-bold text-ink',
  subheading: 'text-lg font-semibold text-ink',
  strong: 'text-base font-semibold text-ink',
  body: 'text-base text-ink',
  label: 'text-sm font-semibold text-ink',
  meta: 'text-sm text-muted',
  caption: 'text-xs text-muted',
};

/** Headings grow less than text, or a title would fill a small phone. `headingSizes.css` does this in a browser. */
const MOST_GROWTH: Partial<Record<keyof typeof VARIANTS, number>> = {
  display: 1.4,
  title: 1.5,
  heading: 1.7,
  subheading: 1.8,
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
  ref?: Ref<HostInstance>;
}

export default function Text({ variant = 'body', level, className, ref, ...props }: TextProps): ReactNode {
  const heading = level && { role: 'heading' as const, 'aria-level': level };
  return (
    <NativeText
      ref={ref as never}
      maxFontSizeMultiplier={MOST_GROWTH[variant] ?? 2}
      {...heading}
      {...props}
      // In a browser's row, a long link or tag would otherwise refuse to wrap.
      className={cn(VARIANTS[variant], 'web:min-w-0', className)}
    />
  );
}
