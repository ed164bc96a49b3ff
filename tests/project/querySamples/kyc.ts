import {
  queryBankAccountChangeQueue,
  queryKycQueue,
  queryLatestBankAccountChange,
  queryLatestKycSubmissions,
} from '../../../domain/kyc/queries';

export default {
  queryKycQueue: [queryKycQueue('pending'), queryKycQueue('approved')],
  queryLatestKycSubmissions: [queryLatestKycSubmissions('user1', 1)],
  queryBankAccountChangeQueue: [
    queryBankAccountChangeQueue('pending'),
    queryBankAccountChangeQueue('approved'),
  ],
  queryLatestBankAccountChange: [queryLatestBankAccountChange('user1')],
};
