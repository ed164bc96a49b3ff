import * as z from 'zod';
import { toDecimalString } from '../money/decimal';

// A schema's message is an error code: forms translate it, and the server
// refuses with it. Any other message becomes `invalid_request`.

export const MAX_DECIMAL_LENGTH = 32;

/** A non-negative plain decimal, normalised to have no trailing zeros. */
export const decimalStringSchema = z
  .string()
  .max(MAX_DECIMAL_LENGTH, 'decimal_too_long')
  .regex(/^(0|[1-9]\d*)(\.\d+)?$/)
  .transform(value => toDecimalString(value));

export const positiveDecimalSchema = decimalStringSchema.refine(
  value => value !== '0',
  'amount_not_positive',
);

/** Excludes path separators and the `__name__` ids that Firestore reserves. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);

export const assetSymbolSchema = z.string().regex(/^[A-Z0-9]{2,10}$/);

export const idempotencyKeySchema = z.string().regex(/^[\w-]{8,64}$/);

export const calendarDateSchema = z.iso.date();

export const emptyRequestSchema = z.strictObject({});
