import * as z from 'zod';
import { assetSymbolSchema, positiveDecimalSchema } from '../core/schemas';

export const MAX_ADDRESS_BOOK_ENTRIES = 100;
const MAX_ADDRESS_LABEL_LENGTH = 40;
export const MAX_OWNER_NAME_LENGTH = 100;

/** Bounds only: the asset's network decides whether the text is valid. */
export const addressTextSchema = z.string().max(256);
export const memoTextSchema = z.string().max(256);

export const addressLabelSchema = z
  .string()
  .trim()
  .min(1, 'address_label_required')
  .max(MAX_ADDRESS_LABEL_LENGTH, 'address_label_too_long');

const ownerNameSchema = z
  .string()
  .trim()
  .max(MAX_OWNER_NAME_LENGTH, 'owner_name_too_long');

export const destinationOwnerSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('own_wallet') }),
  z.strictObject({
    type: z.literal('provider'),
    providerName: ownerNameSchema.min(1, 'provider_name_required'),
    recipientName: ownerNameSchema.min(1, 'recipient_name_required'),
  }),
]);

/** Won takes only `symbol`: it always goes to the verified bank account. */
export const destinationInputSchema = z.strictObject({
  symbol: assetSymbolSchema,
  address: addressTextSchema.optional(),
  memo: memoTextSchema.optional(),
  /** The user's explicit choice to send a memo asset without a memo. */
  hasNoMemo: z.boolean().optional(),
  destinationOwner: destinationOwnerSchema.default({ type: 'own_wallet' }),
});

export const withdrawalInputSchema = destinationInputSchema.extend({
  amount: positiveDecimalSchema,
});

export type WithdrawalInput = z.output<typeof withdrawalInputSchema>;
