import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { Face } from '../widgetView';

// Globals of the widget's process. Importing them would load the library into the app for nothing.
declare const { Circle, HStack, Image, Spacer, Text, VStack, ZStack }: typeof import('@expo/ui/swift-ui');
declare const {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  padding,
  widgetURL,
}: typeof import('@expo/ui/swift-ui/modifiers');

/**
 * The countdown and the next review day. The directive turns a layout into a string that runs in the widget's
 * own process. It can use its arguments and the globals above, and nothing else:
 * no helper, no constant, and no syntax that Babel would give a helper, such as a spread.
 */
export function figureLayout(face: Face, environment: WidgetEnvironment): ReactElement {
  'widget';
  const colors = environment.colorScheme === 'dark' ? face.dark : face.light;
  const fill = frame({ maxWidth: 1000, maxHeight: 1000, alignment: face.ritual ? 'center' : 'leading' });
  // iOS 16 has neither content margins nor container backgrounds.
  const ground = environment.widgetContentMargins
    ? [fill, containerBackground(colors.ground, 'widget')]
    : [padding({ all: 16 }), fill, background(colors.ground)];
  const whole = ground.concat(accessibilityElement(), accessibilityLabel(face.spoken), widgetURL(face.url));

  const line = (text: string, size: number, color: string, lines: number): ReactElement => (
    <Text
      modifiers={[
        font({ size, weight: 'semibold', design: face.ritual ? 'serif' : 'default' }),
        foregroundStyle(color),
        multilineTextAlignment(face.ritual ? 'center' : 'leading'),
        lineLimit(lines),
        minimumScaleFactor(0.6),
      ]}
    >
      {text}
    </Text>
  );
  const heading = line(face.heading, 13, colors.faded, 1);
  const figure = face.figure !== '' && line(face.figure, face.ritual ? 30 : 44, colors.ink, 1);
  const caption = line(face.caption, 14, colors.ink, 2);

  if (face.ritual) {
    return (
      <VStack spacing={2} modifiers={whole}>
        <ZStack modifiers={[padding({ bottom: 4 })]}>
          <Image systemName="envelope.fill" size={40} color={colors.paper} />
          {face.letter && (
            <Circle modifiers={[foregroundStyle(colors.wax), frame({ width: 14, height: 14 })]} />
          )}
        </ZStack>
        {heading}
        {figure}
        {caption}
      </VStack>
    );
  }
  return (
    <VStack alignment="leading" spacing={0} modifiers={whole}>
      <HStack spacing={6}>
        <Image
          systemName={face.letter ? 'envelope.fill' : 'calendar'}
          size={14}
          color={face.letter ? colors.wax : colors.mark}
        />
        {heading}
      </HStack>
      <Spacer />
      {figure}
      {caption}
    </VStack>
  );
}
