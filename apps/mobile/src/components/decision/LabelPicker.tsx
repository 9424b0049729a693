import type { Label } from '@journal/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { InlineButton } from '@/components/form';
import { PillGroup, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

import PillStrip from './PillStrip';

interface LabelPickerProps {
  name: string;
  labels: Label[];
  ids: string[];
  onChange: (ids: string[]) => void;
}

/** One line that scrolls, until the user asks for all of them at once. */
export default function LabelPicker({ name, labels, ids, onChange }: LabelPickerProps): ReactNode {
  const { t } = useI18n();
  const [spread, setSpread] = useState(false);
  // Those that it opened with come first. The order then stays, so that no pill moves under a finger.
  const [first] = useState(ids);
  const pills = (
    <PillGroup
      label={name}
      options={[...labels].sort((a, b) => Number(first.includes(b.id)) - Number(first.includes(a.id)))}
      selected={ids}
      onPress={(id) => onChange(ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id])}
    />
  );
  const toggle = t(spread ? 'decision.detail.less' : 'decision.form.allLabels');

  return (
    <View>
      <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-3 pb-1">
        <Text variant="label">{name}</Text>
        <InlineButton
          label={toggle}
          aria-label={`${toggle}: ${name}`}
          aria-expanded={spread}
          onPress={() => setSpread(!spread)}
        />
      </View>
      {spread ? pills : <PillStrip>{pills}</PillStrip>}
    </View>
  );
}
