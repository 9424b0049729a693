import { countCharacters, firstCharacters, hasChinese } from '@journal/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { InlineButton } from '@/components/form';
import { Text, type TextProps } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { cn } from '@/theme';

const FOLDED_LINES = 3;
/** In Latin letters, on a phone. */
const LINE_WIDTH = 42;
/** Folding hides at least this many lines, or it would save less room than its button takes. */
const FEWEST_HIDDEN = 2;

function isLong(text: string): boolean {
  const most = FOLDED_LINES + FEWEST_HIDDEN;
  const lines = firstCharacters(text, (most + 1) * LINE_WIDTH).split('\n');
  const height = (line: string): number =>
    Math.ceil((countCharacters(line) * (hasChinese(line) ? 2 : 1)) / LINE_WIDTH) || 1;
  return lines.reduce((sum, line) => sum + height(line), 0) > most;
}

interface PassageProps extends Pick<TextProps, 'variant'> {
  label?: string;
  text: string | null | undefined;
  /** For a short answer, on its label's line. */
  inline?: boolean;
}

/** The user's own words under their label, folded where they are long. Draws nothing where there are none. */
export default function Passage({ label, text, variant, inline = false }: PassageProps): ReactNode {
  const { t } = useI18n();
  const [open, setOpen] = useState(false);
  if (!text) return null;
  const long = isLong(text);

  return (
    <View className={cn(inline ? 'flex-row flex-wrap items-baseline justify-between gap-x-3' : 'gap-0.5')}>
      {label !== undefined && (
        <Text variant="meta" className="shrink">
          {label}
        </Text>
      )}
      <Text
        selectable
        variant={inline ? 'label' : variant}
        numberOfLines={long && !open ? FOLDED_LINES : undefined}
        className="max-w-full"
      >
        {text}
      </Text>
      {long && (
        <InlineButton
          label={t(open ? 'decision.detail.less' : 'decision.detail.more')}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          className="-my-2.5"
        />
      )}
    </View>
  );
}
