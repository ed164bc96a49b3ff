import type { transfersContract } from '../../../domain/transfers/contract';
import type { ServerArea } from '../core/serverArea';

export const transfersArea: ServerArea<
  Omit<typeof transfersContract, 'callables'> & {
    callables: Record<never, never>;
  }
> = {
  createHandlers: () => ({}),
};
