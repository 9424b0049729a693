import type { ReactNode } from 'react';

import LabelLibraryScreen from '@/screens/LabelLibraryScreen';

export default function EmotionSettingsRoute(): ReactNode {
  return <LabelLibraryScreen kind="emotion" />;
}
