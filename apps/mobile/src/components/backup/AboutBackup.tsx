import type { ReactNode } from 'react';

import { MenuGroup, MenuRow } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

const POINTS = [
  { name: 'holds', icon: 'albums-outline', tone: 'action' },
  { name: 'sealed', icon: 'mail-outline', tone: 'accent' },
  { name: 'moves', icon: 'phone-portrait-outline', tone: 'notice' },
] as const;

export default function AboutBackup(): ReactNode {
  const { t } = useI18n();
  return (
    <MenuGroup title={t('backup.about.heading')}>
      {POINTS.map(({ name, ...look }) => (
        <MenuRow
          key={name}
          {...look}
          label={t(`backup.about.${name}`)}
          detail={t(`backup.about.${name}Detail`)}
        />
      ))}
    </MenuGroup>
  );
}
