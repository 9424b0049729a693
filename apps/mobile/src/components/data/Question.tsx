import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PillGroup, Text } from '@/components/ui';

interface QuestionProps<Id extends string> {
  label: string;
  options: { id: Id; label: string }[];
  value: Id | undefined;
  onChange(id: Id): void;
}

/** Answered with one tap. */
export default function Question<Id extends string>({
  label,
  options,
  value,
  onChange,
}: QuestionProps<Id>): ReactNode {
  return (
    <View className="gap-1">
      <Text variant="label" className="px-1 text-muted">
        {label}
      </Text>
      <PillGroup
        role="radio"
        label={label}
        options={options}
        selected={value ? [value] : []}
        onPress={onChange}
      />
    </View>
  );
}
