import {
  createCipheriv,
  createDecipheriv,
  createHash,
  randomBytes,
  randomFillSync,
  randomUUID,
} from 'node:crypto';
import type { CipherGCMTypes } from 'node:crypto';

import type { StandIns } from './device';
import { SharedObject } from './sharedObject';

/** Bytes, or their base64. */
type Binary = Uint8Array | string;
type Format = 'bytes' | 'base64';

const IV_BYTES = 12;
const TAG_BYTES = 16;

const decode = (data: Binary): Buffer =>
  typeof data === 'string' ? Buffer.from(data, 'base64') : Buffer.from(data);
const encode = (data: Buffer, format?: Format): Binary =>
  format === 'base64' ? data.toString('base64') : new Uint8Array(data);

/** expo-crypto, over Node's own. CryptoKit takes only 16-byte tags and nonces of 12 bytes or more. */
export function crypto(): StandIns {
  class EncryptionKey extends SharedObject {
    constructor(readonly secret: Buffer) {
      super();
      if (![16, 24, 32].includes(secret.length)) throw new Error('Invalid key size');
    }
    static async generate(bits = 256): Promise<EncryptionKey> {
      return new EncryptionKey(randomBytes(bits / 8));
    }
    static async import(key: Binary, encoding?: 'hex' | 'base64'): Promise<EncryptionKey> {
      if (typeof key === 'string' && !encoding) throw new Error('A key given as text needs its encoding');
      return new EncryptionKey(typeof key === 'string' ? Buffer.from(key, encoding) : Buffer.from(key));
    }
    async bytes(): Promise<Binary> {
      return encode(this.secret);
    }
  }

  class SealedData extends SharedObject {
    constructor(readonly parts: Record<'iv' | 'ciphertext' | 'tag', Buffer>) {
      super();
      if (parts.iv.length < IV_BYTES || parts.tag.length !== TAG_BYTES)
        throw new Error('Incorrect parameter size');
    }
    static fromParts(iv: Binary, sealed: Binary, tag: Binary | number = TAG_BYTES): SealedData {
      const bytes = decode(sealed);
      return typeof tag === 'number'
        ? new SealedData({ iv: decode(iv), ciphertext: bytes.subarray(0, -tag), tag: bytes.subarray(-tag) })
        : new SealedData({ iv: decode(iv), ciphertext: bytes, tag: decode(tag) });
    }
    static fromCombined(combined: Binary, { ivLength = IV_BYTES, tagLength = TAG_BYTES } = {}): SealedData {
      const bytes = decode(combined);
      return SealedData.fromParts(bytes.subarray(0, ivLength), bytes.subarray(ivLength), tagLength);
    }
    async combined(format?: Format): Promise<Binary> {
      const { iv, ciphertext, tag } = this.parts;
      return encode(Buffer.concat([iv, ciphertext, tag]), format);
    }
    async ciphertext(options: { includeTag?: boolean; outputFormat?: Format } = {}): Promise<Binary> {
      const { ciphertext, tag } = this.parts;
      return encode(options.includeTag ? Buffer.concat([ciphertext, tag]) : ciphertext, options.outputFormat);
    }
  }

  function cipherOf(key: EncryptionKey): CipherGCMTypes {
    key.assertAlive();
    return `aes-${key.secret.length * 8}-gcm` as CipherGCMTypes;
  }

  return {
    ExpoCrypto: {
      randomUUID: () => randomUUID(),
      getRandomValues: (array: Uint8Array) => randomFillSync(array),
      digest(algorithm: string, output: Uint8Array, data: Uint8Array) {
        output.set(createHash(algorithm.replace('-', '')).update(data).digest());
      },
    },
    ExpoCryptoAES: {
      EncryptionKey,
      SealedData,
      async encryptAsync(
        plaintext: Binary,
        key: EncryptionKey,
        { nonce = IV_BYTES, additionalData }: { nonce?: Binary | number; additionalData?: Binary } = {},
      ) {
        const iv = typeof nonce === 'number' ? randomBytes(nonce) : decode(nonce);
        const cipher = createCipheriv(cipherOf(key), key.secret, iv);
        if (additionalData) cipher.setAAD(decode(additionalData));
        const ciphertext = Buffer.concat([cipher.update(decode(plaintext)), cipher.final()]);
        return new SealedData({ iv, ciphertext, tag: cipher.getAuthTag() });
      },
      async decryptAsync(
        sealed: SealedData,
        key: EncryptionKey,
        { output, additionalData }: { output?: Format; additionalData?: Binary } = {},
      ) {
        sealed.assertAlive();
        const { iv, ciphertext, tag } = sealed.parts;
        const decipher = createDecipheriv(cipherOf(key), key.secret, iv).setAuthTag(tag);
        if (additionalData) decipher.setAAD(decode(additionalData));
        return encode(Buffer.concat([decipher.update(ciphertext), decipher.final()]), output);
      },
    },
  };
}
