import { defineCollection, type AreaContract } from '../core/contractTypes';
import type { CandlePage, Ticker } from './types';

export const marketDataContract = {
  collections: {
    tickers: defineCollection<Ticker>('public'),
    candles: defineCollection<CandlePage>('public'),
  },
  callables: {},
  errorCodes: [],
  staffErrorCodes: [],
} as const satisfies AreaContract;
