/** An AES-256-GCM key. Encrypted data is the 12-byte nonce, the ciphertext and the 16-byte tag, in that order. */
export interface CipherKey {
  bytes: Uint8Array;
  encrypt(nonce: Uint8Array, plain: Uint8Array): Promise<Uint8Array>;
  /** Rejects where the data does not match its tag. */
  decrypt(encrypted: Uint8Array): Promise<Uint8Array>;
}

export interface Cipher {
  generateKey(): Promise<CipherKey>;
  importKey(bytes: Uint8Array): Promise<CipherKey>;
}

/** A file that is read piece by piece. */
export interface ByteSource {
  size: number;
  /** Gives fewer bytes at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export type WriteBytes = (bytes: Uint8Array) => Promise<void>;

/** Writes a temporary file for `PrivateFiles.adopt`, and gives its address. */
export type StageFile = (bytes: Uint8Array) => Promise<string>;
