import type { supportContract } from '../../../domain/support/contract';
import type { ServerArea } from '../core/serverArea';

export const supportArea: ServerArea<typeof supportContract> = {
  createHandlers: () => ({}),
};
