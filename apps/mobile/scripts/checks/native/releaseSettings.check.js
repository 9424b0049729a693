const assert = require('node:assert/strict');
const { execFileSync, spawnSync } = require('node:child_process');
const { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const { test } = require('node:test');

const { APP, find, read, xcodeTarget } = require('../project');

const LINKS =
  'EXPO_PUBLIC_TERMS_URL=https://example.com/terms\nEXPO_PUBLIC_PRIVACY_URL=https://example.com/privacy\n';

/** A copy of the release scripts, so that the developer's own .env and tools play no part. */
function appFolder(t, dotEnv) {
  const folder = mkdtempSync(join(tmpdir(), 'release check '));
  t.after(() => rmSync(folder, { recursive: true }));
  cpSync(join(APP, 'scripts/release'), join(folder, 'scripts/release'), { recursive: true });
  if (dotEnv) writeFileSync(join(folder, '.env'), dotEnv);
  return folder;
}

function check(folder, args = [], env = {}) {
  const command = [join(folder, 'scripts/release/check.js'), ...args];
  return spawnSync(process.execPath, command, { env: { PATH: folder, ...env }, encoding: 'utf8' });
}

for (const [name, dotEnv] of Object.entries({
  'no .env': null,
  'the example, not filled in': read('.env.example'),
  'links that are not https addresses': LINKS.replace('https://', 'http://').replace('https://', ''),
})) {
  test(`a store build fails with ${name}, and names both links`, (t) => {
    const { status, stderr } = check(appFolder(t, dotEnv));
    assert.equal(status, 1);
    assert.match(stderr, /EXPO_PUBLIC_TERMS_URL.*\n.*EXPO_PUBLIC_PRIVACY_URL/);
  });
}

test('each platform names all that it lacks, and passes once it has them', (t) => {
  const folder = appFolder(t, LINKS);
  assert.match(check(folder, ['ios']).stderr, /APPLE_TEAM_ID.*\n.*Xcode.*\n.*CocoaPods/);
  assert.match(check(folder, ['android']).stderr, /Android SDK.*\n.*Java/);

  for (const tool of ['xcodebuild', 'pod', 'java']) writeFileSync(join(folder, tool), '', { mode: 0o755 });
  assert.equal(check(folder, ['ios'], { APPLE_TEAM_ID: 'ABCDE12345' }).status, 0);
  assert.equal(check(folder, ['android'], { ANDROID_HOME: folder }).status, 0);
});

test("Xcode's script stops an archive without the links, reads them from .env alone, and lets other builds pass", (t) => {
  const script = JSON.parse(xcodeTarget('DecisionJournal').scripts.find((text) => text.includes('check.js')));
  function build(action, dotEnv) {
    const SRCROOT = join(appFolder(t, dotEnv), 'ios');
    mkdirSync(SRCROOT);
    writeFileSync(join(SRCROOT, '.xcode.env'), `export NODE_BINARY='${process.execPath}'`);
    return spawnSync('/bin/sh', ['-c', script], { env: { SRCROOT, ACTION: action } }).status;
  }
  assert.deepEqual([build('install', null), build('install', LINKS), build('build', null)], [1, 0, 0]);
});

test("the privacy policy page holds the app's own text in every language", (t) => {
  const folder = appFolder(t, null);
  execFileSync(process.execPath, [
    '--experimental-strip-types',
    '--no-warnings',
    join(APP, 'scripts/release/writePrivacyPage.js'),
    folder,
  ]);
  const page = readFileSync(join(folder, 'privacy.html'), 'utf8');
  const catalogues = find('src/i18n/*/privacy.ts');
  assert.equal(catalogues.length, 3);
  for (const path of catalogues) {
    const texts = [...read(path).matchAll(/text: '(.+)'/g)].map((match) => match[1]);
    assert.ok(texts.length > 0);
    for (const text of texts) assert.ok(page.includes(text), text);
  }
});
