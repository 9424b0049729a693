import { checkLength } from '@journal/core';
import type { ComponentProps, ReactNode } from 'react';

import { TextField } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { cn } from '@/theme';

interface LongFieldProps extends ComponentProps<typeof TextField> {
  value: string;
}

/** A box that grows with its text. Text past the limit is kept, and refused at once in place of any other error. */
export default function LongField({ error, className, ...props }: LongFieldProps): ReactNode {
  const words = useI18n();
  const tooLong = checkLength(props.label, props.value.trim());
  return (
    <TextField
      multiline
      {...props}
      error={tooLong ? words.refusal(tooLong) : error}
      // At its full height, a box with too much text would push its error off the screen.
      className={cn('min-h-20', className, tooLong && 'max-h-48')}
    />
  );
}
