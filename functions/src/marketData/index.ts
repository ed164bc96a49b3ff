import type { marketDataContract } from '../../../domain/marketData/contract';
import type { ServerArea } from '../core/serverArea';
import { advanceQuietMarkets } from './advanceQuietMarkets';

export const marketDataArea: ServerArea<typeof marketDataContract> = {
  createHandlers: () => ({}),
  schedules: {
    advanceQuietMarkets: { intervalMinutes: 1, run: advanceQuietMarkets },
  },
};
