import * as z from 'zod';
import { assetSymbolSchema, positiveDecimalSchema } from '../core/schemas';
import { KRW } from '../reference/types';
import { addressTextSchema, memoTextSchema } from './schemas';

const HEX_HASH = /^(?:0x)?([0-9a-f]{64})$/i;
const SOLANA_SIGNATURE = /^[1-9A-HJ-NP-Za-km-z]{86,88}$/;
const MAX_OUTPUT_INDEX = 1_000_000;

const txHashSchema = z
  .string()
  .max(256)
  .trim()
  .refine(
    text => HEX_HASH.test(text) || SOLANA_SIGNATURE.test(text),
    'tx_hash_malformed',
  );

const bankTransactionIdSchema = z
  .string()
  .trim()
  .regex(/^[\w.:-]{1,64}$/, 'bank_transaction_id_malformed');

export function getPayoutReceiptSchema(symbol: string) {
  return z.object({
    transactionId: symbol === KRW ? bankTransactionIdSchema : txHashSchema,
  });
}

export const wholeAmountSchema = positiveDecimalSchema.refine(
  amount => !amount.includes('.'),
  'won_amount_not_whole',
);

/** Any bank can send won, so this accepts more than identity verification. */
const senderAccountSchema = z.strictObject({
  bankCode: z.string().regex(/^\d{3}$/, 'bank_required'),
  accountNumber: z
    .string()
    .max(64)
    .transform(text => text.replace(/[\s-]/g, ''))
    .refine(digits => /^\d{6,20}$/.test(digits), 'sender_account_malformed'),
});

export const bankDepositSchema = z.strictObject({
  type: z.literal('bank_deposit'),
  bankTransactionId: bankTransactionIdSchema,
  amount: wholeAmountSchema,
  sender: senderAccountSchema,
  /** The text that the sender put on our statement. */
  memo: memoTextSchema.optional(),
});

export const coinDepositSchema = z.strictObject({
  type: z.literal('coin_deposit'),
  symbol: assetSymbolSchema,
  txHash: txHashSchema,
  outputIndex: z.int('output_index_invalid').min(0).max(MAX_OUTPUT_INDEX),
  amount: positiveDecimalSchema,
  address: addressTextSchema,
  memo: memoTextSchema.optional(),
});

export const depositReportSchema = z.discriminatedUnion('type', [
  bankDepositSchema,
  coinDepositSchema,
]);

export type BankDeposit = z.output<typeof bankDepositSchema>;
export type CoinDeposit = z.output<typeof coinDepositSchema>;

/** Money that arrived, as the bank, a chain or staff report it. */
export type DepositReport = BankDeposit | CoinDeposit;

export function getDepositSymbol(deposit: DepositReport): string {
  return deposit.type === 'bank_deposit' ? KRW : deposit.symbol;
}

/** Equal for every report of one deposit, however its id is spelled. */
export function getDepositKey(deposit: DepositReport): string {
  if (deposit.type === 'bank_deposit') {
    return `${KRW}:${deposit.bankTransactionId.toUpperCase()}`;
  }
  // Base58 is case-sensitive, so a Solana signature stays as it is.
  const hash =
    HEX_HASH.exec(deposit.txHash)?.[1]?.toLowerCase() ?? deposit.txHash;
  return `${deposit.symbol}:${hash}:${deposit.outputIndex}`;
}

/** Finds a nine-digit deposit code, which banks may print beside a name. */
export function findDepositCode(memo = ''): string | undefined {
  return memo
    .normalize('NFKC')
    .replace(/[\s-]/g, '')
    .match(/\d+/g)
    ?.find(digits => digits.length === 9);
}
