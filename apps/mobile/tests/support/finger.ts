import { act, fireEvent, within } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

function onGestureHandler(_control, x) {
  const pan = createGestureController('drag-area');
  return {
    land: () => act(async () => (pan.begin({ x }), pan.activate({ x }))),
    slide: (translationX, translationY) => act(async () => pan.update({ translationX, translationY })),
    lift: () => act(async () => pan.end()),
    lose: () => act(async () => pan.cancel()),
  };
}

function onResponder(control, x) {
  const area = within(control).getByTestId('drag-area');
  const send = (name, pageX = 0, pageY = 0) =>
    fireEvent(area, name, { nativeEvent: { pageX, pageY, locationX: x } });
  return {
    land: () => send('responderGrant'),
    slide: (dx, dy) => send('responderMove', dx, dy),
    lift: () => send('responderRelease'),
    lose: () => send('responderTerminate'),
  };
}

/** Puts a finger on a control's drag area and keeps it there. On iOS that is the area drawn last. */
export async function touch(control, x = 0) {
  const finger = (Platform.OS === 'ios' ? onGestureHandler : onResponder)(control, x);
  await finger.land();
  return finger;
}
