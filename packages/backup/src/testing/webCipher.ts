import { concatBytes, KEY_BYTES, NONCE_BYTES } from '../file/layout';
import type { Cipher, CipherKey } from '../ports';

type Bytes = Uint8Array<ArrayBuffer>;

async function importKey(bytes: Uint8Array): Promise<CipherKey> {
  const key = await crypto.subtle.importKey('raw', bytes as Bytes, 'AES-GCM', false, ['encrypt', 'decrypt']);
  return {
    bytes,
    async encrypt(nonce, plain) {
      const sealed = await crypto.subtle.encrypt(
        { name: 'AES-GCM', iv: nonce as Bytes },
        key,
        plain as Bytes,
      );
      return concatBytes([nonce, new Uint8Array(sealed)]);
    },
    async decrypt(encrypted) {
      const [iv, sealed] = [encrypted.subarray(0, NONCE_BYTES), encrypted.subarray(NONCE_BYTES)];
      return new Uint8Array(
        await crypto.subtle.decrypt({ name: 'AES-GCM', iv: iv as Bytes }, key, sealed as Bytes),
      );
    },
  };
}

/** Real AES-GCM, from the Web Crypto of Node. */
export const webCipher: Cipher = {
  generateKey: () => importKey(crypto.getRandomValues(new Uint8Array(KEY_BYTES))),
  importKey,
};
