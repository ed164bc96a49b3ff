import {
  defineCallable,
  defineCollection,
  type AreaContract,
} from '../core/contractTypes';
import { createPriceAlertSchema, deletePriceAlertSchema } from './schemas';
import type { PriceAlert, PriceAlertThresholds, PriceCrossing } from './types';

export const priceAlertsContract = {
  collections: {
    priceAlerts: defineCollection<PriceAlert>('owner'),
    priceAlertThresholds: defineCollection<PriceAlertThresholds>('server'),
    priceCrossings: defineCollection<PriceCrossing>('server'),
  },
  callables: {
    createPriceAlert: defineCallable('active', createPriceAlertSchema).returns<{
      alertId: string;
    }>(),
    deletePriceAlert: defineCallable(
      'session',
      deletePriceAlertSchema,
    ).returns<{ alertId: string }>(),
  },
  errorCodes: [
    'price_alert_already_reached',
    'price_alert_exists',
    'price_alert_limit_reached',
    'price_alert_too_precise',
  ],
  staffErrorCodes: [],
} as const satisfies AreaContract;
