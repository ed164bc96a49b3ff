import type { kycContract } from '../../../domain/kyc/contract';
import type { ServerArea } from '../core/serverArea';
import { cancelBankAccountChange } from './cancelBankAccountChange';
import { decideBankAccountChange } from './decideBankAccountChange';
import { decideKycSubmission } from './decideKycSubmission';
import { getKycCase } from './getKycCase';
import { getKycPhotoUrls } from './getKycPhotoUrls';
import { listBankAccountChanges } from './listBankAccountChanges';
import { listKycSubmissions } from './listKycSubmissions';
import { requestBankAccountChange } from './requestBankAccountChange';
import { submitKyc } from './submitKyc';

export const kycArea: ServerArea<typeof kycContract> = {
  createHandlers: () => ({
    submitKyc,
    requestBankAccountChange,
    cancelBankAccountChange,
    listKycSubmissions,
    getKycCase,
    getKycPhotoUrls,
    decideKycSubmission,
    listBankAccountChanges,
    decideBankAccountChange,
  }),
};
