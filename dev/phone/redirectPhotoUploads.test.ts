import { redirectPhotoUploads } from './redirectPhotoUploads';

const response = { url: 'http://127.0.0.1:5180/photos/a.jpg?signature=1' };
const callFunction = redirectPhotoUploads(
  jest.fn().mockResolvedValue(response),
  '192.0.2.2',
);

it('replaces the host of an upload URL', async () => {
  const { url } = await callFunction('createPhotoUpload', {
    idempotencyKey: 'upload-1',
    purpose: 'selfie',
  });

  expect(url).toBe('http://192.0.2.2:5180/photos/a.jpg?signature=1');
});

it('leaves the response of another callable unchanged', async () => {
  expect(await callFunction('extendSession', {})).toBe(response);
});
