import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Paper } from '@/theme/skins';

import CardText from './CardText';

interface CardPassageProps {
  label: string;
  text: string;
  paper: Paper;
}

export default function CardPassage({ label, text, paper }: CardPassageProps): ReactNode {
  return (
    <View style={{ gap: 2 }}>
      <CardText kind="label" paper={paper} tone="faded">
        {label}
      </CardText>
      <CardText kind="passage" paper={paper}>
        {text}
      </CardText>
    </View>
  );
}
