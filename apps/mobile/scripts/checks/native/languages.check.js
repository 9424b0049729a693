const assert = require('node:assert/strict');
const { test } = require('node:test');

const { ANDROID_MAIN, find, infoPlist, IOS_APP, read } = require('../project');

const LANGUAGES = find('src/i18n/*/common.ts')
  .map((path) => path.split('/')[2])
  .sort();

function iosStrings(language) {
  const text = read(`${IOS_APP}/Supporting/${language}.lproj/InfoPlist.strings`);
  return Object.fromEntries([...text.matchAll(/"(\w+)" = "(.*)";/g)].map((match) => match.slice(1)));
}

test('both systems offer every language of the app', () => {
  const offered = read(`${ANDROID_MAIN}/res/xml/locales_config.xml`).matchAll(/android:name="(.+?)"/g);
  assert.deepEqual([...offered].map((match) => match[1]).sort(), LANGUAGES);
  assert.deepEqual(infoPlist().CFBundleLocalizations.sort(), LANGUAGES);
});

test("no prompt is a library's default", () => {
  const prompts = Object.entries(infoPlist()).filter(([key]) => key.endsWith('UsageDescription'));
  assert.ok(prompts.length > 0);
  for (const [key, text] of prompts) assert.equal(text, iosStrings('en')[key], key);
});

for (const language of LANGUAGES) {
  test(`the home screen shows the app's own name in ${language}`, () => {
    const [, name] = /appName: '(.+)'/.exec(read(`src/i18n/${language}/common.ts`));
    const android = read(`${ANDROID_MAIN}/res/values-b+${language.replace('-', '+')}/strings.xml`);
    assert.equal(iosStrings(language).CFBundleDisplayName, name);
    assert.match(android, new RegExp(`name="app_name">"?${name}"?<`));
  });

  test(`every prompt is worded in ${language}`, () => {
    assert.deepEqual(Object.keys(iosStrings(language)).sort(), Object.keys(iosStrings('en')).sort());
  });
}
