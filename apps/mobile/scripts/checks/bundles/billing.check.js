const assert = require('node:assert/strict');
const { test } = require('node:test');

const { find, read } = require('../project');

// The test store gives Pro away, so a phone's release must not even contain it.

const STORES = { ios: 'platformBilling', android: 'platformBilling', web: 'testBilling' };

for (const [platform, store] of Object.entries(STORES)) {
  test(`the ${platform} release holds ${store} and no other store`, () => {
    const stores = find(`dist/_expo/static/js/${platform}/*.js.map`)
      .flatMap((map) => JSON.parse(read(map)).sections)
      .flatMap(({ map }) => map.sources)
      .flatMap((path) => /mobile\/src\/lib\/(\w+Billing)\.ts$/.exec(path)?.[1] ?? []);
    assert.deepEqual(stores, [store]);
  });
}
