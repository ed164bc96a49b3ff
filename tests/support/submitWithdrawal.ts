import { randomUUID } from 'node:crypto';
import { issueMfaCode } from '../../dev/accounts/issueMfaCode';
import type { RequestOf } from '../../domain/contract';
import type { TestExchange, TestUser } from './TestExchange';

/** Quotes and requests a withdrawal, as the app does. */
export async function submitWithdrawal(
  exchange: TestExchange,
  user: TestUser,
  input: RequestOf<'quoteWithdrawal'>,
) {
  const quote = await user.call('quoteWithdrawal', input);
  return user.call('requestWithdrawal', {
    ...input,
    quotedFee: quote.fee,
    idempotencyKey: randomUUID(),
    mfaCode: await issueMfaCode(exchange.dependencies, user),
  });
}
