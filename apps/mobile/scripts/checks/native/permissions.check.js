const assert = require('node:assert/strict');
const { test } = require('node:test');

const { dependencies } = require('../../../package.json');
const { androidManifest, entitlements, find, infoPlist, read } = require('../project');

const NEEDED = [
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'READ_CALENDAR',
  'WRITE_CALENDAR',
  'USE_BIOMETRIC',
  'DETECT_SCREEN_CAPTURE',
];
const UNWANTED =
  /CAMERA|EXTERNAL_STORAGE|READ_MEDIA|LOCATION|CONTACTS|EXACT_ALARM|ALERT_WINDOW|FOREGROUND_SERVICE_M/;

/** What Gradle's merge will come to: ours and the installed libraries', less the ones that we block. */
async function androidPermissions() {
  const ours = (await androidManifest())['uses-permission'].map(({ $ }) => $);
  const blocked = ours
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  const theirs = ['modules/*', ...Object.keys(dependencies).map((name) => `node_modules/${name}`)]
    .flatMap((folder) => find(`${folder}/android/src/main/AndroidManifest.xml`))
    .flatMap((path) => [...read(path).matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g)])
    .map((match) => match[1]);
  return [...ours.map((entry) => entry['android:name']), ...theirs].filter((name) => !blocked.includes(name));
}

test('Android can remind, record, write review days, lock and block capture', async () => {
  const held = await androidPermissions();
  assert.deepEqual(
    NEEDED.filter((name) => !held.includes(`android.permission.${name}`)),
    [],
  );
});

test('Android asks for no camera, shared storage, location, exact alarm or background audio', async () => {
  assert.deepEqual(
    (await androidPermissions()).filter((name) => UNWANTED.test(name)),
    [],
  );
});

test('iOS has no camera or reminders prompt', () => {
  assert.deepEqual(
    Object.keys(infoPlist()).filter((key) => /^NS(Camera|Reminders|Location|Contacts)/.test(key)),
    [],
  );
});

test('iOS runs nothing in the background and takes no push', () => {
  assert.equal(infoPlist().UIBackgroundModes, undefined);
  assert.equal(entitlements()['aps-environment'], undefined);
});
