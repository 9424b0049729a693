const assert = require('node:assert/strict');
const { test } = require('node:test');

const { ANDROID_MAIN, find, IOS_APP, read } = require('../project');

const RESOURCES = `${ANDROID_MAIN}/res`;

test('Android has themed and notification icons, and a dark splash', () => {
  assert.match(read(`${RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`), /<monochrome/);
  assert.notDeepEqual(find(`${RESOURCES}/drawable-*/notification_icon.png`), []);
  assert.match(read(`${RESOURCES}/values-night/colors.xml`), /splashscreen_background/);
});

test('iOS has a dark icon and a dark splash', () => {
  for (const asset of ['AppIcon.appiconset', 'SplashScreenBackground.colorset']) {
    assert.match(read(`${IOS_APP}/Images.xcassets/${asset}/Contents.json`), /"dark"/, asset);
  }
});
