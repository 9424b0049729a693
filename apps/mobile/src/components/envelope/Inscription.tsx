import type { ReactNode } from 'react';

import { Text } from '@/components/ui';
import { useLetterFont } from '@/hooks/useLetterFont';

interface InscriptionProps {
  text: string;
  color: string;
  size: number;
  /** How far the line's middle is from the top of its parent. */
  middle: number;
}

/** A line written on the paper. It is part of the picture, so it keeps the picture's scale. */
export default function Inscription({ text, color, size, middle }: InscriptionProps): ReactNode {
  const fontFamily = useLetterFont(text);
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      className="absolute inset-x-0 text-center"
      style={{
        top: middle - 0.75 * size,
        fontFamily,
        color,
        fontSize: size,
        lineHeight: 1.5 * size,
        letterSpacing: 0.08 * size,
      }}
    >
      {text}
    </Text>
  );
}
