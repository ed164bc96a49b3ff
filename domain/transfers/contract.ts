import * as z from 'zod';
import { mfaCodeSchema } from '../auth/schemas';
import {
  defineCallable,
  defineCollection,
  type AreaContract,
} from '../core/contractTypes';
import {
  assetSymbolSchema,
  decimalStringSchema,
  documentIdSchema,
  idempotencyKeySchema,
} from '../core/schemas';
import { custodyContract } from './custodyContract';
import {
  addressLabelSchema,
  destinationInputSchema,
  withdrawalInputSchema,
} from './schemas';
import type {
  AddressBookEntry,
  DepositInstructions,
  Transfer,
  WithdrawalQuote,
  WithdrawalStatus,
} from './types';

const assetRequestSchema = z.strictObject({ symbol: assetSymbolSchema });

export const transfersContract = {
  collections: {
    ...custodyContract.collections,
    transfers: defineCollection<Transfer>('owner'),
    addressBook: defineCollection<AddressBookEntry>('owner'),
  },
  callables: {
    ...custodyContract.callables,
    /** Assigns an address or code on the first call, and repeats it after. */
    getDepositInstructions: defineCallable(
      'verified',
      assetRequestSchema,
    ).returns<DepositInstructions>(),
    getWithdrawalStatus: defineCallable(
      'verified',
      assetRequestSchema,
    ).returns<WithdrawalStatus>(),
    /** Refuses whatever `requestWithdrawal` would, and stores nothing. */
    quoteWithdrawal: defineCallable(
      'verified',
      withdrawalInputSchema,
    ).returns<WithdrawalQuote>(),
    requestWithdrawal: defineCallable(
      'verified',
      withdrawalInputSchema.extend({
        /** The fee that the user agreed to. */
        quotedFee: decimalStringSchema,
        idempotencyKey: idempotencyKeySchema,
        mfaCode: mfaCodeSchema,
      }),
    ).returns<Transfer>(),
    cancelWithdrawal: defineCallable(
      'session',
      z.strictObject({ transferId: documentIdSchema }),
    ).returns<Transfer>(),
    addAddressBookEntry: defineCallable(
      'verified',
      destinationInputSchema.extend({
        label: addressLabelSchema,
        idempotencyKey: idempotencyKeySchema,
      }),
    ).returns<AddressBookEntry>(),
    deleteAddressBookEntry: defineCallable(
      'session',
      z.strictObject({ entryId: documentIdSchema }),
    ).returns<Record<string, never>>(),
  },
  errorCodes: [
    'deposit_instructions_unavailable',
    'transfer_amount_too_precise',
    'withdrawal_below_minimum',
    'withdrawal_on_hold',
    'withdrawals_paused',
    'withdrawal_fee_changed',
    'withdrawal_to_own_address',
    'withdrawal_not_cancellable',
    'provider_name_required',
    'recipient_name_required',
    'owner_name_too_long',
    'address_label_required',
    'address_label_too_long',
    'address_already_saved',
    'address_book_full',
  ],
  staffErrorCodes: custodyContract.staffErrorCodes,
} as const satisfies AreaContract;
