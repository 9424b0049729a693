import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { CloudError } from '../../src';

/** A real folder behind a cloud that misbehaves with the chance `trouble` at every turn. */
export class UnreliableFolder {
  trouble = 0.12;
  /** What has been removed, and may be delivered again. */
  removed = [];
  /** Files that a device handed over, by name, with that device's disk. */
  outbox = new Map();

  constructor(root, random) {
    this.root = root;
    this.random = random;
  }

  unlucky = () => this.random() < this.trouble;
  names = () => readdirSync(this.root).sort();
  bytesOf = (name) => (existsSync(join(this.root, name)) ? readFileSync(join(this.root, name)) : null);
  cutShort = (bytes) => bytes.subarray(0, Math.floor(this.random() * bytes.length));

  /** Time passes: queued files go up, some of them, and an old file may come back. */
  drift() {
    for (const [name, { bytes }] of this.outbox) {
      if (this.trouble && this.random() < 0.5) continue;
      writeFileSync(join(this.root, name), bytes);
      this.outbox.delete(name);
    }
    if (this.removed.length > 0 && this.unlucky()) {
      const [name, bytes] = this.removed[Math.floor(this.random() * this.removed.length)];
      writeFileSync(join(this.root, name), bytes);
    }
  }

  /** `step` runs before and after each call, and throws to kill the app. */
  seenFrom(disk, step) {
    const queued = () => [...this.outbox].filter(([, entry]) => entry.disk === disk);
    const fetch = (name) => {
      const bytes = new Map(queued()).get(name)?.bytes ?? this.bytesOf(name);
      if (!bytes || this.unlucky()) return null;
      return this.unlucky() ? this.cutShort(bytes) : bytes;
    };
    const put = (name, bytes) => {
      if (this.unlucky()) {
        this.outbox.set(name, { bytes, disk });
        return 'queued';
      }
      const broken = this.unlucky();
      writeFileSync(join(this.root, name), broken ? this.cutShort(bytes) : bytes);
      if (broken) throw new CloudError('unreachable');
      return 'stored';
    };

    const calls = {
      list: () => [
        ...this.names()
          .filter((name) => !this.unlucky() && !new Map(queued()).has(name))
          .map((name) => ({ name, bytes: statSync(join(this.root, name)).size, state: 'stored' })),
        ...queued().map(([name, { bytes }]) => ({ name, bytes: bytes.length, state: 'queued' })),
      ],
      read: (name) => fetch(name)?.toString() ?? null,
      write: (name, text) => put(name, Buffer.from(text)),
      download: (name, size) => {
        const bytes = fetch(name);
        if (bytes?.length !== size) return null;
        disk.temporary.set(name, bytes);
        return name;
      },
      upload: async (name, uri) =>
        put(name, Buffer.from(await disk.files.readBytes(...uri.replace('memory://', '').split('/')))),
      remove: (name) => {
        if (this.outbox.get(name)?.disk === disk) this.outbox.delete(name);
        if (this.bytesOf(name)) this.removed.push([name, this.bytesOf(name)]);
        rmSync(join(this.root, name), { force: true });
      },
    };
    const stepped =
      (call) =>
      async (...given) => {
        await step();
        const answer = await call(...given);
        await step();
        return answer;
      };
    return Object.fromEntries(Object.entries(calls).map(([name, call]) => [name, stepped(call)]));
  }
}
