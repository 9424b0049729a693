import type { ReactNode } from 'react';

import ExportSection from './ExportSection';
import ImportSection from './ImportSection';

export default function DataSections(): ReactNode {
  return (
    <>
      <ImportSection />
      <ExportSection />
    </>
  );
}
