import { Storage } from '@google-cloud/storage';
import { generateKeyPairSync } from 'node:crypto';
import { createPhotoStorage } from '../../functions/src/photos/photoStorage';
import { findSignedUrlError } from './findSignedUrlError';

const { publicKey, privateKey } = generateKeyPairSync('rsa', {
  modulusLength: 2048,
});

// With a private key the SDK signs locally and sends no request.
const photoStorage = createPhotoStorage(
  new Storage({
    projectId: 'demo-naru',
    apiEndpoint: 'http://127.0.0.1',
    credentials: {
      client_email: 'photos@naru.example',
      private_key: `${privateKey.export({ type: 'pkcs8', format: 'pem' })}`,
    },
  }).bucket('photos'),
);

function findViewError(url: string, ageMinutes: number) {
  const request = { method: 'GET', url: new URL(url), headers: {} };
  const now = Date.now() + ageMinutes * 60_000;
  return findSignedUrlError(request, publicKey, now);
}

it('accepts a view URL after 4 minutes', async () => {
  const url = await photoStorage.createViewUrl('photo1');

  expect(findViewError(url, 4)).toBeUndefined();
});

it('refuses a view URL after 6 minutes', async () => {
  const url = await photoStorage.createViewUrl('photo1');

  expect(findViewError(url, 6)).toBe('ExpiredToken');
});

it('refuses the signature of one photo for another', async () => {
  const url = await photoStorage.createViewUrl('photo1');

  expect(findViewError(url.replace('photo1', 'photo2'), 0)).toBe(
    'SignatureDoesNotMatch',
  );
});
