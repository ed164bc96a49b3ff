import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';
import type { TestUser } from '../../support/TestExchange';
import { uploadPhoto } from '../../support/uploadPhoto';
import { REJECTION, createKycRequest, submitKyc } from './kycRequests';

const exchange = setUpHostedExchange(startHostedExchange);
let user: TestUser;

beforeEach(async () => {
  user = await exchange.createUser({ kycState: 'none' });
});

const readUser = () => exchange.readDocument('users', user.userId);

it('stores the details in their normal form', async () => {
  const { id } = await submitKyc(user, {
    legalName: ' Sample  Applicant ',
    birthDate: '1990-01-01',
    phone: '+82 10 1234 5678',
    bankCode: '004',
    bankAccountNo: '0012-34 567890',
  });

  expect(await exchange.readDocument('kycSubmissions', id)).toMatchObject({
    legalName: 'Sample Applicant',
    birthDate: '1990-01-01',
    phone: '01012345678',
    bankName: 'KB Kookmin',
    bankAccountNo: '001234567890',
    state: 'pending',
  });
});

it('makes the user pending, without a verified bank account', async () => {
  await submitKyc(user);

  const storedUser = await readUser();
  expect(storedUser?.kycState).toBe('pending');
  expect(storedUser?.bankAccount).toBeUndefined();
});

it('refuses an applicant who is under 19 by the server clock', async () => {
  exchange.clock.setTime(Date.parse('2027-03-14T12:00:00+09:00'));

  await expect(
    submitKyc(user, { birthDate: '2008-03-15' }),
  ).rejects.toMatchObject({
    code: 'age_below_minimum',
    details: { field: 'birthDate' },
  });
});

it('refuses a bank account that is verified for another user', async () => {
  await exchange.createUser({
    bankAccount: { bankCode: '004', accountNumber: '1234567890' },
  });

  await expect(
    submitKyc(user, { bankCode: '004', bankAccountNo: '123-456-7890' }),
  ).rejects.toMatchObject({
    code: 'bank_account_in_use',
  });
});

it('refuses the ID photo of another user', async () => {
  const idPhotoRef = await uploadPhoto(await exchange.createUser(), 'id_photo');

  await expect(submitKyc(user, { idPhotoRef })).rejects.toMatchObject({
    code: 'photo_not_found',
  });
});

it('stores nothing when the selfie is not an image', async () => {
  const selfieRef = await uploadPhoto(user, 'selfie', Buffer.from('%PDF-1.7'));

  await expect(submitKyc(user, { selfieRef })).rejects.toMatchObject({
    code: 'photo_not_jpeg',
  });
  expect(await exchange.readDocuments('kycSubmissions')).toEqual([]);
  expect(
    await exchange.readDocuments('photos', ['state', '==', 'accepted']),
  ).toEqual([]);
});

it.each(['pending', 'approved'] as const)(
  'refuses a user who is %s',
  async kycState => {
    await exchange.updateDocument('users', user.userId, { kycState });

    await expect(submitKyc(user)).rejects.toMatchObject({
      code: `kyc_already_${kycState}`,
    });
  },
);

it('accepts a new submission after a rejection, and clears the reason', async () => {
  const staff = await exchange.createUser({ role: 'staff' });
  const { id: submissionId } = await submitKyc(user);
  await staff.call('decideKycSubmission', {
    submissionId,
    decision: REJECTION,
  });

  await submitKyc(user);

  const storedUser = await readUser();
  expect(storedUser?.kycState).toBe('pending');
  expect(storedUser?.kycRejectReason).toBeUndefined();
});

it('stores one of two concurrent submissions', async () => {
  const requests = [await createKycRequest(user), await createKycRequest(user)];

  await Promise.allSettled(
    requests.map(request => user.call('submitKyc', request)),
  );

  expect(await exchange.readDocuments('kycSubmissions')).toHaveLength(1);
});

it('returns the first submission for a repeated request', async () => {
  const request = await createKycRequest(user);
  const submission = await user.call('submitKyc', request);

  expect(await user.call('submitKyc', request)).toEqual(submission);
});

it('refuses a repeated key with other details', async () => {
  const request = await createKycRequest(user);
  await user.call('submitKyc', request);

  await expect(
    user.call('submitKyc', { ...request, phone: '01000009999' }),
  ).rejects.toMatchObject({
    code: 'idempotency_key_reused',
  });
});
