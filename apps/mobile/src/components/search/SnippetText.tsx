import type { Snippet } from '@journal/core/search';
import type { ReactNode } from 'react';

import { Text } from '@/components/ui';
import { useLargeText } from '@/hooks/useLargeText';

interface SnippetTextProps {
  /** Where the words are from, such as "Context". */
  source: string;
  snippet: Snippet;
}

export default function SnippetText({ source, snippet }: SnippetTextProps): ReactNode {
  // The match must not fall past the last line.
  const lines = useLargeText() ? 5 : 3;
  return (
    <>
      <Text variant="caption" className="mt-1.5 border-t border-line pt-2 font-semibold">
        {source}
      </Text>
      <Text variant="meta" numberOfLines={lines} className="text-ink">
        {snippet.before}
        <Text variant="label" className="bg-notice-tint">
          {snippet.match}
        </Text>
        {snippet.after}
      </Text>
    </>
  );
}
