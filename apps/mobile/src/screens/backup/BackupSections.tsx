import type { ReactNode } from 'react';

import { AboutBackup } from '@/components/backup';

import RestoreSection from './RestoreSection';
import SaveSection from './SaveSection';

export default function BackupSections(): ReactNode {
  return (
    <>
      <SaveSection />
      <RestoreSection />
      <AboutBackup />
    </>
  );
}
