import type { feesContract } from '../../../domain/fees/contract';
import type { ServerArea } from '../core/serverArea';

export const feesArea: ServerArea<typeof feesContract> = {
  createHandlers: () => ({}),
};
