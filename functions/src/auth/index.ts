import type { authContract } from '../../../domain/auth/contract';
import type { ServerArea } from '../core/serverArea';
import { extendSession } from './extendSession';

export const authArea: ServerArea<typeof authContract> = {
  createHandlers: () => ({ extendSession }),
};
