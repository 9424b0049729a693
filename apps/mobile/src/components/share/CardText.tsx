import type { ReactNode } from 'react';

import { SerifText } from '@/components/letter';
import { Text } from '@/components/ui';
import type { Paper } from '@/theme/skins';

const KINDS = {
  display: { fontSize: 38, lineHeight: 48 },
  title: { fontSize: 25, lineHeight: 33 },
  longTitle: { fontSize: 18, lineHeight: 26 },
  passage: { fontSize: 14, lineHeight: 22 },
  label: { fontSize: 11, lineHeight: 16, fontWeight: '600', letterSpacing: 1, textTransform: 'uppercase' },
} as const;

interface CardTextProps {
  kind: keyof typeof KINDS;
  paper: Paper;
  tone?: 'ink' | 'faded' | 'accent';
  centred?: boolean;
  children: string;
}

/** A card is a picture for other people, so its type ignores this phone's text size. */
export default function CardText({ kind, paper, tone = 'ink', centred, children }: CardTextProps): ReactNode {
  const style = [KINDS[kind], centred && ({ textAlign: 'center' } as const)];
  return kind === 'label' ? (
    <Text allowFontScaling={false} style={[style, { color: paper[tone] }]}>
      {children}
    </Text>
  ) : (
    <SerifText allowFontScaling={false} color={paper[tone]} style={style}>
      {children}
    </SerifText>
  );
}
