import type { ReactNode } from 'react';

import { Banner, MenuGroup, SwitchRow } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

interface DamageNoticeProps {
  /** Null where the file no longer says how many it had. */
  lostRecords: number | null;
  incompleteDecisions: number;
  included: boolean;
  onInclude(included: boolean): void;
}

export default function DamageNotice({
  lostRecords,
  incompleteDecisions,
  included,
  onInclude,
}: DamageNoticeProps): ReactNode {
  const { t } = useI18n();
  const message =
    lostRecords === null || lostRecords === 0
      ? t('backup.damage.some')
      : t('backup.damage.lost', { count: lostRecords });

  return (
    <>
      <Banner icon="warning-outline" message={message} />
      {incompleteDecisions > 0 && (
        <MenuGroup>
          <SwitchRow
            icon="images-outline"
            tone="notice"
            label={t('backup.damage.include')}
            detail={t('backup.damage.incomplete', { count: incompleteDecisions })}
            on={included}
            onChange={onInclude}
          />
        </MenuGroup>
      )}
    </>
  );
}
