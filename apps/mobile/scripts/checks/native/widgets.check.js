const assert = require('node:assert/strict');
const { test } = require('node:test');

const { android, scheme } = require('../../../app.config');
const {
  ANDROID_MAIN,
  androidManifest,
  linkedModules,
  entitlements,
  find,
  infoPlist,
  IOS_APP,
  read,
} = require('../project');

const TARGET = 'ios/ExpoWidgetsTarget';
const NAMES = /WIDGET_NAMES = \[(.+?)\]/s.exec(read('src/widgets/widgetView.ts'))[1].match(/\w+/g);

test('the iOS extension holds every widget that the app feeds, and the live activity', () => {
  const bundle = read(`${TARGET}/index.swift`);
  const project = read(`${IOS_APP}.xcodeproj/project.pbxproj`);
  for (const name of NAMES) {
    assert.ok(bundle.includes(`${name}()`), name);
    assert.ok(project.includes(`${name}.swift in Sources`), name);
  }
  assert.match(bundle, /WidgetLiveActivity\(\)/);
  assert.equal(infoPlist().NSSupportsLiveActivities, true);
});

test('the app and its extension share one app group', () => {
  const group = infoPlist().ExpoWidgetsAppGroupIdentifier;
  assert.deepEqual(entitlements()['com.apple.security.application-groups'], [group]);
  assert.ok(read(`${TARGET}/ExpoWidgetsTarget.entitlements`).includes(`<string>${group}</string>`));
});

test('Android has a receiver for every widget, which updates twice an hour', async () => {
  const receivers = (await androidManifest()).application[0].receiver.map(({ $ }) => $['android:name']);
  const sources = `${ANDROID_MAIN}/java/${android.package.replaceAll('.', '/')}/widget`;
  for (const name of NAMES) {
    assert.ok(receivers.includes(`.widget.${name}`), name);
    assert.match(read(`${sources}/${name}.java`), /extends RNWidgetProvider/);
    assert.match(
      read(`${ANDROID_MAIN}/res/xml/widgetprovider_${name.toLowerCase()}.xml`),
      /updatePeriodMillis="1800000"/,
    );
  }
});

test("Android's picker names every widget in each language of the app", () => {
  const files = find(`${ANDROID_MAIN}/res/values*/widget_strings.xml`);
  const used = read(`${ANDROID_MAIN}/AndroidManifest.xml`) + read(`${ANDROID_MAIN}/res/values/strings.xml`);
  assert.equal(files.length, find('src/i18n/*/widgets.ts').length);
  for (const key of NAMES.flatMap((name) => [`${name}_label`, `${name}_about`])) {
    assert.ok(used.includes(`@string/${key}`), key);
    for (const file of files) assert.ok(read(file).includes(`name="${key}"`), `${key} in ${file}`);
  }
});

test("a widget's links use the app's own scheme", () => {
  const schemes = [...read('src/widgets/widgetViews.ts').matchAll(/'(\w+):\/\//g)].map((match) => match[1]);
  assert.deepEqual([...new Set(schemes)], [scheme]);
});

// On Android it would add a C++ build, Glance and two more bundles, for nothing that the app calls.
test('expo-widgets is linked for iOS alone', () => {
  const links = (platform) =>
    linkedModules(platform).some(({ packageName }) => packageName === 'expo-widgets');
  assert.deepEqual([links('apple'), links('android')], [true, false]);
});
