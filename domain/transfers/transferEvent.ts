import * as z from 'zod';
import { MAX_IN_FILTER_VALUES } from '../core/query';
import {
  assetSymbolSchema,
  decimalStringSchema,
  documentIdSchema,
  idempotencyKeySchema,
} from '../core/schemas';
import type { Payout } from './custodyTypes';
import { bankDepositSchema, coinDepositSchema } from './depositReport';
import type { TransferState } from './types';

/** A bound only: the payout's asset decides the format. */
export const transactionIdTextSchema = z.string().max(256).trim();

const claimFields = {
  payoutId: documentIdSchema,
  /** Chosen by the sender, and repeated in every event of this claim. */
  claimId: idempotencyKeySchema,
};

export const holdingInputSchema = z.strictObject({
  symbol: assetSymbolSchema,
  hot: decimalStringSchema,
  cold: decimalStringSchema,
});

/** The body of a request to `receiveTransferEvent`. */
export const transferEventSchema = z.discriminatedUnion('type', [
  bankDepositSchema,
  coinDepositSchema
    .extend({
      confirmations: z.int().min(0),
      isDropped: z.boolean().default(false),
    })
    .refine(event => !event.isDropped || event.confirmations === 0, {
      path: ['confirmations'],
    }),
  z.strictObject({
    type: z.literal('payout_poll'),
    symbols: z.array(assetSymbolSchema).min(1).max(MAX_IN_FILTER_VALUES),
  }),
  z.strictObject({ type: z.literal('payout_claim'), ...claimFields }),
  z.strictObject({
    type: z.literal('payout_sent'),
    ...claimFields,
    transactionId: transactionIdTextSchema,
  }),
  z.strictObject({ type: z.literal('payout_failed'), ...claimFields }),
  holdingInputSchema.extend({
    type: z.literal('holdings'),
    measuredAt: z.int().min(0),
  }),
]);

export type TransferEventInput = z.input<typeof transferEventSchema>;
export type TransferEvent = z.output<typeof transferEventSchema>;
export type TransferEventOf<Type extends TransferEvent['type']> = Extract<
  TransferEvent,
  { type: Type }
>;

export interface DepositOutcome {
  depositId: string;
  state: TransferState | 'unmatched' | 'ignored';
}

/** The body of a 200 response. */
export interface TransferEventReply extends Partial<DepositOutcome> {
  payout?: Payout;
  payouts?: Payout[];
}
