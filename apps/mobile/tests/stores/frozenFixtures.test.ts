import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';

// A formatter or a regeneration would leave a format's tests passing on bytes that no release wrote.

const ROOT = join(__dirname, '../../../..');

function digestOf(folder: string): string {
  const paths = readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && !entry.name.startsWith('.'))
    .map((entry) => join(entry.parentPath, entry.name));
  const hash = createHash('sha256');
  for (const path of paths.sort()) hash.update(relative(folder, path)).update(readFileSync(path));
  return hash.digest('hex').slice(0, 16);
}

test.each([
  ['apps/mobile/tests/fixtures/format-1', '2bbd44878b0e751a'],
  ['apps/mobile/tests/fixtures/cloud-format-1', 'e29e9cc5fb3f2b58'],
  ['packages/sync/tests/fixtures/format-1', '716a8ac34bbd376c'],
  ['apps/mobile/tests/fixtures/format-2', '13896bc00f9916d1'],
  ['packages/backup/tests/fixtures', '12387f00f05ba171'],
])('%s holds the bytes that its release wrote', (folder, digest) => {
  expect(digestOf(join(ROOT, folder))).toBe(digest);
});
