import type { ReactNode } from 'react';

import { AboutBackup } from '@/components/backup';
import { useSettings } from '@/hooks/useSettings';

import RestoreSection from './RestoreSection';
import SaveSection from './SaveSection';

/** Whoever comes from onboarding has come to restore. */
export default function BackupSections(): ReactNode {
  const { onboarded } = useSettings();
  return (
    <>
      {onboarded && <SaveSection />}
      <RestoreSection />
      {!onboarded && <SaveSection />}
      <AboutBackup />
    </>
  );
}
