import { randomUUID } from 'node:crypto';
import type { KycSubmission } from '../../domain/kyc/types';
import type { PhotoPurpose } from '../../domain/photos/types';
import { findBank } from '../../domain/reference/banks';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import { getDocumentRef } from '../../functions/src/core/firestore';
import { writePhotoFile } from '../photos/photoFiles';
import { SPECIMEN_JPEGS } from '../photos/specimenJpegs';

export const SAMPLE_IDENTITY_DETAILS = {
  legalName: 'Sample Applicant',
  birthDate: '1990-01-01',
  phone: '01000001234',
  bankCode: '088',
  bankAccountNo: '110000001234',
};

async function storeSpecimenPhoto(
  { firestore, clock }: ServerDependencies,
  userId: string,
  purpose: PhotoPurpose,
): Promise<string> {
  const id = randomUUID();
  await writePhotoFile(id, SPECIMEN_JPEGS[purpose]);
  await getDocumentRef(firestore, 'photos', id).set({
    id,
    userId,
    purpose,
    state: 'accepted',
    requestHash: id,
    createdAt: clock.now(),
  });
  return id;
}

/** Stores a pending submission with its photos, and leaves the user as is. */
export async function createKycSubmission(
  dependencies: ServerDependencies,
  userId: string,
  fields: Partial<KycSubmission> = {},
): Promise<KycSubmission> {
  const id = randomUUID();
  const { bankCode } = { ...SAMPLE_IDENTITY_DETAILS, ...fields };
  const submission: KycSubmission = {
    ...SAMPLE_IDENTITY_DETAILS,
    id,
    userId,
    bankName: findBank(bankCode)?.name ?? bankCode,
    idPhotoRef: await storeSpecimenPhoto(dependencies, userId, 'id_photo'),
    selfieRef: await storeSpecimenPhoto(dependencies, userId, 'selfie'),
    state: 'pending',
    requestHash: id,
    submittedAt: dependencies.clock.now(),
    ...fields,
  };
  await getDocumentRef(dependencies.firestore, 'kycSubmissions', id).set(
    submission,
  );
  return submission;
}
