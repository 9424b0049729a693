const assert = require('node:assert/strict');
const { test } = require('node:test');

const { bundledSources, find, read } = require('../project');

// The sample journal can move the date, so none of it may reach a release.

const [, SAMPLE_PREFIX] = /SAMPLE_PREFIX = '(.+)'/.exec(read('src/dev/sampleDisk.ts'));

for (const platform of ['ios', 'android', 'web']) {
  test(`the ${platform} release holds no development code`, () => {
    const bundles = find(`dist/_expo/static/js/${platform}/*.js`);
    const sources = bundledSources(platform);

    assert.ok(
      sources.some((path) => path.endsWith('apps/mobile/src/lib/services.ts')),
      'The source maps list our files',
    );
    assert.deepEqual(
      sources.filter((path) => path.includes('apps/mobile/src/dev/')),
      [],
    );
    assert.deepEqual(
      bundles.filter((path) => read(path).includes(SAMPLE_PREFIX)),
      [],
    );
  });
}
