import type { Label } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PillGroup, Text } from '@/components/ui';

interface LabelPickerProps {
  name: string;
  labels: Label[];
  ids: string[];
  onChange: (ids: string[]) => void;
}

export default function LabelPicker({ name, labels, ids, onChange }: LabelPickerProps): ReactNode {
  return (
    <View className="gap-1">
      <Text variant="label">{name}</Text>
      <PillGroup
        label={name}
        options={labels}
        selected={ids}
        onPress={(id) => onChange(ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id])}
      />
    </View>
  );
}
