import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { records, media } from './fixtures/version-1.json';
import { deviceWith, restore } from './support/journals';

// Made by the release that introduced backups. Never regenerate it.
const FIXTURE = join(__dirname, 'fixtures/version-1.djbackup');

test('a version 1 backup restores whole', async () => {
  const device = await deviceWith();
  const preview = await restore(device, new Uint8Array(readFileSync(FIXTURE)));
  await device.start();

  expect(preview).toMatchObject({ newDecisions: 8, sealedLetters: 4, damage: null });
  expect(records.map(({ id }) => device.records.get(id))).toMatchObject(records);
  expect(device.library).toMatchObject({
    tags: [{ name: 'Family' }, { deleted: true }],
    emotions: [{ name: '忐忑' }],
    templates: [{ name: 'A big purchase' }],
  });
  expect(JSON.stringify(device.library)).toContain('What does it replace?');
  for (const [path, digest] of Object.entries(media)) {
    const bytes = await device.files.readBytes(...path.split('/'));
    expect(createHash('sha256').update(bytes).digest('hex')).toBe(digest);
  }
});

test('the reader in the docs reads it', () => {
  const [, program] = /```js\n(.*?)```/s.exec(
    readFileSync(join(__dirname, '../../../docs/backup.md'), 'utf8'),
  );
  const printed = String(execFileSync(process.execPath, ['-', FIXTURE], { input: program }));
  for (const text of ['给九十天后的我', 'Family', ...Object.keys(media)]) expect(printed).toContain(text);
});
