import type { kyc as english } from '../en/kyc';

export const kyc: typeof english = {
  errors: {},
};
