import { defineCollection, type AreaContract } from '../core/contractTypes';
import type { PriceAlert, PriceAlertThresholds, PriceCrossing } from './types';

export const priceAlertsContract = {
  collections: {
    priceAlerts: defineCollection<PriceAlert>('owner'),
    priceAlertThresholds: defineCollection<PriceAlertThresholds>('server'),
    priceCrossings: defineCollection<PriceCrossing>('server'),
  },
  callables: {},
  errorCodes: [],
  staffErrorCodes: [],
} as const satisfies AreaContract;
