const fs = require('node:fs');
const { tmpdir } = require('node:os');
const { basename, join } = require('node:path');

// expo-file-system over a real folder, with the refusals of its Swift and Kotlin: nothing makes a missing
// parent, deleting what is absent throws, and a move replaces a file only when told to, by deleting it first.

const root = fs.mkdtempSync(join(tmpdir(), 'phone-'));
const Paths = { document: { uri: `file://${root}/document/` }, cache: { uri: `file://${root}/cache/` } };

const storage = {
  /** A write stops after this many bytes, and fails. */
  room: Infinity,
  wipe: () => fs.rmSync(root, { recursive: true, force: true }),
  reset() {
    storage.room = Infinity;
    storage.wipe();
    for (const folder of ['document', 'cache']) fs.mkdirSync(join(root, folder), { recursive: true });
  },
};

class Entry {
  constructor(...parts) {
    this.path = join(...parts.map((part) => (part.uri ?? part).replace('file://', '')));
  }
  get name() {
    return basename(this.path);
  }
  get uri() {
    return `file://${this.path}`;
  }
  stat = () => fs.statSync(this.path, { throwIfNoEntry: false });
}

class File extends Entry {
  get exists() {
    return this.stat()?.isFile() ?? false;
  }
  get size() {
    return this.stat()?.size ?? 0;
  }
  text = async () => fs.readFileSync(this.path, 'utf8');
  bytes = async () => Uint8Array.from(fs.readFileSync(this.path));
  delete = () => fs.unlinkSync(this.path);
  async write(content) {
    const bytes = Buffer.from(content);
    fs.writeFileSync(this.path, bytes.subarray(0, storage.room));
    if (bytes.length > storage.room) throw new Error('No space left on device');
  }
  async move(target, { overwrite = false } = {}) {
    if (target.exists && !overwrite) throw new Error('Destination already exists');
    if (target.exists) target.delete();
    fs.renameSync(this.path, target.path);
    this.path = target.path;
  }
}

class Directory extends Entry {
  get exists() {
    return this.stat()?.isDirectory() ?? false;
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
    else if (!idempotent) throw new Error('It already exists');
  }
  list = () =>
    fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
}

const readDirectoryAsync = async (uri) => fs.readdirSync(uri.replace('file://', ''));

module.exports = { Directory, File, Paths, readDirectoryAsync, storage };
