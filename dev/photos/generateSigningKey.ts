import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { getSigningKeyFile } from './photoFiles';

/** Writes a service account key file, and returns its public key. */
export function generateSigningKey(): KeyObject {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
  });
  const serviceAccount = {
    type: 'service_account',
    client_email: 'photos@naru.example',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
  writeFileSync(getSigningKeyFile(), JSON.stringify(serviceAccount), {
    mode: 0o600,
  });
  return publicKey;
}
