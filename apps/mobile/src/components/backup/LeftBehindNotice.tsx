import type { RestorePreview } from '@journal/backup';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

type LeftBehindNoticeProps = NonNullable<RestorePreview['damage']> & { included: boolean };

/** After a damaged file has been restored: what did not come back, and how it still can. */
export default function LeftBehindNotice({
  lostRecords,
  incompleteDecisions,
  included,
}: LeftBehindNoticeProps): ReactNode {
  const { t } = useI18n();
  const lines = [
    lostRecords ? t('backup.damage.notRestored', { count: lostRecords }) : null,
    incompleteDecisions > 0 && !included ? t('backup.damage.leftOut', { count: incompleteDecisions }) : null,
    t('backup.damage.tryAnother'),
  ];
  return <Banner icon="warning-outline" message={lines.filter(Boolean).join('\n\n')} />;
}
