import { Linking, Platform } from 'react-native';

/** The first two come from .env, and a store build fails without them. A browser has no store to manage a subscription in. */
export const BILLING_LINKS = {
  terms: process.env.EXPO_PUBLIC_TERMS_URL,
  privacy: process.env.EXPO_PUBLIC_PRIVACY_URL,
  manage: Platform.select({
    ios: 'https://apps.apple.com/account/subscriptions',
    android: 'https://play.google.com/store/account/subscriptions',
  }),
};

export function openLink(url: string): Promise<unknown> {
  return Linking.openURL(url);
}
