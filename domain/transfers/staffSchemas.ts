import * as z from 'zod';
import {
  assetSymbolSchema,
  decimalStringSchema,
  documentIdSchema,
  positiveDecimalSchema,
} from '../core/schemas';
import { bankAccountFieldsSchema } from '../kyc/schemas';
import { staffReasonSchema } from '../staff/schemas';
import { depositReportSchema, wholeAmountSchema } from './depositReport';
import {
  MAX_OWNER_NAME_LENGTH,
  addressTextSchema,
  memoTextSchema,
} from './schemas';

export const MAX_REQUIRED_CONFIRMATIONS = 1000;

export const depositCreditSchema = z.strictObject({
  userId: z.string().min(1, 'deposit_customer_required').pipe(documentIdSchema),
  deposit: depositReportSchema,
  note: staffReasonSchema,
});

/** Won takes no address: it goes back to its sender. */
export const depositReturnSchema = z.strictObject({
  depositId: documentIdSchema,
  address: addressTextSchema.optional(),
  memo: memoTextSchema.optional(),
  hasNoMemo: z.boolean().optional(),
  note: staffReasonSchema,
});

export const receivingAccountSchema = bankAccountFieldsSchema.extend({
  holderName: z
    .string()
    .trim()
    .min(1, 'recipient_name_required')
    .max(MAX_OWNER_NAME_LENGTH, 'owner_name_too_long'),
});

export const assetSettingsSchema = z.strictObject({
  symbol: assetSymbolSchema,
  minWithdraw: positiveDecimalSchema,
  withdrawFee: decimalStringSchema,
  /** Omitted for won. */
  requiredConfirmations: z
    .int('confirmations_out_of_range')
    .min(1, 'confirmations_out_of_range')
    .max(MAX_REQUIRED_CONFIRMATIONS, 'confirmations_out_of_range')
    .optional(),
});

export const marketSettingsSchema = z.strictObject({
  marketId: documentIdSchema,
  tickSize: positiveDecimalSchema,
  minOrderKrw: wholeAmountSchema,
});
