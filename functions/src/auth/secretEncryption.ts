import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { ServerSettings } from '../core/dependencies';

// The stored form is base64 of IV, authentication tag and ciphertext. The user
// id is associated data, so a ciphertext copied to another user fails.

const ALGORITHM = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

type EncryptionSettings = Pick<ServerSettings, 'mfaEncryptionKey'>;

export function encryptSecret(
  { mfaEncryptionKey }: EncryptionSettings,
  userId: string,
  secret: string,
): string {
  const iv = randomBytes(IV_BYTES);
  const key = Buffer.from(mfaEncryptionKey, 'base64');
  const cipher = createCipheriv(ALGORITHM, key, iv).setAAD(Buffer.from(userId));
  const ciphertext = Buffer.concat([cipher.update(secret), cipher.final()]);
  return Buffer.concat([iv, cipher.getAuthTag(), ciphertext]).toString(
    'base64',
  );
}

export function decryptSecret(
  { mfaEncryptionKey }: EncryptionSettings,
  userId: string,
  encryptedSecret: string,
): string {
  const bytes = Buffer.from(encryptedSecret, 'base64');
  const key = Buffer.from(mfaEncryptionKey, 'base64');
  const decipher = createDecipheriv(ALGORITHM, key, bytes.subarray(0, IV_BYTES))
    .setAAD(Buffer.from(userId))
    .setAuthTag(bytes.subarray(IV_BYTES, IV_BYTES + TAG_BYTES));
  const ciphertext = bytes.subarray(IV_BYTES + TAG_BYTES);
  return Buffer.concat([
    decipher.update(ciphertext),
    decipher.final(),
  ]).toString();
}
