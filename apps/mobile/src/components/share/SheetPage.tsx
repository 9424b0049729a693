import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader, IconButton } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

interface SheetPageProps {
  title: string;
  onClose: () => void;
  footer: ReactNode;
  children: ReactNode;
}

/** A route that looks like a sheet. A native one would draw above the app lock. */
export default function SheetPage({ title, onClose, footer, children }: SheetPageProps): ReactNode {
  const { t } = useI18n();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-backdrop" style={{ paddingTop: insets.top + 12 }}>
      <View
        onAccessibilityEscape={onClose}
        className="flex-1 rounded-t-sheet border border-b-0 border-line bg-page pt-2"
      >
        <ScreenHeader
          title={title}
          trailing={<IconButton icon="close" label={t('common.close')} onPress={onClose} />}
        />
        <ScrollView tabIndex={0} contentContainerClassName="grow gap-5 px-4 pb-4 pt-1">
          {children}
        </ScrollView>
        <View className="gap-2 border-t border-line px-4 pt-3" style={{ paddingBottom: insets.bottom + 12 }}>
          {footer}
        </View>
      </View>
    </View>
  );
}
