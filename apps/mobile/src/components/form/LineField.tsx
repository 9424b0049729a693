import type { ComponentProps, ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { TextField } from '@/components/ui';
import { cn } from '@/theme';

interface LineFieldProps extends ComponentProps<typeof TextField> {
  onChangeText: (text: string) => void;
}

/** One line of text that wraps, so that all of it can be seen. */
export default function LineField({ onChangeText, className, ...props }: LineFieldProps): ReactNode {
  return (
    <TextField
      multiline
      // A browser does not know `submitBehavior`: Return adds no line only with both of these.
      blurOnSubmit
      onSubmitEditing={Keyboard.dismiss}
      returnKeyType="done"
      {...props}
      onChangeText={(text) => onChangeText(text.replace(/[\r\n]+/g, ' '))}
      className={cn('min-h-12', className, props.error && 'max-h-48')}
    />
  );
}
