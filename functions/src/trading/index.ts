import type { tradingContract } from '../../../domain/trading/contract';
import type { ServerArea } from '../core/serverArea';
import { createOrderCommandsHandler } from './executeOrderCommands';
import { resumeStopOrders } from './resumeStopOrders';

export const tradingArea: ServerArea<typeof tradingContract> = {
  createHandlers: dependencies => ({
    executeOrderCommands: createOrderCommandsHandler(dependencies),
  }),
  callableOptions: {
    // More instances are correct but slower: they contend instead of batching.
    executeOrderCommands: {
      maxInstances: 1,
      concurrency: 1000,
      cpu: 1,
      memory: '1GiB',
    },
  },
  schedules: {
    resumeStopOrders: { intervalMinutes: 1, run: resumeStopOrders },
  },
};
