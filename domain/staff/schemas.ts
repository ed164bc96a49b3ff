import * as z from 'zod';
import { documentIdSchema } from '../core/schemas';

export const MAX_REASON_LENGTH = 500;
export const MAX_SEARCH_LENGTH = 254;

/** A list callable's request extends this with its filters. */
export const pageRequestSchema = z.strictObject({
  cursor: documentIdSchema.optional(),
});

export const staffReasonSchema = z
  .string()
  .trim()
  .min(1, 'reason_required')
  .max(MAX_REASON_LENGTH, 'reason_too_long');

export const reasonRequestSchema = z.strictObject({
  reason: staffReasonSchema,
});
