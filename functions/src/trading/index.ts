import type { tradingContract } from '../../../domain/trading/contract';
import type { ServerArea } from '../core/serverArea';

export const tradingArea: ServerArea<typeof tradingContract> = {
  createHandlers: () => ({}),
};
