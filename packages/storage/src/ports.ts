/** The part of AsyncStorage that the journal uses. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiSet(entries: [string, string][]): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** App-private files, one level of folders deep. A file appears whole or not at all. */
export interface PrivateFiles {
  folders(): Promise<string[]>;
  /** Empty where the folder is missing. */
  names(folder: string): Promise<string[]>;
  /** In bytes; null where the file is missing. */
  size(folder: string, name: string): Promise<number | null>;
  readText(folder: string, name: string): Promise<string | null>;
  readBytes(folder: string, name: string): Promise<Uint8Array | null>;
  writeText(folder: string, name: string, text: string): Promise<void>;
  /** Takes over a temporary file, such as a recording. On a phone its bytes never pass through JavaScript. */
  adopt(folder: string, name: string, temporaryUri: string): Promise<void>;
  /** An address for showing, playing or uploading the file; null where it is missing. */
  uri(folder: string, name: string): Promise<string | null>;
  /** Does nothing where the file is missing. */
  remove(folder: string, name: string): Promise<void>;
}

export interface Disk {
  keyValue: KeyValueStore;
  files: PrivateFiles;
}
