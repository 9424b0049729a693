import { useState, type ReactNode } from 'react';

import { Button, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { discardDamagedCloudFiles } from '@/stores/sync/syncStore';

import ActionSheet from '../shell/ActionSheet';

/** The way out where no device can replace a damaged cloud file, which would hold "Last synced" back for ever. */
export default function DiscardDamagedFiles({ count }: { count: number }): ReactNode {
  const { t } = useI18n();
  const [asking, setAsking] = useState(false);
  const handleClose = (): void => setAsking(false);

  return (
    <>
      <Button variant="quiet" label={t('sync.discard.offer')} onPress={() => setAsking(true)} />
      {asking && (
        <ActionSheet
          danger
          title={t('sync.discard.title', { count })}
          confirm={t('sync.discard.confirm')}
          action={discardDamagedCloudFiles}
          onDone={handleClose}
          onClose={handleClose}
        >
          <Text>{t('sync.discard.message')}</Text>
        </ActionSheet>
      )}
    </>
  );
}
