const assert = require('node:assert/strict');
const { test } = require('node:test');

const { ANDROID_MAIN, androidManifest, find, infoPlist, read, readXml } = require('../project');

const RECORDS = { domain: 'database', path: 'RKStorage' };
const BUDGETED_MEDIA = { domain: 'file', path: 'backup-media/' };
const FILES = { domain: 'file', path: 'journal/' };

/** The file that Android picks at an API level: the one in the highest `xml-vN` folder up to that level. */
async function rulesNamedBy(attribute, apiLevel) {
  const { application } = await androidManifest();
  const name = application[0].$[attribute].replace('@xml/', '');
  const levelOf = (path) => Number(/xml-v(\d+)/.exec(path)?.[1] ?? 0);
  const [path] = find(`${ANDROID_MAIN}/res/xml*/${name}.xml`)
    .filter((path) => levelOf(path) <= apiLevel)
    .sort((a, b) => levelOf(b) - levelOf(a));
  return readXml(path);
}

const included = (rules) => rules.include.map(({ $ }) => ({ ...$ }));

test('iOS backs the records up, and keeps the files out of the Files app', () => {
  assert.equal(infoPlist().RCTAsyncStorageExcludeFromBackup, false);
  assert.ok(!infoPlist().UIFileSharingEnabled);
});

test('Android allows backups', async () => {
  assert.equal((await androidManifest()).application[0].$['android:allowBackup'], 'true');
});

test('Android 12 and newer put records and the budgeted media in the cloud, and hand all files to a new phone', async () => {
  const rules = (await rulesNamedBy('android:dataExtractionRules', 31))['data-extraction-rules'];
  assert.deepEqual(included(rules['cloud-backup'][0]), [RECORDS, BUDGETED_MEDIA]);
  assert.deepEqual(included(rules['device-transfer'][0]), [RECORDS, FILES]);
});

test('Android 9 to 11 do the same', async () => {
  for (const apiLevel of [28, 29, 30]) {
    const rules = (await rulesNamedBy('android:fullBackupContent', apiLevel))['full-backup-content'];
    assert.deepEqual(included(rules), [
      RECORDS,
      BUDGETED_MEDIA,
      { ...FILES, requireFlags: 'deviceToDeviceTransfer' },
    ]);
  }
});

test('Android 7 to 8.1 back up the records and the budgeted media, by rules with no third attribute', async () => {
  for (const apiLevel of [24, 25, 26, 27]) {
    const rules = (await rulesNamedBy('android:fullBackupContent', apiLevel))['full-backup-content'];
    assert.deepEqual(included(rules), [RECORDS, BUDGETED_MEDIA]);
    for (const rule of included(rules)) assert.deepEqual(Object.keys(rule), ['domain', 'path']);
  }
});

test('the rules name the database and the folders that the app really uses', () => {
  const library = 'node_modules/@react-native-async-storage/async-storage/android/src/main/java';
  const supplier = read(`${library}/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java`);
  assert.match(supplier, /DATABASE_NAME = "RKStorage"/);
  assert.match(read('src/lib/files/privateFiles.ts'), /Paths.document, 'journal'/);
  assert.match(read('src/lib/backup/systemBackupFolder.android.ts'), /FOLDER = 'backup-media'/);
});

test("Android's database may grow to 256 MB", () => {
  assert.deepEqual(read('android/gradle.properties').match(/^AsyncStorage_.*/gm), [
    'AsyncStorage_db_size_in_MB=256',
  ]);
});
