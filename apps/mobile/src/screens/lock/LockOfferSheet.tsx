import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Sheet, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { closeLockOffer, useLockStore } from '@/stores/lock/lockStore';

/** Tells the owner of a restored journal that its lock stayed on the old phone. */
export default function LockOfferSheet(): ReactNode {
  const { t } = useI18n();
  const offered = useLockStore((state) => state.offered);
  const handleClose = (): void => void closeLockOffer();

  function handleSetUp(): void {
    handleClose();
    router.push('/settings/lock');
  }

  return (
    <Sheet
      visible={offered}
      title={t('lock.offer.title')}
      onClose={handleClose}
      primary={{ label: t('lock.offer.action'), onPress: handleSetUp }}
      secondary={{ label: t('common.notNow'), onPress: handleClose }}
    >
      <Text>{t('lock.offer.body')}</Text>
    </Sheet>
  );
}
