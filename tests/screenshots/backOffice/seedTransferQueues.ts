import { randomUUID } from 'node:crypto';
import { generateAddress } from '../../../dev/addresses/generateAddress';
import { SAMPLE_PRICES } from '../../../dev/marketData/samplePrices';
import { createBankDepositEvent } from '../../../dev/transfers/depositEvents';
import { seedCustody } from '../../../dev/transfers/seedCustody';
import { sendSimulatedDeposit } from '../../../dev/transfers/sendSimulatedDeposit';
import { recordTrades } from '../../support/recordTrades';
import { submitWithdrawal } from '../../support/submitWithdrawal';
import type { TestExchange, TestUser } from '../../support/TestExchange';

/** Seeds prices, a funded trader, address pools and holdings. */
export async function seedFundedExchange(exchange: TestExchange) {
  for (const [marketId, price] of Object.entries(SAMPLE_PRICES)) {
    await recordTrades(exchange, [[price, '1']], marketId);
  }
  const trader = await exchange.createUser({
    email: 'trader@example.com',
    balances: {
      KRW: '123456789012',
      BTC: '412.50481236',
      ETH: '3120.5',
      XRP: '8400000',
      ZIL: '920000000',
      ADA: '1250000',
    },
  });
  const staff = await exchange.createUser({
    email: 'staff@example.com',
    role: 'staff',
  });
  await seedCustody(exchange.dependencies);
  return { trader, staff };
}

async function seedWithdrawals(exchange: TestExchange, trader: TestUser) {
  await submitWithdrawal(exchange, trader, { symbol: 'KRW', amount: '250000' });
  await submitWithdrawal(exchange, trader, {
    symbol: 'XRP',
    amount: '200',
    address: generateAddress('xrpl', 1),
    memo: '2048113907',
  });
  await submitWithdrawal(exchange, trader, {
    symbol: 'BTC',
    amount: '0.25481236',
    address: generateAddress('bitcoin', 1),
  });
  await submitWithdrawal(exchange, trader, {
    symbol: 'ADA',
    amount: '1500',
    address: generateAddress('cardano', 1),
    destinationOwner: {
      type: 'provider',
      providerName: 'Example Exchange',
      recipientName: 'Test User',
    },
  });
  await submitWithdrawal(exchange, trader, {
    symbol: 'KRW',
    amount: '150000000',
  });
}

/** Fills the review, payout, unmatched and approval queues. */
export async function seedTransferQueues(
  exchange: TestExchange,
  trader: TestUser,
) {
  const secondStaff = await exchange.createUser({
    email: 'staff2@example.com',
    role: 'staff',
  });
  const { id } = await submitWithdrawal(exchange, trader, {
    symbol: 'KRW',
    amount: '3000000',
  });
  await secondStaff.call('claimPayout', { payoutId: id });
  await seedWithdrawals(exchange, trader);

  for (const deposit of [
    { symbol: 'KRW', amount: '700000', scenario: 'wrong_account' },
    { symbol: 'KRW', amount: '120000', scenario: 'unmatched' },
    { symbol: 'XRP', amount: '1250.5', scenario: 'unmatched' },
    { symbol: 'XLM', amount: '4000', scenario: 'unmatched' },
  ] as const) {
    await sendSimulatedDeposit(exchange, { email: trader.email, ...deposit });
  }
  await secondStaff.call('proposeDepositCredit', {
    userId: trader.userId,
    deposit: createBankDepositEvent(trader, '2000000'),
    note: 'Bank statement, line 14',
    idempotencyKey: randomUUID(),
  });
}
