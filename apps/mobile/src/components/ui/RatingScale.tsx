import type { Rating } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { haptic } from '@/lib/device/haptics';
import { cn } from '@/theme';

import ChoiceTile from './ChoiceTile';
import Text from './Text';

interface RatingScaleProps {
  /** Each radio is named after it: "Confidence 3". */
  name: string;
  /** Shown above the scale, where it differs from the name. */
  question?: string;
  lowest?: 0 | 1;
  ends: [low: string, high: string];
  value: Rating;
  /** Tapping the chosen number again gives null: unrated. */
  onChange: (value: Rating) => void;
}

export default function RatingScale({
  name,
  question = name,
  lowest = 1,
  ends,
  value,
  onChange,
}: RatingScaleProps): ReactNode {
  function handlePress(step: number): void {
    haptic('tick');
    onChange(step === value ? null : step);
  }

  return (
    <View className="gap-2">
      <Text variant="label">{question}</Text>
      <View
        role="radiogroup"
        aria-label={question}
        className={cn('flex-row', lowest === 0 ? 'gap-1' : 'gap-2')}
      >
        {[0, 1, 2, 3, 4, 5].slice(lowest).map((step) => (
          <ChoiceTile
            key={step}
            aria-label={`${name} ${step}`}
            selected={step === value}
            onPress={() => handlePress(step)}
            className="flex-1 items-center p-1"
          >
            <Text
              variant="strong"
              className={cn('tabular-nums', step === value ? 'text-action' : 'text-muted')}
            >
              {step}
            </Text>
          </ChoiceTile>
        ))}
      </View>
      <View className="flex-row justify-between gap-4">
        <Text variant="caption" className="shrink">
          {ends[0]}
        </Text>
        <Text variant="caption" className="shrink text-right">
          {ends[1]}
        </Text>
      </View>
    </View>
  );
}
