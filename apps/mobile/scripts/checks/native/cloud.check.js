const assert = require('node:assert/strict');
const { test } = require('node:test');

const { ios } = require('../../../app.config');
const { entitlements, infoPlist, linkedModules } = require('../project');

test('iOS may use one iCloud container, which the Files app does not show', () => {
  const containers = [`iCloud.${ios.bundleIdentifier}`];
  assert.deepEqual(entitlements()['com.apple.developer.icloud-services'], ['CloudDocuments']);
  assert.deepEqual(entitlements()['com.apple.developer.icloud-container-identifiers'], containers);
  assert.deepEqual(entitlements()['com.apple.developer.ubiquity-container-identifiers'], containers);
  assert.equal(infoPlist().NSUbiquitousContainers, undefined);
});

for (const platform of ['apple', 'android']) {
  test(`the cloud module is linked for ${platform}`, () => {
    assert.match(JSON.stringify(linkedModules(platform)), /CloudAccessModule/);
  });
}
