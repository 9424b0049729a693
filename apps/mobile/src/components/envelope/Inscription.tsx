import type { ReactNode } from 'react';

import { Text } from '@/components/ui';
import { useLetterFont } from '@/hooks/useLetterFont';

interface InscriptionProps {
  text: string;
  color: string;
  unit: number;
}

/** A line under the seal. It is part of the picture, so it keeps the picture's scale. */
export default function Inscription({ text, color, unit }: InscriptionProps): ReactNode {
  const fontFamily = useLetterFont(text);
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      className="absolute inset-x-0 text-center"
      style={{
        top: 170 * unit,
        fontFamily,
        color,
        fontSize: 12 * unit,
        lineHeight: 18 * unit,
        letterSpacing: 1.2 * unit,
      }}
    >
      {text}
    </Text>
  );
}
