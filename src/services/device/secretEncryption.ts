import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce, randomBytes } from '@noble/ciphers/utils.js';
import { base64, utf8 } from '@scure/base';

const KEY_BYTE_COUNT = 32;

const createCipher = managedNonce(xchacha20poly1305);

/** Both values are base64. */
interface EncryptedSecret {
  key: string;
  ciphertext: string;
}

/** Encrypts `secret` with a new random key. */
export function encryptSecret(secret: string): EncryptedSecret {
  const key = randomBytes(KEY_BYTE_COUNT);
  const ciphertext = createCipher(key).encrypt(utf8.decode(secret));
  return { key: base64.encode(key), ciphertext: base64.encode(ciphertext) };
}

/** Throws if `key` is not the key of `ciphertext`. */
export function decryptSecret({ key, ciphertext }: EncryptedSecret): string {
  const cipher = createCipher(base64.decode(key));
  return utf8.encode(cipher.decrypt(base64.decode(ciphertext)));
}
