import type { ReactNode } from 'react';
import { View } from 'react-native';

import { InlineButton } from '@/components/form';
import { Text, type TextProps } from '@/components/ui';
import { cn } from '@/theme';

import { useFold } from './useFold';

interface PassageProps extends Pick<TextProps, 'variant'> {
  label?: string;
  text: string | null | undefined;
  /** For a short answer, on its label's line. */
  inline?: boolean;
}

/** The user's own words under their label, folded where they are long. Draws nothing where there are none. */
export default function Passage({ label, text, variant, inline = false }: PassageProps): ReactNode {
  const fold = useFold(text ?? '');
  if (!text) return null;

  return (
    <View className={cn(inline ? 'flex-row flex-wrap items-baseline justify-between gap-x-3' : 'gap-0.5')}>
      {label !== undefined && (
        <Text variant="meta" className="shrink">
          {label}
        </Text>
      )}
      <Text selectable variant={inline ? 'label' : variant} numberOfLines={fold.lines} className="max-w-full">
        {text}
      </Text>
      {fold.toggle && <InlineButton {...fold.toggle} className="-my-2.5" />}
    </View>
  );
}
