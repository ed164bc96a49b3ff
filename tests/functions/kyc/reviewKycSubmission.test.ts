import { createKycSubmission } from '../../../dev/kyc/createKycSubmission';
import { SPECIMEN_JPEGS } from '../../../dev/photos/specimenJpegs';
import type { ReviewDecision } from '../../../domain/kyc/decisionSchemas';
import { setUpHostedExchange } from '../../support/setUpHostedExchange';
import { startHostedExchange } from '../../support/startHostedExchange';
import type { TestUser } from '../../support/TestExchange';
import { APPROVAL, REJECTION } from './kycRequests';

const exchange = setUpHostedExchange(startHostedExchange);
let staff: TestUser;
let userId: string;
let submissionId: string;

async function createApplication() {
  const applicant = await exchange.createUser({ kycState: 'pending' });
  return createKycSubmission(exchange.dependencies, applicant.userId, {
    legalName: 'Sample Applicant',
    bankCode: '004',
    bankAccountNo: '0012345678',
  });
}

function decideSubmission(decision: ReviewDecision, id = submissionId) {
  return staff.call('decideKycSubmission', { submissionId: id, decision });
}

beforeEach(async () => {
  staff = await exchange.createUser({ role: 'staff' });
  ({ id: submissionId, userId } = await createApplication());
});

describe('the queue', () => {
  it('lists the oldest pending submission first, with its customer', async () => {
    const laterSubmission = await createApplication();

    const { items } = await staff.call('listKycSubmissions', {
      state: 'pending',
    });

    expect(items).toMatchObject([
      { id: submissionId, customer: { id: userId } },
      { id: laterSubmission.id },
    ]);
  });

  it('gives a URL that serves the uploaded photo', async () => {
    const { selfieUrl } = await staff.call('getKycPhotoUrls', { submissionId });

    const response = await fetch(selfieUrl);

    expect(Buffer.from(await response.arrayBuffer())).toEqual(
      SPECIMEN_JPEGS.selfie,
    );
  });

  it('logs who viewed the photos', async () => {
    await staff.call('getKycPhotoUrls', { submissionId });

    expect(await exchange.readDocuments('auditLog')).toMatchObject([
      { summary: 'Viewed identity photos', staffId: staff.userId, userId },
    ]);
  });
});

describe('a decision', () => {
  it('verifies the name and bank account on approval', async () => {
    await decideSubmission(APPROVAL);

    expect(await exchange.readDocument('users', userId)).toMatchObject({
      kycState: 'approved',
      legalName: 'Sample Applicant',
      bankAccount: { bankCode: '004', accountNumber: '0012345678' },
    });
  });

  it('gives the user the reason on rejection', async () => {
    await decideSubmission(REJECTION);

    expect(await exchange.readDocument('users', userId)).toMatchObject({
      kycState: 'rejected',
      kycRejectReason: 'bank_holder_mismatch',
    });
  });

  it('needs a note with the reason "other"', async () => {
    await expect(
      decideSubmission({
        state: 'rejected',
        rejectReason: 'other',
        rejectNote: ' ',
      }),
    ).rejects.toMatchObject({ code: 'reject_note_required' });
  });

  it('notifies the user', async () => {
    await decideSubmission(APPROVAL);

    expect(await exchange.readDocuments('notifications')).toMatchObject([
      { userId, event: { type: 'identity_result', state: 'approved' } },
    ]);
  });

  it('is e-mailed to the user', async () => {
    const user = await exchange.readDocument('users', userId);

    await decideSubmission(APPROVAL);

    expect(await exchange.readDocuments('mailOutbox')).toMatchObject([
      { to: user?.email, subject: '[나루] 본인 인증이 완료되었습니다' },
    ]);
  });

  it('is logged with its reason', async () => {
    await decideSubmission({ ...REJECTION, rejectNote: 'A company account.' });

    expect(await exchange.readDocuments('auditLog')).toMatchObject([
      {
        staffEmail: staff.email,
        summary: 'Rejected an identity submission',
        recordId: submissionId,
        reason: 'The bank account is in another name: A company account.',
      },
    ]);
  });

  it('is final', async () => {
    await decideSubmission(REJECTION);

    await expect(decideSubmission(APPROVAL)).rejects.toMatchObject({
      code: 'already_decided',
    });
  });

  it('is refused on the submission of the caller', async () => {
    const { id } = await createKycSubmission(
      exchange.dependencies,
      staff.userId,
    );

    await expect(decideSubmission(APPROVAL, id)).rejects.toMatchObject({
      code: 'own_account',
    });
  });
});

describe('two submissions with one bank account', () => {
  it('verify one user when both are approved concurrently', async () => {
    const { id: otherId } = await createApplication();

    const results = await Promise.allSettled([
      decideSubmission(APPROVAL),
      decideSubmission(APPROVAL, otherId),
    ]);

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject(
      [{ reason: { code: 'bank_account_in_use' } }],
    );
  });

  it('warn the reviewer of the second once the first is approved', async () => {
    const { id: otherId } = await createApplication();
    await decideSubmission(APPROVAL);

    const kycCase = await staff.call('getKycCase', { submissionId: otherId });

    expect(kycCase.isBankAccountInUse).toBe(true);
  });
});
