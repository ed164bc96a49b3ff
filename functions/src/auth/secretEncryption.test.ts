import { decryptSecret, encryptSecret } from './secretEncryption';

const settings = { mfaEncryptionKey: Buffer.alloc(32, 1).toString('base64') };

it('decrypts what it encrypted', () => {
  const encryptedSecret = encryptSecret(settings, 'user1', 'SECRET');

  expect(decryptSecret(settings, 'user1', encryptedSecret)).toBe('SECRET');
});

it('gives a new ciphertext for each encryption', () => {
  expect(encryptSecret(settings, 'user1', 'SECRET')).not.toBe(
    encryptSecret(settings, 'user1', 'SECRET'),
  );
});

it("refuses another user's ciphertext", () => {
  const encryptedSecret = encryptSecret(settings, 'user1', 'SECRET');

  expect(() => decryptSecret(settings, 'user2', encryptedSecret)).toThrow(
    'unable to authenticate',
  );
});
