import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { Face, FaceColors } from '../widgetView';

// Globals of the widget's process. Importing them would load the library into the app for nothing.
declare const { HStack, Image, Spacer, Text, VStack }: typeof import('@expo/ui/swift-ui');
declare const {
  accessibilityLabel,
  activityBackgroundTint,
  font,
  foregroundStyle,
  padding,
}: typeof import('@expo/ui/swift-ui/modifiers');

/** The live activity. It must stand alone, for the reason given at `figureLayout`. */
export function hintLayout(face: Face, environment: LiveActivityEnvironment): LiveActivityLayout {
  'widget';
  const banner = environment.colorScheme === 'dark' ? face.dark : face.light;
  // The Dynamic Island is always black.
  const island = face.dark;

  const envelope = (colors: FaceColors, size: number): ReactElement => (
    <Image
      systemName="envelope.fill"
      size={size}
      color={colors.ink}
      modifiers={[accessibilityLabel(face.caption)]}
    />
  );
  const row = (colors: FaceColors): ReactElement => (
    <HStack spacing={14} modifiers={[padding({ all: 16 })]}>
      {envelope(colors, 30)}
      <VStack alignment="leading" spacing={2}>
        <Text modifiers={[font({ textStyle: 'headline', design: 'serif' }), foregroundStyle(colors.ink)]}>
          {face.heading}
        </Text>
        <Text modifiers={[font({ textStyle: 'subheadline' }), foregroundStyle(colors.faded)]}>
          {face.caption}
        </Text>
      </VStack>
      <Spacer />
    </HStack>
  );

  return {
    banner: <VStack modifiers={[activityBackgroundTint(banner.ground)]}>{row(banner)}</VStack>,
    compactLeading: envelope(island, 16),
    compactTrailing: <Text modifiers={[foregroundStyle(island.ink)]}>{face.figure}</Text>,
    minimal: envelope(island, 14),
    expandedBottom: row(island),
  };
}
