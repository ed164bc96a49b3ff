import { SPECIMEN_JPEGS } from '../../../dev/photos/specimenJpegs';
import { uploadFile } from '../../../dev/photos/uploadFile';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';
import type { TestUser } from '../../support/TestExchange';
import { requestPhotoUpload } from '../../support/uploadPhoto';

const exchange = setUpHostedExchange(startHostedExchange);
let user: TestUser;

beforeEach(async () => {
  user = await exchange.createUser({ kycState: 'none' });
});

describe('an upload URL', () => {
  it.each([
    { sizeBytes: 0, expectedStatus: 400 },
    { sizeBytes: 10_485_760, expectedStatus: 200 },
    { sizeBytes: 10_485_761, expectedStatus: 400 },
  ])(
    'answers $expectedStatus to $sizeBytes bytes',
    async ({ sizeBytes, expectedStatus }) => {
      const upload = await requestPhotoUpload(user, 'selfie');

      const response = await uploadFile(upload, Buffer.alloc(sizeBytes));

      expect(response.status).toBe(expectedStatus);
    },
  );

  it.each([
    { name: 'content-type', value: 'text/html' },
    { name: 'x-goog-content-length-range', value: '0,99999999' },
    { name: 'x-goog-if-generation-match', value: '1' },
  ])('refuses a changed $name header', async ({ name, value }) => {
    const { url, headers } = await requestPhotoUpload(user, 'selfie');

    const response = await uploadFile(
      { url, headers: { ...headers, [name]: value } },
      SPECIMEN_JPEGS.selfie,
    );

    expect(response.status).toBe(403);
  });

  it('does not replace an uploaded file', async () => {
    const upload = await requestPhotoUpload(user, 'selfie');
    await uploadFile(upload, SPECIMEN_JPEGS.selfie);

    const response = await uploadFile(upload, SPECIMEN_JPEGS.id_photo);

    expect(response.status).toBe(412);
  });

  it('does not give read access', async () => {
    const upload = await requestPhotoUpload(user, 'selfie');
    await uploadFile(upload, SPECIMEN_JPEGS.selfie);

    expect((await fetch(upload.url)).status).toBe(403);
  });
});

describe('a repeated idempotency key', () => {
  const request = { idempotencyKey: 'photo-key-1', purpose: 'selfie' } as const;

  it('returns the first reference', async () => {
    const { photoRef } = await user.call('createPhotoUpload', request);

    expect(await user.call('createPhotoUpload', request)).toMatchObject({
      photoRef,
    });
  });

  it('is refused for another purpose', async () => {
    await user.call('createPhotoUpload', request);

    await expect(
      user.call('createPhotoUpload', { ...request, purpose: 'enquiry' }),
    ).rejects.toMatchObject({ code: 'idempotency_key_reused' });
  });
});

describe('after 20 upload URLs', () => {
  beforeEach(async () => {
    for (let count = 0; count < 20; count += 1) {
      await requestPhotoUpload(user, 'enquiry');
    }
  });

  it('refuses another within the hour', async () => {
    await expect(requestPhotoUpload(user, 'selfie')).rejects.toMatchObject({
      code: 'photo_upload_limit',
    });
  });

  it('issues another an hour later', async () => {
    exchange.clock.advanceTime(3_600_000);

    expect(await requestPhotoUpload(user, 'selfie')).toHaveProperty('url');
  });
});
