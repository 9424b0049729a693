const assert = require('node:assert/strict');
const { test } = require('node:test');

const { readPlist, xcodeTarget } = require('../project');

for (const name of ['DecisionJournal', 'ExpoWidgetsTarget']) {
  const path = `${name}/PrivacyInfo.xcprivacy`;

  test(`${name} ships its own privacy manifest, and no other target's`, () => {
    assert.deepEqual(
      xcodeTarget(name).resources.filter((resource) => resource.endsWith('.xcprivacy')),
      [path],
    );
  });

  test(`${name} gives the reason for the app group's defaults, and collects nothing`, () => {
    const manifest = readPlist(`ios/${path}`);
    const defaults = manifest.NSPrivacyAccessedAPITypes.find(
      (entry) => entry.NSPrivacyAccessedAPIType === 'NSPrivacyAccessedAPICategoryUserDefaults',
    );
    assert.ok(defaults.NSPrivacyAccessedAPITypeReasons.includes('1C8F.1'));
    assert.equal(manifest.NSPrivacyTracking, false);
    assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
  });
}
