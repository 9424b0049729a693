const assert = require('node:assert/strict');
const { test } = require('node:test');

const { ANDROID_MAIN, androidManifest, infoPlist, read, readXml } = require('../project');

const RECORDS = { domain: 'database', path: 'RKStorage' };
const FILES = { domain: 'file', path: 'journal/' };

async function rulesNamedBy(attribute) {
  const { application } = await androidManifest();
  return readXml(`${ANDROID_MAIN}/res/${application[0].$[attribute].slice(1)}.xml`);
}

const included = (rules) => rules.include.map(({ $ }) => ({ ...$ }));

test('iOS backs the records up, and keeps the files out of the Files app', () => {
  assert.equal(infoPlist().RCTAsyncStorageExcludeFromBackup, false);
  assert.ok(!infoPlist().UIFileSharingEnabled);
});

test('Android allows backups', async () => {
  assert.equal((await androidManifest()).application[0].$['android:allowBackup'], 'true');
});

test('Android 12 and newer put records in the cloud, and hand files to a new phone', async () => {
  const rules = (await rulesNamedBy('android:dataExtractionRules'))['data-extraction-rules'];
  assert.deepEqual(included(rules['cloud-backup'][0]), [RECORDS]);
  assert.deepEqual(included(rules['device-transfer'][0]), [RECORDS, FILES]);
});

test('older Android does the same', async () => {
  const rules = (await rulesNamedBy('android:fullBackupContent'))['full-backup-content'];
  assert.deepEqual(included(rules), [RECORDS, { ...FILES, requireFlags: 'deviceToDeviceTransfer' }]);
});

test('the rules name the database and the folder that the app really uses', () => {
  const library = 'node_modules/@react-native-async-storage/async-storage/android/src/main/java';
  const supplier = read(`${library}/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java`);
  assert.match(supplier, /DATABASE_NAME = "RKStorage"/);
  assert.match(read('src/lib/files/privateFiles.ts'), /ROOT = 'journal'/);
});

test("Android's database may grow to 256 MB", () => {
  assert.deepEqual(read('android/gradle.properties').match(/^AsyncStorage_.*/gm), [
    'AsyncStorage_db_size_in_MB=256',
  ]);
});
