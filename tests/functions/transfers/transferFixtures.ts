import { randomUUID } from 'node:crypto';
import { issueMfaCode } from '../../../dev/accounts/issueMfaCode';
import { generateAddress } from '../../../dev/addresses/generateAddress';
import { setUpDeposits } from '../../../dev/transfers/setUpDeposits';
import { getRemainingStepMs } from '../../../dev/accounts/totpStep';
import type { RequestOf } from '../../../domain/contract';
import { recordTrades } from '../../support/recordTrades';
import {
  startHostedExchange,
  type HostedExchange,
} from '../../support/startHostedExchange';
import type { TestUser } from '../../support/TestExchange';

export const BTC_ADDRESS = generateAddress('bitcoin', 'external');
export const TX_HASH = 'ab'.repeat(32);

/** Worth 1,000,000 KRW; the first one goes to review as a new address. */
export const BTC_WITHDRAWAL = {
  symbol: 'BTC',
  amount: '0.01',
  quotedFee: '0.0005',
  address: BTC_ADDRESS,
};

/** Needs no review. */
const KRW_WITHDRAWAL = {
  symbol: 'KRW',
  amount: '100000',
  quotedFee: '1000',
};

/** Has address pools, two staff members, and BTC at 100,000,000 KRW. */
export async function startTransferExchange(addressCount = 3) {
  const exchange = await startHostedExchange();
  const [staff, secondStaff] = await Promise.all([
    exchange.createUser({ role: 'staff' }),
    exchange.createUser({ role: 'staff' }),
    setUpDeposits(exchange.dependencies, addressCount),
    recordTrades(exchange, [['100000000', '1']]),
  ]);
  return Object.assign(exchange, { staff, secondStaff });
}

type WithdrawalFields = Partial<RequestOf<'requestWithdrawal'>>;

/** Moves the clock to the start of a TOTP step, so the code stays valid. */
export async function createWithdrawalRequest(
  exchange: HostedExchange,
  user: TestUser,
  fields: WithdrawalFields = {},
) {
  exchange.clock.advanceTime(getRemainingStepMs(exchange.clock.now()));
  return {
    ...KRW_WITHDRAWAL,
    idempotencyKey: randomUUID(),
    mfaCode: await issueMfaCode(exchange.dependencies, user),
    ...fields,
  };
}

export async function requestWithdrawal(
  exchange: HostedExchange,
  user: TestUser,
  fields?: WithdrawalFields,
) {
  return user.call(
    'requestWithdrawal',
    await createWithdrawalRequest(exchange, user, fields),
  );
}

/** Returns each call's refusal code, or `ok`, in alphabetical order. */
export async function collectOutcomes(calls: Promise<unknown>[]) {
  const results = await Promise.allSettled(calls);
  return results
    .map(result => (result.status === 'fulfilled' ? 'ok' : result.reason.code))
    .sort();
}
