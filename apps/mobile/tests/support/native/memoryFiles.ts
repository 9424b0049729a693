import { randomUUID } from 'node:crypto';

/** A path is an address with its scheme, decoded, and with no slash at the end. */
export const pathOf = (uri: string): string => decodeURIComponent(uri).replace(/\/$/, '');
export const uriOf = (path: string): string => encodeURI(path).replace(/[#?]/g, encodeURIComponent);
export const parentOf = (path: string): string => path.slice(0, path.lastIndexOf('/'));
export const nameOf = (path: string): string => path.slice(path.lastIndexOf('/') + 1);

const FREE_BYTES = 20e9;
const CONTAINERS = {
  ios: ['file:///var/mobile/Application/Decision Journal', 'Documents', 'Library/Caches'],
  android: ['file:///data/user/0/app.journal', 'files', 'cache'],
} as const;

/** A phone's disk. As on a real one, nothing makes a missing parent, and a full disk cuts a write short. */
export class MemoryFiles {
  readonly document: string;
  readonly cache: string;
  /** The app's temporary folder on iOS, where native code may write. */
  readonly temporary: string;
  /** A folder outside the app, which the owner grants in the system's picker. */
  readonly pickedFolder: string;
  /** Where Android keeps AsyncStorage. It is empty unless a test gives the database a size. */
  readonly databases: string;
  freeBytes = FREE_BYTES;
  /** A folder is the set of its entries' names. */
  private readonly entries = new Map<string, Uint8Array | Set<string>>();

  constructor(platform: keyof typeof CONTAINERS) {
    const [container, document, cache] = CONTAINERS[platform];
    this.document = `${container}/${document}`;
    this.cache = `${container}/${cache}`;
    this.databases = `${container}/databases`;
    this.temporary = platform === 'ios' ? `${container}/tmp` : this.cache;
    this.pickedFolder = platform === 'ios' ? 'file:///var/mobile/Files' : 'content://documents/tree/Download';
    this.clear();
  }

  clear(): void {
    this.entries.clear();
    for (const root of this.roots()) this.entries.set(root, new Set());
    this.freeBytes = FREE_BYTES;
  }

  isFile = (path: string): boolean => ArrayBuffer.isView(this.entries.get(path));
  isFolder = (path: string): boolean => this.entries.get(path) instanceof Set;
  exists = (path: string): boolean => this.entries.has(path);

  read(path: string): Uint8Array {
    if (!this.isFile(path)) throw new Error(`No such file: ${path}`);
    return this.entries.get(path) as Uint8Array;
  }

  list = (path: string): string[] => [...this.folder(path)].map((name) => `${path}/${name}`);

  /** Every file at or under a path. */
  walk(path: string): string[] {
    if (this.isFolder(path)) return this.list(path).flatMap((entry) => this.walk(entry));
    return this.exists(path) ? [path] : [];
  }

  write(path: string, bytes: Uint8Array): void {
    if (this.isFolder(path)) throw new Error(`A folder has the name of this file: ${path}`);
    const room = this.freeBytes + (this.isFile(path) ? this.read(path).length : 0);
    const kept = bytes.subarray(0, room);
    this.add(path, kept);
    this.freeBytes = room - kept.length;
    if (kept.length < bytes.length) throw new Error('No space left on device');
  }

  /** Writes a file as a native library does, under a new name in a folder of its own, and gives its address. */
  writeTemporary(folder: string, extension: string, bytes: Uint8Array, root = this.cache): string {
    const path = `${root}/${folder}/${randomUUID()}${extension}`;
    this.makeFolder(parentOf(path), true);
    this.write(path, bytes);
    return uriOf(path);
  }

  makeFolder(path: string, withParents: boolean): void {
    if (this.isFolder(path)) return;
    if (this.isFile(path)) throw new Error(`A file has the name of this folder: ${path}`);
    this.assertReachable(path);
    if (withParents) this.makeFolder(parentOf(path), true);
    this.add(path, new Set());
  }

  remove(path: string): void {
    if (this.isFolder(path)) for (const entry of this.list(path)) this.remove(entry);
    else this.freeBytes += this.read(path).length;
    this.entries.delete(path);
    this.folder(parentOf(path)).delete(nameOf(path));
  }

  copy(from: string, to: string): void {
    if (this.exists(to)) throw new Error(`An item with the same name already exists: ${to}`);
    if (!this.isFolder(from)) return this.write(to, this.read(from));
    this.makeFolder(to, false);
    for (const entry of this.list(from)) this.copy(entry, `${to}/${nameOf(entry)}`);
  }

  /** A move needs no free space. */
  move(from: string, to: string): void {
    const { freeBytes } = this;
    this.freeBytes = Infinity;
    try {
      this.copy(from, to);
      this.remove(from);
    } finally {
      this.freeBytes = freeBytes;
    }
  }

  private roots = (): string[] => [
    this.document,
    this.cache,
    this.temporary,
    this.pickedFolder,
    this.databases,
  ];

  private assertReachable(path: string): void {
    if (!this.roots().some((root) => path.startsWith(`${root}/`)))
      throw new Error(`Missing permission: ${path}`);
  }

  private folder(path: string): Set<string> {
    if (!this.isFolder(path)) throw new Error(`No such folder: ${path}`);
    return this.entries.get(path) as Set<string>;
  }

  private add(path: string, entry: Uint8Array | Set<string>): void {
    this.folder(parentOf(path)).add(nameOf(path));
    this.entries.set(path, entry);
  }
}
