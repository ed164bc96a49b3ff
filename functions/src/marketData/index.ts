import type { marketDataContract } from '../../../domain/marketData/contract';
import type { ServerArea } from '../core/serverArea';

export const marketDataArea: ServerArea<typeof marketDataContract> = {
  createHandlers: () => ({}),
};
