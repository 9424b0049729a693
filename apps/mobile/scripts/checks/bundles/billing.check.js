const assert = require('node:assert/strict');
const { test } = require('node:test');

const { bundledSources } = require('../project');

// The test store gives Pro away, so a phone's release must not even contain it.

const STORES = { ios: 'platformBilling', android: 'platformBilling', web: 'testBilling' };

for (const [platform, store] of Object.entries(STORES)) {
  test(`the ${platform} release holds ${store} and no other store`, () => {
    const stores = bundledSources(platform).flatMap(
      (path) => /mobile\/src\/lib\/billing\/(\w+Billing)\.ts$/.exec(path)?.[1] ?? [],
    );
    assert.deepEqual(stores, [store]);
  });
}
