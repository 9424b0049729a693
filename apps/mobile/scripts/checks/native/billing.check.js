const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const { test } = require('node:test');

const { APP, find, read } = require('../project');

const [, MODULE_NAME] = /requireNativeModule<\w+>\('(\w+)'\)/.exec(read('src/lib/billing.ts'));

for (const [platform, extension] of Object.entries({ apple: 'swift', android: 'kt' })) {
  test(`autolinking finds the billing module for ${platform}, under the name that the app asks for`, () => {
    const command = ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'];
    const { modules } = JSON.parse(
      execFileSync(command[0], command.slice(1), { cwd: APP, encoding: 'utf8' }),
    );
    const linked = modules.find(({ packageName }) => packageName === 'store-billing');
    assert.match(JSON.stringify(linked), /StoreBillingModule/);

    const [source] = find(`modules/store-billing/**/StoreBillingModule.${extension}`);
    assert.ok(read(source).includes(`Name("${MODULE_NAME}")`));
  });
}
