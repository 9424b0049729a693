import type { ReactNode } from 'react';

import { Text, type TextProps } from '@/components/ui';
import { useLetterFont } from '@/hooks/useLetterFont';

/** The size and leading of a letter's words, the same when writing and when reading. */
export const LETTER_TYPE = 'text-[1.1875rem] leading-[2rem]';

interface SerifTextProps extends TextProps {
  color: string;
  children: string;
}

export default function SerifText({ color, style, ...props }: SerifTextProps): ReactNode {
  const fontFamily = useLetterFont(props.children);
  return <Text {...props} style={[{ color, fontFamily }, style]} />;
}
