import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Appear from './Appear';
import BesideKeyboard from './BesideKeyboard';
import Button, { type ButtonProps } from './Button';
import ErrorText from './ErrorText';
import Overlay from './Overlay';
import SheetFrame from './SheetFrame';

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  primary?: ButtonProps;
  secondary?: ButtonProps;
  /** Shown above the buttons, since a toast would pass before it is dealt with. */
  error?: string | null;
  children?: ReactNode;
}

/** The one bottom sheet. */
export default function Sheet({
  visible,
  title,
  onClose,
  primary,
  secondary,
  error,
  children,
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  if (!visible) return null;

  const footer = (
    <>
      <ErrorText message={error} />
      <View className="flex-row flex-wrap gap-3">
        {secondary && <Button variant="secondary" {...secondary} className="max-w-full grow" />}
        {primary && <Button {...primary} className="max-w-full grow-[3]" />}
      </View>
    </>
  );

  return (
    <Overlay label={title} onClose={onClose}>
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
          <SheetFrame title={title} onClose={onClose} footer={footer}>
            {children}
          </SheetFrame>
        </Appear>
      </BesideKeyboard>
    </Overlay>
  );
}
