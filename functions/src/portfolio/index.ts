import type { portfolioContract } from '../../../domain/portfolio/contract';
import type { ServerArea } from '../core/serverArea';

export const portfolioArea: ServerArea<typeof portfolioContract> = {
  createHandlers: () => ({}),
};
