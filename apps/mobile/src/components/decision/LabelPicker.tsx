import { hasLabel, labelsAmong, toggleLabel, type Label } from '@journal/core';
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
  /** Draws the control that makes a new label. */
  renderAdd?: (onAdded: (label: Label) => void) => ReactNode;
  onChange: (ids: string[]) => void;
}

/** One line that scrolls, until the user asks for all of them at once. */
export default function LabelPicker({ name, labels, ids, renderAdd, onChange }: LabelPickerProps): ReactNode {
  const { t } = useI18n();
  const [spread, setSpread] = useState(false);
  // Those that it opened with come first. The order then stays, so that no pill moves under a finger.
  const [first, setFirst] = useState(ids);

  function handleAdded(label: Label): void {
    setFirst([...ids, label.id]);
    if (!hasLabel(ids, label)) onChange([...ids, label.id]);
  }

  const pills = (
    <PillGroup
      label={name}
      options={[...labels].sort((a, b) => Number(hasLabel(first, b)) - Number(hasLabel(first, a)))}
      selected={labelsAmong(labels, ids).map(({ id }) => id)}
      onPress={(id) => onChange(labelsAmong(labels, [id]).reduce(toggleLabel, ids))}
    />
  );
  const toggle = t(spread ? 'decision.detail.less' : 'decision.form.allLabels');

  return (
    <View>
      <View className="-my-2 flex-row flex-wrap items-center gap-x-4 pb-1">
        <Text variant="label" className="grow">
          {name}
        </Text>
        <View className="max-w-full flex-row flex-wrap gap-x-4">
          {renderAdd?.(handleAdded)}
          <InlineButton
            label={toggle}
            aria-label={`${toggle}: ${name}`}
            aria-expanded={spread}
            onPress={() => setSpread(!spread)}
          />
        </View>
      </View>
      {/* A new order scrolls back to the start, where the added label is. */}
      {spread ? pills : <PillStrip key={first.join()}>{pills}</PillStrip>}
    </View>
  );
}
