import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';

import { Envelope } from '@/components/envelope';
import { Badge, Button, Icon, Text, Touchable } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { cn, useScheme } from '@/theme';
import type { Skin } from '@/theme/skins';

import StageLight from './StageLight';

interface SkinTileProps {
  skin: Skin;
  selected: boolean;
  locked: boolean;
  onSelect(): void;
  onTry(): void;
}

export default function SkinTile({ skin, selected, locked, onSelect, onTry }: SkinTileProps): ReactNode {
  const { t } = useI18n();
  const stage = skin.stage[useScheme()];
  const name = t(`ritual.skins.${skin.id}.name`);
  // The page answers the tap first, and its envelopes follow.
  const pictured = useDeferredValue(true, false);

  return (
    <View
      className={cn(
        'overflow-hidden rounded-hero border-2 bg-card',
        selected ? 'border-action' : 'border-line',
      )}
    >
      <Touchable
        role="radio"
        aria-checked={selected}
        aria-label={locked ? `${name}, ${t('common.pro')}` : name}
        onPress={onSelect}
      >
        <View className="h-44 flex-row items-end justify-center pb-7">
          <StageLight stage={stage} />
          <View className="-mr-8 mb-1 -rotate-6">
            {pictured && <Envelope skin={skin} width={120} opened />}
          </View>
          <View className="rotate-3">{pictured && <Envelope skin={skin} width={164} />}</View>
        </View>
        <View className="flex-row flex-wrap items-center gap-2 px-4 pt-3">
          <Text variant="subheading" className="grow">
            {name}
          </Text>
          {locked && <Badge label={t('common.pro')} tone="notice" />}
          <Icon
            name={selected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={selected ? 'action' : 'hint'}
          />
        </View>
      </Touchable>
      <View className="flex-row flex-wrap items-center gap-x-2 pb-1 pl-4 pr-1">
        <Text variant="meta" className="grow basis-36">
          {t(`ritual.skins.${skin.id}.detail`)}
        </Text>
        <Button
          variant="quiet"
          size="small"
          icon="play"
          label={t('ritual.picker.try')}
          aria-label={t('ritual.picker.tryNamed', { name })}
          onPress={onTry}
        />
      </View>
    </View>
  );
}
