import { letterBoxOf, type LetterBox } from '@journal/core';
import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { EmptyState, PillGroup, type IconName } from '@/components/ui';
import { useDecisions } from '@/hooks/useJournal';
import { useI18n } from '@/i18n/useI18n';
import OpenedShelf from '@/screens/letterBox/OpenedShelf';
import SealedShelf from '@/screens/letterBox/SealedShelf';
import JournalNotices from '@/screens/shell/JournalNotices';
import TabScreen from '@/screens/shell/TabScreen';

type Shelf = keyof LetterBox;

const SHELVES: Shelf[] = ['sealed', 'opened', 'replies'];
const ICONS: Record<Shelf, IconName> = {
  sealed: 'mail-outline',
  opened: 'mail-open-outline',
  replies: 'chatbubbles-outline',
};

export default function LettersRoute(): ReactNode {
  const { t } = useI18n();
  const decisions = useDecisions();
  const box = useMemo(() => letterBoxOf(decisions), [decisions]);
  const [picked, setPicked] = useState<Shelf>();
  const chosen = picked ?? SHELVES.find((id) => box[id].length > 0) ?? 'sealed';
  // The tab and the pill answer at once, and a shelf of drawn envelopes follows.
  const shelf = useDeferredValue<Shelf | null>(chosen, null);

  const nextStep =
    decisions.length > 0
      ? { label: t('letterBox.toDecisions'), onPress: () => router.push('/decisions') }
      : { label: t('today.logDecision'), onPress: () => router.push('/decision/new') };

  return (
    <TabScreen title={t('common.tabs.letters')} scrolls={false}>
      <View className="gap-2 px-4 pb-1">
        <JournalNotices />
        <PillGroup
          role="tab"
          label={t('letterBox.shelves')}
          options={SHELVES.map((id) => ({ id, label: t(`letterBox.${id}`), count: box[id].length }))}
          selected={[chosen]}
          onPress={setPicked}
        />
      </View>
      {!shelf ? null : box[shelf].length === 0 ? (
        <ScrollView tabIndex={0}>
          <EmptyState
            icon={ICONS[shelf]}
            message={t(`letterBox.empty.${shelf}`)}
            detail={t(`letterBox.empty.${shelf}Detail`)}
            action={nextStep}
          />
        </ScrollView>
      ) : shelf === 'sealed' ? (
        <SealedShelf entries={box.sealed} />
      ) : (
        <OpenedShelf key={shelf} entries={box[shelf]} />
      )}
    </TabScreen>
  );
}
