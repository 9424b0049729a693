import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetView } from '../widgetView';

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
export function figureLayout(view: WidgetView, environment: WidgetEnvironment): ReactElement {
  'widget';
  const colors = environment.colorScheme === 'dark' ? view.dark : view.light;
  const fill = frame({ maxWidth: 1000, maxHeight: 1000, alignment: view.ritual ? 'center' : 'leading' });
  // iOS 16 has neither content margins nor container backgrounds.
  const container = environment.widgetContentMargins
    ? [fill, containerBackground(colors.background, 'widget')]
    : [padding({ all: 16 }), fill, background(colors.background)];
  const rootModifiers = container.concat(
    accessibilityElement(),
    accessibilityLabel(view.accessibilityLabel),
    widgetURL(view.url),
  );

  const line = (text: string, size: number, color: string, lines: number): ReactElement => (
    <Text
      modifiers={[
        font({ size, weight: 'semibold', design: view.ritual ? 'serif' : 'default' }),
        foregroundStyle(color),
        multilineTextAlignment(view.ritual ? 'center' : 'leading'),
        lineLimit(lines),
        minimumScaleFactor(0.6),
      ]}
    >
      {text}
    </Text>
  );
  const heading = line(view.heading, 13, colors.muted, 1);
  const figure = view.figure !== '' && line(view.figure, view.ritual ? 30 : 44, colors.ink, 1);
  const caption = line(view.caption, 14, colors.ink, 2);

  if (view.ritual) {
    return (
      <VStack spacing={2} modifiers={rootModifiers}>
        <ZStack modifiers={[padding({ bottom: 4 })]}>
          <Image systemName="envelope.fill" size={40} color={colors.paper} />
          {view.letter && (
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
    <VStack alignment="leading" spacing={0} modifiers={rootModifiers}>
      <HStack spacing={6}>
        <Image
          systemName={view.letter ? 'envelope.fill' : 'calendar'}
          size={14}
          color={view.letter ? colors.wax : colors.dueDay}
        />
        {heading}
      </HStack>
      <Spacer />
      {figure}
      {caption}
    </VStack>
  );
}
