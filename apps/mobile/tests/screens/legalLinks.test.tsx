import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { openApp } from '../support/openApp';

const TERMS = 'https://example.com/terms';
const PRIVACY = 'https://example.com/privacy';

// As .env gives them to a store build. The routes read them when they load, which is after this.
beforeAll(
  () => void Object.assign(process.env, { EXPO_PUBLIC_TERMS_URL: TERMS, EXPO_PUBLIC_PRIVACY_URL: PRIVACY }),
);

test.each(['/paywall', '/settings/privacy'])("%s opens the publisher's terms and policy", async (route) => {
  const openURL = jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue(undefined);
  await openApp(route, {});
  for (const label of ['Terms of use', 'Privacy policy'])
    await fireEvent.press(await screen.findByText(label));
  expect(openURL.mock.calls).toEqual([[TERMS], [PRIVACY]]);
});
