import { MAX_REASON_LENGTH } from '../../domain/staff/schemas';
import { formatKstTime } from '../formatTime';
import type { ErrorMessages } from './types';

export const COMMON_ERROR_MESSAGES = {
  offline: 'You are offline. Check the connection and try again.',
  timeout:
    'The server took too long to answer. The action may still have gone through, so check before you try again.',
  no_response: 'The server did not answer. Check the connection and try again.',
  server_busy: 'The server is busy. Try again in a moment.',
  unexpected_error: 'Something went wrong. Try again.',
  invalid_request: 'A value is missing or not valid.',
  not_found: 'This record does not exist, or no longer does.',
  idempotency_key_reused:
    'An earlier attempt went through with other values. Close this form and check the list.',
  decimal_too_long: 'This number has too many digits.',
  amount_required: 'Enter an amount.',
  amount_not_a_number: 'Enter the amount in digits.',
  amount_not_positive: 'Enter an amount above zero.',
  amount_separator_ambiguous:
    'It is unclear whether the comma groups thousands. Use a point for decimals.',

  email_required: 'Enter your e-mail address.',
  email_invalid: 'Enter an e-mail address such as name@example.com.',
  password_required: 'Enter your password.',
  credentials_wrong: 'The e-mail address or password is wrong.',
  sign_in_throttled: 'Too many attempts. Wait a few minutes and try again.',
  account_disabled: 'This account is disabled.',
  sign_in_required: 'Your sign-in has expired. Enter your password again.',
  session_required: 'Your session has ended. Sign in again.',
  staff_role_required:
    'This account does not have the staff role. Ask an administrator to grant it.',
  account_frozen: 'This account is frozen. A colleague can unfreeze it.',
  account_closing: 'This account has a deletion request.',
  mfa_code_malformed: 'Enter the 6 digits from your authenticator app.',
  mfa_code_wrong: ({ remainingAttemptCount }) =>
    `That code is wrong. Tries left: ${remainingAttemptCount}.`,
  mfa_code_expired: 'That code has expired. Enter the one shown now.',
  mfa_code_early: 'That code is not valid yet. Check your phone’s clock.',
  mfa_code_used: 'That code has been used. Wait for the next one.',
  mfa_locked: ({ retryAt }) =>
    `Too many wrong codes. Try again after ${formatKstTime(Number(retryAt))} KST.`,
  mfa_not_enrolled:
    'Set up 2-step verification in the Naru app first, then sign in here.',

  own_account: 'This concerns your own account, so a colleague must do it.',
  already_decided:
    'This has already been dealt with. The page now shows its latest state.',
  reason_required: 'Give a reason.',
  reason_too_long: `Use at most ${MAX_REASON_LENGTH} characters.`,
  reject_note_required: 'Tell the customer what to correct.',
  bank_account_in_use:
    'This bank account is already verified for another customer.',
  bank_change_customer_frozen:
    'This account is frozen. Confirm the request with its owner and unfreeze the account first.',
  sign_in_recovery_required:
    'The sign-in of this account was changed. Recover it before you reset 2-step verification.',
  recovery_email_in_use:
    'A verified or staff account now signs in with this e-mail address. That account must be closed first.',
  deletion_not_requested: 'The customer has withdrawn the deletion request.',
  deletion_blocked:
    'The account has a balance, an open order or a pending transfer, so it cannot be closed.',
} satisfies ErrorMessages;
