import { MAX_IMPORTED_ADDRESSES } from '../../../domain/transfers/addressPool';
import { MAX_OWNER_NAME_LENGTH } from '../../../domain/transfers/schemas';
import { MAX_REQUIRED_CONFIRMATIONS } from '../../../domain/transfers/staffSchemas';
import type { ErrorMessages } from '../../errors/types';

export const TRANSFER_ERROR_MESSAGES = {
  address_required: 'Enter an address.',
  address_malformed: 'This is not an address of this network.',
  address_has_whitespace: 'An address has no spaces.',
  address_mixed_case: 'This address must not mix upper and lower case.',
  address_checksum_mismatch:
    'The checksum fails: a character is wrong or missing.',
  address_other_network: 'This address belongs to another network.',
  address_testnet: 'This is a testnet address.',
  address_type_unsupported: 'This kind of address cannot be used here.',
  address_legacy_litecoin: 'Use the form of this address that starts with M.',
  address_hex_zilliqa: 'Use the form of this address that starts with zil1.',
  address_zero: 'Nobody controls the zero address.',
  address_import_too_large: `Import at most ${MAX_IMPORTED_ADDRESSES} addresses at a time.`,
  several_addresses_on_line:
    'This line has several addresses. Put one on each line.',
  memo_required: 'Enter the memo, or choose No memo.',
  memo_unsupported: 'This network has no memo.',
  memo_malformed: 'The memo contains a line break or control character.',
  memo_too_long: 'A Stellar memo has at most 28 bytes.',
  memo_conflict: 'The memo differs from the one inside the address.',
  tag_invalid: 'A destination tag is a whole number up to 4294967295.',

  bank_required: 'Choose a bank.',
  bank_account_invalid: 'An account number has 10 to 14 digits.',
  sender_account_malformed: 'Enter the sender’s account number in digits.',
  recipient_name_required: 'Enter the name of the account holder.',
  owner_name_too_long: `Use at most ${MAX_OWNER_NAME_LENGTH} characters.`,
  bank_transaction_id_malformed:
    'Enter the bank’s transaction ID: up to 64 letters, digits and hyphens.',
  tx_hash_malformed: 'Paste the whole transaction hash.',
  output_index_invalid: 'Enter a whole number, counting from 0.',
  confirmations_out_of_range: `Enter a whole number from 1 to ${MAX_REQUIRED_CONFIRMATIONS}.`,
  won_amount_not_whole: 'Won amounts are whole numbers.',
  transfer_amount_too_precise: ({ symbol, decimals }) =>
    `${symbol} amounts have at most ${decimals} decimal places.`,

  customer_frozen: 'The customer’s account is frozen, so nothing can leave it.',
  withdrawals_paused: ({ symbol }) =>
    `${symbol} withdrawals are paused. Resume them under Markets and assets.`,
  payout_unavailable: 'Someone else has claimed this payout. Do not pay it.',
  payout_not_claimed:
    'You do not hold the claim on this payout, or it is already finished.',
  second_approver_required: 'You entered this, so a colleague must approve it.',
  deposit_already_recorded:
    'This deposit has already been credited or queued for return.',
  deposit_customer_required: 'Search for the customer and choose them.',
  deposit_customer_unavailable:
    'This customer is not verified, or their account is closing.',
  deposit_of_other_customer:
    'This address and memo belong to another customer.',
  transfer_report_conflict:
    'This transaction is on record with another amount, sender or address.',
} satisfies ErrorMessages;
