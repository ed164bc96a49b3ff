import type { monitoringContract } from '../../../domain/monitoring/contract';
import type { ServerArea } from '../core/serverArea';

export const monitoringArea: ServerArea<typeof monitoringContract> = {
  createHandlers: () => ({}),
};
