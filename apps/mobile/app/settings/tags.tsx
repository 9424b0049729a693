import type { ReactNode } from 'react';

import LabelLibraryScreen from '@/screens/library/LabelLibraryScreen';

export default function TagSettingsRoute(): ReactNode {
  return <LabelLibraryScreen kind="tag" />;
}
