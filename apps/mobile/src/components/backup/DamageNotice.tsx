import type { ReactNode } from 'react';

import { Banner, MenuGroup, SwitchRow } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

interface DamageNoticeProps {
  /** Null where the file no longer says how many it had. */
  lostRecords: number | null;
  incompleteDecisions: number;
  /** Whether anything is listed under this notice. */
  restorable: boolean;
  included: boolean;
  onInclude(included: boolean): void;
}

export default function DamageNotice({
  lostRecords,
  incompleteDecisions,
  restorable,
  included,
  onInclude,
}: DamageNoticeProps): ReactNode {
  const { t } = useI18n();
  const damage = lostRecords ? t('backup.damage.lost', { count: lostRecords }) : t('backup.damage.some');
  const message = restorable ? t('backup.damage.restorable', { damage }) : damage;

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
