import * as z from 'zod';
import { defineCallable, defineCollection } from '../core/contractTypes';
import {
  assetSymbolSchema,
  documentIdSchema,
  emptyRequestSchema,
  idempotencyKeySchema,
} from '../core/schemas';
import type { Market } from '../reference/types';
import { pageRequestSchema, staffReasonSchema } from '../staff/schemas';
import type { StaffPage, WithCustomer } from '../staff/types';
import { MAX_IMPORTED_ADDRESSES, type AddressPoolLevel } from './addressPool';
import type { CustodyReport } from './custodyReport';
import type {
  CustodyHolding,
  DepositProposal,
  DepositRoute,
  ListedAsset,
  Payout,
  PoolAddress,
  UnmatchedDeposit,
  WithdrawalPause,
} from './custodyTypes';
import { addressTextSchema } from './schemas';
import {
  assetSettingsSchema,
  depositCreditSchema,
  depositReturnSchema,
  marketSettingsSchema,
  receivingAccountSchema,
} from './staffSchemas';
import { holdingInputSchema, transactionIdTextSchema } from './transferEvent';
import type { ReceivingAccount, Transfer } from './types';

type EmptyResponse = Record<string, never>;

const transferRequestSchema = z.strictObject({ transferId: documentIdSchema });
const payoutRequestSchema = z.strictObject({ payoutId: documentIdSchema });

/** The part of the transfers area that only staff and the server use. */
export const custodyContract = {
  collections: {
    addressPool: defineCollection<PoolAddress>('server'),
    custodyHoldings: defineCollection<CustodyHolding>('server'),
    depositProposals: defineCollection<DepositProposal>('server'),
    depositRoutes: defineCollection<DepositRoute>('server'),
    payouts: defineCollection<Payout>('server'),
    /** One document, whose id is the won's symbol. */
    receivingAccounts: defineCollection<{
      id: string;
      account: ReceivingAccount;
    }>('server'),
    unmatchedDeposits: defineCollection<UnmatchedDeposit>('server'),
    withdrawalPauses: defineCollection<WithdrawalPause>('server'),
  },
  callables: {
    listWithdrawalReviews: defineCallable('staff', pageRequestSchema).returns<
      StaffPage<WithCustomer<Transfer>>
    >(),
    approveWithdrawal: defineCallable(
      'staff',
      transferRequestSchema,
    ).returns<Transfer>(),
    rejectWithdrawal: defineCallable(
      'staff',
      transferRequestSchema.extend({ reason: staffReasonSchema }),
    ).returns<Transfer>(),

    listPayouts: defineCallable(
      'staff',
      pageRequestSchema.extend({
        view: z.enum(['open', 'finished', 'returns']),
      }),
    ).returns<StaffPage<WithCustomer<Payout>>>(),
    claimPayout: defineCallable('staff', payoutRequestSchema).returns<Payout>(),
    /** Releases the caller's claim, or retries a return that failed. */
    requeuePayout: defineCallable(
      'staff',
      payoutRequestSchema,
    ).returns<Payout>(),
    recordPayoutSent: defineCallable(
      'staff',
      payoutRequestSchema.extend({ transactionId: transactionIdTextSchema }),
    ).returns<Payout>(),
    recordPayoutFailure: defineCallable(
      'staff',
      payoutRequestSchema.extend({ reason: staffReasonSchema }),
    ).returns<Payout>(),

    listUnmatchedDeposits: defineCallable('staff', pageRequestSchema).returns<
      StaffPage<UnmatchedDeposit>
    >(),
    listDepositProposals: defineCallable('staff', pageRequestSchema).returns<
      StaffPage<DepositProposal>
    >(),
    proposeDepositCredit: defineCallable(
      'staff',
      depositCreditSchema.extend({ idempotencyKey: idempotencyKeySchema }),
    ).returns<DepositProposal>(),
    proposeDepositReturn: defineCallable(
      'staff',
      depositReturnSchema.extend({ idempotencyKey: idempotencyKeySchema }),
    ).returns<DepositProposal>(),
    decideDepositProposal: defineCallable(
      'staff',
      z.strictObject({
        proposalId: documentIdSchema,
        state: z.enum(['approved', 'rejected']),
      }),
    ).returns<DepositProposal>(),

    getDepositSetup: defineCallable('staff', emptyRequestSchema).returns<{
      pools: AddressPoolLevel[];
      receivingAccount?: ReceivingAccount;
    }>(),
    /** Imports into the pool of the asset's network: all addresses or none. */
    importPoolAddresses: defineCallable(
      'staff',
      z.strictObject({
        symbol: assetSymbolSchema,
        addresses: z
          .array(addressTextSchema)
          .min(1, 'address_required')
          .max(MAX_IMPORTED_ADDRESSES, 'address_import_too_large'),
      }),
    ).returns<{ importedCount: number; knownCount: number }>(),
    discardPoolAddresses: defineCallable(
      'staff',
      z.strictObject({ symbol: assetSymbolSchema, reason: staffReasonSchema }),
    ).returns<{ discardedCount: number }>(),
    setReceivingAccount: defineCallable(
      'staff',
      receivingAccountSchema,
    ).returns<EmptyResponse>(),

    getCustodyReport: defineCallable(
      'staff',
      emptyRequestSchema,
    ).returns<CustodyReport>(),
    recordHolding: defineCallable(
      'staff',
      holdingInputSchema,
    ).returns<EmptyResponse>(),

    getListings: defineCallable('staff', emptyRequestSchema).returns<{
      assets: ListedAsset[];
      markets: Market[];
    }>(),
    updateAssetSettings: defineCallable(
      'staff',
      assetSettingsSchema,
    ).returns<EmptyResponse>(),
    updateMarketSettings: defineCallable(
      'staff',
      marketSettingsSchema,
    ).returns<EmptyResponse>(),
    setMarketStatus: defineCallable(
      'staff',
      z.strictObject({
        marketId: documentIdSchema,
        status: z.enum(['open', 'halted']),
        reason: staffReasonSchema,
      }),
    ).returns<EmptyResponse>(),
    setWithdrawalPause: defineCallable(
      'staff',
      z.strictObject({
        symbol: assetSymbolSchema,
        isPaused: z.boolean(),
        reason: staffReasonSchema,
      }),
    ).returns<EmptyResponse>(),
  },
  staffErrorCodes: [
    'address_import_too_large',
    'bank_transaction_id_malformed',
    'confirmations_out_of_range',
    'customer_frozen',
    'deposit_already_recorded',
    'deposit_customer_required',
    'deposit_customer_unavailable',
    'deposit_of_other_customer',
    'output_index_invalid',
    'payout_not_claimed',
    'payout_unavailable',
    'second_approver_required',
    'sender_account_malformed',
    'several_addresses_on_line',
    'signature_invalid',
    'transfer_report_conflict',
    'tx_hash_malformed',
    'won_amount_not_whole',
  ],
} as const;
