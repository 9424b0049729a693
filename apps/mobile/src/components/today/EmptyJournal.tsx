import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Envelope } from '@/components/envelope';
import { Button, IconDisc, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import type { Skin } from '@/theme/skins';

import Halo from './Halo';
import HeroCard from './HeroCard';

const STEPS = [
  { name: 'decide', icon: 'git-branch-outline', tone: 'action' },
  { name: 'seal', icon: 'mail-outline', tone: 'accent' },
  { name: 'open', icon: 'telescope-outline', tone: 'notice' },
] as const;

interface EmptyJournalProps {
  skin: Skin;
  onCreate: () => void;
  onPractice: () => void;
}

export default function EmptyJournal({ skin, onCreate, onPractice }: EmptyJournalProps): ReactNode {
  const { t } = useI18n();
  const picture = (
    <Halo tone="action">
      <View className="-rotate-3">
        <Envelope skin={skin} width={168} />
      </View>
    </Halo>
  );

  return (
    <>
      <HeroCard picture={picture} line={t('today.empty.message')} detail={t('today.empty.detail')}>
        <Button label={t('today.logDecision')} onPress={onCreate} />
        <Button
          variant="quiet"
          size="small"
          label={t('today.empty.practice')}
          onPress={onPractice}
          className="-mb-2"
        />
      </HeroCard>
      <View className="gap-3 px-1 pt-2">
        {STEPS.map(({ name, icon, tone }) => (
          <View key={name} className="flex-row items-center gap-3">
            <IconDisc icon={icon} tone={tone} size="square" />
            <Text variant="meta" className="flex-1">
              {t(`today.empty.steps.${name}`)}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}
