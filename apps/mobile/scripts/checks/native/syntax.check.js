const assert = require('node:assert/strict');
const { spawnSync } = require('node:child_process');
const { join } = require('node:path');
const { test } = require('node:test');

const { APP, find } = require('../project');

// Syntax only: types need Xcode and the Android SDK.

const ours = (extension) =>
  find(`{modules,plugins}/**/*.${extension}`).filter((path) => !path.includes('/build/'));
const swift = ours('swift');
const kotlin = ours('{kt,kts}');

function assertPasses(command, ...args) {
  const { status, stdout, stderr, error } = spawnSync(command, args, { cwd: APP, encoding: 'utf8' });
  assert.ifError(error);
  assert.equal(status, 0, stdout + stderr);
}

// The files are named, because given a folder the checker reads none and passes.
test('our Swift parses', { skip: swift.length === 0 && 'no Swift files' }, () => {
  assertPasses('expo-modules', 'swift:check', ...swift);
});

test('our Kotlin parses', { skip: kotlin.length === 0 && 'no Kotlin files' }, () => {
  const rules = join(__dirname, 'ktlint.editorconfig');
  assertPasses(join(APP, '../../scripts/ktlint.sh'), `--editorconfig=${rules}`, ...kotlin);
});
