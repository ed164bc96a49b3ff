import * as z from 'zod';
import {
  documentIdSchema,
  idempotencyKeySchema,
  positiveDecimalSchema,
} from '../core/schemas';
import { Decimal } from '../money/decimal';
import { MAX_ALERT_PRICE_DECIMALS } from './thresholds';

const alertPriceSchema = positiveDecimalSchema.refine(
  price => new Decimal(price).decimalPlaces() <= MAX_ALERT_PRICE_DECIMALS,
  'price_alert_too_precise',
);

export const createPriceAlertSchema = z.strictObject({
  idempotencyKey: idempotencyKeySchema,
  marketId: documentIdSchema,
  direction: z.enum(['above', 'below']),
  price: alertPriceSchema,
});

export const deletePriceAlertSchema = z.strictObject({
  alertId: documentIdSchema,
});
