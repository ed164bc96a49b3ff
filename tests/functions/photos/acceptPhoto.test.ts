import { writePhotoFile } from '../../../dev/photos/photoFiles';
import { runTransaction } from '../../../functions/src/core/transaction';
import { preparePhotoAcceptance } from '../../../functions/src/photos/acceptPhoto';
import { deleteUnusedPhotos } from '../../../functions/src/photos/deleteUnusedPhotos';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';
import type { TestUser } from '../../support/TestExchange';
import { requestPhotoUpload, uploadPhoto } from '../../support/uploadPhoto';

const exchange = setUpHostedExchange(startHostedExchange);
let user: TestUser;

beforeEach(async () => {
  user = await exchange.createUser({ kycState: 'none' });
});

function acceptSelfie(photoRef: string) {
  return runTransaction(exchange.dependencies, async scope => {
    const acceptPhoto = await preparePhotoAcceptance(scope, {
      userId: user.userId,
      photoRef,
      purpose: 'selfie',
    });
    acceptPhoto();
  });
}

async function fetchPhoto(photoRef: string) {
  const { photoStorage } = exchange.dependencies;
  return fetch(await photoStorage.createViewUrl(photoRef));
}

describe('preparePhotoAcceptance', () => {
  it('accepts a JPEG of its owner', async () => {
    const photoRef = await uploadPhoto(user, 'selfie');

    await expect(acceptSelfie(photoRef)).resolves.toBeUndefined();
  });

  it('refuses the photo of another user', async () => {
    const photoRef = await uploadPhoto(await exchange.createUser(), 'selfie');

    await expect(acceptSelfie(photoRef)).rejects.toMatchObject({
      code: 'photo_not_found',
    });
  });

  it('refuses a photo uploaded for another purpose', async () => {
    const photoRef = await uploadPhoto(user, 'id_photo');

    await expect(acceptSelfie(photoRef)).rejects.toMatchObject({
      code: 'photo_not_found',
    });
  });

  it('refuses a reference whose file was never uploaded', async () => {
    const { photoRef } = await requestPhotoUpload(user, 'selfie');

    await expect(acceptSelfie(photoRef)).rejects.toMatchObject({
      code: 'photo_not_found',
    });
  });

  it.each(['<html></html>', 'x'])('refuses the content %j', async content => {
    const photoRef = await uploadPhoto(user, 'selfie', Buffer.from(content));

    await expect(acceptSelfie(photoRef)).rejects.toMatchObject({
      code: 'photo_not_jpeg',
    });
  });

  it.each([
    { sizeBytes: 0, code: 'photo_empty' },
    { sizeBytes: 10_485_761, code: 'photo_too_large' },
  ])(
    'refuses a stored file of $sizeBytes bytes',
    async ({ sizeBytes, code }) => {
      const { photoRef } = await requestPhotoUpload(user, 'selfie');
      await writePhotoFile(photoRef, Buffer.alloc(sizeBytes));

      await expect(acceptSelfie(photoRef)).rejects.toMatchObject({ code });
    },
  );
});

describe('deleteUnusedPhotos', () => {
  async function runAfterHours(hourCount: number) {
    exchange.clock.advanceTime(hourCount * 3_600_000);
    await deleteUnusedPhotos.run(exchange.dependencies);
  }

  it.each([
    { hourCount: 23, expectedStatus: 200 },
    { hourCount: 25, expectedStatus: 404 },
  ])(
    'leaves an unused photo answering $expectedStatus after $hourCount hours',
    async ({ hourCount, expectedStatus }) => {
      const photoRef = await uploadPhoto(user, 'selfie');

      await runAfterHours(hourCount);

      expect((await fetchPhoto(photoRef)).status).toBe(expectedStatus);
    },
  );

  it('keeps an accepted photo', async () => {
    const photoRef = await uploadPhoto(user, 'selfie');
    await acceptSelfie(photoRef);

    await runAfterHours(25);

    expect((await fetchPhoto(photoRef)).status).toBe(200);
  });
});
