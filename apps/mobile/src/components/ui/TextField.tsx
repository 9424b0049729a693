import type { ReactNode, Ref } from 'react';
import { TextInput, View, type HostInstance, type TextInputProps } from 'react-native';

import { cn, usePalette } from '@/theme';

import { caretColors } from './caretColors';
import ErrorText from './ErrorText';
import Text from './Text';
import { useEchoedText } from './useEchoedText';

export interface TextFieldProps extends TextInputProps {
  /** Shown above the box, and its name for screen readers. */
  label: string;
  hideLabel?: boolean;
  /** At the right of the label: a counter, or "Optional". */
  note?: string;
  /** Between the label and the box, where it stays while the user types. */
  hint?: string;
  error?: string | null;
  ref?: Ref<HostInstance>;
}

export default function TextField({
  label,
  hideLabel = false,
  note,
  hint,
  error,
  className,
  ref,
  ...props
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const text = useEchoedText(props);

  return (
    <View className="gap-2">
      {!hideLabel && (
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="label" aria-hidden className="shrink">
            {label}
          </Text>
          {note !== undefined && (
            <Text variant="caption" className="tabular-nums">
              {note}
            </Text>
          )}
        </View>
      )}
      {hint ? (
        <Text variant="meta" className="-mt-1">
          {hint}
        </Text>
      ) : null}
      <TextInput
        ref={ref as never}
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={palette.hint}
        {...caretColors(palette.action)}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        {...props}
        {...text}
        className={cn(
          'min-h-12 w-full rounded-input border bg-card px-3 py-3 text-ink web:outline-none',
          // iOS draws a single line off centre if it has a line height.
          props.multiline ? 'min-h-24 text-base web:resize-none web:field-sizing-content' : 'text-[1rem]',
          error ? 'border-accent' : 'border-line-strong focus:border-action',
          className,
        )}
      />
      <ErrorText message={error} />
    </View>
  );
}
