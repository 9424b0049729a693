const assert = require('node:assert/strict');
const { test } = require('node:test');

const { ios } = require('../../../app.config');
const { entitlements, infoPlist, linkedModules, read } = require('../project');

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

test('the Swift offers each function and event that the app uses', () => {
  const swift = read('modules/cloud-access/ios/CloudAccessModule.swift');
  const [declared] = /interface AppleAccess \{.*?\n\}/s.exec(read('src/lib/cloud/cloudAccess.ts'));
  const used = [...declared.matchAll(/^ {2}(?:addListener\(event: ')?(\w+)/gm)].map((match) => match[1]);
  const offered = [...swift.matchAll(/(?:AsyncFunction|Events)\("(\w+)"\)/g)].map((match) => match[1]);
  assert.deepEqual(offered.sort(), used.sort());
});

// Swift cannot run here, so these two only keep the calls from being dropped.
test('the iCloud query reports its updates', () => {
  assert.match(
    read('modules/cloud-access/ios/CloudQuery.swift'),
    /NSMetadataQueryDidUpdate.*\n\s*onChange\(\)/,
  );
});

test('iCloud identity tokens are compared with isEqual', () => {
  assert.match(read('modules/cloud-access/ios/CloudAccount.swift'), /token\.isEqual\(/);
});
