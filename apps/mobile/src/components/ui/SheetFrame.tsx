import { useRef, type ComponentRef, type ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useShortScreen } from '@/hooks/useShortScreen';
import { useI18n } from '@/i18n/useI18n';
import { cn } from '@/theme';

import Icon from './Icon';
import IconButton from './IconButton';
import Text from './Text';
import Touchable from './Touchable';
import { useArrivalFocus } from './useArrivalFocus';
import { useScrollEdges } from './useScrollEdges';

interface SheetFrameProps {
  title: string;
  /** For a route that looks like a sheet: it fills the height, and its title is the page's heading. */
  page?: boolean;
  onClose: () => void;
  footer: ReactNode;
  children: ReactNode;
}

/** What a sheet looks like: a title with Close, content that scrolls, and a footer. */
export default function SheetFrame({
  title,
  page = false,
  onClose,
  footer,
  children,
}: SheetFrameProps): ReactNode {
  const { t } = useI18n();
  const insets = useSafeAreaInsets();
  // A browser's dialog places the focus itself.
  const heading = useArrivalFocus(page || Platform.OS !== 'web');
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const edges = useScrollEdges();
  const animated = !useReducedMotion();
  // Pinned there, the buttons would leave no room above a keyboard, and confirm a warning that is out of sight.
  const footerScrolls = useShortScreen() && !page;

  return (
    <View
      className={cn('shrink rounded-t-sheet border border-b-0 border-line bg-page', page && 'grow')}
      style={{ paddingBottom: insets.bottom + 16 }}
    >
      <View className="mt-2 h-1 w-10 self-center rounded-full bg-line-strong" />
      <View className="flex-row items-center gap-2 pb-1 pl-5 pr-2 pt-1">
        <Text ref={heading} variant="heading" level={page ? 1 : 2} className="flex-1">
          {title}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        {...edges.listeners}
        className={cn(
          'shrink border-y border-transparent',
          edges.above && 'border-t-line',
          edges.below && 'border-b-line',
          !page && 'grow-0',
        )}
        contentContainerClassName="grow gap-4 px-5 py-2"
      >
        {children}
        {footerScrolls && <View className="gap-3">{footer}</View>}
      </ScrollView>
      {footerScrolls && edges.below && (
        <Touchable
          aria-label={t('common.scrollDown')}
          onPress={() => scroller.current?.scrollTo({ y: edges.nextPage(), animated })}
          className="-mb-4 -mt-7 h-11 w-20 items-center justify-end self-center"
        >
          <View className="h-7 w-14 items-center justify-center rounded-full bg-action-tint">
            <Icon name="chevron-down" color="action" />
          </View>
        </Touchable>
      )}
      {!footerScrolls && <View className="gap-3 px-5 pt-3">{footer}</View>}
    </View>
  );
}
