const assert = require('node:assert/strict');
const { test } = require('node:test');

const { find, linkedModules, read } = require('../project');

const [, MODULE_NAME] = /requireNativeModule<\w+>\('(\w+)'\)/.exec(read('src/lib/billing/billing.ts'));

for (const [platform, extension] of Object.entries({ apple: 'swift', android: 'kt' })) {
  test(`autolinking finds the billing module for ${platform}, under the name that the app asks for`, () => {
    const linked = linkedModules(platform).find(({ packageName }) => packageName === 'store-billing');
    assert.match(JSON.stringify(linked), /StoreBillingModule/);

    const [source] = find(`modules/store-billing/**/StoreBillingModule.${extension}`);
    assert.ok(read(source).includes(`Name("${MODULE_NAME}")`));
  });
}
