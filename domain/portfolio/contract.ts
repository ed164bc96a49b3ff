import * as z from 'zod';
import {
  defineCallable,
  defineCollection,
  type AreaContract,
} from '../core/contractTypes';
import { assetSymbolSchema, calendarDateSchema } from '../core/schemas';
import type {
  AssetHistoryPage,
  PortfolioHistory,
  StatementFile,
} from './types';

export const portfolioContract = {
  collections: {
    portfolioHistories: defineCollection<PortfolioHistory>('owner'),
  },
  callables: {
    listAssetHistory: defineCallable(
      'session',
      z.strictObject({
        symbol: assetSymbolSchema,
        beforeSequence: z.int().positive().optional(),
      }),
    ).returns<AssetHistoryPage>(),
    /** The dates are KST days, both inclusive. */
    exportStatement: defineCallable(
      'session',
      z
        .strictObject({
          fromDate: calendarDateSchema,
          toDate: calendarDateSchema,
          language: z.enum(['en', 'ko']),
        })
        .refine(
          ({ fromDate, toDate }) => fromDate <= toDate,
          'statement_period_inverted',
        ),
    ).returns<StatementFile>(),
  },
  errorCodes: ['statement_period_inverted', 'statement_too_large'],
  staffErrorCodes: [],
} as const satisfies AreaContract;
