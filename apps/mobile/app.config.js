const { version } = require('./package.json');
const privacyManifests = require('./plugins/privacyManifests');
const strings = require('./plugins/systemStrings');
const { light, dark } = require('./src/theme/tokens.json');

const APP_ID = 'app.decisionreview.journal';
// Raise it for each upload. Both stores refuse a number that they have seen.
const BUILD_NUMBER = 1;
const icon = (name) => `./assets/icons/${name}.png`;

const locales = Object.fromEntries(
  Object.entries(strings).map(([language, { name, purposeStrings }]) => [
    language,
    { ios: { CFBundleDisplayName: name, ...purposeStrings }, android: { app_name: name } },
  ]),
);

module.exports = {
  name: strings.en.name,
  slug: 'decision-review-journal',
  scheme: 'decisionjournal',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: icon('icon'),
  locales,
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID || undefined,
    // The app uses only the system's own encryption, which is exempt from export paperwork.
    config: { usesNonExemptEncryption: false },
    privacyManifests: privacyManifests.app,
    icon: { light: icon('icon'), dark: icon('icon-dark') },
    // Each library's plugin keeps a purpose string that is already here.
    infoPlist: { ...strings.en.purposeStrings },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: icon('adaptive-foreground'),
      backgroundImage: icon('adaptive-background'),
      monochromeImage: icon('adaptive-monochrome'),
    },
    // Libraries ask for these, but the system's pickers need none of them and no push is ever sent.
    // DETECT_SCREEN_CAPTURE must stay: expo-screen-capture uses it as it loads.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: icon('favicon') },
  plugins: [
    ['expo-router', { asyncRoutes: false }],
    [
      'expo-splash-screen',
      {
        image: icon('splash'),
        imageWidth: 180,
        backgroundColor: light.page,
        dark: { image: icon('splash'), backgroundColor: dark.page },
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(strings) }],
    [
      'expo-notifications',
      { icon: icon('notification'), color: light.accent, enableRemoteNotifications: false },
    ],
    ['expo-audio', { enableBackgroundPlayback: false }],
    // Never set one of these two plugins' permissions to `false`. That blocks it in the whole app on Android,
    // and drops a purpose string that Apple requires for as long as the API is linked.
    'expo-image-picker',
    'expo-calendar',
    'expo-local-authentication',
    ['expo-secure-store', { configureAndroidBackup: false }],
    './plugins/withJournalStorage',
    './plugins/withCloud',
    './plugins/withWidgets',
    './plugins/withCaptureHardware',
    './plugins/withAndroidRelease',
    './plugins/withLegalLinksCheck',
  ],
};
