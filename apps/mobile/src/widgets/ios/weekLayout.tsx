import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetView } from '../widgetView';

// Globals of the widget's process. Importing them would load the library into the app for nothing.
declare const { HStack, Image, Spacer, Text, VStack }: typeof import('@expo/ui/swift-ui');
declare const {
  accessibilityElement,
  accessibilityLabel,
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  opacity,
  padding,
  widgetURL,
}: typeof import('@expo/ui/swift-ui/modifiers');

/** The 7-day overview. It cannot use helpers or constants: see `figureLayout`. */
export function weekLayout(view: WidgetView, environment: WidgetEnvironment): ReactElement {
  'widget';
  const colors = environment.colorScheme === 'dark' ? view.dark : view.light;
  const fill = frame({ maxWidth: 1000, maxHeight: 1000 });
  const container = environment.widgetContentMargins
    ? [fill, containerBackground(colors.background, 'widget')]
    : [padding({ all: 16 }), fill, background(colors.background)];
  // A tinted home screen keeps only opacity, so a solid disc would hide its date.
  const tinted = environment.widgetRenderingMode !== 'fullColor';
  const disc = tinted ? colors.dueDay + '40' : colors.dueDay;
  const onDisc = tinted ? colors.ink : colors.onDueDay;

  const line = (text: string, size: number, color: string): ReactElement => (
    <Text
      modifiers={[
        font({ size, weight: 'semibold', design: view.ritual ? 'serif' : 'default' }),
        foregroundStyle(color),
        lineLimit(1),
      ]}
    >
      {text}
    </Text>
  );

  return (
    <VStack
      spacing={16}
      modifiers={container.concat(
        accessibilityElement(),
        accessibilityLabel(view.accessibilityLabel),
        widgetURL(view.url),
      )}
    >
      <HStack>
        {line(view.heading, 14, colors.muted)}
        <Spacer />
        {line(view.caption, 14, colors.ink)}
      </HStack>
      <HStack spacing={0}>
        {view.days.map((day) => (
          <VStack key={day.date} spacing={5} modifiers={[frame({ maxWidth: 1000 })]}>
            {line(day.weekday, 12, colors.muted)}
            <VStack
              modifiers={[
                frame({ width: 34, height: 34 }),
                background(day.due ? disc : '#00000000'),
                clipShape('circle'),
              ]}
            >
              {line(day.date, 16, day.due ? onDisc : colors.ink)}
            </VStack>
            <Image
              systemName="envelope.fill"
              size={12}
              color={view.ritual ? colors.ink : colors.wax}
              modifiers={[opacity(day.letter ? 1 : 0)]}
            />
          </VStack>
        ))}
      </HStack>
    </VStack>
  );
}
