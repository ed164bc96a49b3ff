import type { staffContract } from '../../../domain/staff/contract';
import type { ServerArea } from '../core/serverArea';

export const staffArea: ServerArea<typeof staffContract> = {
  createHandlers: () => ({}),
};
