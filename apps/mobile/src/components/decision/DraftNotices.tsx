import { useState, type ReactNode } from 'react';

import { Banner, Sheet, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

interface DraftNoticesProps {
  restored: boolean;
  unsaved: boolean;
  onDiscard: () => void;
}

export default function DraftNotices({ restored, unsaved, onDiscard }: DraftNoticesProps): ReactNode {
  const { t } = useI18n();
  const [asking, setAsking] = useState(false);

  function handleDiscard(): void {
    setAsking(false);
    onDiscard();
  }

  return (
    <>
      {unsaved && <Banner icon="warning-outline" message={t('common.draftUnsaved')} />}
      {restored && (
        <Banner
          tone="info"
          icon="document-text-outline"
          message={t('decision.form.restored')}
          action={{ label: t('decision.form.discard'), onPress: () => setAsking(true) }}
        />
      )}
      <Sheet
        visible={asking}
        title={t('decision.form.discardTitle')}
        primary={{ label: t('decision.form.discardConfirm'), variant: 'danger', onPress: handleDiscard }}
        secondary={{ label: t('common.cancel'), onPress: () => setAsking(false) }}
        onClose={() => setAsking(false)}
      >
        <Text>{t('decision.form.discardBody')}</Text>
      </Sheet>
    </>
  );
}
