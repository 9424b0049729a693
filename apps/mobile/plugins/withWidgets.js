const { withPlugins } = require('expo/config-plugins');

const strings = require('./widgetStrings');
const withAndroidFiles = require('./withAndroidFiles');
const withWidgetPrivacyManifest = require('./withWidgetPrivacyManifest');

const SQUARE = { family: 'systemSmall', cells: 2, minWidth: '110dp' };
const WIDE = { family: 'systemMedium', cells: 4, minWidth: '250dp' };
// As named in src/widgets/widgetView.ts.
const WIDGETS = Object.entries({ ReviewCountdown: SQUARE, NextReviewDay: SQUARE, ReviewWeek: WIDE });

// Android's shortest period. These updates move a widget to the new day after midnight.
const UPDATE_PERIOD_MS = 30 * 60 * 1000;

const iosWidgets = WIDGETS.map(([name, { family }]) => {
  const [displayName, description] = strings.en[name];
  return { name, displayName, description, ios: { supportedFamilies: [family] } };
});

const androidWidgets = WIDGETS.map(([name, { cells, minWidth }]) => ({
  name,
  label: `@string/${name}_label`,
  description: `@string/${name}_about`,
  minWidth,
  minHeight: '110dp',
  targetCellWidth: cells,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  updatePeriodMillis: UPDATE_PERIOD_MS,
}));

const androidStringFiles = Object.fromEntries(
  Object.entries(strings).map(([language, widgets]) => {
    const folder = language === 'en' ? 'values' : `values-b+${language.replace('-', '+')}`;
    const lines = Object.entries(widgets).flatMap(([name, [label, about]]) => [
      `  <string name="${name}_label">${label}</string>`,
      `  <string name="${name}_about">${about}</string>`,
    ]);
    return [`src/main/res/${folder}/widget_strings.xml`, `<resources>\n${lines.join('\n')}\n</resources>`];
  }),
);

/** expo-widgets serves iOS alone, because its Android widgets cannot update while the app is closed. */
module.exports = (config) =>
  withPlugins(config, [
    withWidgetPrivacyManifest,
    [
      'expo-widgets',
      {
        bundleIdentifier: `${config.ios.bundleIdentifier}.widgets`,
        groupIdentifier: `group.${config.ios.bundleIdentifier}`,
        widgets: iosWidgets,
      },
    ],
    ['react-native-android-widget', { widgets: androidWidgets }],
    [withAndroidFiles, androidStringFiles],
  ]);
