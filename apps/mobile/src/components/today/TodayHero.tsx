import { hasSealedLetter, type Day, type TodayGroups } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Envelope } from '@/components/envelope';
import { Breathing, Button } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import type { Skin } from '@/theme/skins';

import Countdown from './Countdown';
import DueActions, { type DueActionsProps } from './DueActions';
import Halo from './Halo';
import HeroCard from './HeroCard';
import Medallion from './Medallion';

interface TodayHeroProps extends Omit<DueActionsProps, 'due'> {
  groups: TodayGroups;
  today: Day;
  skin: Skin;
  onCreate: () => void;
}

/** What is due, else the next countdown. */
export default function TodayHero({ groups, today, skin, onCreate, ...actions }: TodayHeroProps): ReactNode {
  const { t, day } = useI18n();
  const { due, upcoming, later } = groups;
  const letters = due.filter(({ cycle }) => hasSealedLetter(cycle));
  const firstLetter = letters[0]?.cycle.letter;
  const next = upcoming[0] ?? later?.first;
  const dueActions = <DueActions due={due} {...actions} />;

  if (firstLetter) {
    const picture = (
      <Halo tone="accent">
        <Breathing>
          <View className="-rotate-3">
            <Envelope skin={skin} width={184} />
          </View>
        </Breathing>
      </Halo>
    );
    const detail =
      due.length > 1
        ? t('today.hero.dueInAll', { count: due.length })
        : t('today.hero.sealedOn', { date: day(firstLetter.sealedOn) });
    return (
      <HeroCard picture={picture} line={t('today.hero.letters', { count: letters.length })} detail={detail}>
        {dueActions}
      </HeroCard>
    );
  }

  if (due.length > 0) {
    const picture = (
      <Halo tone="notice">
        <Breathing>
          <Medallion icon="telescope-outline" color="notice" />
        </Breathing>
      </Halo>
    );
    return (
      <HeroCard
        picture={picture}
        line={t('today.hero.reviews', { count: due.length })}
        detail={t('today.hero.noRush')}
      >
        {dueActions}
      </HeroCard>
    );
  }

  if (next) return <Countdown next={next} today={today} />;

  const picture = (
    <Halo tone="action">
      <Medallion icon="leaf-outline" color="action" />
    </Halo>
  );
  return (
    <HeroCard picture={picture} line={t('today.hero.caughtUp')} detail={t('today.hero.caughtUpDetail')}>
      <Button variant="tinted" label={t('today.logDecision')} onPress={onCreate} />
    </HeroCard>
  );
}
