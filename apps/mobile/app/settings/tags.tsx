import type { ReactNode } from 'react';

import LabelLibraryScreen from '@/screens/LabelLibraryScreen';

export default function TagSettingsRoute(): ReactNode {
  return <LabelLibraryScreen kind="tag" />;
}
