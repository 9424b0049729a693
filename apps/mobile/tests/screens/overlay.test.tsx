import { buildDecision } from '@journal/core/testing';
import { router, useNavigation } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { useLayoutEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { Button, OverlayHost, Sheet, TextField } from '@/components/ui';
import { useEchoedText } from '@/components/ui/useEchoedText';
import { CoveredContext } from '@/hooks/CoveredContext';
import { useStepBack } from '@/hooks/useStepBack';

import { openApp } from '../support/openApp';

const button = (name) => screen.queryByRole('button', { name });
const tap = (name, pageX = 100) => fireEvent.press(button(name), { nativeEvent: { pageX, pageY: 700 } });

function watchBackButton() {
  const handlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, handler) => {
    handlers.unshift(handler);
    return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
  });
  return () => act(async () => handlers.some((handler) => handler()));
}

afterEach(() => jest.restoreAllMocks());

test('a sheet is no native modal, hides the page from a screen reader, and closes on Back', async () => {
  const pressBack = watchBackButton();
  const decision = buildDecision();
  await openApp(`/decision/${decision.id}`, { decisions: [decision] });
  await fireEvent.press(button('Delete'));
  expect(screen.container.queryAll(({ type }) => /modal/i.test(type))).toEqual([]);
  expect(button('Edit')).toBeNull();

  await pressBack();
  expect(button('Close')).toBeNull();
  expect(button('Edit')).toBeOnTheScreen();
});

test('an overlay is hidden with the part of a screen that opened it, as a letter is for the app switcher', async () => {
  await renderRouter({
    index: () => (
      <OverlayHost>
        <CoveredContext value>
          <Sheet visible title="Photo 1 of 1" onClose={() => {}} />
        </CoveredContext>
      </OverlayHost>
    ),
  });
  expect(screen.getByText('Photo 1 of 1', { includeHiddenElements: true })).not.toBeVisible();
});

test('a field in a sheet is never handed the text from before a keystroke', async () => {
  const shown = [];
  function Field(props) {
    const text = useEchoedText(props);
    // As TextInput does, it notes what the native field holds in the same event as the change.
    const [native, setNative] = useState('');
    useLayoutEffect(() => void shown.push([native, text.value]));
    const handleChange = (typed) => (text.onChangeText(typed), setNative(typed));
    return <TextField label="Name" value={text.value} onChangeText={handleChange} />;
  }
  function Page() {
    const [name, setName] = useState('');
    return (
      <OverlayHost>
        <Sheet visible title="Rename" onClose={() => {}}>
          <Field value={name} onChangeText={setName} />
        </Sheet>
      </OverlayHost>
    );
  }
  await renderRouter({ index: Page });
  await fireEvent.changeText(screen.getByLabelText('Name'), 'ni h');
  expect(screen.getByDisplayValue('ni h')).toBeOnTheScreen();
  expect(shown.filter(([native, value]) => native !== value)).toEqual([]);
});

test("Back and the swipe go one step, and the app's own navigation leaves", async () => {
  const pressBack = watchBackButton();
  const seen = {};
  function Steps() {
    const [step, setStep] = useState(2);
    const navigation = useNavigation();
    useLayoutEffect(() => void Object.assign(seen, { navigation }));
    useStepBack(step > 0, () => setStep(step - 1));
    return <Button label={`Step ${step}`} onPress={router.back} />;
  }
  await renderRouter({
    _layout: require('expo-router').Stack,
    index: () => <Button label="Start" onPress={() => router.push('/steps')} />,
    steps: Steps,
  });
  await fireEvent.press(button('Start'));
  if (Platform.OS === 'android') await pressBack();
  else await act(async () => seen.navigation.pop());

  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await fireEvent.press(button('Step 1'));
  expect(button('Start')).toBeOnTheScreen();
});

test('a second tap on the same spot does nothing for half a second; elsewhere and a key are not held up', async () => {
  const onPress = jest.fn();
  await renderRouter({
    index: () => (
      <>
        <Button label="Skip" onPress={onPress} />
        <Button repeats label="Next month" onPress={onPress} />
      </>
    ),
  });
  const counts = async (press) => {
    onPress.mockClear();
    await press();
    return onPress.mock.calls.length === 1;
  };

  expect(await counts(() => tap('Skip'))).toBe(true);
  await act(() => jest.advanceTimersByTime(499));
  expect(await counts(() => tap('Skip', 110))).toBe(false);
  await act(() => jest.advanceTimersByTime(1));
  expect(await counts(() => tap('Skip'))).toBe(true);
  expect(await counts(() => tap('Skip', 200))).toBe(true);
  expect(await counts(() => fireEvent(button('Skip'), 'accessibilityTap', { nativeEvent: {} }))).toBe(true);
  expect(await counts(() => tap('Next month'))).toBe(true);
  expect(await counts(() => tap('Next month'))).toBe(true);
});
