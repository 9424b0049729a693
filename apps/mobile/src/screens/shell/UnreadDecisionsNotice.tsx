import { useState, type ReactNode } from 'react';

import { Banner, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { startApp } from '@/stores/appStore';
import { discardUnreadDecisions } from '@/stores/journal/discardActions';

import ActionSheet from './ActionSheet';

interface UnreadDecisionsNoticeProps {
  count: number;
}

/** Discarding is offered only once trying again has not helped. */
export default function UnreadDecisionsNotice({ count }: UnreadDecisionsNoticeProps): ReactNode {
  const { t } = useI18n();
  const [retried, setRetried] = useState(false);
  const [asking, setAsking] = useState(false);
  const handleClose = (): void => setAsking(false);

  const action = retried
    ? { label: t('shell.discard.offer'), onPress: () => setAsking(true) }
    : { label: t('common.retry'), onPress: () => void startApp().then(() => setRetried(true)) };

  return (
    <>
      <Banner
        icon="warning-outline"
        message={t(retried ? 'shell.faultsRemain' : 'shell.faults', { count })}
        action={action}
      />
      {asking && (
        <ActionSheet
          danger
          title={t('shell.discard.title', { count })}
          confirm={t('shell.discard.confirm')}
          action={discardUnreadDecisions}
          onDone={handleClose}
          onClose={handleClose}
        >
          <Text>{t('shell.discard.message')}</Text>
        </ActionSheet>
      )}
    </>
  );
}
