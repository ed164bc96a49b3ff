import * as z from 'zod';
import { MAX_REASON_LENGTH } from '../staff/schemas';
import type { KycRejectReason } from './types';

/** The reason `other` explains nothing by itself, so it needs a note. */
export function createRejectionSchema(reasons: readonly KycRejectReason[]) {
  return z
    .strictObject({
      state: z.literal('rejected'),
      rejectReason: z.enum(reasons, 'reason_required'),
      rejectNote: z
        .string()
        .trim()
        .max(MAX_REASON_LENGTH, 'reason_too_long')
        .transform(note => note || undefined)
        .optional(),
    })
    .refine(
      ({ rejectReason, rejectNote }) =>
        rejectReason !== 'other' || rejectNote !== undefined,
      { error: 'reject_note_required', path: ['rejectNote'] },
    );
}

export function createDecisionSchema(reasons: readonly KycRejectReason[]) {
  return z.discriminatedUnion('state', [
    z.strictObject({ state: z.literal('approved') }),
    createRejectionSchema(reasons),
  ]);
}

export type ReviewDecision = z.output<ReturnType<typeof createDecisionSchema>>;
