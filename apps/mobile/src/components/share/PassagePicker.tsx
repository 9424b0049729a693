import type { CardPassage, PassageKind } from '@journal/core';
import { xor } from 'es-toolkit/array/xor';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PillGroup, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

import { passageLabel } from './passageLabel';

interface PassagePickerProps {
  offered: readonly CardPassage[];
  onCard: readonly CardPassage[];
  onChange: (kinds: PassageKind[]) => void;
}

/** Which passages go on the card. It says which of them lose their end. */
export default function PassagePicker({ offered, onCard, onChange }: PassagePickerProps): ReactNode {
  const words = useI18n();
  const { t } = words;
  const chosen = onCard.map(({ kind }) => kind);
  const cut = onCard.filter((passage) => passage.cut).map(({ kind }) => passageLabel(kind, words));

  return (
    <View className="-mt-1 gap-1">
      <PillGroup
        label={t('share.passages')}
        options={offered.map(({ kind }) => ({ id: kind, label: passageLabel(kind, words) }))}
        selected={chosen}
        onPress={(kind) => onChange(xor(chosen, [kind]))}
      />
      <Text variant="meta" aria-live="polite" className="text-notice">
        {cut.length > 0 &&
          t(chosen.length > 1 ? 'share.cutAmongOthers' : 'share.cutAlone', {
            passages: cut.join(t('formats.comma')),
          })}
      </Text>
    </View>
  );
}
