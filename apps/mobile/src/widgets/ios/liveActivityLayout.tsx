import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetView, WidgetColors } from '../widgetView';

// Globals of the widget's process. Importing them would load the library into the app for nothing.
declare const { HStack, Image, Spacer, Text, VStack }: typeof import('@expo/ui/swift-ui');
declare const {
  accessibilityLabel,
  activityBackgroundTint,
  font,
  foregroundStyle,
  padding,
}: typeof import('@expo/ui/swift-ui/modifiers');

/** The live activity. It cannot use helpers or constants: see `figureLayout`. */
export function liveActivityLayout(
  view: WidgetView,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const banner = environment.colorScheme === 'dark' ? view.dark : view.light;
  // The Dynamic Island is always black.
  const island = view.dark;

  const envelope = (colors: WidgetColors, size: number): ReactElement => (
    <Image
      systemName="envelope.fill"
      size={size}
      color={colors.ink}
      modifiers={[accessibilityLabel(view.caption)]}
    />
  );
  const row = (colors: WidgetColors): ReactElement => (
    <HStack spacing={14} modifiers={[padding({ all: 16 })]}>
      {envelope(colors, 30)}
      <VStack alignment="leading" spacing={2}>
        <Text modifiers={[font({ textStyle: 'headline', design: 'serif' }), foregroundStyle(colors.ink)]}>
          {view.heading}
        </Text>
        <Text modifiers={[font({ textStyle: 'subheadline' }), foregroundStyle(colors.muted)]}>
          {view.caption}
        </Text>
      </VStack>
      <Spacer />
    </HStack>
  );

  return {
    banner: <VStack modifiers={[activityBackgroundTint(banner.background)]}>{row(banner)}</VStack>,
    compactLeading: envelope(island, 16),
    compactTrailing: <Text modifiers={[foregroundStyle(island.ink)]}>{view.figure}</Text>,
    minimal: envelope(island, 14),
    expandedBottom: row(island),
  };
}
