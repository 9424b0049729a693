const assert = require('node:assert/strict');
const { spawnSync } = require('node:child_process');
const { dirname, join } = require('node:path');
const { test } = require('node:test');

const { APP, find } = require('../project');

// The export makes no bytecode, because Linux on Arm has no compiler. Elsewhere, this finds syntax and regular
// expressions that Hermes refuses, which would otherwise first fail in Xcode or Gradle.

const folder = { 'linux-x64': 'linux64-bin', 'darwin-x64': 'osx-bin', 'darwin-arm64': 'osx-bin' }[
  `${process.platform}-${process.arch}`
];
const compiler = dirname(
  require.resolve('hermes-compiler/package.json', { paths: [require.resolve('react-native')] }),
);

for (const platform of ['ios', 'android']) {
  test(`Hermes compiles the ${platform} release`, { skip: !folder && 'no compiler for this machine' }, () => {
    const [bundle] = find(`dist/_expo/static/js/${platform}/*.js`);
    const { status, stderr, error } = spawnSync(
      join(compiler, 'hermesc', folder, 'hermesc'),
      ['-O0', '-w', '-emit-binary', '-out', `dist/${platform}.hbc`, bundle],
      { cwd: APP, encoding: 'utf8', stdio: ['ignore', 'ignore', 'pipe'] },
    );
    assert.ifError(error);
    assert.equal(status, 0, stderr.slice(0, 2000));
  });
}
