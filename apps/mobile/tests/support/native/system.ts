import type { Host, StandIns } from './device';

/** Expo's small modules. `url` is the link that started the app. */
export function system({ device }: Host, appConfig: object, url: string | null): StandIns {
  const fonts: string[] = [];
  const done = async (): Promise<void> => undefined;
  return {
    ExponentConstants: { manifest: JSON.stringify(appConfig), executionEnvironment: 'bare' },
    ExpoLinking: { getLinkingURL: () => url },
    ExpoLocalization: {
      getLocales() {
        const { language, script, region } = new Intl.Locale(device.language);
        return [
          {
            languageTag: device.language,
            languageCode: language,
            languageScriptCode: script ?? null,
            regionCode: region ?? null,
            textDirection: 'ltr',
          },
        ];
      },
      getCalendars: () => [
        { calendar: 'gregory', timeZone: device.zone, firstWeekday: 1, uses24hourClock: true },
      ],
    },
    ExpoAsset: { downloadAsync: async (uri: string) => uri },
    ExpoFontLoader: {
      getLoadedFonts: () => fonts,
      loadAsync: async (family: string) => void fonts.push(family),
    },
    ExpoHaptics: { selectionAsync: done, impactAsync: done, notificationAsync: done },
    ExpoStatusBar: { getVerticalBarEdge: () => null },
    ExpoSystemUI: { setBackgroundColorAsync: done },
    RNCNetInfo: {
      configure() {},
      addListener() {},
      removeListeners() {},
      getCurrentState: async () => ({
        type: 'wifi',
        isConnected: true,
        isInternetReachable: true,
        details: {},
      }),
    },
  };
}
