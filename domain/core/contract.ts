import type { Balance, LedgerEntry } from '../ledger/types';
import type { Asset, FeePlan, Market } from '../reference/types';
import {
  defineCollection,
  type AreaContract,
  type StoredDocument,
} from './contractTypes';

/** Clients read this document to test the connection, and never watch it. */
export const HEARTBEAT_DOCUMENT_ID = 'server';

export const coreContract = {
  collections: {
    assets: defineCollection<Asset>('public'),
    markets: defineCollection<Market>('public'),
    feePlans: defineCollection<FeePlan>('public'),
    heartbeat: defineCollection<StoredDocument>('public'),
    balances: defineCollection<Balance>('owner'),
    ledgerEntries: defineCollection<LedgerEntry>('server'),
  },
  callables: {},
  errorCodes: [
    'offline',
    'timeout',
    'no_response',
    'unexpected_error',
    'server_busy',
    'invalid_request',
    'decimal_too_long',
    'amount_required',
    'amount_not_a_number',
    'amount_not_positive',
    'amount_separator_ambiguous',
    'not_found',
    'idempotency_key_reused',
    'sign_in_required',
    'session_required',
    'account_frozen',
    'account_closing',
    'kyc_required',
    'insufficient_funds',
  ],
  staffErrorCodes: ['staff_role_required'],
} as const satisfies AreaContract;
