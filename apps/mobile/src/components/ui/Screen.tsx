import { useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { cn } from '@/theme';

import AboveKeyboard from './AboveKeyboard';
import FormScroll, { type Scroller } from './FormScroll';
import ScreenHeader, { type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenProps extends ScreenHeaderProps {
  /** False where the content is a `List`, which scrolls by itself. */
  scrolls?: boolean;
  /** The main buttons. They stay in view, above the keyboard too. */
  footer?: ReactNode;
  scrollRef?: Ref<Scroller>;
  onScroll?: (offset: number) => void;
  children: ReactNode;
}

const GUTTER = 16;
const SECTION_GAP = 24;

/** A page: insets, header, sections 24 apart inside a gutter of 16, and a footer. */
export default function Screen({
  scrolls = true,
  footer,
  scrollRef,
  onScroll,
  children,
  ...header
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const bottomInset = header.tab ? 0 : insets.bottom;
  const paddingBottom = SECTION_GAP + (footer ? 0 : bottomInset);
  const [scrolled, setScrolled] = useState(false);

  function handleScroll(offset: number): void {
    setScrolled(offset > 1);
    onScroll?.(offset);
  }

  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      <ScreenHeader {...header} />
      <View className={cn('-mt-px h-px', scrolled && 'bg-line')} />
      {scrolls ? (
        <FormScroll
          ref={scrollRef}
          tabIndex={0}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.y)}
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
