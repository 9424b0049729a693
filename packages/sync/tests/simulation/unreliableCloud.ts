import { CloudError } from '../../src';

/** A cloud that misbehaves with the chance `trouble` at every turn. */
export class UnreliableCloud {
  trouble = 0.1;
  files = new Map();
  /** What has been removed, and may be delivered again. */
  removed = [];
  /** Files that a device handed over, by name, with that device's disk. */
  outbox = new Map();
  /** The bytes that uploads left when they were cut short. */
  cutUploads = new Set();
  /** Picks the calls that fail every time. */
  alwaysFails = () => false;

  constructor(random) {
    this.random = random;
  }

  unlucky = () => this.random() < this.trouble;
  cutShort = (bytes) => bytes.subarray(0, this.unlucky() ? 0 : Math.floor(this.random() * bytes.length));

  /** Time passes: some queued files go up, and an old file may come back. */
  drift() {
    for (const [name, { bytes }] of this.outbox) {
      if (this.trouble && this.random() < 0.5) continue;
      this.files.set(name, bytes);
      this.outbox.delete(name);
    }
    if (this.removed.length === 0 || !this.unlucky()) return;
    const [name, bytes] = this.removed[Math.floor(this.random() * this.removed.length)];
    if (!this.files.has(name)) this.files.set(name, bytes);
  }

  /** What this disk had queued never goes up. */
  dropOutbox(disk) {
    for (const [name, entry] of this.outbox) if (entry.disk === disk) this.outbox.delete(name);
  }

  /** What is stored now, in a cloud that works. */
  calmCopy() {
    return Object.assign(new UnreliableCloud(() => 1), { trouble: 0, files: new Map(this.files) });
  }

  /** `step` runs before and after each call, and throws to kill the app. */
  seenFrom(disk, step = () => undefined) {
    const queued = () => new Map([...this.outbox].filter(([, entry]) => entry.disk === disk));
    const fetch = (name) => {
      const bytes = queued().get(name)?.bytes ?? this.files.get(name);
      if (!bytes || this.unlucky()) return null;
      return this.unlucky() ? this.cutShort(bytes) : bytes;
    };
    const put = (name, bytes) => {
      if (this.unlucky()) {
        this.outbox.set(name, { bytes, disk });
        return 'queued';
      }
      if (this.unlucky()) {
        // Both clouds replace an existing file only once the new content is whole.
        if (!this.files.has(name)) this.cutUploads.add(this.files.set(name, this.cutShort(bytes)).get(name));
        throw new CloudError('unreachable');
      }
      this.files.set(name, bytes);
      return 'stored';
    };

    const calls = {
      list: () => [
        ...[...this.files]
          .filter(([name]) => !this.unlucky() && !queued().has(name))
          .map(([name, { length }]) => ({ name, bytes: length, state: 'stored' })),
        ...[...queued()].map(([name, { bytes }]) => ({ name, bytes: bytes.length, state: 'queued' })),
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
        if (queued().has(name)) this.outbox.delete(name);
        if (this.files.has(name)) this.removed.push([name, this.files.get(name)]);
        this.files.delete(name);
      },
    };
    const stepped =
      (kind) =>
      async (name = '', ...rest) => {
        await step();
        if (this.alwaysFails(kind, name)) throw new CloudError('unreachable');
        const answer = await calls[kind](name, ...rest);
        await step();
        return answer;
      };
    return Object.fromEntries(Object.keys(calls).map((kind) => [kind, stepped(kind)]));
  }
}
