import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { decision } from './support';

function preview(content) {
  const cwd = mkdtempSync(join(tmpdir(), 'import-preview-'));
  writeFileSync(join(cwd, 'my file.csv'), content);
  const ended = spawnSync(process.execPath, [join(__dirname, '../scripts/importPreview.js'), 'my file.csv'], {
    cwd,
    encoding: 'utf8',
  });
  rmSync(cwd, { recursive: true });
  return ended;
}

test("the command prints JSON, without Basic's limits", () => {
  expect(JSON.parse(preview('title,cycleDays\nMove,365\n,30').stdout)).toEqual({
    decisions: [decision({ title: 'Move', cycleDays: 365 })],
    skipped: [{ row: 3, reason: 'It has no title.' }],
  });
});

test('the command fails with the cause', () => {
  expect(preview('a,b\n1,2')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('no title column'),
  });
});
