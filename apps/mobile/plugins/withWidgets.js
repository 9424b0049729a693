const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');

const { withDangerousMod, withPlugins } = require('expo/config-plugins');

const words = require('./widgetWords');

const SQUARE = { family: 'systemSmall', cells: 2, minWidth: '110dp' };
const WIDE = { family: 'systemMedium', cells: 4, minWidth: '250dp' };
// As named in src/widgets/widgetView.ts.
const WIDGETS = Object.entries({ ReviewCountdown: SQUARE, NextReviewDay: SQUARE, ReviewWeek: WIDE });

// Android's shortest period. It is what turns a widget's day over after midnight.
const UPDATE_PERIOD_MS = 30 * 60 * 1000;

const iosWidgets = WIDGETS.map(([name, { family }]) => {
  const [displayName, description] = words.en[name];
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

const withAndroidPickerWords = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const [language, widgets] of Object.entries(words)) {
        const values = language === 'en' ? 'values' : `values-b+${language.replace('-', '+')}`;
        const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res', values);
        const strings = Object.entries(widgets).flatMap(([name, [label, about]]) => [
          `  <string name="${name}_label">${label}</string>`,
          `  <string name="${name}_about">${about}</string>`,
        ]);
        await mkdir(folder, { recursive: true });
        await writeFile(
          join(folder, 'widget_strings.xml'),
          `<resources>\n${strings.join('\n')}\n</resources>\n`,
        );
      }
      return mod;
    },
  ]);

/** expo-widgets serves iOS alone, because its Android widgets cannot update while the app is closed. */
module.exports = (config) =>
  withPlugins(config, [
    [
      'expo-widgets',
      {
        bundleIdentifier: `${config.ios.bundleIdentifier}.widgets`,
        groupIdentifier: `group.${config.ios.bundleIdentifier}`,
        widgets: iosWidgets,
      },
    ],
    ['react-native-android-widget', { widgets: androidWidgets }],
    withAndroidPickerWords,
  ]);
