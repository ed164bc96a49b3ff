import * as z from 'zod';
import { mfaCodeSchema } from '../auth/schemas';
import {
  defineCallable,
  defineCollection,
  type AreaContract,
} from '../core/contractTypes';
import { documentIdSchema, idempotencyKeySchema } from '../core/schemas';
import { pageRequestSchema } from '../staff/schemas';
import type { StaffPage, WithCustomer } from '../staff/types';
import { createDecisionSchema } from './decisionSchemas';
import { bankAccountFieldsSchema, identityDetailsSchema } from './schemas';
import {
  BANK_ACCOUNT_REJECT_REASONS,
  KYC_REJECT_REASONS,
  REVIEW_STATES,
  type BankAccountChange,
  type BankAccountClaim,
  type KycCase,
  type KycSubmission,
} from './types';

const queueRequestSchema = pageRequestSchema.extend({
  state: z.enum(REVIEW_STATES),
});
const submissionRequestSchema = z.strictObject({
  submissionId: documentIdSchema,
});
const changeRequestSchema = z.strictObject({ changeId: documentIdSchema });

export const kycContract = {
  collections: {
    kycSubmissions: defineCollection<KycSubmission>('owner'),
    bankAccountChanges: defineCollection<BankAccountChange>('owner'),
    bankAccountClaims: defineCollection<BankAccountClaim>('server'),
  },
  callables: {
    submitKyc: defineCallable(
      'active',
      identityDetailsSchema.extend({
        idempotencyKey: idempotencyKeySchema,
        idPhotoRef: documentIdSchema,
        selfieRef: documentIdSchema,
      }),
    ).returns<KycSubmission>(),
    requestBankAccountChange: defineCallable(
      'verified',
      bankAccountFieldsSchema.extend({
        idempotencyKey: idempotencyKeySchema,
        mfaCode: mfaCodeSchema,
      }),
    ).returns<BankAccountChange>(),
    cancelBankAccountChange: defineCallable(
      'session',
      changeRequestSchema,
    ).returns<BankAccountChange>(),

    listKycSubmissions: defineCallable('staff', queueRequestSchema).returns<
      StaffPage<WithCustomer<KycSubmission>>
    >(),
    getKycCase: defineCallable(
      'staff',
      submissionRequestSchema,
    ).returns<KycCase>(),
    getKycPhotoUrls: defineCallable('staff', submissionRequestSchema).returns<{
      idPhotoUrl: string;
      selfieUrl: string;
    }>(),
    decideKycSubmission: defineCallable(
      'staff',
      submissionRequestSchema.extend({
        decision: createDecisionSchema(KYC_REJECT_REASONS),
      }),
    ).returns<KycSubmission>(),
    listBankAccountChanges: defineCallable('staff', queueRequestSchema).returns<
      StaffPage<WithCustomer<BankAccountChange>>
    >(),
    decideBankAccountChange: defineCallable(
      'staff',
      changeRequestSchema.extend({
        decision: createDecisionSchema(BANK_ACCOUNT_REJECT_REASONS),
      }),
    ).returns<BankAccountChange>(),
  },
  errorCodes: [
    'legal_name_required',
    'legal_name_invalid',
    'birth_date_invalid',
    'age_below_minimum',
    'phone_invalid',
    'bank_required',
    'bank_account_invalid',
    'bank_account_in_use',
    'bank_account_unchanged',
    'bank_account_change_pending',
    'kyc_already_pending',
    'kyc_already_approved',
  ],
  staffErrorCodes: ['reject_note_required', 'bank_change_customer_frozen'],
} as const satisfies AreaContract;
