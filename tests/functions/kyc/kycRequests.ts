import { randomUUID } from 'node:crypto';
import { SAMPLE_IDENTITY_DETAILS } from '../../../dev/kyc/createKycSubmission';
import type { RequestOf } from '../../../domain/contract';
import type { TestUser } from '../../support/TestExchange';
import { uploadPhoto } from '../../support/uploadPhoto';

export const APPROVAL = { state: 'approved' } as const;
export const REJECTION = {
  state: 'rejected',
  rejectReason: 'bank_holder_mismatch',
} as const;

/** Uploads both photos, and returns a valid request that refers to them. */
export async function createKycRequest(user: TestUser) {
  return {
    ...SAMPLE_IDENTITY_DETAILS,
    idempotencyKey: randomUUID(),
    idPhotoRef: await uploadPhoto(user, 'id_photo'),
    selfieRef: await uploadPhoto(user, 'selfie'),
  };
}

export async function submitKyc(
  user: TestUser,
  fields: Partial<RequestOf<'submitKyc'>> = {},
) {
  return user.call('submitKyc', {
    ...(await createKycRequest(user)),
    ...fields,
  });
}
