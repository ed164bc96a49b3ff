import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { fundAccount, type Funding } from '../../../dev/accounts/fundAccount';
import { generateAddress } from '../../../dev/addresses/generateAddress';
import { seedMarketHistory } from '../../../dev/marketData/seedMarketHistory';
import { seedPortfolioHistory } from '../../../dev/portfolio/seedPortfolioHistory';
import { setUpDeposits } from '../../../dev/transfers/setUpDeposits';
import { DAY_MS } from '../../../domain/time/duration';
import type { TestExchange, TestUser } from '../../support/TestExchange';

export const BTC_ADDRESS = generateAddress('bitcoin', 'external');

export const XRP_DESTINATION = {
  symbol: 'XRP',
  address: generateAddress('xrpl', 'external'),
  memo: '2048113907',
  destinationOwner: {
    type: 'provider',
    providerName: 'Example Exchange',
    recipientName: 'Test User',
  },
} as const;

const MARKET_IDS = [
  'btc_krw',
  'eth_krw',
  'xrp_krw',
  'sol_krw',
  'ada_krw',
  'zil_krw',
];

const USUAL_FUNDING: Funding = {
  balances: { KRW: '6000000', BTC: '0.05', XRP: '200', ETH: '0.1' },
  averageCosts: { BTC: '90000000', XRP: '3250', ETH: '4000000' },
};

export async function createWalletUser(
  exchange: TestExchange,
  funding = USUAL_FUNDING,
): Promise<TestUser> {
  const [user] = await Promise.all([
    exchange.createUser(),
    seedMarketHistory(exchange.dependencies, MARKET_IDS),
    setUpDeposits(exchange.dependencies),
  ]);
  const clock = { now: () => Date.now() - 30 * DAY_MS };
  await fundAccount({ ...exchange.dependencies, clock }, user.userId, funding);
  await seedPortfolioHistory(exchange.dependencies, [user.userId]);
  return user;
}

export async function saveAddresses(user: TestUser): Promise<void> {
  for (const entry of [
    { ...XRP_DESTINATION, label: 'Trading account' },
    { symbol: 'BTC', address: BTC_ADDRESS, label: 'Hardware wallet' },
  ]) {
    await user.call('addAddressBookEntry', {
      ...entry,
      idempotencyKey: randomUUID(),
    });
  }
}

export async function scrollToEnd(page: Page): Promise<void> {
  await page.mouse.move(10, 200);
  await page.mouse.wheel(0, 5000);
}
