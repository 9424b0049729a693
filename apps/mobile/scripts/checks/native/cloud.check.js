const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const { test } = require('node:test');

const { ios } = require('../../../app.config');
const { APP, entitlements, infoPlist } = require('../project');

test('iOS may use one iCloud container, which the Files app does not show', () => {
  const containers = [`iCloud.${ios.bundleIdentifier}`];
  assert.deepEqual(entitlements()['com.apple.developer.icloud-services'], ['CloudDocuments']);
  assert.deepEqual(entitlements()['com.apple.developer.icloud-container-identifiers'], containers);
  assert.deepEqual(entitlements()['com.apple.developer.ubiquity-container-identifiers'], containers);
  assert.equal(infoPlist().NSUbiquitousContainers, undefined);
});

for (const platform of ['apple', 'android']) {
  test(`the cloud module is linked for ${platform}`, () => {
    const linker = require.resolve('expo/bin/autolinking');
    const command = [linker, 'resolve', '--platform', platform, '--json'];
    assert.match(
      execFileSync(process.execPath, command, { cwd: APP, encoding: 'utf8' }),
      /CloudAccessModule/,
    );
  });
}
