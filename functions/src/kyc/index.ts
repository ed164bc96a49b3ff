import type { kycContract } from '../../../domain/kyc/contract';
import type { ServerArea } from '../core/serverArea';

export const kycArea: ServerArea<typeof kycContract> = {
  createHandlers: () => ({}),
};
