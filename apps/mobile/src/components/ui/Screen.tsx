import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AboveKeyboard from './AboveKeyboard';
import FormScroll, { type Scroller } from './FormScroll';
import ScreenHeader, { type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenProps extends ScreenHeaderProps {
  /** False where the content is a `List`, which scrolls by itself. */
  scrolls?: boolean;
  /** The main buttons. They stay in view, above the keyboard too. */
  footer?: ReactNode;
  scrollRef?: Ref<Scroller>;
  children: ReactNode;
}

const GUTTER = 16;
const SECTION_GAP = 24;

/** A page: insets, header, sections 24 apart inside a gutter of 16, and a footer. */
export default function Screen({
  scrolls = true,
  footer,
  scrollRef,
  children,
  ...header
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const bottomInset = header.tab ? 0 : insets.bottom;
  const paddingBottom = SECTION_GAP + (footer ? 0 : bottomInset);

  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      <ScreenHeader {...header} />
      {scrolls ? (
        <FormScroll
          ref={scrollRef}
          tabIndex={0}
          contentContainerStyle={{
            flexGrow: 1,
            gap: SECTION_GAP,
            paddingHorizontal: GUTTER,
            paddingTop: 8,
            paddingBottom,
          }}
        >
          {children}
        </FormScroll>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? (
        <AboveKeyboard>
          <View
            className="gap-2 border-t border-line bg-page px-4 pt-3"
            style={{ paddingBottom: bottomInset + 12 }}
          >
            {footer}
          </View>
        </AboveKeyboard>
      ) : null}
    </View>
  );
}
