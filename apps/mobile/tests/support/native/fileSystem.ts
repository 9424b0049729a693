import { createHash } from 'node:crypto';

import { codedError, type Fields, type Host, type StandIns } from './device';
import { FileHandle, type FileMode } from './fileHandle';
import { nameOf, parentOf, pathOf, uriOf } from './memoryFiles';
import { SharedObject } from './sharedObject';

interface Options {
  overwrite?: boolean;
  intermediates?: boolean;
  idempotent?: boolean;
  append?: boolean;
  encoding?: 'utf8' | 'base64';
}
type Content = string | Uint8Array | ArrayBuffer;

function bytesOf(content: Content, encoding: Options['encoding']): Uint8Array {
  if (typeof content === 'string') return new Uint8Array(Buffer.from(content, encoding));
  return new Uint8Array(ArrayBuffer.isView(content) ? content : content.slice(0));
}

/** expo-file-system. A move that overwrites deletes first, and deleting what is absent throws. */
export function fileSystem(host: Host): StandIns {
  const { files, platform } = host.device;
  const isContent = (path: string): boolean => path.startsWith('content:');

  function assertCanCreate(path: string, { overwrite }: Options): void {
    if (isContent(path)) throw new Error('create does not work with content:// addresses');
    if (files.exists(path) && !overwrite) throw new Error(`Unable to create ${path}: it already exists`);
  }

  function clearDestination(source: Entry, destination: Entry, { overwrite }: Options): string {
    const intoFolder = destination instanceof Directory && (source instanceof File || destination.exists);
    const path = intoFolder ? `${destination.path}/${nameOf(source.path)}` : destination.path;
    if (overwrite && files.exists(path)) files.remove(path);
    return path;
  }

  abstract class Entry extends SharedObject {
    path: string;

    constructor(private readonly given: string) {
      super();
      this.path = pathOf(given);
    }
    validatePath(): void {
      if (platform === 'ios' && !this.given.startsWith('file:'))
        throw new Error(`Not a file URL: ${this.given}`);
    }
    get size(): number {
      return files.walk(this.path).reduce((sum, path) => sum + files.read(path).length, 0);
    }
    delete(): void {
      files.remove(this.path);
    }
    copySync(to: Entry, options: Options = {}): void {
      files.copy(this.path, clearDestination(this, to, options));
    }
    moveSync(to: Entry, options: Options = {}): void {
      const path = clearDestination(this, to, options);
      files.move(this.path, path);
      this.path = path;
    }
    async copy(to: Entry, options?: Options): Promise<void> {
      this.copySync(to, options);
    }
    async move(to: Entry, options?: Options): Promise<void> {
      this.moveSync(to, options);
    }
    rename(name: string): void {
      this.moveSync(new File(uriOf(`${parentOf(this.path)}/${name}`)));
    }
  }

  class Handle extends FileHandle {}

  class File extends Entry {
    get uri(): string {
      return uriOf(this.path);
    }
    get exists(): boolean {
      return files.isFile(this.path);
    }
    info(): Fields {
      return { exists: this.exists, uri: this.uri, ...(this.exists && { size: this.size }) };
    }
    create(options: Options = {}): void {
      assertCanCreate(this.path, options);
      if (options.intermediates) files.makeFolder(parentOf(this.path), true);
      files.write(this.path, new Uint8Array());
    }
    writeSync(content: Content, { append, encoding }: Options = {}): void {
      if (!this.exists) this.create();
      const bytes = bytesOf(content, encoding);
      files.write(this.path, append ? new Uint8Array(Buffer.concat([files.read(this.path), bytes])) : bytes);
    }
    bytesSync(): Uint8Array {
      const bytes = files.read(this.path);
      host.bytesRead += bytes.length;
      return bytes;
    }
    textSync(): string {
      // Swift refuses bytes that are not text, where Kotlin substitutes them.
      return new TextDecoder('utf-8', { fatal: platform === 'ios' }).decode(this.bytesSync());
    }
    async write(content: Content, options?: Options): Promise<void> {
      this.writeSync(content, options);
    }
    async bytes(): Promise<Uint8Array> {
      return this.bytesSync().slice();
    }
    async text(): Promise<string> {
      return this.textSync();
    }
    async base64(): Promise<string> {
      return Buffer.from(this.bytesSync()).toString('base64');
    }
    async digest(algorithm: string): Promise<string> {
      return createHash(algorithm.replace('-', '')).update(files.read(this.path)).digest('hex');
    }
    open(mode: FileMode = isContent(this.path) ? 'r' : 'rw'): FileHandle {
      if (isContent(this.path) && mode === 'rw') throw new Error('A content:// file opens one way only');
      if (platform === 'android' && mode !== 'r' && !this.exists) this.create();
      return new Handle(files, this.path, mode);
    }
  }

  class Directory extends Entry {
    get uri(): string {
      return `${uriOf(this.path)}/`;
    }
    get exists(): boolean {
      return files.isFolder(this.path);
    }
    info(): Fields {
      if (!this.exists) return { exists: false, uri: this.uri };
      return { exists: true, uri: this.uri, size: this.size, files: files.list(this.path).map(nameOf) };
    }
    create(options: Options = {}): void {
      if (this.exists && options.idempotent) return;
      assertCanCreate(this.path, options);
      files.makeFolder(this.path, options.intermediates ?? false);
    }
    createFile(name: string): File {
      const path = `${this.path}/${name}`;
      // Android's document providers number a second file of one name.
      if (files.exists(path) && isContent(path)) return this.createFile(`${name} (1)`);
      if (files.exists(path)) throw new Error(`Unable to create ${path}: it already exists`);
      files.write(path, new Uint8Array());
      return new File(uriOf(path));
    }
    listAsRecords(): { isDirectory: boolean; uri: string }[] {
      return files.list(this.path).map((path) => {
        const isDirectory = files.isFolder(path);
        return { isDirectory, uri: uriOf(path) + (isDirectory ? '/' : '') };
      });
    }
  }

  return {
    ExponentFileSystem: {
      documentDirectory: `${uriOf(files.document)}/`,
      cacheDirectory: `${uriOf(files.cache)}/`,
      bundleDirectory: 'file:///app/',
      readDirectoryAsync: async (uri: string) => files.list(pathOf(uri)).map(nameOf),
    },
    FileSystem: {
      FileSystemFile: File,
      FileSystemDirectory: Directory,
      FileSystemFileHandle: Handle,
      documentDirectory: `${uriOf(files.document)}/`,
      cacheDirectory: `${uriOf(files.cache)}/`,
      get availableDiskSpace() {
        return files.freeBytes;
      },
      info: (uri: string) => ({
        exists: files.exists(pathOf(uri)),
        isDirectory: files.exists(pathOf(uri)) ? files.isFolder(pathOf(uri)) : null,
      }),
      async pickDirectoryAsync() {
        await host.cover('picker');
        return new Directory(uriOf(files.pickedFolder));
      },
      async pickFileAsync() {
        await host.cover('picker');
        const [picked] = host.device.nextPick.splice(0);
        if (!picked) throw codedError('ERR_PICKER_CANCELLED');
        // iOS lends a temporary copy, and Android the file itself.
        const path = `${platform === 'ios' ? files.temporary : files.pickedFolder}/${picked.name}`;
        files.write(path, picked.bytes);
        return new File(uriOf(path));
      },
    },
  };
}
