import { defineCollection, type AreaContract } from '../core/contractTypes';
import type { Ticker } from './types';

export const marketDataContract = {
  collections: { tickers: defineCollection<Ticker>('public') },
  callables: {},
  errorCodes: [],
  staffErrorCodes: [],
} as const satisfies AreaContract;
