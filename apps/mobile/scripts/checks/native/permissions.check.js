const assert = require('node:assert/strict');
const { test } = require('node:test');

const { dependencies } = require('../../../package.json');
const { androidManifest, entitlements, find, infoPlist, linkedFolders, read } = require('../project');

const NEEDED = [
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'CAMERA',
  'READ_CALENDAR',
  'WRITE_CALENDAR',
  'USE_BIOMETRIC',
  'DETECT_SCREEN_CAPTURE',
];
const UNWANTED =
  /READ_EXTERNAL_STORAGE|READ_MEDIA|LOCATION|CONTACTS|EXACT_ALARM|ALERT_WINDOW|FOREGROUND_SERVICE_M/;

/** Apple refuses an upload that links one of these APIs without its purpose string, used or not. */
const PURPOSE_STRINGS = {
  AVCaptureDevice: 'NSCameraUsageDescription',
  PHPhotoLibrary: 'NSPhotoLibraryUsageDescription',
  EKReminder: 'NSRemindersUsageDescription',
  CLLocationManager: 'NSLocationWhenInUseUsageDescription',
  CNContactStore: 'NSContactsUsageDescription',
  CMMotionActivityManager: 'NSMotionUsageDescription',
  CMPedometer: 'NSMotionUsageDescription',
  CBCentralManager: 'NSBluetoothAlwaysUsageDescription',
  SFSpeechRecognizer: 'NSSpeechRecognitionUsageDescription',
  MPMediaLibrary: 'NSAppleMusicUsageDescription',
  ATTrackingManager: 'NSUserTrackingUsageDescription',
};

/** The result of Gradle's manifest merge: ours and the installed libraries', less the ones that we block. */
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

test('Android can remind, record, take a photo, write review days, lock and block capture', async () => {
  const held = await androidPermissions();
  assert.deepEqual(
    NEEDED.filter((name) => !held.includes(`android.permission.${name}`)),
    [],
  );
});

test('Android cannot read shared storage, and has no location, exact alarm or background audio', async () => {
  assert.deepEqual(
    (await androidPermissions()).filter((name) => UNWANTED.test(name)),
    [],
  );
});

test('only Android 9 and older, whose camera needs it, may write to shared storage', async () => {
  const entries = (await androidManifest())['uses-permission']
    .map(({ $ }) => ({ ...$ }))
    .filter((entry) => entry['android:name'].endsWith('.WRITE_EXTERNAL_STORAGE'));
  assert.deepEqual(entries, [
    {
      'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
      'android:maxSdkVersion': '28',
      'tools:replace': 'android:maxSdkVersion',
    },
  ]);
});

test('Google Play also offers the app to devices without a camera or a microphone', async () => {
  const optional = ((await androidManifest())['uses-feature'] ?? [])
    .filter(({ $ }) => $['android:required'] === 'false')
    .map(({ $ }) => $['android:name'].replace('android.hardware.', ''));
  assert.deepEqual(optional, ['camera', 'camera.autofocus', 'microphone']);
});

test('iOS has a purpose string for every protected API that a linked library names', () => {
  const source = linkedFolders('ios')
    .flatMap((folder) => find(`${folder}/**/*.{swift,m,mm}`))
    .filter((path) => !path.includes('/Tests/'))
    .map(read)
    .join('\n');
  const needed = new Set([
    ...source.match(/NS\w+UsageDescription/g),
    ...Object.keys(PURPOSE_STRINGS).flatMap((api) => (source.includes(api) ? PURPOSE_STRINGS[api] : [])),
  ]);
  assert.ok(needed.has('NSCameraUsageDescription'));
  assert.deepEqual(
    [...needed].filter((key) => !infoPlist()[key]),
    [],
  );
});

test('iOS runs nothing in the background and takes no push', () => {
  assert.equal(infoPlist().UIBackgroundModes, undefined);
  assert.equal(entitlements()['aps-environment'], undefined);
});
