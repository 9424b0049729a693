import { useIsFocused } from 'expo-router';
import { useContext, type ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CoveredContext } from '@/hooks/CoveredContext';
import { useI18n } from '@/i18n/useI18n';

import Appear from './Appear';
import BesideKeyboard from './BesideKeyboard';
import Button, { type ButtonProps } from './Button';
import ErrorText from './ErrorText';
import IconButton from './IconButton';
import Text from './Text';

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  primary?: ButtonProps;
  secondary?: ButtonProps;
  /** Toasts lie under a sheet, so its problems are shown here. */
  error?: string | null;
  children?: ReactNode;
}

/** The one bottom sheet. It steps aside while another screen, such as the Paywall, is on top of its own. */
export default function Sheet({
  visible,
  title,
  onClose,
  primary,
  secondary,
  error,
  children,
}: SheetProps): ReactNode {
  const { t } = useI18n();
  const insets = useSafeAreaInsets();
  const covered = useContext(CoveredContext);
  const focused = useIsFocused();
  if (!visible || covered || !focused) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <BesideKeyboard
        style={{ flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingTop: insets.top + 24 }}
      >
        <Appear rise={0} style={{ position: 'absolute', inset: 0 }}>
          <View
            aria-hidden
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
            className="flex-1 bg-scrim"
          />
        </Appear>
        <Appear rise={48} style={{ width: '100%', maxWidth: 480, flexShrink: 1 }}>
          <View
            onAccessibilityEscape={onClose}
            className="shrink rounded-t-sheet border border-b-0 border-line bg-page"
            style={{ paddingBottom: insets.bottom + 16 }}
          >
            <View className="mt-2 h-1 w-10 self-center rounded-full bg-line-strong" />
            <View className="flex-row items-center gap-2 pb-1 pl-5 pr-2 pt-1">
              <Text variant="heading" level={2} className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              className="shrink grow-0"
              contentContainerClassName="gap-4 px-5 py-2"
            >
              {children}
            </ScrollView>
            <View className="gap-3 px-5 pt-3">
              <ErrorText message={error} />
              <View className="flex-row flex-wrap gap-3">
                {secondary && <Button variant="secondary" {...secondary} className="max-w-full grow" />}
                {primary && <Button {...primary} className="max-w-full grow-[3]" />}
              </View>
            </View>
          </View>
        </Appear>
      </BesideKeyboard>
    </Modal>
  );
}
