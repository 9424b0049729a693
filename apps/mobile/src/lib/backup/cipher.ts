import type { Cipher, CipherKey } from '@journal/backup';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

const NONCE_AND_TAG_BYTES = 12 + 16;

async function toCipherKey(key: AESEncryptionKey): Promise<CipherKey> {
  return {
    bytes: await key.bytes(),
    encrypt: async (nonce, plain) =>
      (await aesEncryptAsync(plain, key, { nonce: { bytes: nonce } })).combined(),
    async decrypt(encrypted) {
      const plain = await aesDecryptAsync(AESSealedData.fromCombined(encrypted), key);
      // Android returns its whole output buffer, which a cipher provider may make longer than the plaintext.
      return plain.subarray(0, encrypted.length - NONCE_AND_TAG_BYTES);
    },
  };
}

/** CryptoKit on iOS, javax.crypto on Android, and Web Crypto in a browser. */
export const cipher: Cipher = {
  generateKey: async () => toCipherKey(await AESEncryptionKey.generate(256)),
  importKey: async (bytes) => toCipherKey(await AESEncryptionKey.import(bytes)),
};
