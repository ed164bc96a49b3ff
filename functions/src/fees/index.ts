import type { feesContract } from '../../../domain/fees/contract';
import type { ServerArea } from '../core/serverArea';
import { switchFeePlan } from './switchFeePlan';

export const feesArea: ServerArea<typeof feesContract> = {
  createHandlers: () => ({ switchFeePlan }),
};
