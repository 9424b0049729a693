import type { ReactNode } from 'react';

import LabelLibraryScreen from '@/screens/library/LabelLibraryScreen';

export default function EmotionSettingsRoute(): ReactNode {
  return <LabelLibraryScreen kind="emotion" />;
}
