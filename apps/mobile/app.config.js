const { version } = require('./package.json');
const words = require('./plugins/systemWords');
const { light, dark } = require('./src/theme/tokens.json');

const APP_ID = 'app.decisionreview.journal';
const icon = (name) => `./assets/icons/${name}.png`;

const locales = Object.fromEntries(
  Object.entries(words).map(([language, { name, prompts }]) => [
    language,
    { ios: { CFBundleDisplayName: name, ...prompts }, android: { app_name: name } },
  ]),
);

module.exports = {
  name: words.en.name,
  slug: 'decision-review-journal',
  scheme: 'decisionjournal',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: icon('icon'),
  locales,
  ios: {
    bundleIdentifier: APP_ID,
    icon: { light: icon('icon'), dark: icon('icon-dark') },
    // Each library's plugin keeps a prompt that is already here.
    infoPlist: { ...words.en.prompts },
  },
  android: {
    package: APP_ID,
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
      'android.permission.WRITE_EXTERNAL_STORAGE',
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
    ['expo-localization', { supportedLocales: Object.keys(words) }],
    [
      'expo-notifications',
      { icon: icon('notification'), color: light.accent, enableRemoteNotifications: false },
    ],
    ['expo-audio', { enableBackgroundPlayback: false }],
    // Never `microphonePermission: false` here: it would block recording in the whole app.
    ['expo-image-picker', { cameraPermission: false }],
    ['expo-calendar', { remindersPermission: false }],
    'expo-local-authentication',
    ['expo-secure-store', { configureAndroidBackup: false }],
    './plugins/withJournalStorage',
    './plugins/withCloud',
    './plugins/withWidgets',
  ],
};
