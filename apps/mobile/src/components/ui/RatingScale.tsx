import type { Rating } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import Segments, { type PaperColors } from './Segments';
import Text from './Text';

interface RatingScaleProps {
  /** Each radio is named after it: "Confidence 3". */
  name: string;
  /** Shown above the scale, where it differs from the name. */
  question?: string;
  lowest?: 0 | 1;
  ends: [low: string, high: string];
  colors?: PaperColors;
  value: Rating;
  /** Tapping the chosen number again gives null: unrated. */
  onChange: (value: Rating) => void;
}

export default function RatingScale({
  name,
  question = name,
  lowest = 1,
  ends,
  colors,
  value,
  onChange,
}: RatingScaleProps): ReactNode {
  const steps = [0, 1, 2, 3, 4, 5].slice(lowest);
  const faded = colors && { color: colors.faded };

  return (
    <View className="gap-2">
      <Text variant="label" style={colors && { color: colors.ink }}>
        {question}
      </Text>
      <Segments
        label={question}
        options={steps.map((step) => ({ value: step, text: String(step), name: `${name} ${step}` }))}
        colors={colors}
        value={value}
        onChange={onChange}
      />
      <View className="-mt-1 flex-row justify-between gap-4 px-1">
        <Text variant="caption" className="shrink" style={faded}>
          {ends[0]}
        </Text>
        <Text variant="caption" className="shrink text-right" style={faded}>
          {ends[1]}
        </Text>
      </View>
    </View>
  );
}
