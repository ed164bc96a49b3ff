import type { accountContract } from '../../../domain/account/contract';
import type { ServerArea } from '../core/serverArea';

export const accountArea: ServerArea<typeof accountContract> = {
  createHandlers: () => ({}),
};
