import { use, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Text, useArrivalFocus } from '@/components/ui';
import { CoveredContext } from '@/hooks/CoveredContext';
import { useAppActive } from '@/hooks/useAppActive';
import { useCaptureBlock } from '@/hooks/useCaptureBlock';
import { useI18n } from '@/i18n/useI18n';
import type { Stage } from '@/theme/skins';

import { PAGE } from './pageLayout';

interface LetterPageProps extends PropsWithChildren {
  stage: Stage;
  footer: ReactNode;
}

/** Scrolls the letter, and keeps it from screenshots and from the app switcher. */
export default function LetterPage({ stage, footer, children }: LetterPageProps): ReactNode {
  const { t } = useI18n();
  const active = useAppActive();
  const locked = use(CoveredContext);
  const heading = useArrivalFocus();
  useCaptureBlock();

  return (
    <View className="flex-1">
      <Text
        ref={heading}
        level={1}
        numberOfLines={1}
        className="absolute inset-x-4 top-1 h-6 text-transparent"
      >
        {t('ritual.yourLetter')}
      </Text>
      <ScrollView
        tabIndex={0}
        contentContainerStyle={{
          flexGrow: 1,
          paddingHorizontal: PAGE.gutter,
          paddingTop: PAGE.above,
          paddingBottom: PAGE.below,
        }}
      >
        {/* In a row, a short letter's sheet stretches to the height of the page. */}
        <View className="grow flex-row">
          <CoveredContext value={locked || !active}>{children}</CoveredContext>
        </View>
      </ScrollView>
      <View className="justify-center px-4 py-3" style={{ minHeight: PAGE.footer }}>
        {footer}
      </View>
      {!active && (
        <View testID="letter-cover" className="absolute inset-0" style={{ backgroundColor: stage.ground }} />
      )}
    </View>
  );
}
