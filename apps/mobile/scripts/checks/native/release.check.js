const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const { test } = require('node:test');

const { APP, find, infoPlist, linkedFolders, read, xcodeTarget } = require('../project');

const gradle = read('android/app/build.gradle');
const keepRules = read('android/app/proguard-rules.pro');

test('Android gets WorkManager 2.10.5 or newer, whatever its libraries ask for', () => {
  const [, version] = /^\s*implementation\W+androidx\.work:work-runtime:([\d.]+)/m.exec(gradle) ?? [];
  assert.ok(version?.localeCompare('2.10.5', 'en', { numeric: true }) >= 0, version);
});

test('R8 keeps the constructors that WorkManager finds by reflection', () => {
  assert.match(gradle, /proguardFiles .*"proguard-rules\.pro"/);
  for (const parent of ['androidx.room.RoomDatabase', 'androidx.work.InputMerger']) {
    assert.ok(keepRules.includes(`-keep class * extends ${parent} { <init>(); }`), parent);
  }
});

test('R8 keeps each React Native class that a linked library looks up by name', () => {
  const folders = linkedFolders('android');
  const allRules = [keepRules, ...folders.flatMap((folder) => find(`${folder}/*.pro`)).map(read)].join('\n');
  const sources = folders.flatMap((folder) => find(`${folder}/src/main/**/*.{kt,java}`));
  const names = sources
    .map(read)
    .filter((source) => source.includes('.forName('))
    .flatMap((source) => [...source.matchAll(/"(com\.facebook\.react\.[\w.]+\.[A-Z]\w+)"/g)])
    .map((match) => match[1]);
  // React Native's own rules keep every native module.
  const unprotected = names.filter((name) => !name.endsWith('Module'));
  assert.ok(unprotected.length > 0);
  assert.deepEqual(
    unprotected.filter((name) => !allRules.includes(` ${name} {`)),
    [],
  );
});

test('an Android release is signed with the upload key, and never with the debug key', () => {
  const signing = [...gradle.matchAll(/(\w+) \{[^{}]*?signingConfig signingConfigs\.(\w+)/g)];
  assert.deepEqual(
    signing.map((match) => match.slice(1)),
    [
      ['debug', 'debug'],
      ['release', 'upload'],
    ],
  );
});

test('Gradle and Xcode check the legal links themselves, for a build that make did not start', () => {
  assert.match(gradle, /commandLine 'node', 'scripts\/release\/check\.js'/);
  assert.match(gradle, /'preReleaseBuild'.*dependsOn checkUploadKey, checkLegalLinks/);
  assert.ok(xcodeTarget('DecisionJournal').scripts.some((text) => text.includes('scripts/release/check.js')));
});

test('iOS declares that it uses only exempt encryption', () => {
  assert.equal(infoPlist().ITSAppUsesNonExemptEncryption, false);
});

test('the config takes the Apple team from the environment', () => {
  const script = "require('./app.config').ios.appleTeamId";
  const env = { ...process.env, APPLE_TEAM_ID: 'ABCDE12345' };
  assert.equal(String(execFileSync(process.execPath, ['-p', script], { cwd: APP, env })), 'ABCDE12345\n');
});

test('the app and its extension have one build number', () => {
  const { CFBundleVersion } = infoPlist();
  assert.match(
    read('ios/ExpoWidgetsTarget/Info.plist'),
    new RegExp(`CFBundleVersion</key>\\s*<string>${CFBundleVersion}<`),
  );
  assert.match(gradle, new RegExp(`versionCode ${CFBundleVersion}\\b`));
});
