import type { portfolioContract } from '../../../domain/portfolio/contract';
import type { ServerArea } from '../core/serverArea';
import { exportStatement } from './exportStatement';
import { listAssetHistory } from './listAssetHistory';
import { recordPortfolioValues } from './recordPortfolioValues';

export const portfolioArea: ServerArea<typeof portfolioContract> = {
  createHandlers: () => ({ exportStatement, listAssetHistory }),
  callableOptions: { exportStatement: { memory: '1GiB', concurrency: 2 } },
  schedules: {
    recordPortfolioValues: { intervalMinutes: 60, run: recordPortfolioValues },
  },
};
