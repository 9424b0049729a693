import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetFrame } from '@/components/ui';

interface SheetPageProps {
  title: string;
  onClose: () => void;
  footer: ReactNode;
  children: ReactNode;
}

/** A route that looks like a sheet. A native one would draw above the app lock. */
export default function SheetPage(props: SheetPageProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View
      onAccessibilityEscape={props.onClose}
      className="flex-1 bg-backdrop"
      style={{ paddingTop: top + 12 }}
    >
      <SheetFrame page {...props} />
    </View>
  );
}
